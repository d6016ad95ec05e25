import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraAdapter, CameraPermission, CameraPreviewProps } from '../../src/device/camera';
import type { FileStore } from '../../src/device/fileStore';
import { drawPhoto } from '../demo/drawPhoto';
import { createSvgUri, encodeJpeg, recordCanvas, renderSvgToCanvas } from './canvasMedia';
import { writeCacheFile } from './writeCacheFile';

type CameraState = CameraPermission | 'error';

const PHOTO_SVG = drawPhoto(
  { template: 'airHandler', label: 'AHU-01', lines: [], variant: 0 },
  1200,
);

/** A camera that points at a drawing. Opening the settings grants a denied permission. */
export function createBrowserCamera(files: FileStore, initialState: CameraState): CameraAdapter {
  const hasError = initialState === 'error';
  let permission = hasError ? 'granted' : initialState;

  function Preview({ ref, isTorchOn, zoom, onReady, onError }: CameraPreviewProps) {
    const recordingController = useRef<AbortController>(null);
    const reportStart = useEffectEvent(() =>
      hasError ? onError(new Error('Camera failed to start: camera=error is set')) : onReady(),
    );
    useEffect(() => reportStart(), []);

    useImperativeHandle(ref, () => ({
      takePhoto: async () =>
        writeCacheFile(files, 'Camera', 'jpg', encodeJpeg(await renderSvgToCanvas(PHOTO_SVG))),
      async recordVideo(maxDurationSeconds) {
        const controller = new AbortController();
        recordingController.current = controller;
        const timeout = setTimeout(() => controller.abort(), maxDurationSeconds * 1000);
        const bytes = await recordCanvas(await renderSvgToCanvas(PHOTO_SVG), controller.signal);
        clearTimeout(timeout);
        return writeCacheFile(files, 'Camera', 'webm', bytes);
      },
      stopRecording: () => recordingController.current?.abort(),
    }));

    return (
      <div style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
        <img
          alt=""
          src={createSvgUri(PHOTO_SVG)}
          style={{
            width: '100%',
            height: '100%',
            objectFit: 'cover',
            transform: `scale(${1 + zoom * 3})`,
            filter: isTorchOn ? 'brightness(1.25)' : undefined,
          }}
        />
      </div>
    );
  }

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'requestable') {
        permission = 'granted';
      }
      return Promise.resolve(permission);
    },
    openSettings() {
      permission = 'granted';
      // react-native-web reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
      return Promise.resolve();
    },
    Preview,
  };
}
