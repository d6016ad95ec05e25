import type { OutgoingFile } from '../../device/documents';
import type { FileStore } from '../../device/fileStore';
import { ZIP_MIME_TYPE } from '../../domain/archive/zipFormat';
import { EXPORT_DIRECTORY } from '../../domain/storagePaths';
import type { TaskOptions } from '../progressTracker';
import type { StorageContext } from '../serviceContext';
import { type ArchiveSource, writeZipArchive } from './writeZipArchive';

export interface ExportArchive extends OutgoingFile {
  byteCount: number;
}

/** Temporary files that exist until the archive is written or has failed. */
export interface StagingDirectory {
  /** Returns an unused URI in the directory. */
  createUri: () => string;
  /** Writes text as UTF-8 and returns it as the source of the entry at path. */
  addText: (path: string, text: string) => Promise<ArchiveSource>;
}

/** Returns null when the file at uri is missing. */
export async function findArchiveSource(
  files: FileStore,
  path: string,
  uri: string,
): Promise<ArchiveSource | null> {
  const info = await files.getFileInfo(uri);
  return info === null ? null : { path, uri, byteCount: info.byteCount };
}

export async function getArchiveSource(
  files: FileStore,
  path: string,
  uri: string,
): Promise<ArchiveSource> {
  const source = await findArchiveSource(files, path, uri);
  if (source === null) {
    throw new Error(`File ${uri} for path ${path} does not exist`);
  }
  return source;
}

/**
 * Writes the sources that collectSources returns to a ZIP file in the export directory. The file
 * gets its name only when it is complete, and a rejection leaves nothing behind.
 */
export async function createExportArchive(
  context: StorageContext,
  name: string,
  collectSources: (staging: StagingDirectory) => Promise<ArchiveSource[]>,
  writeOptions: TaskOptions,
): Promise<ExportArchive> {
  const { files, createId } = context;
  const stagingPath = `${EXPORT_DIRECTORY}/${createId()}`;
  const createUri = () => files.getCacheUri(`${stagingPath}/${createId()}`);

  async function addText(path: string, text: string) {
    const uri = createUri();
    await files.writeFile(uri, text);
    return getArchiveSource(files, path, uri);
  }

  // Earlier archives can be gigabytes, and would otherwise stay until the next launch.
  await files.deleteDirectory(files.getCacheUri(EXPORT_DIRECTORY));

  try {
    const sources = await collectSources({ createUri, addText });
    const stagedUri = createUri();
    await writeZipArchive(context, stagedUri, sources, writeOptions);
    const { byteCount } = await getArchiveSource(files, name, stagedUri);
    const uri = files.getCacheUri(`${EXPORT_DIRECTORY}/${name}`);
    await files.moveFile(stagedUri, uri);
    return { name, uri, mimeType: ZIP_MIME_TYPE, byteCount };
  } finally {
    // The next launch clears the export directory, so a failure here must not hide the outcome.
    await files.deleteDirectory(files.getCacheUri(stagingPath)).catch(() => undefined);
  }
}
