import { type Dispatch, type SetStateAction, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TemporaryCapture } from '../../../domain/evidenceDetails';
import { useBackInterceptor } from '../../../hooks/evidence/useBackInterceptor';
import { useShutter } from '../../../hooks/evidence/useShutter';
import { useKeepScreenOn } from '../../../hooks/useKeepScreenOn';
import { useServiceContext } from '../../../hooks/useSession';
import { SPACING } from '../../../theme/dimensions';
import { type CameraSettings, clampZoom, MAX_ZOOM, ZOOM_STEP } from './cameraSettings';
import { Countdown } from './Countdown';
import { LowStorageNotice } from './LowStorageNotice';
import { MediaScreen } from './MediaScreen';
import { ModeSwitch } from './ModeSwitch';
import { OverlayButton } from './OverlayButton';
import { ShutterButton } from './ShutterButton';
import { StopRecordingButton } from './StopRecordingButton';

export interface ViewfinderProps {
  title: string;
  settings: CameraSettings;
  onSettingsChange: Dispatch<SetStateAction<CameraSettings>>;
  onCaptured: (capture: TemporaryCapture) => void;
  onError: () => void;
}

export function Viewfinder({
  title,
  settings: { mode, isTorchOn, zoom },
  onSettingsChange,
  onCaptured,
  onError,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const { Preview } = useServiceContext().camera;
  useKeepScreenOn();
  const [isReady, setIsReady] = useState(false);
  const { cameraRef, isCapturing, recordingStartTimeMs, startCapture, stopRecording } = useShutter(
    mode,
    onCaptured,
  );
  // A capture must settle before the camera unmounts. Back ends a recording and shows its preview.
  useBackInterceptor(isCapturing, stopRecording);

  const changeSettings = (changes: Partial<CameraSettings>) =>
    onSettingsChange((current) => ({ ...current, ...changes }));
  const changeZoom = (difference: number) =>
    onSettingsChange((current) => ({ ...current, zoom: clampZoom(current.zoom + difference) }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange) * ZOOM_STEP));

  return (
    <MediaScreen
      title={title}
      subtitle={mode === 'video' ? t('evidence.noSound') : undefined}
      subtitleIcon="microphone-off"
      action={
        <OverlayButton
          icon="flashlight"
          label={t('evidence.torch')}
          isOn={isTorchOn}
          onPress={() => changeSettings({ isTorchOn: !isTorchOn })}
        />
      }
      background={
        <GestureDetector gesture={pinch}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Preview
              ref={cameraRef}
              mode={mode}
              // Both are set on the running camera: a session that is still starting can drop them.
              isTorchOn={isReady && isTorchOn}
              zoom={isReady ? zoom : 0}
              onReady={() => setIsReady(true)}
              onError={onError}
            />
          </View>
        </GestureDetector>
      }
      footer={
        <View style={styles.controls}>
          {recordingStartTimeMs !== null && <Countdown startTimeMs={recordingStartTimeMs} />}
          <View style={styles.shutterRow}>
            <OverlayButton
              icon="magnify-minus-outline"
              label={t('evidence.zoomOut')}
              disabled={zoom === 0}
              onPress={() => changeZoom(-ZOOM_STEP)}
            />
            {recordingStartTimeMs === null ? (
              <ShutterButton
                label={t(`evidence.shutter.${mode}`)}
                symbol={mode}
                disabled={!isReady || isCapturing}
                onPress={startCapture}
              />
            ) : (
              <StopRecordingButton startTimeMs={recordingStartTimeMs} onPress={stopRecording} />
            )}
            <OverlayButton
              icon="magnify-plus-outline"
              label={t('evidence.zoomIn')}
              disabled={zoom === MAX_ZOOM}
              onPress={() => changeZoom(ZOOM_STEP)}
            />
          </View>
          <ModeSwitch
            mode={mode}
            disabled={isCapturing}
            onChange={(nextMode) => changeSettings({ mode: nextMode })}
          />
        </View>
      }
    >
      {mode === 'video' && <LowStorageNotice />}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: SPACING.lg },
  shutterRow: { flexDirection: 'row', alignItems: 'center', gap: 40 },
});
