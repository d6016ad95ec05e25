import type { Page } from '@playwright/test';

import { MEDIA_DIRECTORY } from '../../src/domain/storagePaths';

/** Leaves the evidence rows without their files. */
export function deleteMediaDirectory(page: Page): Promise<void> {
  return page.evaluate((directory) => {
    const { files } = window.preview.adapters;
    return files.deleteDirectory(files.getDocumentUri(directory));
  }, MEDIA_DIRECTORY);
}
