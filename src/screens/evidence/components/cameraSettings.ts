import type { EvidenceKind } from '../../../domain/entities';

/** Outlives the camera view, so that the next capture starts as the last one ended. */
export interface CameraSettings {
  mode: EvidenceKind;
  isTorchOn: boolean;
  zoom: number;
}

// Zoom is a fraction of the phone's maximum, on a scale that differs by platform, so the controls
// show no factor. The upper half of the range is digital enlargement without further detail.
export const ZOOM_STEP = 0.125;
export const MAX_ZOOM = 0.5;

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, 0), MAX_ZOOM);
}
