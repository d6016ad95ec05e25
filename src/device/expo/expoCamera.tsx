import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';

import type { CameraAdapter, CameraPermission, CameraPreviewProps } from '../camera';

const PHOTO_QUALITY = 0.9;
const VIDEO_BITS_PER_SECOND = 4_000_000;
const MIN_ANDROID_ZOOM = 0.2;
const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 30;

/** The first two come from iOS. Android reports the last while it has no recorder. */
const NOT_READY_ERROR_CODES = [
  'ERR_CAMERA_NOT_READY',
  'ERR_CAMERA_OUTPUT_NOT_READY',
  'E_RECORDING_FAILED',
];

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

/** Android multiplies zoom by the maximum ratio, so on most cameras a small value stays at 1×. */
function convertZoom(zoom: number): number {
  return Platform.OS === 'android' && zoom > 0
    ? MIN_ANDROID_ZOOM + zoom * (1 - MIN_ANDROID_ZOOM)
    : zoom;
}

function isNotReadyError(error: unknown): boolean {
  return NOT_READY_ERROR_CODES.some((code) => code === (error as { code?: unknown }).code);
}

/** iOS emits no event when a mode switch has finished, so a capture retries until it is accepted. */
async function captureWhenReady(
  capture: () => Promise<{ uri?: string } | undefined> | undefined,
): Promise<string> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      const result = await capture();
      if (!result?.uri) {
        throw new Error('The capture ended without a file uri');
      }
      return result.uri;
    } catch (error) {
      if (!isNotReadyError(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}

function Preview({ ref, mode, isTorchOn, zoom, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);
  const isStopRequested = useRef(false);
  const hasReportedReady = useRef(false);
  const [isStarted, setIsStarted] = useState(false);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      captureWhenReady(() =>
        cameraRef.current?.takePictureAsync({ quality: PHOTO_QUALITY, exif: false }),
      ),
    recordVideo(maxDuration) {
      isStopRequested.current = false;
      return captureWhenReady(() =>
        isStopRequested.current
          ? undefined
          : cameraRef.current?.recordAsync({ maxDuration, codec: 'avc1' }),
      );
    },
    stopRecording() {
      isStopRequested.current = true;
      cameraRef.current?.stopRecording();
    },
  }));

  // Android repeats this event after every mode switch.
  function handleCameraReady() {
    if (!hasReportedReady.current) {
      hasReportedReady.current = true;
      setIsStarted(true);
      onReady();
    }
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mute
      // iOS applies the first props in any order: video mode before mute would open the microphone.
      mode={isStarted && mode === 'video' ? 'video' : 'picture'}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      // The app is locked to portrait, and a photo taken sideways must still be upright.
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      zoom={convertZoom(zoom)}
      // Unmounting during the shutter animation leaves the Android window white.
      animateShutter={false}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

// Never call the microphone permission functions: without a usage string, iOS terminates the app.
export const expoCamera: CameraAdapter = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  Preview,
};
