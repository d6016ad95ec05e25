import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { expoImages } from './expoImages';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const RESIZE_OPTIONS = { maxLongEdge: 400, quality: 0.7 };
const OUTPUT_URI = 'file:///cache/ImageManipulator/1.jpg';

function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: OUTPUT_URI }));
  const releaseImage = jest.fn();
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: releaseImage }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, saveAsync, releaseImage };
}

it.each([
  [4000, 3000, { width: 400 }],
  [3000, 4000, { height: 400 }],
])('limits the long edge of a %i by %i image', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await expoImages.resizeImage('file:///photo.jpg', RESIZE_OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a smaller image', async () => {
  const { context } = mockSourceImage(300, 200);

  await expoImages.resizeImage('file:///photo.jpg', RESIZE_OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves the image as JPEG and returns its URI', async () => {
  const { saveAsync } = mockSourceImage(300, 200);

  expect(await expoImages.resizeImage('file:///photo.jpg', RESIZE_OPTIONS)).toBe(OUTPUT_URI);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('releases the context and both bitmaps when saving fails', async () => {
  const { context, saveAsync, releaseImage } = mockSourceImage(4000, 3000);
  saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(expoImages.resizeImage('file:///photo.jpg', RESIZE_OPTIONS)).rejects.toThrow(
    'No space',
  );

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(releaseImage).toHaveBeenCalledTimes(2);
});

it('returns the URI of the first video frame', async () => {
  jest.mocked(getThumbnailAsync).mockResolvedValue({ uri: OUTPUT_URI, width: 720, height: 1280 });

  expect(await expoImages.extractVideoFrame('file:///clip.mp4')).toBe(OUTPUT_URI);
});

it('clears the memory and the disk cache', async () => {
  await expoImages.clearImageCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
