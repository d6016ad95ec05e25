import { expect, test } from '@playwright/test';

import { openPreview } from '../../dev/browser/openPreview';
import { createPreviewActions } from '../../dev/browser/previewActions';
import { DEV_SERVER_URL } from '../../dev/browser/previewUrl';
import { createBuilding, exportFile, importList, savePhoto } from './support/userFlows';

/** The preview page, the bundles, their assets, and the files of the browser's FileStore. */
const OWN_PATH_PATTERN =
  /^\/(preview\.html|fileServiceWorker\.js|favicon\.ico|.+\.bundle|assets\/.*|preview-files\/.+)$/;

function isOwnResource(request) {
  const url = new URL(request.url());
  if (url.protocol === 'data:' || url.protocol === 'blob:') {
    return true;
  }
  return (
    request.method() === 'GET' &&
    url.origin === DEV_SERVER_URL &&
    OWN_PATH_PATTERN.test(url.pathname)
  );
}

test('the app requests nothing but its own bundle and assets', async ({ context, page }) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  const app = createPreviewActions(page);

  await openPreview(page);
  await createBuilding(app);
  await importList(
    app,
    'code;name;room;notes\nP-1;Pump;Roof;<img src=http://localhost:8081/pixel>\n',
  );
  await app.tapText('Start in Roof');
  await savePhoto(app);
  await app.tapButton('Back');
  await exportFile(app, 'Handover package (ZIP)');
  await app.tapText('Maintenance overview');
  await app.tapText('P-1');
  await app.waitForText('Identification');

  expect(requests).not.toEqual([]);
  expect(
    requests.filter((request) => !isOwnResource(request)).map((request) => request.url()),
  ).toEqual([]);
});
