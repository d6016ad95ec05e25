import type { DeviceAdapters } from '../../device/adapters';
import { MEDIA_DIRECTORY } from '../../domain/storagePaths';
import type { ServiceContext } from '../serviceContext';
import { deleteCacheDirectories } from './removeUnusedFiles';

/** While this file exists, the app does not start until it has completed the erase. */
const ERASE_MARKER_PATH = 'erase-pending';

/**
 * Commits to erasing all data; the caller then restarts the app, which deletes it. When this
 * rejects, nothing has changed.
 */
export async function beginErase({ files }: ServiceContext): Promise<void> {
  const markerUri = files.getDocumentUri(ERASE_MARKER_PATH);
  try {
    await files.writeFile(markerUri, '');
  } catch (error) {
    // A failed write can still create the file, which would erase the data at the next launch.
    await files.deleteFile(markerUri);
    throw error;
  }
}

/** Deletes all data if an erase has begun. The database must be closed. */
export async function finishPendingErase({ files, sqlite, images }: DeviceAdapters): Promise<void> {
  const markerUri = files.getDocumentUri(ERASE_MARKER_PATH);
  if ((await files.getFileInfo(markerUri)) === null) {
    return;
  }
  await sqlite.deleteDatabase();
  await files.deleteDirectory(files.getDocumentUri(MEDIA_DIRECTORY));
  await deleteCacheDirectories(files);
  await images.clearImageCaches();
  await files.deleteFile(markerUri);
}
