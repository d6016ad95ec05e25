import { getSurvey } from '../../database/handover/surveyQueries';
import type { FileStore } from '../../device/fileStore';
import { writeAssetsCsv } from '../../domain/csv/writeAssetsCsv';
import { createAssetsCsvName, createExportBaseName } from '../../domain/fileNames';
import {
  assignPackagePaths,
  EVIDENCE_CSV_PATH,
  type PackagedEvidence,
  REPORT_PATH,
  writeEvidenceCsv,
} from '../../domain/handover/packageLayout';
import type { ExportDelimiter } from '../../domain/settings';
import { assertFreeSpace, sumByteCounts } from '../archive/assertFreeSpace';
import {
  createExportArchive,
  findArchiveSource,
  getArchiveSource,
  type StagingDirectory,
} from '../archive/createExportArchive';
import type { ArchiveSource } from '../archive/writeZipArchive';
import { createProgressTracker, createSubtaskOptions, type TaskOptions } from '../progressTracker';
import { runSteps } from '../runSteps';
import {
  type HandoverFile,
  printReport,
  type ReportContext,
  type ReportInput,
} from './createReport';

const REPORT_PROGRESS_SHARE = 0.35;

export interface PackageInput extends ReportInput {
  delimiter: ExportDelimiter;
}

async function findMediaSources(
  files: FileStore,
  items: PackagedEvidence[],
  { signal }: TaskOptions,
) {
  const tracker = createProgressTracker({ signal }, items.length);
  const mediaSources: ArchiveSource[] = [];
  const missingIds = new Set<string>();
  for (const { path, evidence } of items) {
    const source = await findArchiveSource(files, path, files.getDocumentUri(evidence.filePath));
    if (source === null) {
      missingIds.add(evidence.id);
    } else {
      mediaSources.push(source);
    }
    await tracker.addProgress(1);
  }
  return { mediaSources, missingIds };
}

/** Writes the asset list, the report, the media and their index into one ZIP file. */
export async function createHandoverPackage(
  context: ReportContext,
  { scope, language, delimiter }: PackageInput,
  options: TaskOptions = {},
): Promise<HandoverFile> {
  const { database, files, getNow } = context;
  const survey = await database.read((reader) => getSurvey(reader, scope));
  const now = getNow();
  const assetsCsvPath = createAssetsCsvName(survey.scopeName, now);
  const rootPaths = [REPORT_PATH, assetsCsvPath, EVIDENCE_CSV_PATH];
  const items = assignPackagePaths(survey.buildings, rootPaths);
  const { mediaSources, missingIds } = await findMediaSources(files, items, options);
  // The archive writer checks again, but only after the slow work of printing.
  await assertFreeSpace(files, sumByteCounts(mediaSources));

  async function collectSources(staging: StagingDirectory) {
    const targetUri = staging.createUri();
    const reportOptions = createSubtaskOptions(options, 0, REPORT_PROGRESS_SHARE);
    await printReport(context, { survey, language, targetUri }, reportOptions);
    return [
      await getArchiveSource(files, REPORT_PATH, targetUri),
      await staging.addText(assetsCsvPath, await runSteps(writeAssetsCsv(survey, delimiter))),
      await staging.addText(EVIDENCE_CSV_PATH, writeEvidenceCsv(items, missingIds, delimiter)),
      ...mediaSources,
    ];
  }

  const name = `${createExportBaseName('handover', survey.scopeName, now)}.zip`;
  const writeOptions = createSubtaskOptions(options, REPORT_PROGRESS_SHARE, 1);
  const archive = await createExportArchive(context, name, collectSources, writeOptions);
  return { ...archive, missingFileCount: missingIds.size };
}
