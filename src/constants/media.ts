export const MAX_VIDEO_SECONDS = 30;

/** Below this much free space, the camera warns before a video. */
export const LOW_STORAGE_BYTE_COUNT = 200_000_000;

export const PHOTO_RESIZE_OPTIONS = { maxLongEdge: 2560, quality: 0.85 };
export const THUMBNAIL_RESIZE_OPTIONS = { maxLongEdge: 400, quality: 0.75 };
