import { screen, waitFor } from '@testing-library/react-native';

import { createTestBuilding } from '../support/createTestContext';
import { renderDashboard } from '../support/renderApp';
import { emitAppState } from '../support/systemEvents';
import { pressButton, pressRole, pressText } from '../support/userActions';

const OVERDUE_ASSET = {
  code: 'AHU-01',
  lastMaintenanceDate: '2024-01-15',
  maintenanceIntervalMonths: 12,
};

async function renderOverview(assets) {
  const { context } = await createTestBuilding({ assets });
  await renderDashboard(context);
  await pressText('Maintenance overview');
  await screen.findByText(/^Indicative only/);
  return context;
}

it('check 9: an asset past its due date is listed as overdue with that date', async () => {
  await renderOverview([OVERDUE_ASSET]);

  expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
  expect(screen.getByText('Next due 15 Jan 2025')).toBeOnTheScreen();
  expect(screen.getByText('4 months')).toBeOnTheScreen();
});

it('shows the overdue count on the dashboard', async () => {
  const { context } = await createTestBuilding({ assets: [OVERDUE_ASSET] });

  await renderDashboard(context);

  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
});

it('shows less than a month overdue as "< 1 month"', async () => {
  await renderOverview([{ ...OVERDUE_ASSET, lastMaintenanceDate: '2024-05-31' }]);

  expect(await screen.findByText('< 1 month')).toBeOnTheScreen();
});

it('names the missing input of an unknown asset', async () => {
  await renderOverview([{ maintenanceIntervalMonths: 12 }]);

  expect(await screen.findByText('No last maintenance date')).toBeOnTheScreen();
});

it('filters the list by the pressed count', async () => {
  await renderOverview([OVERDUE_ASSET, { code: 'P-1' }]);

  await pressButton('Unknown: 1');

  await waitFor(() => expect(screen.queryByText('AHU-01')).not.toBeOnTheScreen());
  expect(screen.getByText('P-1')).toBeOnTheScreen();
});

it('hides a not-found asset on request', async () => {
  await renderOverview([{ ...OVERDUE_ASSET, status: 'not_found' }]);

  await pressRole('checkbox', /Hide not found/);

  expect(await screen.findByText('Nothing in this group')).toBeOnTheScreen();
});

it('opens the asset of a row', async () => {
  await renderOverview([OVERDUE_ASSET]);

  await pressText('AHU-01');

  expect(await screen.findByText('Overdue since 15 Jan 2025 (indicative)')).toBeOnTheScreen();
});

it('regroups for the new date when the app returns to the foreground', async () => {
  const context = await renderOverview([{ ...OVERDUE_ASSET, lastMaintenanceDate: '2024-06-01' }]);
  await screen.findByText('Due within 90 days · 1');

  context.setNow(new Date(2025, 5, 2));
  await emitAppState('active');

  expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
});
