import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { MAX_VIDEO_SECONDS } from '../../constants/media';
import type { CameraHandle } from '../../device/camera';
import type { EvidenceKind } from '../../domain/entities';
import type { TemporaryCapture } from '../../domain/evidenceDetails';
import { deleteFailedCaptures } from '../../services/evidence/temporaryFiles';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useExclusiveAction } from '../useExclusiveAction';
import { useServiceContext } from '../useSession';

/** Takes one photo or video at a time with the camera that cameraRef is attached to. */
export function useShutter(kind: EvidenceKind, onCaptured: (capture: TemporaryCapture) => void) {
  const { t } = useTranslation();
  const { files, getNow, playHapticFeedback } = useServiceContext();
  const cameraRef = useRef<CameraHandle>(null);
  const stopTimeMs = useRef<number>(null);
  const [recordingStartTimeMs, setRecordingStartTimeMs] = useState<number | null>(null);

  async function takePhoto(camera: CameraHandle) {
    return { uri: await camera.takePhoto(), durationSec: null };
  }

  // The camera reports no duration, and in the background it can resolve long after it stopped.
  async function recordVideo(camera: CameraHandle) {
    const startTimeMs = Date.now();
    stopTimeMs.current = null;
    setRecordingStartTimeMs(startTimeMs);
    const uri = await camera.recordVideo(MAX_VIDEO_SECONDS);
    const elapsedSeconds = ((stopTimeMs.current ?? Date.now()) - startTimeMs) / 1000;
    return { uri, durationSec: Math.min(Math.max(elapsedSeconds, 0), MAX_VIDEO_SECONDS) };
  }

  function stopRecording() {
    if (recordingStartTimeMs !== null) {
      stopTimeMs.current ??= Date.now();
      cameraRef.current?.stopRecording();
    }
  }

  const { runAction: startCapture, isRunning: isCapturing } = useExclusiveAction(async () => {
    const camera = cameraRef.current;
    if (camera === null) {
      return;
    }
    playHapticFeedback();
    const capturedAt = getNow().toISOString();
    try {
      const media = await (kind === 'photo' ? takePhoto(camera) : recordVideo(camera));
      onCaptured({ kind, capturedAt, ...media });
    } catch {
      await deleteFailedCaptures(files);
      showSnackbar({ text: t(`evidence.captureFailed.${kind}`), isError: true });
    } finally {
      setRecordingStartTimeMs(null);
    }
  });

  // iOS may reject a recording that backgrounding interrupts, so it stops at `inactive` already.
  const onLeaveForeground = useEffectEvent(stopRecording);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') {
        onLeaveForeground();
      }
    });
    return () => subscription.remove();
  }, []);

  return { cameraRef, isCapturing, recordingStartTimeMs, startCapture, stopRecording };
}
