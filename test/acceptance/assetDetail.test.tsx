import { fireEvent, screen } from '@testing-library/react-native';

import { createTestBuilding } from '../support/createTestContext';
import { renderAsset, renderDashboard } from '../support/renderApp';
import { getAssetByCode } from '../support/seedData';
import { pressButton, pressInDialog, pressRole, pressText, typeText } from '../support/userActions';

async function renderFirstAsset(overrides = {}) {
  const { context, buildingId } = await createTestBuilding({
    assets: [
      { code: 'AHU-01', name: 'Air handler', ...overrides },
      { code: 'AHU-02', brand: 'Nordluft' },
    ],
  });
  await renderAsset(context, 'AHU-01');
  return { context, getAsset: () => getAssetByCode(context, buildingId, 'AHU-01') };
}

async function saveAsset() {
  await pressButton('Save');
  await screen.findByText('AHU-01 saved');
}

it('check 4: a manual asset with a duplicate code is blocked', async () => {
  const { context } = await createTestBuilding({ assets: [{ code: 'AHU-01' }] });
  await renderDashboard(context);
  await pressText('Assets');
  await pressButton('Add asset');

  await typeText('Code', 'ahu-01 ');
  await typeText('Name', 'Second air handler');
  await pressButton('Save');

  expect(await screen.findByText('Code already used in this building')).toBeOnTheScreen();
});

it('check 7: "Not found" updates the chip, the time stamp and the dashboard', async () => {
  const { context, getAsset } = await renderFirstAsset();

  await pressButton('Not found');

  await screen.findByText('Confirmed today at 09:30');
  expect((await getAsset()).statusConfirmedAt).toBe(context.getNow().toISOString());
  await pressButton('Back');
  expect(await screen.findByLabelText(/^AHU-01, Air handler, Not found/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByLabelText('Not found: 1')).toBeOnTheScreen();
});

it('clears the time stamp on "Reset to open"', async () => {
  const { getAsset } = await renderFirstAsset({ status: 'found' });

  await pressButton('Reset to open');

  await screen.findByText('Not checked yet');
  expect(await getAsset()).toMatchObject({ status: 'open', statusConfirmedAt: null });
});

it('keeps unsaved text when the status changes', async () => {
  await renderFirstAsset();
  await typeText('Notes', 'Belt worn');

  await pressButton('Found');

  await screen.findByText(/^Confirmed today/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Belt worn');
});

it('saves every field', async () => {
  const { getAsset } = await renderFirstAsset();

  await pressRole('radio', '4 Poor');
  await typeText('Notes', 'Belt worn');
  await typeText('Type', 'HVAC');
  await typeText('Brand', 'Calora');
  await typeText('Model', 'NL 45');
  await typeText('Serial number', '00123');
  await typeText('Install year', '2014');
  await typeText('Interval (months)', '12');
  await pressButton('Last maintenance');
  fireEvent.changeText(screen.getByTestId('date-picker'), '2025-01-31');
  await saveAsset();

  expect(await getAsset()).toMatchObject({
    condition: 4,
    notes: 'Belt worn',
    type: 'HVAC',
    brand: 'Calora',
    model: 'NL 45',
    serialNumber: '00123',
    installYear: 2014,
    maintenanceIntervalMonths: 12,
    lastMaintenanceDate: '2025-01-31',
  });
});

it('clears the last maintenance date from the picker', async () => {
  const { getAsset } = await renderFirstAsset({ lastMaintenanceDate: '2024-01-15' });

  await pressButton('Last maintenance');
  fireEvent.press(screen.getAllByText(/^clear$/i).at(-1));
  await saveAsset();

  expect((await getAsset()).lastMaintenanceDate).toBeNull();
});

it('shows the next due date', async () => {
  await renderFirstAsset({ lastMaintenanceDate: '2025-01-15', maintenanceIntervalMonths: 12 });

  expect(screen.getByText('Next due 15 Jan 2026 (indicative)')).toBeOnTheScreen();
});

it('shows the extra columns', async () => {
  await renderFirstAsset({ extra: [['Cost centre', '4410']] });

  expect(screen.getByText('Cost centre')).toBeOnTheScreen();
  expect(screen.getByText('4410')).toBeOnTheScreen();
});

it('suggests a brand that the building already has', async () => {
  await renderFirstAsset();

  await typeText('Brand', 'nord');
  await pressButton('Nordluft');

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Nordluft');
});

it('saves a changed form before it shows the next asset', async () => {
  const { getAsset } = await renderFirstAsset();
  await typeText('Notes', 'Belt worn');

  await pressButton('Next asset');

  await screen.findByRole('heading', { name: 'AHU-02' });
  expect((await getAsset()).notes).toBe('Belt worn');
});

it('stays on an invalid form instead of showing the next asset', async () => {
  await renderFirstAsset();
  await typeText('Install year', '2999');

  await pressButton('Next asset');

  expect(await screen.findByText('Enter a year from 1900 to 2025')).toBeOnTheScreen();
});

it('stores the room that the user creates before taking a photo', async () => {
  const { getAsset } = await renderFirstAsset();

  await pressButton('Photo');
  await pressInDialog('New room');
  fireEvent.changeText(screen.getAllByLabelText('Name').at(-1), 'Roof');
  await pressInDialog('Save');

  await screen.findByTestId('camera-preview');
  expect((await getAsset()).roomId).not.toBeNull();
});

it("keeps a changed form when the snackbar's View opens an added asset", async () => {
  const { context } = await createTestBuilding({ assets: [{ code: 'AHU-01' }] });
  await renderDashboard(context);
  await pressText('Assets');
  await pressButton('Add asset');
  await typeText('Name', 'Water softener');
  await pressButton('Save');
  await pressText('AHU-01');
  await typeText('Notes', 'Belt worn');

  await pressText('View');
  await screen.findByRole('heading', { name: 'NEW-001' });
  await pressButton('Back');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Belt worn');
});
