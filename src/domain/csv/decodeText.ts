import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** The WHATWG labels that the wizard offers. */
export const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16le'] as const;

export const DEFAULT_ENCODING = 'utf-8';

/** Returns the text without its BOM, or null when bytes is not text in that encoding. */
export function decodeText(bytes: Uint8Array, encoding: string): string | null {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    const text = decoder.decode(bytes);
    // No CSV file contains NUL, and SQLite on iOS would truncate a value at it.
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}
