import type { FileStore } from '../../device/fileStore';
import type { MediaPaths } from '../../domain/entities';
import { listMediaPaths } from '../../domain/storagePaths';

/**
 * Deletes files that no row refers to. It never rejects: the rows are already gone, and the next
 * launch removes any file that remains.
 */
export async function deleteMediaFiles(files: FileStore, mediaPaths: MediaPaths[]): Promise<void> {
  const relativePaths = listMediaPaths(mediaPaths);
  await Promise.allSettled(
    relativePaths.map((relativePath) => files.deleteFile(files.getDocumentUri(relativePath))),
  );
}
