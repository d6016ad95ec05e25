import { getBuildingRows, listProjects } from '../../database/backup/backupRepository';
import { listBuildings } from '../../database/buildings/buildingRepository';
import type { Reader } from '../../database/database';
import { getProject } from '../../database/projects/projectRepository';
import {
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  type BuildingBackup,
  countIncompleteCaptures,
  createBuildingEntryPath,
  listCaptures,
  MANIFEST_PATH,
} from '../../domain/backup/backupFormat';
import type { Building } from '../../domain/entities';
import { createSafeFileName, formatFileTimestamp } from '../../domain/fileNames';
import { listMediaPaths } from '../../domain/storagePaths';
import {
  createExportArchive,
  type ExportArchive,
  findArchiveSource,
  type StagingDirectory,
} from '../archive/createExportArchive';
import type { ArchiveSource } from '../archive/writeZipArchive';
import {
  createProgressTracker,
  createSubtaskOptions,
  type ProgressTracker,
  type TaskOptions,
} from '../progressTracker';
import type { ServiceContext, StorageContext } from '../serviceContext';

const ROW_PROGRESS_SHARE = 0.1;

export interface Backup extends ExportArchive {
  /** The photos and videos of which a file was missing from the phone. Their rows are included. */
  missingFileCount: number;
}

async function listSelectedRecords(reader: Reader, projectId: string | null) {
  const projects =
    projectId === null ? await listProjects(reader) : [await getProject(reader, projectId)];
  const buildings: Building[] = [];
  for (const project of projects) {
    buildings.push(...(await listBuildings(reader, project.id)));
  }
  return { projects, buildings };
}

/** Stages the building's rows as a file, so that only one building is in memory at a time. */
async function stageBuilding(
  { database, files }: StorageContext,
  building: Building,
  staging: StagingDirectory,
  tracker: ProgressTracker,
) {
  const rows = await database.read((reader) => getBuildingRows(reader, building));
  const backup: BuildingBackup = { ...rows, missingPaths: [] };
  const mediaSources: ArchiveSource[] = [];
  for (const path of listMediaPaths(listCaptures(rows))) {
    await tracker.addProgress();
    const source = await findArchiveSource(files, path, files.getDocumentUri(path));
    if (source === null) {
      backup.missingPaths.push(path);
    } else {
      mediaSources.push(source);
    }
  }
  const rowSource = await staging.addText(
    createBuildingEntryPath(building.id),
    JSON.stringify(backup),
  );
  return {
    sources: [rowSource, ...mediaSources],
    missingFileCount: countIncompleteCaptures(backup),
  };
}

/** Writes a backup of one project, or of all when projectId is null, to the export directory. */
export async function createBackup(
  context: StorageContext & Pick<ServiceContext, 'appVersion'>,
  projectId: string | null,
  options: TaskOptions = {},
): Promise<Backup> {
  const now = context.getNow();
  const { projects, buildings } = await context.database.read((reader) =>
    listSelectedRecords(reader, projectId),
  );
  const manifest: BackupManifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion: context.appVersion,
    createdAt: now.toISOString(),
    projects,
    buildingIds: buildings.map((building) => building.id),
  };
  const scopeNames = projectId === null ? [] : projects.map(({ name }) => createSafeFileName(name));
  const name = `${['walkdown-backup', ...scopeNames, formatFileTimestamp(now)].join('_')}.zip`;
  let missingFileCount = 0;

  async function collectSources(staging: StagingDirectory) {
    const rowOptions = createSubtaskOptions(options, 0, ROW_PROGRESS_SHARE);
    const tracker = createProgressTracker(rowOptions, buildings.length);
    const sourceLists = [[await staging.addText(MANIFEST_PATH, JSON.stringify(manifest))]];
    for (const building of buildings) {
      const staged = await stageBuilding(context, building, staging, tracker);
      sourceLists.push(staged.sources);
      missingFileCount += staged.missingFileCount;
      await tracker.addProgress(1);
    }
    return sourceLists.flat();
  }

  const writeOptions = createSubtaskOptions(options, ROW_PROGRESS_SHARE, 1);
  const archive = await createExportArchive(context, name, collectSources, writeOptions);
  return { ...archive, missingFileCount };
}
