import { useState } from 'react';

import type { EvidenceKind } from '../../../domain/entities';
import { useCameraPermission } from '../../../hooks/evidence/useCameraPermission';
import type { PendingCapture } from '../../../hooks/evidence/useCaptureReview';
import type { CaptureTarget } from '../../../hooks/evidence/useDrafts';
import { joinDetails } from '../../../i18n/formatters';
import type { CameraSettings } from './cameraSettings';
import { CameraStep } from './CameraStep';
import { CaptureReview } from './CaptureReview';

interface CaptureFlowProps {
  target: CaptureTarget;
  initialMode: EvidenceKind;
}

/** Alternates between the camera and the review of its last capture. */
export function CaptureFlow({ target, initialMode }: CaptureFlowProps) {
  const [capture, setCapture] = useState<PendingCapture | null>(target.interruptedDraft);
  const [settings, setSettings] = useState<CameraSettings>({
    mode: initialMode,
    isTorchOn: false,
    zoom: 0,
  });
  // Held here, so that returning from a review shows the camera without reading it again.
  const cameraAccess = useCameraPermission();
  const title = joinDetails([target.asset?.code, target.room.name]);

  return capture === null ? (
    <CameraStep
      title={title}
      cameraAccess={cameraAccess}
      settings={settings}
      onSettingsChange={setSettings}
      onCaptured={setCapture}
    />
  ) : (
    <CaptureReview
      title={title}
      target={target}
      capture={capture}
      onReturnToCamera={() => setCapture(null)}
    />
  );
}
