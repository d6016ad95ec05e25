import { expect, test } from '@playwright/test';

import { openPreview } from '../../dev/browser/openPreview';
import { createPreviewActions } from '../../dev/browser/previewActions';
import {
  createBuilding,
  exportFile,
  exportRows,
  importList,
  openBuilding,
  savePhoto,
} from './support/userFlows';

const ASSET_COUNT = 100;
const ROOM_COUNT = 6;

/** 100 assets in two rooms on each of three floors. */
function createAssetList(brand: string) {
  const rows = Array.from({ length: ASSET_COUNT }, (_, index) => {
    const roomIndex = index % ROOM_COUNT;
    return `A-${index + 1};Fan coil unit;Room ${roomIndex + 1};${Math.floor(roomIndex / 2)};${brand}`;
  });
  return ['Code;Name;Room;Floor;Manufacturer', ...rows].join('\r\n');
}

/** Marks the room's first asset as not found and the others as found, and takes a photo. */
async function surveyRoom(app, roomNumber: number) {
  await app.getByRole('heading', `Room ${roomNumber}`).waitFor();
  await app.tapButton(`Not found: A-${roomNumber}`);
  await app.tapButton('Select assets');
  await app.tapButton('Select all');
  await app.waitForText(/^1\d selected$/);
  await app.tapText(`A-${roomNumber}`);
  await app.tapButton('Found');
  await savePhoto(app);
}

async function moveAndAddAssets(app) {
  await app.tapButton('Add asset');
  await app.typeText('Search the whole building', 'A-100');
  await app.tapText('A-100');
  await app.waitForText('A-100 moved');

  await app.tapButton('Add asset');
  await app.tapButton('New asset');
  await app.typeText('Name', 'Water softener');
  await app.tapButton('Save');
  await app.waitForText('NEW-001 added');
}

/** From the home screen back to the home screen. */
async function backUpEraseAndRestore(app) {
  await app.tapButton('Settings');
  await app.tapText('Create a backup');
  await app.tapButton('Create backup');
  const backup = await app.downloadFile('Share');
  await app.tapButton('Yes, it is stored');

  await app.tapText('Erase all data');
  await app.typeText('Type ERASE to confirm', 'ERASE');
  await app.tapButton('Erase everything');
  await app.waitForText('No projects yet');

  await app.tapButton('Restore a backup');
  await app.pickFile('Choose backup file', backup.name, backup.bytes);
  await app.tapButton('Restore 1 project');
  await app.tapButton('View projects');
}

test('field work survives a corrected list, the handover, a backup, an erase and a restore', async ({
  page,
}) => {
  const app = createPreviewActions(page);
  await openPreview(page);
  await createBuilding(app);
  await importList(app, createAssetList('Nordluft'));

  await app.tapText('Start in Room 1');
  for (let roomNumber = 1; roomNumber <= ROOM_COUNT; roomNumber += 1) {
    await surveyRoom(app, roomNumber);
    await app.tapButton('More actions');
    await app.tapButton('Next room');
  }
  await app.getByRole('heading', 'Room 1').waitFor();
  await moveAndAddAssets(app);
  await app.tapButton('Back');

  await importList(app, createAssetList('Calora'), 'Add and update');
  await exportFile(app, 'Handover report (PDF)');
  await exportFile(app, 'Handover package (ZIP)');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await backUpEraseAndRestore(app);
  await openBuilding(app);

  await expect(app.getByText(/^6 photos and videos/)).toBeVisible();
  expect(await exportRows(app)).toMatchObject({
    'A-1': { status: 'not_found', brand: 'Calora' },
    'A-100': { status: 'found', brand: 'Calora', room: 'Room 1' },
    'NEW-001': { status: 'open', name: 'Water softener', room: 'Room 1' },
  });
});
