import type { FileStore } from '../../device/fileStore';
import { CAMERA_DIRECTORY } from '../../domain/storagePaths';

// Neither function rejects: the next launch clears the cache directories.

export async function deleteTemporaryFiles(files: FileStore, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => files.deleteFile(uri)));
}

/** A failed capture can leave a partial file, whose URI the camera does not report. */
export async function deleteFailedCaptures(files: FileStore): Promise<void> {
  await files.deleteDirectory(files.getCacheUri(CAMERA_DIRECTORY)).catch(() => undefined);
}
