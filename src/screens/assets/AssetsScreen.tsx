import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetListScreen } from '../../components/assets/AssetListScreen';
import { AddButton } from '../../components/common/AddButton';
import { AppButton } from '../../components/common/AppButton';
import { AppIconButton } from '../../components/common/AppIconButton';
import { AppList } from '../../components/common/AppList';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import type { AssetListItem } from '../../database/assets/assetListQueries';
import { calculateProgress } from '../../domain/status';
import { useAssetList } from '../../hooks/assets/useAssetList';
import { useBuildingSummary } from '../../hooks/buildings/useBuildings';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { AssetFilterBar } from './components/AssetFilterBar';
import { AssetListRow } from './components/AssetListRow';

const NO_CRITERIA = {
  searchText: undefined,
  status: undefined,
  roomId: undefined,
  type: undefined,
};

export function AssetsScreen({ navigation, route }: ScreenProps<'Assets'>) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const buildingQuery = useBuildingSummary(buildingId);
  const list = useAssetList(route.params);

  const building = buildingQuery.data;
  const assetCount = building ? calculateProgress(building).assetCount : 0;
  const matchCount = list.query.data?.totalCount ?? assetCount;
  const countText =
    matchCount === assetCount
      ? formatNumber(assetCount)
      : t('assets.matchCount', { matchCount, assetCount });
  const addAsset = useCallback(
    () => navigation.navigate('NewAsset', { buildingId }),
    [navigation, buildingId],
  );

  const { selectedIds, openAsset, toggleAsset } = list;
  const renderRow = useCallback(
    ({ item: asset }: { item: AssetListItem }) => (
      <AssetListRow
        asset={asset}
        isSelected={selectedIds?.has(asset.id)}
        onOpen={openAsset}
        onToggle={toggleAsset}
      />
    ),
    [selectedIds, openAsset, toggleAsset],
  );

  const emptyState = (
    <EmptyState
      illustration="assets"
      title={t('assets.emptyTitle')}
      message={t('assets.emptyMessage')}
    >
      <AppButton
        icon="tray-arrow-down"
        label={t('buildings.importCsv')}
        onPress={() => navigation.navigate('Import', { buildingId })}
      />
      <AppButton variant="tonal" icon="plus" label={t('assets.add')} onPress={addAsset} />
    </EmptyState>
  );

  const filteredList = (
    <>
      <AssetFilterBar list={list} />
      <QueryContent query={list.query}>
        {({ items }) => (
          <AppList
            data={items}
            scrollResetKey={list.filter}
            keyExtractor={(asset) => asset.id}
            onEndReached={list.query.loadNextPage}
            renderItem={renderRow}
            ListEmptyComponent={
              <EmptyState
                illustration="search"
                title={t('assets.noResultsTitle')}
                message={t('assets.noResultsMessage')}
              >
                <AppButton
                  variant="tonal"
                  label={t('assets.showAll')}
                  onPress={() => list.updateCriteria(NO_CRITERIA)}
                />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </>
  );

  return (
    <AssetListScreen
      list={list}
      title={t('assets.title')}
      subtitle={building && joinDetails([countText, building.name])}
      actions={
        assetCount > 0 && (
          <AppIconButton
            icon="checkbox-multiple-marked-outline"
            label={t('assets.select')}
            onPress={list.selectNone}
          />
        )
      }
      floatingButton={assetCount > 0 && <AddButton label={t('assets.add')} onPress={addAsset} />}
    >
      <QueryContent query={buildingQuery}>
        {() => (assetCount === 0 ? emptyState : filteredList)}
      </QueryContent>
    </AssetListScreen>
  );
}
