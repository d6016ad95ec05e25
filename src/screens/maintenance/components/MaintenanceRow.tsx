import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssetTitle } from '../../../components/assets/AssetTitle';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { StatusChip } from '../../../components/common/StatusChip';
import { Tag } from '../../../components/common/Tag';
import type { MaintenanceItem } from '../../../database/maintenance/maintenanceQueries';
import type { PlainDate } from '../../../domain/entities';
import { calculateMonthsOverdue, getMaintenanceGroup } from '../../../domain/maintenance';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';

function getMissingInputKey({ lastMaintenanceDate, maintenanceIntervalMonths }: MaintenanceItem) {
  if (lastMaintenanceDate !== null) {
    return 'maintenance.missingInterval';
  }
  return maintenanceIntervalMonths === null ? 'maintenance.missingBoth' : 'maintenance.missingDate';
}

interface MaintenanceRowProps {
  asset: MaintenanceItem;
  today: PlainDate;
  onPress: () => void;
}

export function MaintenanceRow({ asset, today, onPress }: MaintenanceRowProps) {
  const { nextDueDate, status } = asset;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatMonthsOverdue(dueDate: PlainDate) {
    const monthCount = calculateMonthsOverdue(dueDate, today);
    return monthCount === 0
      ? t('maintenance.underOneMonth')
      : t('maintenance.monthCount', { count: monthCount });
  }

  return (
    <Card onPress={onPress} style={[layoutStyles.row, layoutStyles.listItem]}>
      <AssetTitle asset={asset}>
        <AppText variant="secondary">
          {nextDueDate === null
            ? t(getMissingInputKey(asset))
            : t('maintenance.nextDue', { date: formatDate(nextDueDate) })}
        </AppText>
      </AssetTitle>
      <View style={styles.tags}>
        {nextDueDate !== null && getMaintenanceGroup(nextDueDate, today) === 'overdue' && (
          <Tag tone="error" label={formatMonthsOverdue(nextDueDate)} />
        )}
        {(status === 'not_found' || status === 'not_applicable') && <StatusChip status={status} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tags: { alignItems: 'flex-end', gap: SPACING.xs } });
