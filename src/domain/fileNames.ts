import { formatPlainDate } from './plainDate';

/** File systems allow 255 bytes; the rest is left for a prefix, a time stamp and an extension. */
const MAX_BYTE_COUNT = 100;
const FALLBACK_NAME = 'untitled';

// `%`, `#`, `[` and `]` are valid in a name, but have a meaning in a file URI: Android's URI parser
// rejects brackets, which expo-file-system does not encode.
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*%#[\]]/;
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|(com|lpt)[0-9¹²³]) *(\.|$)/i;

function isSafeCharacter(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  const isControl = codePoint < 0x20 || (codePoint >= 0x7f && codePoint <= 0x9f);
  const isLoneSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  return (
    !isControl &&
    !isLoneSurrogate &&
    !RESERVED_CHARACTER_PATTERN.test(character) &&
    !DIRECTION_MARK_PATTERN.test(character)
  );
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) {
      break;
    }
    result += character;
  }
  return result;
}

/** Returns text as a non-empty path segment that is valid on Windows, iOS and Android. */
export function createSafeFileName(text: string): string {
  const safeText = Array.from(text.normalize('NFC').replace(/\s+/g, ' '))
    .map((character) => (isSafeCharacter(character) ? character : '-'))
    .join('')
    .replace(/^[. ]+/, '');
  const prefix = WINDOWS_DEVICE_PATTERN.test(safeText) ? '_' : '';
  const name = truncateToByteCount(prefix + safeText, MAX_BYTE_COUNT).replace(/[. ]+$/, '');
  return name === '' ? FALLBACK_NAME : name;
}

/** Returns the local date and time as `yyyyMMdd-HHmm`. */
export function formatFileTimestamp(date: Date): string {
  const time = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0'));
  return `${formatPlainDate(date).replaceAll('-', '')}-${time.join('')}`;
}

/** `<prefix>_<building or project>_<yyyyMMdd-HHmm>` */
export function createExportBaseName(prefix: string, scopeName: string, now: Date): string {
  return [prefix, createSafeFileName(scopeName), formatFileTimestamp(now)].join('_');
}

/** The asset list has this name on its own and inside a handover package. */
export function createAssetsCsvName(scopeName: string, now: Date): string {
  return `${createExportBaseName('assets', scopeName, now)}.csv`;
}
