import { screen, waitFor } from '@testing-library/react-native';

import { pressShutter, takeAndKeepPhoto } from '../support/cameraActions';
import { createRoomsWithAssets } from '../support/createRoomsWithAssets';
import { rejectStatements } from '../support/rejectStatements';
import { renderAsset, renderRoom } from '../support/renderApp';
import { getAssetByCode, seedAssets } from '../support/seedData';
import { pressAndroidBack } from '../support/systemEvents';
import {
  chooseOption,
  pressButton,
  pressInDialog,
  pressRole,
  typeText,
} from '../support/userActions';

async function renderRoomCamera(survey?: Awaited<ReturnType<typeof createRoomsWithAssets>>) {
  survey ??= await createRoomsWithAssets();
  await renderRoom(survey.context, 'Plant room');
  await pressButton('Photo');
  return survey;
}

it('check 5: a linked nameplate photo counts as evidence and leaves the status open', async () => {
  const { context, buildingId, listEvidence } = await renderRoomCamera();

  await takeAndKeepPhoto();
  await chooseOption('Category', 'Nameplate');
  await pressRole('checkbox', /^P-1/);
  await pressButton('Save');

  expect(await screen.findByText('Evidence · 1')).toBeOnTheScreen();
  expect(await listEvidence()).toMatchObject([
    { category: 'nameplate', assets: [{ code: 'P-1' }] },
  ]);
  expect(await getAssetByCode(context, buildingId, 'P-1')).toMatchObject({
    status: 'open',
    statusConfirmedAt: null,
  });
});

describe('tap counts', () => {
  it('confirms an asset in its room with 1 tap', async () => {
    const { context, buildingId } = await createRoomsWithAssets();
    await renderRoom(context, 'Plant room');

    await pressButton('Found: P-1');

    await screen.findByText('P-1 marked found');
    expect(await getAssetByCode(context, buildingId, 'P-1')).toMatchObject({ status: 'found' });
  });

  it('links a photo to an asset with 4 taps', async () => {
    const { context, listEvidence } = await createRoomsWithAssets();
    await renderAsset(context, 'P-1');

    await pressButton('Photo');
    await pressShutter();
    await pressButton('Keep');
    await pressButton('Save');

    expect(await screen.findByText('Evidence · 1')).toBeOnTheScreen();
    expect(await listEvidence()).toMatchObject([{ assets: [{ code: 'P-1' }] }]);
  });

  it('links each further photo with 3 taps', async () => {
    const { context, listEvidence } = await createRoomsWithAssets();
    await renderAsset(context, 'P-1');
    await pressButton('Photo');
    await takeAndKeepPhoto();
    await pressButton('Save and take another');

    await pressShutter();
    await pressButton('Keep');
    await pressButton('Save');

    expect(await screen.findByText('Evidence · 2')).toBeOnTheScreen();
    const linkedToPump = { assets: [{ code: 'P-1' }] };
    expect(await listEvidence()).toMatchObject([linkedToPump, linkedToPump]);
  });
});

describe('preview', () => {
  it('returns to the camera and leaves no file after Discard', async () => {
    const { context } = await renderRoomCamera();
    await pressShutter();

    await pressButton('Discard');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
    expect(context.files.listUris()).toEqual([]);
  });

  it('keeps the capture when the user cancels leaving', async () => {
    await renderRoomCamera();
    await pressShutter();
    await screen.findByText('Keep');

    await pressAndroidBack();
    await pressInDialog('Cancel');

    expect(await screen.findByText('Keep')).toBeOnTheScreen();
  });

  it('leaves no file when the user confirms leaving a kept capture', async () => {
    const { context } = await renderRoomCamera();
    await takeAndKeepPhoto();
    await pressButton('Close');

    await pressAndroidBack();
    await pressInDialog('Discard');

    expect(await screen.findByText('Evidence · 0')).toBeOnTheScreen();
    expect(context.files.listUris()).toEqual([]);
  });

  it('discards the capture and says so when Keep fails', async () => {
    const { context } = await renderRoomCamera();
    context.images.resizeImage.mockRejectedValue(new Error('No space left'));
    await pressShutter();

    await pressButton('Keep');

    expect(await screen.findByText(/^Could not save the photo, so it was discarded/)).toBeVisible();
    expect(context.files.listUris()).toEqual([]);
  });
});

describe('evidence sheet', () => {
  it('keeps the typed caption when Back dismisses it', async () => {
    await renderRoomCamera();
    await takeAndKeepPhoto();
    await typeText('Caption', 'Behind the door');

    await pressAndroidBack();
    await pressButton('Keep');

    expect(await screen.findByDisplayValue('Behind the door')).toBeOnTheScreen();
  });

  it('starts with the last used category', async () => {
    const { listEvidence } = await renderRoomCamera();
    await takeAndKeepPhoto();
    await chooseOption('Category', 'Defect');
    await pressButton('Save and take another');

    await takeAndKeepPhoto();
    await pressButton('Save');

    await screen.findByText('Evidence · 2');
    expect(await listEvidence()).toMatchObject([{ category: 'defect' }, { category: 'defect' }]);
  });

  it('finds an asset of another room among 5,000', async () => {
    const survey = await createRoomsWithAssets();
    await seedAssets(survey.context, survey.buildingId, Array(4997).fill({}));
    await renderRoomCamera(survey);
    await takeAndKeepPhoto();

    await pressRole('radio', 'Whole building');
    await pressButton('Search assets');
    await typeText('Search assets', 'extract');
    await pressRole('checkbox', 'F-1 · Extract fan · Roof');
    await pressButton('Done');
    await pressButton('Save');

    await screen.findByText('Evidence · 1');
    expect(await survey.listEvidence()).toMatchObject([{ assets: [{ code: 'F-1' }] }]);
  });

  it('lists the asset that the photo was taken from first', async () => {
    const { context } = await createRoomsWithAssets();
    await renderAsset(context, 'P-2');
    await pressButton('Photo');

    await takeAndKeepPhoto();

    await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(2));
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('P-2 · Sump pump');
  });

  it('discards the capture and says so when Save fails', async () => {
    const survey = await createRoomsWithAssets();
    await rejectStatements(survey.context, 'INSERT ON evidence');
    await renderRoomCamera(survey);
    await takeAndKeepPhoto();

    await pressButton('Save');

    expect(await screen.findByText(/^Could not save the photo, so it was discarded/)).toBeVisible();
    expect(survey.context.files.listUris()).toEqual([]);
  });
});
