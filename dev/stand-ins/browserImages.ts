import type { FileStore } from '../../src/device/fileStore';
import type { ImageAdapter } from '../../src/device/media';
import { drawToCanvas, encodeJpeg, loadImage } from './canvasMedia';
import { writeCacheFile } from './writeCacheFile';

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.muted = true;
    video.onerror = () => reject(new Error(`Video ${uri} cannot be decoded`));
    video.requestVideoFrameCallback(() => resolve(video));
    video.src = uri;
  });
}

export function createBrowserImages(files: FileStore): ImageAdapter {
  return {
    async resizeImage(sourceUri, { maxLongEdge, quality }) {
      const image = await loadImage(sourceUri);
      const scale = Math.min(1, maxLongEdge / Math.max(image.width, image.height));
      const canvas = drawToCanvas(image, image.width * scale, image.height * scale);
      return writeCacheFile(files, 'ImageManipulator', 'jpg', encodeJpeg(canvas, quality));
    },
    async extractVideoFrame(videoUri) {
      const video = await loadVideo(videoUri);
      const canvas = drawToCanvas(video, video.videoWidth, video.videoHeight);
      return writeCacheFile(files, 'VideoThumbnails', 'jpg', encodeJpeg(canvas));
    },
    // On the web, expo-image renders <img> elements and has no cache of its own.
    clearImageCaches: () => Promise.resolve(),
  };
}
