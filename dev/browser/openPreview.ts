import type { Page } from '@playwright/test';

import type { PreviewFault } from '../stand-ins/previewFaults';
import { DEV_SERVER_URL, PREVIEW_PATH } from './previewUrl';

/** Covers the first request, for which Metro transforms every module. */
const BUNDLE_TIMEOUT_MS = 300_000;

/**
 * Opens the preview and waits until the app is mounted. query is a query string such as
 * `demo&camera=denied`; dev/stand-ins/previewOptions.ts lists the parameters.
 */
export async function openPreview(page: Page, query = ''): Promise<void> {
  // Without a connection to Metro, editing a source file cannot reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});

  const url = new URL(PREVIEW_PATH, DEV_SERVER_URL);
  url.search = query;
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\/dev\/index\.bundle/, { timeout: BUNDLE_TIMEOUT_MS }),
    page.goto(url.href, { timeout: BUNDLE_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok()) {
    throw new Error(`Metro failed to bundle the preview: ${await bundleResponse.text()}`);
  }

  await page.waitForFunction(() => 'preview' in window || !document.getElementById('root'), null, {
    timeout: BUNDLE_TIMEOUT_MS / 2,
  });
  if ((await page.locator('#root').count()) === 0) {
    throw new Error(await page.locator('body').innerText());
  }
}

export function setPreviewFault(page: Page, fault: PreviewFault | null): Promise<void> {
  return page.evaluate((value) => window.preview.setFault(value), fault);
}
