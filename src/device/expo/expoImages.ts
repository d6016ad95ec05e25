import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { ImageAdapter, ResizeOptions } from '../media';

const VIDEO_FRAME_QUALITY = 0.8;

async function resizeImage(sourceUri: string, options: ResizeOptions): Promise<string> {
  const { maxLongEdge, quality } = options;
  const context = ImageManipulator.manipulate(sourceUri);
  const renderedImages: ImageRef[] = [];
  try {
    // The first render reveals the size after the EXIF orientation has been applied.
    let image = await context.renderAsync();
    renderedImages.push(image);
    if (Math.max(image.width, image.height) > maxLongEdge) {
      context.resize(image.width > image.height ? { width: maxLongEdge } : { height: maxLongEdge });
      image = await context.renderAsync();
      renderedImages.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    // Native bitmaps otherwise accumulate until JavaScript collects their handles.
    renderedImages.forEach((image) => image.release());
    context.release();
  }
}

export const expoImages: ImageAdapter = {
  resizeImage,
  extractVideoFrame: async (videoUri) =>
    (await getThumbnailAsync(videoUri, { time: 0, quality: VIDEO_FRAME_QUALITY })).uri,
  async clearImageCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
