import type { EvidenceKind, MediaPaths } from './entities';

/** Relative to the documents directory. */
export const MEDIA_DIRECTORY = 'media';

/** Relative to the cache directory. Holds files for the share sheet until the next launch. */
export const EXPORT_DIRECTORY = 'exports';

/** Relative to the cache directory. The camera writes each capture here. */
export const CAMERA_DIRECTORY = 'Camera';

/** Relative to the cache directory: every directory that the app or one of its libraries writes. */
export const CACHE_DIRECTORIES = [
  EXPORT_DIRECTORY,
  CAMERA_DIRECTORY,
  'DocumentPicker',
  'ImageManipulator',
  'Print',
  'VideoThumbnails',
] as const;

export function createMediaPaths(evidenceId: string, kind: EvidenceKind): MediaPaths {
  return {
    filePath: `${MEDIA_DIRECTORY}/${evidenceId}.${kind === 'photo' ? 'jpg' : 'mp4'}`,
    thumbPath: `${MEDIA_DIRECTORY}/${evidenceId}_thumb.jpg`,
  };
}

export function listMediaPaths(captures: MediaPaths[]): string[] {
  return captures.flatMap(({ filePath, thumbPath }) => [filePath, thumbPath]);
}
