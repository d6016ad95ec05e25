import type { ComponentType, Ref } from 'react';

import type { EvidenceKind } from '../domain/entities';

/** `denied` means that only the phone's settings can grant access. */
export type CameraPermission = 'granted' | 'requestable' | 'denied';

/** Each capture is a file in the cache directory, which the caller moves or deletes. */
export interface CameraHandle {
  /** Returns the URI of a JPEG file. */
  takePhoto(): Promise<string>;
  /**
   * Records without sound until stopRecording, maxDurationSeconds or backgrounding, and returns the
   * URI of the file. It must settle before the next call, a mode change or unmounting.
   */
  recordVideo(maxDurationSeconds: number): Promise<string>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  mode: EvidenceKind;
  isTorchOn: boolean;
  /** From 0 (none) to 1 (maximum). */
  zoom: number;
  /** Called once per mount, when the handle can capture. */
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface CameraAdapter {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
