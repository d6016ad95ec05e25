import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useImportRuns } from '../../../hooks/import/useImportRuns';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/formatters';
import { formatSummary } from '../../../i18n/importLabels';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

/** Renders nothing for a building without imports. */
export function ImportHistory({ buildingId }: { buildingId: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data: runs = [], error, refetch } = useImportRuns(buildingId);

  if (error !== null) {
    const action = { label: t('common.tryAgain'), onPress: () => void refetch() };
    return <Notice tone="error" text={t('import.historyFailed')} action={action} />;
  }
  if (runs.length === 0) {
    return null;
  }
  return (
    <View style={layoutStyles.stack}>
      <SectionHeader title={t('import.history')} />
      <RowGroup>
        {runs.map((run) => (
          <View key={run.id} accessible style={styles.row}>
            <AppText variant="label" numberOfLines={2}>
              {run.fileName}
            </AppText>
            <AppText variant="secondary">
              {joinDetails([
                formatDateTime(run.at),
                t(`import.modes.${run.mode}`),
                formatSummary(t, run),
              ])}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md, gap: 2 } });
