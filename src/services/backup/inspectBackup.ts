import type { FileReadHandle } from '../../device/fileStore';
import { ArchiveError, assertIntact } from '../../domain/archive/archiveErrors';
import type { ZipEntry } from '../../domain/archive/zipFormat';
import {
  assertArchiveIntegrity,
  assertBuildingIntegrity,
} from '../../domain/backup/assertBackupIntegrity';
import {
  type BuildingBackup,
  createBuildingEntryPath,
  MANIFEST_PATH,
  type ProjectBackup,
} from '../../domain/backup/backupFormat';
import {
  parseAsset,
  parseBuildingEntry,
  parseManifest,
} from '../../domain/backup/parseBackupEntries';
import type { Asset, Timestamp } from '../../domain/entities';
import { assertFreeSpace, sumByteCounts } from '../archive/assertFreeSpace';
import { getArchiveSource } from '../archive/createExportArchive';
import { readFromFile } from '../archive/fileStreams';
import { hasFirstEntry, readZipEntries, readZipEntry } from '../archive/readZipArchive';
import { createProgressTracker, createSubtaskOptions, type TaskOptions } from '../progressTracker';
import type { StorageContext } from '../serviceContext';

/** A backup whose structure and rows are valid. Media checksums are verified while restoring. */
export interface InspectedBackup {
  uri: string;
  createdAt: Timestamp;
  /** The total size of the entries. */
  byteCount: number;
  projects: ProjectBackup[];
  entries: Map<string, ZipEntry>;
}

function getEntry(entries: Map<string, ZipEntry>, path: string): ZipEntry {
  const entry = entries.get(path);
  assertIntact(entry !== undefined, `Entry ${path} is missing`);
  return entry;
}

async function readBuilding(
  archive: FileReadHandle,
  entry: ZipEntry,
  options: TaskOptions,
): Promise<BuildingBackup> {
  const content = parseBuildingEntry(await readZipEntry(archive, entry, options));
  const tracker = createProgressTracker(options, content.assets.length);
  const assets: Asset[] = [];
  for (const value of content.assets) {
    assets.push(parseAsset(value));
    await tracker.addProgress(1);
  }
  const building = { ...content, assets };
  assertBuildingIntegrity(building);
  return building;
}

async function readBackup(archive: FileReadHandle, archiveByteCount: number, options: TaskOptions) {
  if (!(await hasFirstEntry(archive, MANIFEST_PATH))) {
    throw new ArchiveError('notBackup', `The first entry is not ${MANIFEST_PATH}`);
  }
  const entries = await readZipEntries(archive, archiveByteCount, { signal: options.signal });
  const manifest = parseManifest(await readZipEntry(archive, getEntry(entries, MANIFEST_PATH)));

  const buildings: BuildingBackup[] = [];
  const buildingCount = manifest.buildingIds.length;
  for (const [index, buildingId] of manifest.buildingIds.entries()) {
    const entry = getEntry(entries, createBuildingEntryPath(buildingId));
    const buildingOptions = createSubtaskOptions(
      options,
      index / buildingCount,
      (index + 1) / buildingCount,
    );
    buildings.push(await readBuilding(archive, entry, buildingOptions));
  }
  assertArchiveIntegrity(manifest, buildings, [...entries.keys()]);

  const projects = manifest.projects.map((project) => ({
    project,
    buildings: buildings.filter(({ building }) => building.projectId === project.id),
  }));
  return { createdAt: manifest.createdAt, projects, entries };
}

/** Validates the file at uri without writing. Rejects with ArchiveError or InsufficientSpaceError. */
export async function inspectBackup(
  { files }: Pick<StorageContext, 'files'>,
  uri: string,
  options: TaskOptions = {},
): Promise<InspectedBackup> {
  const file = await getArchiveSource(files, 'backup', uri);
  const backup = await readFromFile(files, uri, (archive) =>
    readBackup(archive, file.byteCount, options),
  );
  const byteCount = sumByteCounts([...backup.entries.values()]);
  await assertFreeSpace(files, byteCount);
  return { ...backup, uri, byteCount };
}
