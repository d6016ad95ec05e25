import { getDatabaseByteCount } from '../../database/storageQueries';
import { EXPORT_DIRECTORY, MEDIA_DIRECTORY } from '../../domain/storagePaths';
import type { StorageContext } from '../serviceContext';

export async function getStorageUsage({ database, files }: StorageContext) {
  const mediaByteCount = await files.getDirectoryByteCount(files.getDocumentUri(MEDIA_DIRECTORY));
  const exportByteCount = await files.getDirectoryByteCount(files.getCacheUri(EXPORT_DIRECTORY));
  return {
    usedByteCount: mediaByteCount + exportByteCount + (await database.read(getDatabaseByteCount)),
    freeByteCount: await files.getFreeByteCount(),
  };
}
