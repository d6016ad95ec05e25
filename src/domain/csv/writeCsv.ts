import type { ExportDelimiter } from '../settings';
import { escapeFormula } from './formulaEscape';

export type CsvValue = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';

const BYTE_ORDER_MARK = '\ufeff';
const QUOTING_PATTERNS: Record<ExportDelimiter, RegExp> = { ';': /[;"\r\n]/, ',': /[,"\r\n]/ };

function formatCell(value: CsvValue, delimiter: ExportDelimiter): string {
  if (value === null || typeof value === 'number') {
    return String(value ?? '');
  }
  const text = escapeFormula(value);
  return QUOTING_PATTERNS[delimiter].test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns one record with its CRLF. */
export function formatCsvLine(row: readonly CsvValue[], delimiter: ExportDelimiter): string {
  return `${row.map((value) => formatCell(value, delimiter)).join(delimiter)}\r\n`;
}

/** Returns the text of a CSV file, starting with a BOM. Null is an empty cell. */
export function writeCsv(
  rows: readonly (readonly CsvValue[])[],
  delimiter: ExportDelimiter,
): string {
  return BYTE_ORDER_MARK + rows.map((row) => formatCsvLine(row, delimiter)).join('');
}
