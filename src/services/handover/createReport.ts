import { getSurvey } from '../../database/handover/surveyQueries';
import type { OutgoingFile } from '../../device/documents';
import type { ExportScope } from '../../domain/exportScope';
import { createExportBaseName } from '../../domain/fileNames';
import type { Survey } from '../../domain/handover/survey';
import { formatPlainDate } from '../../domain/plainDate';
import { listLocatedEvidence } from '../../domain/report/reportContent';
import type { Language } from '../../domain/settings';
import { EXPORT_DIRECTORY } from '../../domain/storagePaths';
import { assertNotAborted, createSubtaskOptions, type TaskOptions } from '../progressTracker';
import { runSteps } from '../runSteps';
import type { ServiceContext, StorageContext } from '../serviceContext';
import { loadReportPhotos } from './loadReportPhotos';
import { renderAssetTables } from './report/renderAssetTables';
import { renderPhoto } from './report/renderPhotos';
import { renderReport } from './report/renderReport';
import { createReportTexts } from './report/reportTexts';

const PHOTO_PROGRESS_START = 0.1;
const PHOTO_PROGRESS_END = 0.7;

export type ReportContext = StorageContext & {
  images: Pick<ServiceContext['images'], 'resizeImage'>;
  documents: Pick<ServiceContext['documents'], 'printToPdf'>;
};

export interface ReportInput {
  scope: ExportScope;
  language: Language;
}

export interface HandoverFile extends OutgoingFile {
  /** The photos and videos that are left out because their file is missing or unreadable. */
  missingFileCount: number;
}

/** Prints the report to targetUri, and returns the number of unreadable photos and videos. */
export async function printReport(
  context: ReportContext,
  { survey, language, targetUri }: { survey: Survey; language: Language; targetUri: string },
  options: TaskOptions,
): Promise<number> {
  const { files, documents, getNow } = context;
  const texts = createReportTexts(survey, language, formatPlainDate(getNow()));
  const tables = await runSteps(renderAssetTables(texts, survey));
  const photos = await loadReportPhotos(
    context,
    listLocatedEvidence(survey.buildings),
    { maxLength: tables.photoBudget, getLength: (photo) => renderPhoto(texts, photo).length },
    createSubtaskOptions(options, PHOTO_PROGRESS_START, PHOTO_PROGRESS_END),
  );
  options.onProgress?.(PHOTO_PROGRESS_END);
  const report = renderReport(texts, survey, tables, photos);
  assertNotAborted(options.signal);

  // Printing cannot be interrupted, so an abort takes effect when it has finished.
  const printedUri = await documents.printToPdf(report.toHtml());
  try {
    assertNotAborted(options.signal);
    await files.moveFile(printedUri, targetUri);
  } catch (error) {
    await files.deleteFile(printedUri);
    throw error;
  }
  return photos.unreadable.length;
}

/** Writes the handover report into the export directory, ready to share or save. */
export async function createReport(
  context: ReportContext,
  { scope, language }: ReportInput,
  options: TaskOptions = {},
): Promise<HandoverFile> {
  const survey = await context.database.read((reader) => getSurvey(reader, scope));
  const name = `${createExportBaseName('report', survey.scopeName, context.getNow())}.pdf`;
  const uri = context.files.getCacheUri(`${EXPORT_DIRECTORY}/${name}`);
  const missingFileCount = await printReport(
    context,
    { survey, language, targetUri: uri },
    options,
  );
  return { name, uri, mimeType: 'application/pdf', missingFileCount };
}
