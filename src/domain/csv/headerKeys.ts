import { createSearchKey } from '../textKeys';
import { IMPORT_FIELDS, type ImportField } from './assetFields';

const IGNORED_CHARACTER_PATTERN = /[^a-z0-9\u00c0-\u1fff\u3040-\ufdff]/g;

/** Equal for headers that differ only in case, accents, spacing or punctuation. */
export function createHeaderKey(header: string): string {
  return createSearchKey(header).replace(IGNORED_CHARACTER_PATTERN, '');
}

interface HeaderMatch {
  field: ImportField;
  /** 0 for the export header, then the position among the synonyms. Lower is better. */
  rank: number;
}

const MATCHES_BY_KEY = new Map<string, HeaderMatch>(
  IMPORT_FIELDS.flatMap(({ field, header, synonyms }) =>
    [header, ...synonyms].map((text, rank) => [createHeaderKey(text), { field, rank }] as const),
  ),
);

export function findHeaderMatch(headerKey: string): HeaderMatch | undefined {
  return MATCHES_BY_KEY.get(headerKey);
}
