import { expect, test } from '@playwright/test';

import { openPreview } from '../../dev/browser/openPreview';
import { createPreviewActions } from '../../dev/browser/previewActions';
import { createBuilding, exportRows, importList, openBuilding } from './support/userFlows';

const ASSET_LIST = `Asset tag;Description;Location
AHU-01;Air handler;Roof
K-01;Café cooler;Kitchen
P-01;Booster pump;Basement
`;

test('statuses confirmed on an imported list are in the export after a reload', async ({
  page,
}) => {
  const app = createPreviewActions(page);
  await openPreview(page);
  await createBuilding(app);
  await importList(app, ASSET_LIST);

  await app.tapText('Assets');
  for (const [searchText, code, status] of [
    ['cafe', 'K-01', 'Found'],
    ['pump', 'P-01', 'Not found'],
  ]) {
    await app.typeText('Search code, name or type', searchText);
    await app.tapText(code);
    await app.tapButton(status);
    await app.waitForText(/^Confirmed today/);
    await app.tapButton('Back');
  }

  await openPreview(page);
  await openBuilding(app);

  expect(await exportRows(app)).toMatchObject({
    'AHU-01': { status: 'open' },
    'K-01': { status: 'found' },
    'P-01': { status: 'not_found' },
  });
});
