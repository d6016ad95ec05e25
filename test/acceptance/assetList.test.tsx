import { screen, waitFor } from '@testing-library/react-native';

import { createTestBuilding } from '../support/createTestContext';
import { renderDashboard } from '../support/renderApp';
import { getAssetByCode, seedRoom } from '../support/seedData';
import { pressAndroidBack } from '../support/systemEvents';
import { pressButton, pressInDialog, pressText, typeText } from '../support/userActions';

const ASSETS = [
  { code: 'AHU-01', name: 'Air handler', type: 'HVAC', status: 'found' },
  { code: 'P-1', name: 'Booster pump', type: 'Plumbing' },
  { code: 'P-2', name: 'Sump pump', type: 'Plumbing' },
];

async function renderAssetList(assets = ASSETS) {
  const building = await createTestBuilding({ assets });
  await seedRoom(building.context, building.buildingId, 'Roof');
  await renderDashboard(building.context);
  await pressText('Assets');
  return building;
}

function listVisibleCodes() {
  return screen.queryAllByText(/^[A-Z]+-\d+$/).map((text) => text.props.children);
}

function waitForCodes(expectedCodes) {
  return waitFor(() => expect(listVisibleCodes().sort()).toEqual(expectedCodes));
}

it('offers the import and a manual add when it is empty', async () => {
  await renderAssetList([]);

  expect(await screen.findByRole('button', { name: 'Import CSV' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add asset' })).toBeOnTheScreen();
});

it('narrows the list to a search text', async () => {
  await renderAssetList();

  await typeText('Search code, name or type', 'sump');

  await waitForCodes(['P-2']);
});

it.each([
  ['Status', 'Found', ['AHU-01']],
  ['Type', 'Plumbing', ['P-1', 'P-2']],
  ['Room', 'Roof', []],
])('filters by %s', async (filterName, option, expectedCodes) => {
  await renderAssetList();

  await pressButton(filterName);
  await pressInDialog(option);

  await waitForCodes(expectedCodes);
});

it('opens with the status of the pressed dashboard tile', async () => {
  const { context } = await createTestBuilding({ assets: ASSETS });
  await renderDashboard(context);

  await pressButton('Open: 2');

  await waitForCodes(['P-1', 'P-2']);
});

it('mounts only the visible rows of 5,000 assets', async () => {
  await renderAssetList(Array.from({ length: 5000 }, () => ({})));
  await screen.findByText('A-1');

  expect(listVisibleCodes().length).toBeLessThan(30);
});

it('sets the status of all matching assets, beyond the loaded page', async () => {
  const { context, buildingId } = await renderAssetList(Array.from({ length: 120 }, () => ({})));

  await pressButton('Select assets');
  await pressButton('Select all');
  await pressButton('Not applicable');

  await screen.findByText('120 assets marked not applicable');
  expect((await getAssetByCode(context, buildingId, 'A-120')).status).toBe('not_applicable');
});

it('drops an asset whose new status no longer matches the filter', async () => {
  const { context } = await createTestBuilding({ assets: ASSETS });
  await renderDashboard(context);
  await pressButton('Open: 2');
  await pressButton('Select assets');
  await pressText('P-1');

  await pressButton('Not applicable');

  await waitForCodes(['P-2']);
});

it('moves the selection to a room', async () => {
  const { context, buildingId } = await renderAssetList();
  await pressButton('Select assets');
  await pressText('P-1');

  await pressButton('Move to room');
  await pressInDialog('Roof');

  await screen.findByText('1 asset moved');
  expect((await getAssetByCode(context, buildingId, 'P-1')).roomId).not.toBeNull();
});

it('ends the selection and stays open when the user navigates back', async () => {
  await renderAssetList();
  await pressButton('Select assets');

  await pressAndroidBack();

  expect(await screen.findByRole('heading', { name: 'Assets' })).toBeOnTheScreen();
});

it('empties the selection when the search changes', async () => {
  await renderAssetList();
  await pressButton('Select assets');
  await pressButton('Select all');

  await typeText('Search code, name or type', 'sump');

  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});
