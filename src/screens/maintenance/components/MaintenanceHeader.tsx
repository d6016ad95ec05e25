import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { CheckboxIcon } from '../../../components/common/CheckboxIcon';
import { CountTiles } from '../../../components/common/CountTiles';
import { Notice } from '../../../components/common/Notice';
import { Touchable } from '../../../components/common/Touchable';
import type { MaintenanceCounts } from '../../../database/maintenance/maintenanceQueries';
import { MAINTENANCE_GROUPS, type MaintenanceGroup } from '../../../domain/maintenance';
import type { ForecastMonth } from '../../../hooks/maintenance/useMaintenance';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { MAINTENANCE_TONES } from '../../../theme/tones';
import { ForecastChart } from './ForecastChart';

interface MaintenanceHeaderProps {
  counts: MaintenanceCounts;
  forecast: ForecastMonth[];
  selectedGroup: MaintenanceGroup | null;
  hidesAbsentAssets: boolean;
  onSelectGroup: (group: MaintenanceGroup | null) => void;
  onChangeHidesAbsentAssets: (hidesAbsentAssets: boolean) => void;
}

export function MaintenanceHeader({
  counts,
  forecast,
  selectedGroup,
  hidesAbsentAssets,
  onSelectGroup,
  onChangeHidesAbsentAssets,
}: MaintenanceHeaderProps) {
  const { t } = useTranslation();
  const hasAssets = hidesAbsentAssets || MAINTENANCE_GROUPS.some((group) => counts[group] > 0);

  return (
    <View style={layoutStyles.listHeader}>
      <Notice text={t('maintenance.indicative')} />
      <CountTiles
        tiles={MAINTENANCE_GROUPS.map((group) => ({
          label: t(`maintenance.tile.${group}`),
          fullLabel: t(`maintenance.group.${group}`),
          count: counts[group],
          tone: MAINTENANCE_TONES[group],
          isSelected: group === selectedGroup,
          onPress: () => onSelectGroup(group === selectedGroup ? null : group),
        }))}
      />
      {forecast.some((month) => month.assetCount > 0) && <ForecastChart forecast={forecast} />}
      {hasAssets && (
        <Touchable
          role="checkbox"
          aria-checked={hidesAbsentAssets}
          onPress={() => onChangeHidesAbsentAssets(!hidesAbsentAssets)}
          style={[layoutStyles.row, styles.checkbox]}
        >
          <CheckboxIcon isChecked={hidesAbsentAssets} />
          <AppText variant="secondary" color="text" style={layoutStyles.fill}>
            {t('maintenance.hideAbsent')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
