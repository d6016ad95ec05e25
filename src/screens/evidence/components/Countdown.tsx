import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { useRemainingSeconds } from '../../../hooks/evidence/useRemainingSeconds';
import { RADIUS, SPACING } from '../../../theme/dimensions';
import { OVERLAY_COLORS } from '../../../theme/overlayColors';

export function Countdown({ startTimeMs }: { startTimeMs: number }) {
  const { t } = useTranslation();
  const seconds = Math.ceil(useRemainingSeconds(startTimeMs));
  return (
    <View style={styles.pill}>
      <AppText role="timer" variant="title" style={styles.text}>
        {t('evidence.secondsLeft', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.sheet,
    backgroundColor: OVERLAY_COLORS.recordingLabel,
  },
  text: { color: OVERLAY_COLORS.content, fontVariant: ['tabular-nums'] },
});
