import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { expoCamera } from '../../src/device/expo/expoCamera';
import { cameraMockState, resetCameraMock } from '../fakes/expoCameraMock';
import { pressShutter } from '../support/cameraActions';
import { createRoomsWithAssets } from '../support/createRoomsWithAssets';
import { renderRoom } from '../support/renderApp';
import { emitAppState, pressAndroidBack } from '../support/systemEvents';
import { pressButton, pressRole } from '../support/userActions';

jest.mock('expo-camera', () => jest.requireActual('../fakes/expoCameraMock'));

/** Renders a room in an app that uses the release camera adapter on the mock of expo-camera. */
async function renderRoomWithExpoCamera() {
  const survey = await createRoomsWithAssets();
  resetCameraMock(survey.context.files);
  await renderRoom({ ...survey.context, camera: expoCamera }, 'Plant room');
  return survey;
}

async function startRecording() {
  await pressButton('Video');
  await screen.findByRole('button', { name: 'Start recording', disabled: false });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await pressButton('Start recording');
}

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

async function keepAndSave() {
  await pressButton('Keep');
  await pressButton('Save');
  await screen.findByText('Evidence · 1');
}

afterEach(() => jest.useRealTimers());

describe('video', () => {
  it('check 6: a 40 s recording stops at 30 s, without audio or a microphone prompt', async () => {
    const { listEvidence } = await renderRoomWithExpoCamera();
    await startRecording();

    await advanceSeconds(40);
    await keepAndSave();

    expect(cameraMockState.recordings).toEqual([
      { options: { maxDuration: 30, codec: 'avc1' }, hasAudioTrack: false, durationSeconds: 30 },
    ]);
    expect(cameraMockState.propsHistory.every((props) => props.mute)).toBe(true);
    expect(cameraMockState.microphoneAccessCount).toBe(0);
    expect(await listEvidence()).toMatchObject([
      { kind: 'video', durationSec: 30, filePath: expect.stringMatching(/^media\/.+\.mp4$/) },
    ]);
  });

  it('counts down while recording', async () => {
    await renderRoomWithExpoCamera();
    await startRecording();

    await advanceSeconds(12);

    expect(screen.getByText('18 s left')).toBeOnTheScreen();
  });

  it.each([
    ['the stop button', () => pressButton('Stop recording')],
    ['Back', pressAndroidBack],
    ['backgrounding', () => emitAppState('background')],
  ])('keeps what was recorded before %s', async (_cause, interruptRecording) => {
    const { listEvidence } = await renderRoomWithExpoCamera();
    await startRecording();
    await advanceSeconds(8);

    await interruptRecording();
    await keepAndSave();

    expect(await listEvidence()).toMatchObject([{ durationSec: expect.closeTo(8, 0) }]);
  });

  it('warns before a video when less than 200 MB is free', async () => {
    const { context } = await renderRoomWithExpoCamera();
    jest.spyOn(context.files, 'getFreeByteCount').mockResolvedValue(199e6);
    await pressButton('Photo');

    await pressRole('radio', 'Video');

    expect(await screen.findByText(/^Only 199 MB is free/)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('check 10: a denied camera shows an explanation and "Open settings"', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderRoomWithExpoCamera();
    cameraMockState.permission = { granted: false, canAskAgain: false };

    await pressButton('Photo');
    await pressButton('Open settings');

    expect(screen.getByText(/^Allow the camera in your phone’s settings/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(cameraMockState.propsHistory).toEqual([]);
  });

  it('shows the camera on return from the settings', async () => {
    await renderRoomWithExpoCamera();
    cameraMockState.permission = { granted: false, canAskAgain: false };
    await pressButton('Photo');
    await screen.findByText('Camera access is off');

    cameraMockState.permission = { granted: true, canAskAgain: true };
    await emitAppState('active');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('shows the camera after the user allows it', async () => {
    await renderRoomWithExpoCamera();
    cameraMockState.permission = { granted: false, canAskAgain: true };
    await pressButton('Photo');
    await screen.findByText('Use the camera');

    cameraMockState.permission = { granted: true, canAskAgain: true };
    await pressButton('Allow camera');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('controls and failures', () => {
  it('passes the torch and the zoom to the camera', async () => {
    await renderRoomWithExpoCamera();
    await pressButton('Photo');

    await pressRole('switch', 'Torch');
    await pressButton('Zoom in');

    expect(cameraMockState.propsHistory.at(-1)).toMatchObject({
      enableTorch: true,
      zoom: expect.closeTo(Platform.OS === 'android' ? 0.3 : 0.125),
    });
  });

  it('starts the camera again after it failed to start', async () => {
    await renderRoomWithExpoCamera();
    cameraMockState.mountErrorMessage = 'Camera in use';
    await pressButton('Photo');
    await screen.findByText('The camera did not start');

    cameraMockState.mountErrorMessage = null;
    await pressButton('Try again');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('reports a failed photo and deletes its partial file', async () => {
    const { context } = await renderRoomWithExpoCamera();
    cameraMockState.isPhotoWriteFailing = true;
    await context.files.writeFile(context.files.getCacheUri('Camera/partial.jpg'), '');
    await pressButton('Photo');

    await pressShutter();

    expect(await screen.findByText('Could not take the photo. Try again.')).toBeOnTheScreen();
    expect(context.files.listUris()).toEqual([]);
  });
});
