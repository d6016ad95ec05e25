// SQLite folds case for ASCII only and has no natural order, so these keys are computed here and
// stored. A change to any of them needs a migration that recomputes the stored values.

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NUMBER_PATTERN = /0*(\d+)/g;

/** Sorts before every printable character. */
export const KEY_SEPARATOR = '\u0001';

/** Equal for texts that differ only in padding, case or Unicode normalization. */
export function createMatchKey(text: string): string {
  const lowerCaseText = text.trim().toLowerCase();
  return NON_ASCII_PATTERN.test(lowerCaseText) ? lowerCaseText.normalize('NFC') : lowerCaseText;
}

/** Like createMatchKey, and also ignores accents. */
export function createSearchKey(text: string): string {
  const lowerCaseText = text.trim().toLowerCase();
  return NON_ASCII_PATTERN.test(lowerCaseText)
    ? lowerCaseText.normalize('NFD').replace(COMBINING_MARK_PATTERN, '')
    : lowerCaseText;
}

/** Splits a search query into terms; a record matches when its search key contains every term. */
export function createSearchTerms(query: string): string[] {
  return createSearchKey(query).split(/\s+/).filter(Boolean);
}

/** Returns a predicate that applies the search rule to text in memory. */
export function createSearchPredicate(query: string): (text: string) => boolean {
  const terms = createSearchTerms(query);
  return (text) =>
    terms.length === 0 || terms.every((term) => createSearchKey(text).includes(term));
}

/**
 * Orders naturally under binary comparison (`P-2` before `P-10`): each number is prefixed with its
 * digit count. Texts with different match keys get different sort keys.
 */
export function createSortKey(text: string): string {
  const naturalKey = createSearchKey(text).replace(
    NUMBER_PATTERN,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
  return naturalKey + KEY_SEPARATOR + createMatchKey(text);
}
