const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const PLAIN_NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?$/;

function needsEscape(text: string): boolean {
  return FORMULA_PATTERN.test(text) && !PLAIN_NUMBER_PATTERN.test(text);
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** The exact inverse of escapeFormula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && needsEscape(cell.slice(1)) ? cell.slice(1) : cell;
}
