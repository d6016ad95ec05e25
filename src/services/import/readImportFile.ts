import { findImportRunByHeaders } from '../../database/import-runs/importRunRepository';
import { type ColumnMapping, matchColumns, restoreMapping } from '../../domain/csv/columnMapping';
import { type CsvReading, type FormatChoice, readCsv } from '../../domain/csv/readCsv';
import type { ProgressListener } from '../../domain/steps';
import { runSteps } from '../runSteps';
import type { DatabaseContext } from '../serviceContext';
import type { ImportFile } from './pickImportFile';

interface ReadImportFileInput {
  file: ImportFile;
  format: FormatChoice;
  onProgress?: ProgressListener;
}

interface ImportReading {
  reading: CsvReading;
  /** The mapping to start from; empty for a refused file. */
  mapping: ColumnMapping;
  /** True when mapping is that of an earlier import with the same headers. */
  isMappingRestored: boolean;
}

export async function readImportFile(
  { database }: Pick<DatabaseContext, 'database'>,
  { file, format, onProgress }: ReadImportFileInput,
): Promise<ImportReading> {
  const reading: CsvReading =
    'refusal' in file
      ? { refusal: file.refusal, layout: null, table: null }
      : await runSteps(readCsv(file.bytes, format), onProgress);
  if (reading.table === null) {
    return { reading, mapping: {}, isMappingRestored: false };
  }

  const { columns } = reading.table;
  const headers = columns.map(({ header }) => header);
  const run = await database.read((reader) => findImportRunByHeaders(reader, headers));
  const mapping = run === null ? matchColumns(columns) : restoreMapping(columns, run.mappedFields);
  return { reading, mapping, isMappingRestored: run !== null };
}
