import { useTranslation } from 'react-i18next';

import { MAX_VIDEO_SECONDS } from '../../../constants/media';
import { useRemainingSeconds } from '../../../hooks/evidence/useRemainingSeconds';
import { ShutterButton } from './ShutterButton';

interface StopRecordingButtonProps {
  startTimeMs: number;
  onPress: () => void;
}

export function StopRecordingButton({ startTimeMs, onPress }: StopRecordingButtonProps) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(startTimeMs);
  return (
    <ShutterButton
      label={t('evidence.stopRecording')}
      symbol="stop"
      fraction={1 - remainingSeconds / MAX_VIDEO_SECONDS}
      onPress={onPress}
    />
  );
}
