import Papa from 'papaparse';

import type { Steps } from '../steps';
import { unescapeFormula } from './formulaEscape';
import type { QuoteRefusal } from './refusals';

export const IMPORT_DELIMITERS = [';', ',', '\t'] as const;

export type ImportDelimiter = (typeof IMPORT_DELIMITERS)[number];

export interface CsvRow {
  /** The number that a spreadsheet shows: it counts records, including empty ones, from 1. */
  rowNumber: number;
  /** Trimmed and unescaped, without the empty cells at the end. */
  cells: string[];
  /** Includes the empty cells at the end. */
  cellCount: number;
}

const CHUNK_LENGTH = 16_384;
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

function cleanCell(rawCell: string): string {
  const cell = rawCell.trim();
  switch (cell[0]) {
    case "'":
      return unescapeFormula(cell).trim();
    case '=':
      return cell.replace(TEXT_FORMULA_PATTERN, '$1').trim();
    default:
      return cell;
  }
}

/** Returns null for an empty record. A spreadsheet can save a million of them. */
function createRow(record: string[], rowNumber: number): CsvRow | null {
  const cells = record.some(Boolean) ? record.map(cleanCell) : [];
  while (cells.length > 0 && cells[cells.length - 1] === '') {
    cells.pop();
  }
  return cells.length === 0 ? null : { rowNumber, cells, cellCount: record.length };
}

/** papaparse recognizes an opening quote only as the first character of a cell. */
function removePaddingBeforeQuotes(chunk: string, delimiter: ImportDelimiter): string {
  const padding = delimiter === '\t' ? ' \u00a0' : ' \u00a0\t';
  if (![...padding].some((character) => chunk.includes(`${character}"`))) {
    return chunk;
  }
  // Each match consumes a whole quoted cell, so the text inside one is never changed.
  const quotedCell = new RegExp(`(^|[${delimiter}\n])[${padding}]*("[^"]*(?:""[^"]*)*"?)`, 'g');
  return chunk.replace(quotedCell, '$1$2');
}

/** papaparse merges rows when line ends are mixed, so every line gets LF, the last one too. */
function normalizeChunk(chunk: string, delimiter: ImportDelimiter): string {
  const lines = chunk.includes('\r') ? chunk.replace(/\r\n?/g, '\n') : chunk;
  return removePaddingBeforeQuotes(lines.endsWith('\n') ? lines : `${lines}\n`, delimiter);
}

/** Returns the records before the first quote error, and the text from that record onwards. */
function parseChunk(chunk: string, delimiter: ImportDelimiter) {
  // Without the newline option, papaparse's own detection takes seconds on Hermes.
  const config = { delimiter, newline: '\n' } as const;
  const { data, errors } = Papa.parse<string[]>(chunk, config);
  const [error] = errors;
  if (error === undefined) {
    return { records: data.slice(0, -1), errorCode: null, remainder: '' };
  }
  const records = data.slice(0, error.row);
  const endIndex =
    records.length === 0
      ? 0
      : Papa.parse(chunk, { ...config, preview: records.length }).meta.cursor;
  return { records, errorCode: error.code, remainder: chunk.slice(endIndex) };
}

/** Returns the index after the first line end at or beyond minIndex. */
function findLineEnd(text: string, minIndex: number): number {
  const lineEndPattern = /\r\n?|\n/g;
  lineEndPattern.lastIndex = minIndex;
  return lineEndPattern.test(text) ? lineEndPattern.lastIndex : text.length;
}

/**
 * Passes each non-empty row to visitRow until it returns false, one chunk of text per step. Stops
 * at a quote error, because the cells after it cannot be trusted.
 */
export function* parseRows(
  text: string,
  delimiter: ImportDelimiter,
  visitRow: (row: CsvRow) => boolean,
): Steps<QuoteRefusal | null> {
  let startIndex = 0;
  let rowNumber = 1;
  // The start of a record whose quoted cell continues beyond the previous chunk.
  let unfinishedRecord = '';
  while (startIndex < text.length) {
    yield startIndex / text.length;
    const endIndex = findLineEnd(text, startIndex + CHUNK_LENGTH + unfinishedRecord.length);
    const chunk = normalizeChunk(unfinishedRecord + text.slice(startIndex, endIndex), delimiter);
    const { records, errorCode, remainder } = parseChunk(chunk, delimiter);
    for (const record of records) {
      const row = createRow(record, rowNumber++);
      if (row !== null && !visitRow(row)) {
        return null;
      }
    }
    if (errorCode === 'InvalidQuotes') {
      return { reason: 'textAfterQuote', rowNumber };
    }
    unfinishedRecord = remainder;
    startIndex = endIndex;
  }
  return unfinishedRecord === '' ? null : { reason: 'unclosedQuote', rowNumber };
}
