import { getSurvey } from '../../database/handover/surveyQueries';
import type { OutgoingFile } from '../../device/documents';
import { writeAssetsCsv } from '../../domain/csv/writeAssetsCsv';
import type { ExportScope } from '../../domain/exportScope';
import { createAssetsCsvName } from '../../domain/fileNames';
import type { ExportDelimiter } from '../../domain/settings';
import { runSteps } from '../runSteps';
import type { DatabaseContext, StorageContext } from '../serviceContext';
import { type CsvFile, writeCsvFile } from './writeCsvFile';

interface ExportAssetsInput {
  scope: ExportScope;
  delimiter: ExportDelimiter;
}

export async function createAssetsCsv(
  { database, getNow }: DatabaseContext,
  { scope, delimiter }: ExportAssetsInput,
): Promise<CsvFile> {
  const survey = await database.read((reader) => getSurvey(reader, scope));
  return {
    fileName: createAssetsCsvName(survey.scopeName, getNow()),
    text: await runSteps(writeAssetsCsv(survey, delimiter)),
  };
}

/** Writes the asset list into the export directory, ready to share or save. */
export async function exportAssets(
  context: StorageContext,
  input: ExportAssetsInput,
): Promise<OutgoingFile> {
  return writeCsvFile(context, await createAssetsCsv(context, input));
}
