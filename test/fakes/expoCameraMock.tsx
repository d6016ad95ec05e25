// A model of expo-camera's native behaviour. Install it with:
//   jest.mock('expo-camera', () => jest.requireActual('../fakes/expoCameraMock'));
// and call resetCameraMock before each test.

import { randomUUID } from 'node:crypto';

import type { CameraRecordingOptions, CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { Platform, View } from 'react-native';

import type { FileStore } from '../../src/device/fileStore';
import { createMemoryFileStore } from './memoryFileStore';

interface Recording {
  options: CameraRecordingOptions;
  hasAudioTrack: boolean;
  /** Null until the recording stops. */
  durationSeconds: number | null;
}

function createInitialState(files: FileStore) {
  return {
    files,
    permission: { granted: true, canAskAgain: true },
    /** The props of every committed render, oldest first. */
    propsHistory: [] as CameraViewProps[],
    recordings: [] as Recording[],
    /** Counts the permission calls and the prop combinations that open the microphone. */
    microphoneAccessCount: 0,
    /** The number of upcoming captures that reject because the camera is not ready. */
    notReadyCount: 0,
    /** When true, a photo resolves without a uri, as on iOS after a failed write. */
    isPhotoWriteFailing: false,
    mountErrorMessage: null as string | null,
  };
}

export const cameraMockState = createInitialState(createMemoryFileStore());

/** Captures are written to the `Camera/` cache directory of files. */
export function resetCameraMock(files: FileStore) {
  Object.assign(cameraMockState, createInitialState(files));
}

async function writeCapture(extension: string) {
  const uri = cameraMockState.files.getCacheUri(`Camera/${randomUUID()}.${extension}`);
  await cameraMockState.files.writeFile(uri, `capture ${uri}`);
  return { uri };
}

function createNotReadyError() {
  const code = Platform.OS === 'ios' ? 'ERR_CAMERA_OUTPUT_NOT_READY' : 'E_RECORDING_FAILED';
  return Object.assign(new Error('Camera is not ready yet'), { code });
}

function assertCameraReady() {
  if (cameraMockState.notReadyCount > 0) {
    cameraMockState.notReadyCount -= 1;
    throw createNotReadyError();
  }
}

async function accessMicrophonePermission() {
  cameraMockState.microphoneAccessCount += 1;
  return { granted: false, canAskAgain: true };
}

export const Camera = {
  getCameraPermissionsAsync: async () => cameraMockState.permission,
  requestCameraPermissionsAsync: async () => cameraMockState.permission,
  getMicrophonePermissionsAsync: accessMicrophonePermission,
  requestMicrophonePermissionsAsync: accessMicrophonePermission,
};

export class CameraView extends Component<CameraViewProps> {
  private finishRecording: (() => void) | null = null;

  componentDidMount() {
    cameraMockState.propsHistory.push(this.props);
    // The first props arrive in any order, so video mode can apply before mute does.
    if (this.props.mode === 'video') {
      cameraMockState.microphoneAccessCount += 1;
    }
    if (cameraMockState.mountErrorMessage === null) {
      this.props.onCameraReady?.();
    } else {
      this.props.onMountError?.({ message: cameraMockState.mountErrorMessage });
    }
  }

  componentDidUpdate(previousProps: CameraViewProps) {
    cameraMockState.propsHistory.push(this.props);
    if (this.props.mode === 'video' && !this.props.mute) {
      cameraMockState.microphoneAccessCount += 1;
    }
    if (Platform.OS === 'android' && previousProps.mode !== this.props.mode) {
      this.props.onCameraReady?.();
    }
  }

  componentWillUnmount() {
    this.stopRecording();
  }

  async takePictureAsync() {
    assertCameraReady();
    return cameraMockState.isPhotoWriteFailing ? {} : writeCapture('jpg');
  }

  async recordAsync(options: CameraRecordingOptions = {}) {
    assertCameraReady();
    if (this.props.mode !== 'video') {
      throw createNotReadyError();
    }
    if (this.finishRecording !== null) {
      // An overlapping call never settles.
      return new Promise<never>(() => {});
    }

    const recording: Recording = {
      options,
      hasAudioTrack: !this.props.mute,
      durationSeconds: null,
    };
    cameraMockState.recordings.push(recording);
    const startTime = Date.now();
    await new Promise<void>((resolve) => {
      const timeout =
        options.maxDuration === undefined
          ? undefined
          : setTimeout(() => this.stopRecording(), options.maxDuration * 1000);
      this.finishRecording = () => {
        clearTimeout(timeout);
        recording.durationSeconds = (Date.now() - startTime) / 1000;
        resolve();
      };
    });
    return writeCapture(Platform.OS === 'ios' ? 'mov' : 'mp4');
  }

  stopRecording() {
    this.finishRecording?.();
    this.finishRecording = null;
  }

  render() {
    return <View testID="camera-preview" />;
  }
}
