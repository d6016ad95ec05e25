import { expect, test } from '@playwright/test';

import { openPreview } from '../../dev/browser/openPreview';
import { FILE_STORE_CONTRACT } from '../contracts/fileStoreContract';

test('the browser file store meets the FileStore contract', async ({ page }) => {
  await openPreview(page);
  const filesHandle = await page.evaluateHandle(() => window.preview.adapters.files);

  for (const { title, run, expected } of FILE_STORE_CONTRACT) {
    await filesHandle.evaluate(async (files) => {
      await files.deleteDirectory(files.getDocumentUri('data'));
      await files.deleteDirectory(files.getCacheUri('data'));
    });
    expect.soft(await filesHandle.evaluate(run), title).toEqual(expected);
  }
});

test('a photo still loads from its URI after a reload', async ({ page }) => {
  await openPreview(page, 'demo=long');
  await openPreview(page);

  const imageHeight = await page.evaluate(async () => {
    const { files } = window.preview.adapters;
    const fileNames = await files.listFileNames(files.getDocumentUri('media'));
    const image = new Image();
    image.src = files.getDocumentUri(`media/${fileNames[0]}`);
    await image.decode();
    return image.height;
  });

  expect(imageHeight).toBeGreaterThan(0);
});
