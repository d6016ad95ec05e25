import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../theme/dimensions';
import { createThemedStyles } from '../../../theme/themedStyles';

const STEPS = ['file', 'columns', 'review'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const stepIndex = STEPS.indexOf(step);
  const position = { number: stepIndex + 1, total: STEPS.length, name: t(`import.steps.${step}`) };

  return (
    <View
      accessible
      role="heading"
      aria-label={t('import.stepPosition', position)}
      style={styles.row}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.bar, index <= stepIndex && styles.reached]} />
          <AppText
            variant={name === step ? 'code' : 'secondary'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t(`import.steps.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  step: { flex: 1, gap: SPACING.xs },
  bar: { height: 4, borderRadius: 2, backgroundColor: colors.primaryContainer },
  reached: { backgroundColor: colors.primary },
}));
