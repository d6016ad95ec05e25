import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { cameraMockState, resetCameraMock } from '../../../test/fakes/expoCameraMock';
import { createMemoryFileStore } from '../../../test/fakes/memoryFileStore';
import type { CameraHandle, CameraPreviewProps } from '../camera';
import { expoCamera } from './expoCamera';

jest.mock('expo-camera', () => jest.requireActual('../../../test/fakes/expoCameraMock'));

function renderPreview(overrides: Partial<CameraPreviewProps> = {}) {
  const ref = createRef<CameraHandle>();
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(
    <expoCamera.Preview
      ref={ref}
      mode="photo"
      isTorchOn={false}
      zoom={0}
      {...callbacks}
      {...overrides}
    />,
  );
  return { handle: ref.current!, ...callbacks };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetCameraMock(createMemoryFileStore());
});

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('converts %j to %s', async (response, expectedPermission) => {
    cameraMockState.permission = response;

    expect(await expoCamera.getPermission()).toBe(expectedPermission);
    expect(await expoCamera.requestPermission()).toBe(expectedPermission);
  });
});

describe('preview', () => {
  it('mounts muted in picture mode and then switches to video mode', () => {
    renderPreview({ mode: 'video' });

    expect(cameraMockState.propsHistory).toMatchObject([
      { mute: true, mode: 'picture' },
      { mute: true, mode: 'video', videoQuality: '720p' },
    ]);
  });

  it('never accesses the microphone', async () => {
    await expoCamera.getPermission();
    await expoCamera.requestPermission();
    renderPreview({ mode: 'video' });

    expect(cameraMockState.microphoneAccessCount).toBe(0);
  });

  it('calls onReady once across a mode switch', () => {
    expect(renderPreview({ mode: 'video' }).onReady).toHaveBeenCalledTimes(1);
  });

  it('passes on the torch and zoom, without the shutter animation', () => {
    renderPreview({ isTorchOn: true, zoom: 0.25 });

    expect(cameraMockState.propsHistory.at(-1)).toMatchObject({
      enableTorch: true,
      zoom: Platform.OS === 'android' ? 0.4 : 0.25,
      animateShutter: false,
    });
  });

  it('reports a mount error', () => {
    cameraMockState.mountErrorMessage = 'Camera is in use';

    expect(renderPreview().onError).toHaveBeenCalledWith(new Error('Camera is in use'));
  });
});

describe('takePhoto', () => {
  it('returns the URI of the capture', async () => {
    expect(await renderPreview().handle.takePhoto()).toMatch(/Camera\/.+\.jpg$/);
  });

  it('rejects when the capture has no uri', async () => {
    cameraMockState.isPhotoWriteFailing = true;

    await expect(renderPreview().handle.takePhoto()).rejects.toThrow('without a file uri');
  });
});

describe('recordVideo', () => {
  it('records H.264 without audio until the maximum duration', async () => {
    const recording = renderPreview({ mode: 'video' }).handle.recordVideo(30);
    await jest.advanceTimersByTimeAsync(40_000);
    await recording;

    expect(cameraMockState.recordings).toEqual([
      { options: { maxDuration: 30, codec: 'avc1' }, hasAudioTrack: false, durationSeconds: 30 },
    ]);
  });

  it('ends at stopRecording', async () => {
    const { handle } = renderPreview({ mode: 'video' });
    const recording = handle.recordVideo(30);
    await jest.advanceTimersByTimeAsync(5000);
    handle.stopRecording();
    await recording;

    expect(cameraMockState.recordings).toMatchObject([{ durationSeconds: 5 }]);
  });

  it('retries while the camera is not ready', async () => {
    cameraMockState.notReadyCount = 3;
    const recording = renderPreview({ mode: 'video' }).handle.recordVideo(1);
    await jest.runAllTimersAsync();

    expect(await recording).toMatch(/Camera\/.+\.(mov|mp4)$/);
  });

  it('rejects when the camera never becomes ready', async () => {
    cameraMockState.notReadyCount = Infinity;
    const recording = renderPreview({ mode: 'video' }).handle.recordVideo(30);

    await Promise.all([expect(recording).rejects.toThrow('not ready'), jest.runAllTimersAsync()]);
  });

  it('starts no recording after stopRecording interrupts the retries', async () => {
    cameraMockState.notReadyCount = 1;
    const { handle } = renderPreview({ mode: 'video' });
    const recording = handle.recordVideo(30);
    handle.stopRecording();
    await Promise.all([expect(recording).rejects.toThrow(), jest.runAllTimersAsync()]);

    expect(cameraMockState.recordings).toEqual([]);
  });
});
