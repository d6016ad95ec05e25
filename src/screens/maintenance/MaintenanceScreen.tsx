import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../components/common/AppButton';
import { AppList } from '../../components/common/AppList';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { getMaintenanceGroup, type MaintenanceGroup } from '../../domain/maintenance';
import { useMaintenancePages, useMaintenanceSummary } from '../../hooks/maintenance/useMaintenance';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { MaintenanceHeader } from './components/MaintenanceHeader';
import { MaintenanceRow } from './components/MaintenanceRow';

export function MaintenanceScreen({ navigation, route }: ScreenProps<'Maintenance'>) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const today = useToday();
  const [selectedGroup, setSelectedGroup] = useState<MaintenanceGroup | null>(null);
  const [hidesAbsentAssets, setHidesAbsentAssets] = useState(false);

  const filter = { buildingId, today, hidesAbsentAssets };
  const summaryQuery = useMaintenanceSummary(filter);
  const pagesQuery = useMaintenancePages(filter, selectedGroup);
  const summary = summaryQuery.data;

  function clearFilters() {
    setSelectedGroup(null);
    setHidesAbsentAssets(false);
  }

  const emptyState =
    selectedGroup === null && !hidesAbsentAssets ? (
      <EmptyState
        illustration="maintenance"
        title={t('maintenance.emptyTitle')}
        message={t('maintenance.emptyMessage')}
      >
        <AppButton
          icon="tray-arrow-down"
          label={t('buildings.importCsv')}
          onPress={() => navigation.navigate('Import', { buildingId })}
        />
      </EmptyState>
    ) : (
      <EmptyState
        illustration="search"
        title={t('maintenance.emptyGroupTitle')}
        message={t('maintenance.emptyGroupMessage')}
      >
        <AppButton variant="tonal" label={t('assets.showAll')} onPress={clearFilters} />
      </EmptyState>
    );

  return (
    <Screen title={t('maintenance.title')} subtitle={summary?.building.name}>
      {summary === undefined ? (
        <QueryContent query={summaryQuery} />
      ) : (
        <QueryContent query={pagesQuery}>
          {({ items }) => (
            <AppList
              data={items}
              extraData={summary}
              keyExtractor={(asset) => asset.id}
              onEndReached={pagesQuery.loadNextPage}
              ListEmptyComponent={emptyState}
              ListHeaderComponent={
                <MaintenanceHeader
                  counts={summary.counts}
                  forecast={summary.forecast}
                  selectedGroup={selectedGroup}
                  hidesAbsentAssets={hidesAbsentAssets}
                  onSelectGroup={setSelectedGroup}
                  onChangeHidesAbsentAssets={setHidesAbsentAssets}
                />
              }
              renderItem={({ item: asset, index }) => {
                const group = getMaintenanceGroup(asset.nextDueDate, today);
                const previousAsset = items[index - 1];
                const startsGroup =
                  !previousAsset || getMaintenanceGroup(previousAsset.nextDueDate, today) !== group;
                return (
                  <View style={layoutStyles.stack}>
                    {startsGroup && (
                      <SectionHeader
                        title={joinDetails([
                          t(`maintenance.group.${group}`),
                          formatNumber(summary.counts[group]),
                        ])}
                      />
                    )}
                    <MaintenanceRow
                      asset={asset}
                      today={today}
                      onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
                    />
                  </View>
                );
              }}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
