import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';

import { createRoomsWithAssets } from '../support/createRoomsWithAssets';
import { renderRoom } from '../support/renderApp';
import { seedEvidence } from '../support/seedData';
import { pressAndroidBack } from '../support/systemEvents';
import {
  chooseOption,
  pressButton,
  pressInDialog,
  pressRole,
  typeText,
} from '../support/userActions';

/** The room lists the photo `Gauge`, which is linked to P-1, before the unlinked video `Noise`. */
async function renderRoomWithEvidence() {
  const survey = await createRoomsWithAssets();
  const { context, roomId, pump } = survey;
  const video = await seedEvidence(context, roomId, {
    kind: 'video',
    durationSec: 18,
    caption: 'Noise',
  });
  const photo = await seedEvidence(context, roomId, { caption: 'Gauge', assetIds: [pump.id] });
  await renderRoom(context, 'Plant room');
  return { ...survey, photo, video };
}

async function renderPhotoViewer() {
  const survey = await renderRoomWithEvidence();
  await pressButton(/Gauge$/);
  await screen.findByText('Gauge');
  return survey;
}

it('shows the linked assets', async () => {
  await renderPhotoViewer();

  expect(screen.getByText('P-1 Booster pump')).toBeOnTheScreen();
});

it('plays a video only while it is the visible item', async () => {
  await renderPhotoViewer();
  expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();

  await pressButton('Next');

  expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
});

it('shows the next item after a swipe', async () => {
  await renderPhotoViewer();
  const { width, height } = Dimensions.get('window');

  await act(async () =>
    fireEvent.scroll(screen.getByTestId('media-pager'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height },
        layoutMeasurement: { width, height },
      },
    }),
  );

  expect(await screen.findByText('Noise')).toBeOnTheScreen();
});

it('keeps images out of the disk cache and out of Live Text', async () => {
  await renderPhotoViewer();

  const imageProps = screen.UNSAFE_getAllByType(Image).map((image) => image.props);

  for (const props of imageProps) {
    expect(props).toMatchObject({ cachePolicy: 'memory', enableLiveTextInteraction: false });
  }
});

it('saves an edited category and caption', async () => {
  const { listEvidence } = await renderPhotoViewer();

  await pressButton('Edit');
  await chooseOption('Category', 'Defect');
  await typeText('Caption', 'Cracked glass');
  await pressButton('Save');

  await screen.findByText('Cracked glass');
  expect((await listEvidence())[0]).toMatchObject({
    category: 'defect',
    assets: [{ code: 'P-1' }],
  });
});

it('asks before Back discards an edit', async () => {
  await renderPhotoViewer();
  await pressButton('Edit');
  await typeText('Caption', 'Cracked glass');

  await pressAndroidBack();
  await pressInDialog('Keep editing');

  expect(await screen.findByDisplayValue('Cracked glass')).toBeOnTheScreen();
});

it('shares the media file', async () => {
  const { context, photo } = await renderPhotoViewer();

  await pressButton('Share');

  expect(context.documents.sharedFiles).toMatchObject([
    { name: `${photo.id}.jpg`, mimeType: 'image/jpeg' },
  ]);
});

it('shows the next item after a deletion', async () => {
  await renderPhotoViewer();

  await pressButton('Delete');
  await pressInDialog('Delete');

  expect(await screen.findByText('Noise')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('returns to the gallery when the last unlinked item is linked', async () => {
  await renderRoomWithEvidence();
  await pressButton('See all');
  await pressRole('radio', 'Not linked');
  await screen.findByText('Plant room · 1');
  await pressButton(/Noise$/);
  await screen.findByText('Noise');

  await pressButton('Edit');
  await pressRole('checkbox', /^P-2/);
  await pressButton('Save');

  expect(await screen.findByText('Nothing left to link')).toBeOnTheScreen();
});

it('shows a placeholder for a missing file', async () => {
  const { context, video } = await renderRoomWithEvidence();
  await context.files.deleteFile(context.files.getDocumentUri(video.filePath));

  await pressButton(/Noise$/);

  expect(await screen.findByText('File missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
