import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconLabel } from '../../../components/common/IconLabel';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { SummaryCard } from '../../../components/common/SummaryCard';
import { Touchable } from '../../../components/common/Touchable';
import type { BuildingSummary } from '../../../database/buildings/buildingRepository';
import { calculateProgress } from '../../../domain/status';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useColors } from '../../../theme/themedStyles';

export function BuildingProgressCard({ building }: { building: BuildingSummary }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { checkedCount, assetCount, percentage } = calculateProgress(building);

  return (
    <SummaryCard style={styles.card}>
      <ProgressRing
        fraction={percentage / 100}
        size={94}
        strokeWidth={10}
        color={colors.onSummaryCard}
      >
        <AppText
          variant="header"
          color="onSummaryCard"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {`${percentage}%`}
        </AppText>
      </ProgressRing>
      <View style={layoutStyles.fill}>
        <AppText variant="figure" color="onSummaryCard">
          {t('buildings.checkedFigure', { checkedCount, assetCount })}
        </AppText>
        <AppText color="onSummaryCard">{t('buildings.checkedLabel')}</AppText>
        <Touchable
          onPress={() => navigation.navigate('EvidenceGallery', { buildingId: building.id })}
          style={styles.evidenceLink}
        >
          <IconLabel
            icon="camera-outline"
            color="onSummaryCard"
            numberOfLines={2}
            text={`${t('common.evidenceCount', { count: building.evidenceCount })}\u00a0›`}
          />
        </Touchable>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  evidenceLink: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
