import type { Browser } from '@playwright/test';

import type { FileStore } from '../../src/device/fileStore';
import type { ResizeOptions } from '../../src/device/media';
import { writeCacheFile } from './writeCacheFile';

const ORIGINAL_SIZE: ResizeOptions = { maxLongEdge: Infinity, quality: 0.85 };

/** Runs in the page. Returns the image at url as a base64 JPEG. */
async function encodeJpeg({ url, maxLongEdge, quality }: ResizeOptions & { url: string }) {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  const scale = Math.min(1, maxLongEdge / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality).replace(/^.*,/, '');
}

/** Stands in for the phone's image resizer and PDF printer in Node scripts. */
export async function createChromiumMedia(browser: Browser, files: FileStore) {
  const imagePage = await browser.newPage();

  async function convertToJpeg(url: string, options: ResizeOptions): Promise<Uint8Array> {
    return Buffer.from(await imagePage.evaluate(encodeJpeg, { url, ...options }), 'base64');
  }

  return {
    renderJpeg: (svg: string) =>
      convertToJpeg(`data:image/svg+xml,${encodeURIComponent(svg)}`, ORIGINAL_SIZE),

    resizeImage: async (sourceUri: string, options: ResizeOptions) => {
      const url = `data:image/jpeg;base64,${await files.readBase64(sourceUri)}`;
      const bytes = await convertToJpeg(url, options);
      return writeCacheFile(files, 'ImageManipulator', 'jpg', bytes);
    },

    printToPdf: async (html: string) => {
      const page = await browser.newPage();
      await page.setContent(html);
      const bytes = await page.pdf({ preferCSSPageSize: true });
      await page.close();
      return writeCacheFile(files, 'Print', 'pdf', bytes);
    },
  };
}
