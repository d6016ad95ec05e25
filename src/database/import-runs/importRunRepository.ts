import type { ImportRun } from '../../domain/entities';
import { insertRows } from '../bulkWrite';
import type { Reader, Transaction } from '../database';

type ImportRunRow = Omit<ImportRun, 'headers' | 'mappedFields'> & {
  headers: string;
  mappedFields: string;
};

const IMPORT_RUN_MAPPING = {
  tableName: 'importRuns',
  columns: [
    'id',
    'buildingId',
    'fileName',
    'mode',
    'added',
    'updated',
    'skipped',
    'at',
    'headers',
    'mappedFields',
  ] as const,
  createRow: (run: ImportRun): ImportRunRow => ({
    ...run,
    headers: JSON.stringify(run.headers),
    mappedFields: JSON.stringify(run.mappedFields),
  }),
};

function parseImportRunRow(row: ImportRunRow): ImportRun {
  return {
    ...row,
    headers: JSON.parse(row.headers) as ImportRun['headers'],
    mappedFields: JSON.parse(row.mappedFields) as ImportRun['mappedFields'],
  };
}

/** The most recent run is first. */
export async function listImportRuns(reader: Reader, buildingId: string): Promise<ImportRun[]> {
  const rows = await reader.getAll<ImportRunRow>(
    'SELECT * FROM importRuns WHERE buildingId = ? ORDER BY at DESC, rowid DESC',
    [buildingId],
  );
  return rows.map(parseImportRunRow);
}

/** Returns the most recent run, in any building, of a file with exactly these headers. */
export async function findImportRunByHeaders(
  reader: Reader,
  headers: string[],
): Promise<ImportRun | null> {
  const [row] = await reader.getAll<ImportRunRow>(
    'SELECT * FROM importRuns WHERE headers = ? ORDER BY at DESC, rowid DESC LIMIT 1',
    [JSON.stringify(headers)],
  );
  return row === undefined ? null : parseImportRunRow(row);
}

export function insertImportRuns(transaction: Transaction, runs: ImportRun[]): Promise<void> {
  return insertRows(transaction, IMPORT_RUN_MAPPING, runs);
}
