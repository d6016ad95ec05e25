import type { FileStore } from '../../device/fileStore';
import type { MediaPaths } from '../../domain/entities';

/**
 * Deletes files that no row refers to. It never rejects: the rows are already gone, and the next
 * launch removes any file that remains.
 */
export async function deleteMediaFiles(files: FileStore, mediaPaths: MediaPaths[]): Promise<void> {
  const relativePaths = mediaPaths.flatMap(({ filePath, thumbPath }) => [filePath, thumbPath]);
  await Promise.allSettled(
    relativePaths.map((relativePath) => files.deleteFile(files.getDocumentUri(relativePath))),
  );
}
