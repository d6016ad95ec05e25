import { screen, within } from '@testing-library/react-native';

import { listProjectSummaries } from '../../src/database/projects/projectRepository';
import { getSettings } from '../../src/database/settings/settingsRepository';
import { createSurveyedRoom } from '../support/createSurveyedRoom';
import { createTestBuilding, createTestContext } from '../support/createTestContext';
import { renderApp, renderDashboard } from '../support/renderApp';
import { PROJECT_NAME, seedProject } from '../support/seedData';
import { pressButton, pressInDialog, pressText, typeText } from '../support/userActions';

async function renderNewProjectForm() {
  const context = await createTestContext();
  await renderApp(context);
  await pressButton('Create project');
  return context;
}

it('check 1: a fresh install shows "No projects yet" and holds no data', async () => {
  const context = await createTestContext();

  await renderApp(context);

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(await context.database.read(listProjectSummaries)).toEqual([]);
});

it('stores that the disclaimer was accepted when it is dismissed', async () => {
  const context = await createTestContext();
  await renderApp(context);

  await pressText('Got it');

  expect((await context.database.read(getSettings)).disclaimerAccepted).toBe(true);
});

it('lists the most recently changed project first', async () => {
  const context = await createTestContext();
  context.setNow(new Date(2025, 5, 1));
  await seedProject(context, 'Project newer');
  context.setNow(new Date(2025, 4, 1));
  await seedProject(context, 'Project older');

  await renderApp(context);

  const titles = await screen.findAllByText(/^Project \w+$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Project newer', 'Project older']);
});

it('opens the detail of a saved project', async () => {
  await renderNewProjectForm();

  await typeText('Name', 'Clinic');
  await pressButton('Save');

  expect(await screen.findByText('No buildings yet')).toBeOnTheScreen();
});

it('requires a project name', async () => {
  await renderNewProjectForm();

  await pressButton('Save');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

it('keeps the typed text when the user declines to discard it', async () => {
  await renderNewProjectForm();
  await typeText('Name', 'Clinic');

  await pressButton('Back');
  await pressInDialog('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Clinic');
});

it('leaves a changed form when the user discards it', async () => {
  await renderNewProjectForm();
  await typeText('Name', 'Clinic');

  await pressButton('Back');
  await pressInDialog('Discard');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

it('states in counts what deleting a project removes', async () => {
  const { context } = await createSurveyedRoom();
  await renderApp(context);
  await pressText(PROJECT_NAME);
  await pressButton('Edit project');

  await pressButton('Delete project');

  const dialog = within(await screen.findByTestId('dialog'));
  for (const text of ['1 building', '1 room', '2 assets', '1 photo or video']) {
    expect(dialog.getByText(text)).toBeOnTheScreen();
  }
});

it('returns to the home screen after deleting a project', async () => {
  const { context } = await createTestBuilding();
  await renderApp(context);
  await pressText(PROJECT_NAME);
  await pressButton('Edit project');

  await pressButton('Delete project');
  await pressInDialog('Delete');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

it('opens the dashboard of a saved building', async () => {
  const { context } = await createTestBuilding();
  await renderApp(context);
  await pressText(PROJECT_NAME);

  await pressButton('Add building');
  await typeText('Name', 'Annex');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Annex' })).toBeOnTheScreen();
});

it('returns to the project after deleting a building', async () => {
  const { context } = await createTestBuilding();
  await renderDashboard(context);
  await pressButton('Edit building');

  await pressButton('Delete building');
  await pressInDialog('Delete');

  expect(await screen.findByText('No buildings yet')).toBeOnTheScreen();
});
