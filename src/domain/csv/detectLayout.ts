import { scaleSteps, type Steps } from '../steps';
import { REQUIRED_FIELDS } from './assetFields';
import { createHeaderKey, findHeaderMatch } from './headerKeys';
import { type CsvRow, IMPORT_DELIMITERS, type ImportDelimiter, parseRows } from './parseRows';
import { IMPORT_LIMITS } from './refusals';

export interface CsvLayout {
  delimiter: ImportDelimiter;
  /** Null for a file without a header. */
  headerRowNumber: number | null;
  /** The first non-empty rows, among which the header is chosen. */
  leadingRows: CsvRow[];
}

/** The user's corrections. An undefined property is detected. */
export type LayoutChoice = Partial<Pick<CsvLayout, 'delimiter' | 'headerRowNumber'>>;

interface Candidate extends CsvLayout {
  /** Compared from left to right; higher is better. */
  scores: number[];
}

const LEADING_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 80;

function countMatchedFields(values: string[]): number {
  const fields = values
    .slice(0, IMPORT_LIMITS.columnCount)
    .filter((value) => value.length <= MAX_HEADER_LENGTH)
    .flatMap((value) => findHeaderMatch(createHeaderKey(value))?.field ?? []);
  const fieldCount = new Set(fields).size;
  // One match can be a data cell that equals a header, such as `Brand`, which is Dutch for fire.
  return fieldCount > 1 || REQUIRED_FIELDS.some((field) => fields.includes(field)) ? fieldCount : 0;
}

/** The right delimiter splits most rows into the same number of cells. */
function countEqualWidthRows(rows: CsvRow[]): number {
  const widths = rows.map((row) => row.cellCount).filter((cellCount) => cellCount > 1);
  return Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
}

function createCandidates(delimiter: ImportDelimiter, leadingRows: CsvRow[]): Candidate[] {
  const equalWidthRowCount = countEqualWidthRows(leadingRows);
  const getValues = (row: CsvRow) => row.cells.filter((cell) => cell !== '');
  const maxValueCount = Math.max(...leadingRows.map((row) => getValues(row).length));
  return leadingRows.map((row) => {
    const values = getValues(row);
    const isWiderThanTitle = values.length * 2 > maxValueCount;
    const scores = [countMatchedFields(values), equalWidthRowCount, Number(isWiderThanTitle)];
    return { delimiter, headerRowNumber: row.rowNumber, leadingRows, scores };
  });
}

function isBetterCandidate(candidate: Candidate, best: Candidate): boolean {
  const differences = candidate.scores.map((score, index) => score - (best.scores[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

/**
 * Selects the row and delimiter that match the most fields. When no header is recognized, that is
 * the first well-filled row under the delimiter that gives the most regular table.
 */
export function* detectLayout(text: string, choice: LayoutChoice): Steps<CsvLayout> {
  let best: Candidate = {
    delimiter: choice.delimiter ?? ';',
    headerRowNumber: null,
    leadingRows: [],
    scores: [-1],
  };
  for (const delimiter of choice.delimiter ? [choice.delimiter] : IMPORT_DELIMITERS) {
    const rows: CsvRow[] = [];
    yield* scaleSteps(
      parseRows(text, delimiter, (row) => rows.push(row) < LEADING_ROW_COUNT),
      0,
      0,
    );
    for (const candidate of createCandidates(delimiter, rows)) {
      best = isBetterCandidate(candidate, best) ? candidate : best;
    }
  }
  const { headerRowNumber = best.headerRowNumber } = choice;
  return { delimiter: best.delimiter, headerRowNumber, leadingRows: best.leadingRows };
}
