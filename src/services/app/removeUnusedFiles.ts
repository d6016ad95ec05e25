import { listUnreferencedPaths } from '../../database/evidence/mediaPathQueries';
import type { FileStore } from '../../device/fileStore';
import { CACHE_DIRECTORIES, MEDIA_DIRECTORY } from '../../domain/storagePaths';
import type { AppSession } from './startApp';

export async function deleteCacheDirectories(files: FileStore): Promise<void> {
  for (const directory of CACHE_DIRECTORIES) {
    await files.deleteDirectory(files.getCacheUri(directory));
  }
}

async function removeOrphanedMedia({ context, startedAt }: AppSession): Promise<void> {
  const { files, database } = context;
  const fileNames = await files.listFileNames(files.getDocumentUri(MEDIA_DIRECTORY));
  const relativePaths = fileNames.map((fileName) => `${MEDIA_DIRECTORY}/${fileName}`);
  const orphanPaths = await database.read((reader) => listUnreferencedPaths(reader, relativePaths));
  for (const relativePath of orphanPaths) {
    const uri = files.getDocumentUri(relativePath);
    const fileInfo = await files.getFileInfo(uri);
    // A file written since launch may belong to a row that has not been committed yet.
    if (fileInfo !== null && fileInfo.modifiedAt < startedAt) {
      await files.deleteFile(uri);
    }
  }
}

/** Removes the temporary files of earlier launches, and media that an interrupted write left. */
export async function removeUnusedFiles(session: AppSession): Promise<void> {
  await deleteCacheDirectories(session.context.files);
  // When isNewDatabase is true, existing media can belong to a lost database and must be kept.
  if (!session.isNewDatabase) {
    await removeOrphanedMedia(session);
  }
}
