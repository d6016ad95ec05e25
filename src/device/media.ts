export interface ResizeOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxLongEdge: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

/** Each result is the URI of a new JPEG file in the cache directory, without EXIF data. */
export interface ImageAdapter {
  resizeImage(sourceUri: string, options: ResizeOptions): Promise<string>;
  extractVideoFrame(videoUri: string): Promise<string>;
  /** Clears the memory and disk caches of the image component. */
  clearImageCaches(): Promise<void>;
}

/** The player fills its parent, plays muted on mount and shows playback controls. */
export interface VideoPlayerProps {
  uri: string;
}
