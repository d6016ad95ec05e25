import { screen, within } from '@testing-library/react-native';

import { createSurveyedRoom } from '../support/createSurveyedRoom';
import { renderDashboard, renderRoom } from '../support/renderApp';
import { getAssetByCode, seedAssets, seedEvidence, seedRoom } from '../support/seedData';
import {
  pressButton,
  pressInDialog,
  pressMenuItem,
  pressText,
  typeText,
} from '../support/userActions';

/** Adds the room `Roof`, which holds the open asset F-1. */
async function createTwoRooms() {
  const survey = await createSurveyedRoom();
  const { context, buildingId } = survey;
  const roofId = await seedRoom(context, buildingId, 'Roof', '4');
  const [fan] = await seedAssets(context, buildingId, [
    { code: 'F-1', name: 'Fan', roomId: roofId },
  ]);
  return { ...survey, fan, getAsset: (code) => getAssetByCode(context, buildingId, code) };
}

async function renderPlantRoom() {
  const survey = await createTwoRooms();
  await renderRoom(survey.context, 'Plant room');
  return survey;
}

it('gives haptic feedback for a confirmed status', async () => {
  const { context } = await renderPlantRoom();

  await pressButton('Found: P-1');

  await screen.findByText('P-1 marked found');
  expect(context.playHapticFeedback).toHaveBeenCalledTimes(1);
});

it('shows the status buttons again after Undo', async () => {
  await renderPlantRoom();
  await pressButton('Not found: P-1');

  await pressText('Undo');

  expect(await screen.findByRole('button', { name: 'Found: P-1' })).toBeOnTheScreen();
});

it('continues from the dashboard in the room of the latest confirmation', async () => {
  await renderPlantRoom();
  await pressButton('Found: P-1');

  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByText('Continue in Plant room')).toBeOnTheScreen();
});

it('opens the next room', async () => {
  await renderPlantRoom();

  await pressText('Next room');

  expect(await screen.findByText('F-1')).toBeOnTheScreen();
});

it('moves an asset from another room here', async () => {
  const { roomId, getAsset } = await renderPlantRoom();

  await pressButton('Add asset');
  await typeText('Search the whole building', 'fan');
  await pressText('Move here');

  await screen.findByText('Assets · 3');
  expect((await getAsset('F-1')).roomId).toBe(roomId);
});

it('adds an asset with the room filled in and a suggested code', async () => {
  const { roomId, getAsset } = await renderPlantRoom();

  await pressButton('Add asset');
  await pressButton('New asset');
  await typeText('Name', 'Water softener');
  await pressButton('Save');

  await screen.findByText('Assets · 3');
  expect(await getAsset('NEW-001')).toMatchObject({ name: 'Water softener', roomId });
});

it('renames a room', async () => {
  await renderPlantRoom();

  await pressMenuItem('Rename or change floor');
  await typeText('Name', 'Boiler room');
  await pressInDialog('Save');

  expect(await screen.findByRole('heading', { name: 'Boiler room' })).toBeOnTheScreen();
});

it('shows the target room with all assets after a merge', async () => {
  await renderPlantRoom();

  await pressMenuItem('Merge into another room');
  await pressInDialog('Roof');
  await pressInDialog('Merge');

  expect(await screen.findByText('Floor 4 · 0 / 3 checked')).toBeOnTheScreen();
});

it('states in counts what deleting a room removes', async () => {
  const { context, roomId, fan } = await createTwoRooms();
  await seedEvidence(context, roomId, { assetIds: [fan.id] });
  await renderRoom(context, 'Plant room');

  await pressMenuItem('Delete room');

  const dialog = within(screen.getByTestId('dialog'));
  expect(
    await dialog.findByText('1 of them is linked to an asset outside this room'),
  ).toBeOnTheScreen();
  expect(dialog.getByText('2 photos and videos are deleted')).toBeOnTheScreen();
  expect(dialog.getByText('2 assets stay, without a room')).toBeOnTheScreen();
});

it("lists a deleted room's assets as unassigned", async () => {
  await renderPlantRoom();

  await pressMenuItem('Delete room');
  await pressInDialog('Delete');

  expect(await screen.findByText('Unassigned assets')).toBeOnTheScreen();
});

it('searches rooms by floor', async () => {
  const { context } = await createTwoRooms();
  await renderDashboard(context);
  await pressText('Rooms');

  await typeText('Search room or floor', 'floor 4');

  expect(screen.getByText('Roof')).toBeOnTheScreen();
  expect(screen.queryByText('Plant room')).not.toBeOnTheScreen();
});
