import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/database/settings/settingsRepository';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { DARK_COLORS } from '../../src/theme/colors';
import { createSurveyedRoom } from '../support/createSurveyedRoom';
import { renderApp } from '../support/renderApp';
import { seedBuilding, seedEvidence, seedProject, seedRoom } from '../support/seedData';
import { pressButton, pressInDialog, pressRole, pressText, typeText } from '../support/userActions';

/** Renders Settings over two projects that both have media. */
async function renderSettings() {
  const { context } = await createSurveyedRoom();
  const buildingId = await seedBuilding(context, await seedProject(context, 'Clinic'));
  await seedEvidence(context, await seedRoom(context, buildingId, 'Roof'));
  await renderApp(context);
  await pressButton('Settings');
  return context;
}

async function eraseAllData(confirmationText) {
  await pressText('Erase all data');
  await typeText('Type ERASE to confirm', confirmationText);
  await pressInDialog('Erase everything');
  await screen.findByText('No projects yet');
}

it.each(['ERASE', 'WISSEN'])(
  'check 11: erasing with %s empties the home screen and the media',
  async (confirmationText) => {
    const context = await renderSettings();

    await eraseAllData(confirmationText);

    expect(context.files.listUris()).toEqual([]);
  },
);

it('does not erase without the confirmation word', async () => {
  await renderSettings();

  await pressText('Erase all data');
  await typeText('Type ERASE to confirm', 'yes');

  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

it('restores the default settings on erase', async () => {
  const context = await renderSettings();
  await pressRole('radio', 'Comma ,');

  await eraseAllData('ERASE');

  expect(await context.database.read(getSettings)).toEqual(DEFAULT_SETTINGS);
});

it('creates a project after an erase, without a restart', async () => {
  await renderSettings();
  await eraseAllData('ERASE');

  await pressButton('Create project');
  await typeText('Name', 'Depot');
  await pressButton('Save');

  expect(await screen.findByText('No buildings yet')).toBeOnTheScreen();
});

it('stores the default delimiter', async () => {
  const context = await renderSettings();

  await pressRole('radio', 'Comma ,');

  expect((await context.database.read(getSettings)).delimiter).toBe(',');
});

it('switches the language at once', async () => {
  await renderSettings();

  await pressText('Language');
  await pressInDialog('Nederlands');

  expect(await screen.findByText('Instellingen')).toBeOnTheScreen();
});

it('switches to the dark theme at once', async () => {
  await renderSettings();

  await pressText('Appearance');
  await pressInDialog('Dark');

  await screen.findByText('Dark');
  expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_COLORS.primary });
});

it('shows the storage that is used and free', async () => {
  await renderSettings();

  expect(await screen.findByText(/^[\d.]+ kB · 64 GB free/)).toBeOnTheScreen();
});
