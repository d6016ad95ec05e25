import { insertBuildingRows } from '../../database/backup/backupRepository';
import type { Transaction } from '../../database/database';
import { insertProjects } from '../../database/projects/projectRepository';
import type { FileStore } from '../../device/fileStore';
import type { ZipEntry } from '../../domain/archive/zipFormat';
import { listCaptures } from '../../domain/backup/backupFormat';
import {
  type CopySuffixFormatter,
  createIdMapper,
  type IdMapper,
  mapBuildingIds,
} from '../../domain/backup/copyProjectBackup';
import { createMediaPaths } from '../../domain/storagePaths';
import { assertFreeSpace } from '../archive/assertFreeSpace';
import { readFromFile, writeToFile } from '../archive/fileStreams';
import { streamZipEntry } from '../archive/readZipArchive';
import { deleteMediaFiles } from '../evidence/deleteMediaFiles';
import { createProgressTracker, createSubtaskOptions, type TaskOptions } from '../progressTracker';
import type { StorageContext } from '../serviceContext';
import type { InspectedBackup } from './inspectBackup';
import { type PlannedProject, planRestore } from './planRestore';

const MEDIA_PROGRESS_SHARE = 0.85;

interface RestoredProject extends PlannedProject {
  /** The identity function, unless the project is a copy. */
  mapId: IdMapper;
}

/** Pairs the media paths in the archive with those on the phone. */
function listMediaTransfers(projects: RestoredProject[]) {
  return projects.flatMap(({ buildings, mapId }) =>
    buildings.flatMap(listCaptures).map((capture) => ({
      source: capture,
      target: createMediaPaths(mapId(capture.id), capture.kind),
    })),
  );
}

async function extractMedia(
  files: FileStore,
  backup: InspectedBackup,
  transfers: ReturnType<typeof listMediaTransfers>,
  options: TaskOptions,
): Promise<void> {
  const tracker = createProgressTracker(options, backup.byteCount);
  await readFromFile(files, backup.uri, async (archive) => {
    async function extractEntry(entry: ZipEntry | undefined, targetPath: string) {
      // inspectBackup accepts an absent entry only when the backup declares the file missing.
      if (entry === undefined) {
        return;
      }
      await writeToFile(files, files.getDocumentUri(targetPath), (output) =>
        streamZipEntry(archive, entry, async (chunk) => {
          await output.write(chunk);
          await tracker.addProgress(chunk.length);
        }),
      );
    }

    for (const { source, target } of transfers) {
      await extractEntry(backup.entries.get(source.filePath), target.filePath);
      await extractEntry(backup.entries.get(source.thumbPath), target.thumbPath);
    }
  });
}

async function insertRestoredRows(
  transaction: Transaction,
  projects: RestoredProject[],
  options: TaskOptions,
): Promise<void> {
  const buildingCount = projects.flatMap(({ buildings }) => buildings).length;
  const tracker = createProgressTracker(options, buildingCount);
  for (const { project, buildings, copyName, mapId } of projects) {
    await tracker.addProgress();
    await insertProjects(transaction, [
      { ...project, id: mapId(project.id), name: copyName ?? project.name },
    ]);
    for (const building of buildings) {
      await insertBuildingRows(transaction, mapBuildingIds(building, mapId));
      await tracker.addProgress(1);
    }
  }
}

/**
 * Adds the backup's projects, or nothing: the media files are written and verified first, and one
 * transaction then inserts every row. Files that a crash leaves behind are removed at launch.
 */
export async function restoreBackup(
  context: StorageContext,
  backup: InspectedBackup,
  formatCopySuffix: CopySuffixFormatter,
  options: TaskOptions = {},
): Promise<void> {
  const { database, files, createId } = context;
  await assertFreeSpace(files, backup.byteCount);
  const plan = await planRestore(context, backup.projects, formatCopySuffix);
  const projects = plan.map((planned) => ({
    ...planned,
    mapId: planned.copyName === null ? (id: string) => id : createIdMapper(createId),
  }));
  const transfers = listMediaTransfers(projects);

  try {
    const mediaOptions = createSubtaskOptions(options, 0, MEDIA_PROGRESS_SHARE);
    await extractMedia(files, backup, transfers, mediaOptions);
    const rowOptions = createSubtaskOptions(options, MEDIA_PROGRESS_SHARE, 1);
    await database.write((transaction) => insertRestoredRows(transaction, projects, rowOptions));
  } catch (error) {
    const targets = transfers.map(({ target }) => target);
    await deleteMediaFiles(files, targets);
    throw error;
  }
}
