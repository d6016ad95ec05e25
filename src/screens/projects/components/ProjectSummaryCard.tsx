import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SummaryCard } from '../../../components/common/SummaryCard';
import type { BuildingSummary } from '../../../database/buildings/buildingRepository';
import type { Project } from '../../../domain/entities';
import { calculateProgress, sumStatusCounts } from '../../../domain/status';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/dimensions';

interface ProjectSummaryCardProps {
  project: Project;
  buildings: BuildingSummary[];
}

export function ProjectSummaryCard({ project, buildings }: ProjectSummaryCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { name, client, reference, notes } = project;
  const { assetCount, percentage } = calculateProgress(sumStatusCounts(buildings));

  const details = joinDetails([client, reference && t('projects.referenceValue', { reference })]);
  const figures = [
    [formatNumber(buildings.length), t('projects.buildingsLabel', { count: buildings.length })],
    [formatNumber(assetCount), t('projects.assetsLabel', { count: assetCount })],
    [`${percentage}%`, t('projects.checkedLabel')],
  ];

  return (
    <SummaryCard style={styles.card}>
      <AppText role="heading" variant="header" color="onSummaryCard">
        {name}
      </AppText>
      {[details, notes].filter(Boolean).map((text, index) => (
        <AppText key={index} variant="secondary" color="onSummaryCard" numberOfLines={3}>
          {text}
        </AppText>
      ))}
      <View style={styles.figures}>
        {figures.map(([figure, label]) => (
          <View key={label} accessible>
            <AppText variant="figure" color="onSummaryCard">
              {figure}
            </AppText>
            <AppText variant="secondary" color="onSummaryCard">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    maxWidth: 290,
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.sm,
  },
});
