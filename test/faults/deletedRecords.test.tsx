import { screen } from '@testing-library/react-native';

import { deleteAsset } from '../../src/services/assets/deleteAsset';
import { deleteEvidence } from '../../src/services/evidence/deleteEvidence';
import { deleteProject } from '../../src/services/projects/deleteProject';
import { renderApp, renderAsset, renderDashboard, renderRoom } from '../support/renderApp';
import { BUILDING_NAME, PROJECT_NAME, seedEvidence } from '../support/seedData';
import { findButton, pressButton, pressText } from '../support/userActions';
import { createScreenSurvey } from './support/screenFaults';
import { PHOTO_TILE, renderProject } from './support/screenWrites';

// A delete through the test's context does not refresh the app, so the stale control stays visible.

const DELETED_TEXT = 'This item no longer exists';

const renderHome = ({ adapters }) => renderApp(adapters);
const renderBuilding = ({ adapters }) => renderDashboard(adapters);
const renderPlantRoom = ({ adapters }) => renderRoom(adapters, 'Plant room');
const renderPump = ({ adapters }) => renderAsset(adapters, 'P-1');

async function renderAssetList(survey) {
  await renderBuilding(survey);
  await pressText('Assets');
}

it.each([
  ['the project', renderHome, PROJECT_NAME],
  ['the project form', renderProject, 'Edit project'],
  ['the dashboard', renderProject, BUILDING_NAME],
  ['the building form', renderBuilding, 'Edit building'],
  ['the assets', renderBuilding, 'Assets'],
  ['the rooms', renderBuilding, 'Rooms'],
  ['the import', renderBuilding, 'Import CSV'],
  ['the export', renderBuilding, 'Export CSV'],
  ['the maintenance overview', renderBuilding, 'Maintenance overview'],
  ['the form for a new asset', renderAssetList, 'Add asset'],
  ['the gallery', renderPlantRoom, 'See all'],
  ['a room', renderPlantRoom, 'Next room'],
  ['an asset', renderPlantRoom, 'P-1'],
  ['the camera', renderPlantRoom, 'Photo'],
  ['the search for an asset to add', renderPlantRoom, 'Add asset'],
  ['the evidence to link', renderPump, 'Link'],
])('opening %s after its deletion says that it no longer exists', async (_name, render, label) => {
  const survey = await createScreenSurvey();
  await render(survey);
  await findButton(label);
  await deleteProject(survey.context, survey.projectId);

  await pressButton(label);

  expect(await screen.findByText(DELETED_TEXT)).toBeOnTheScreen();
});

it('does not show another photo in place of a deleted one', async () => {
  const survey = await createScreenSurvey();
  const { context, buildingId, roomId, photo } = survey;
  await seedEvidence(context, roomId);
  await renderPlantRoom(survey);
  await findButton(PHOTO_TILE);
  await deleteEvidence(context, { buildingId, id: photo.id });

  await pressButton(PHOTO_TILE);

  expect(await screen.findByText(DELETED_TEXT)).toBeOnTheScreen();
});

it('returns to the previous screen on "Go back"', async () => {
  const survey = await createScreenSurvey();
  await renderPlantRoom(survey);
  await screen.findByText('P-1');
  await deleteAsset(survey.context, survey.boosterPump);
  await pressText('P-1');

  await pressButton('Go back');

  expect(await screen.findByText(/^Assets · /)).toBeOnTheScreen();
});
