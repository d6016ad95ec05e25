import Papa from 'papaparse';

import type { PreviewActions } from '../../../dev/browser/previewActions';

/** From the empty home screen to the dashboard of a new building. */
export async function createBuilding(app: PreviewActions) {
  await app.tapButton('Create project');
  await app.typeText('Name', 'Depot survey');
  await app.tapButton('Save');
  await app.tapButton('Add building');
  await app.typeText('Name', 'North depot');
  await app.tapButton('Save');
  await app.waitForText('Start with the asset list');
}

/** From the home screen to the dashboard of the building that createBuilding made. */
export async function openBuilding(app: PreviewActions) {
  await app.tapText('Depot survey');
  await app.tapText('North depot');
  await app.waitForText('assets checked');
}

/** From the dashboard back to the dashboard. */
export async function importList(app: PreviewActions, content: string, mode = 'Add new only') {
  await app.tapText('Import CSV');
  await app.pickFile('Choose file', 'assets.csv', content);
  await app.tapButton('Continue');
  await app.waitForText(/columns matched$/);
  await app.tapButton('Continue');
  await app.tapRole('radio', mode);
  await app.tapButton(/^Import \d+ assets?$/);
  await app.waitForText('Import complete');
  await app.tapButton('Done');
}

/** From the dashboard back to the dashboard. */
export async function exportFile(app: PreviewActions, format: string) {
  await app.tapText('Export CSV');
  await app.tapText(format);
  const file = await app.downloadFile('Generate');
  await app.tapButton('Back');
  return file;
}

/** Returns the rows of the CSV export by code. */
export async function exportRows(app: PreviewActions) {
  const { bytes } = await exportFile(app, 'Asset list (CSV)');
  const { data } = Papa.parse(new TextDecoder().decode(bytes), {
    header: true,
    skipEmptyLines: true,
  });
  return Object.fromEntries(data.map((row) => [row.code, row]));
}

/** From the camera to the evidence sheet. */
export async function takeAndKeepPhoto(app: PreviewActions) {
  await app.tapButton('Take photo');
  await app.tapButton('Keep');
}

/** From a room or an asset back to the same screen. */
export async function savePhoto(app: PreviewActions) {
  await app.tapButton('Photo');
  await takeAndKeepPhoto(app);
  await app.tapButton('Save');
  await app.waitForText('Photo saved');
}
