import { expect, type Page, test } from '@playwright/test';

import { openPreview } from '../../dev/browser/openPreview';
import { createPreviewActions } from '../../dev/browser/previewActions';
import { takeAndKeepPhoto } from './support/userFlows';

async function openPlantRoom(page: Page) {
  const app = createPreviewActions(page);
  await app.tapText('Harbour campus handover');
  await app.tapText('Main building');
  await app.tapText('Rooms');
  await app.tapText('Plant room B1');
}

test('a surveyed room has its statuses and photos after a reload', async ({ page }) => {
  const app = createPreviewActions(page);
  await openPreview(page, 'demo');
  await openPlantRoom(page);
  await app.waitForText('Evidence · 7');

  await app.tapButton('Found: BLR-02');
  await app.tapText('EXP-01');
  await app.tapButton('Photo');
  await takeAndKeepPhoto(app);
  await app.typeText('Caption', 'Plate on the back');
  await app.tapButton('Save and take another');
  await takeAndKeepPhoto(app);
  await app.tapButton('Category');
  await app.tapText('Defect');
  await app.typeText('Caption', 'Rust at the base');
  await app.tapButton('Save');
  await app.waitForText('Evidence · 2');

  await page.reload();
  await openPlantRoom(page);

  await expect(app.getByText(/10 \/ 14 checked$/)).toBeVisible();
  await expect(app.getByText('Evidence · 9')).toBeVisible();
  await expect(app.getByRole('button', 'Found: EXP-01')).toBeVisible();

  await app.tapButton('Photo · Defect · Rust at the base');
  await app.tapButton('Next');

  await expect(app.getByText('Plate on the back')).toBeVisible();
  await expect(app.getByText('EXP-01 Expansion vessel')).toBeVisible();
  const image = app.getByRole('img', 'Photo').locator('img');
  await expect(image).toBeInViewport();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(400);
});
