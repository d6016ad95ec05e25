import { getDatabaseByteCount } from '../../database/storageQueries';
import { MEDIA_DIRECTORY } from '../../domain/storagePaths';
import type { StorageContext } from '../serviceContext';

export async function getStorageUsage({ database, files }: StorageContext) {
  const mediaByteCount = await files.getDirectoryByteCount(files.getDocumentUri(MEDIA_DIRECTORY));
  return {
    usedByteCount: mediaByteCount + (await database.read(getDatabaseByteCount)),
    freeByteCount: await files.getFreeByteCount(),
  };
}
