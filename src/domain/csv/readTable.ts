import type { Steps } from '../steps';
import { createMatchKey } from '../textKeys';
import { createColumns, type CsvColumn } from './columns';
import type { CsvLayout } from './detectLayout';
import { type CsvRow, parseRows } from './parseRows';
import { IMPORT_LIMITS, type ImportRefusal } from './refusals';

export interface CsvTable {
  /** Omits the columns that have neither a header nor a value. */
  columns: CsvColumn[];
  /** The data rows: no title, header or empty rows. */
  rows: CsvRow[];
  /** The number of cells in the header row. A row with a value beyond it may have shifted. */
  width: number;
  /** Like width, without the blank cells at the end of the header row. */
  namedWidth: number;
}

function repeatsHeader({ cells }: CsvRow, headerKeys: string[]): boolean {
  return (
    cells.length === headerKeys.length &&
    cells.every((cell, index) => createMatchKey(cell) === headerKeys[index])
  );
}

export function* readTable(text: string, layout: CsvLayout): Steps<CsvTable | ImportRefusal> {
  const headerRow = layout.leadingRows.find((row) => row.rowNumber === layout.headerRowNumber);
  const headerCells = headerRow?.cells ?? [];
  if (headerCells.filter(Boolean).length > IMPORT_LIMITS.columnCount) {
    return { reason: 'tooManyColumns' };
  }

  const headerKeys = headerCells.map(createMatchKey);
  const width = headerRow?.cellCount ?? Infinity;
  const rows: CsvRow[] = [];
  const samples = headerCells.map(() => '');
  const quoteRefusal = yield* parseRows(text, layout.delimiter, (row) => {
    if (row.rowNumber > (headerRow?.rowNumber ?? 0) && !repeatsHeader(row, headerKeys)) {
      rows.push(row);
      for (let index = 0; index < row.cells.length && index < width; index++) {
        samples[index] ||= row.cells[index] ?? '';
      }
    }
    return rows.length <= IMPORT_LIMITS.rowCount;
  });

  if (quoteRefusal !== null) {
    return quoteRefusal;
  }
  if (rows.length > IMPORT_LIMITS.rowCount) {
    return { reason: 'tooManyRows' };
  }
  if (rows.length === 0) {
    return { reason: 'headerOnly' };
  }
  const indexes = [...samples.keys()].filter((index) => headerCells[index] || samples[index]);
  if (indexes.length > IMPORT_LIMITS.columnCount) {
    return { reason: 'tooManyColumns' };
  }
  return {
    columns: createColumns(indexes, headerCells, samples),
    rows,
    width,
    namedWidth: headerCells.length,
  };
}
