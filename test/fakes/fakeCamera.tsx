import { randomUUID } from 'node:crypto';

import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { CameraPermission, CameraPreviewProps } from '../../src/device/camera';
import type { FileStore } from '../../src/device/fileStore';

export function createFakeCamera(files: FileStore) {
  async function writeCapture(extension: string) {
    const uri = files.getCacheUri(`Camera/${randomUUID()}.${extension}`);
    await files.writeFile(uri, `capture ${uri}`);
    return uri;
  }

  function Preview({ ref, onReady }: CameraPreviewProps) {
    const resolveRecording = useRef(() => {});
    const initialOnReady = useRef(onReady);
    useEffect(() => initialOnReady.current(), []);
    useImperativeHandle(ref, () => ({
      takePhoto: () => writeCapture('jpg'),
      recordVideo: async (maxDurationSeconds) => {
        let timeout;
        await new Promise<void>((resolve) => {
          resolveRecording.current = resolve;
          timeout = setTimeout(resolve, maxDurationSeconds * 1000);
        });
        clearTimeout(timeout);
        return writeCapture('mov');
      },
      stopRecording: () => resolveRecording.current(),
    }));
    return <View testID="camera-preview" />;
  }

  return {
    getPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    requestPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    openSettings: jest.fn(async () => {}),
    Preview,
  };
}
