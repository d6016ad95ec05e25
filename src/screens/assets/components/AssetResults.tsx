import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { AppList } from '../../../components/common/AppList';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryContent } from '../../../components/common/QueryContent';
import type { AssetListItem } from '../../../database/assets/assetListQueries';
import { type AssetList, useAssetListFilter } from '../../../hooks/assets/useAssetList';
import { useAssetPages } from '../../../hooks/assets/useAssets';
import { AssetListRow } from './AssetListRow';

const NO_CRITERIA = {
  searchText: undefined,
  status: undefined,
  roomId: undefined,
  type: undefined,
};

const getAssetId = (asset: AssetListItem) => asset.id;

/** The list's props keep their identity, so that a keystroke renders it only with its results. */
export function AssetResults({ list }: { list: AssetList }) {
  const { t } = useTranslation();
  const filter = useAssetListFilter(list);
  const query = useAssetPages(filter);

  const renderRow = useCallback(
    ({ item: asset }: { item: AssetListItem }) => (
      <AssetListRow
        asset={asset}
        isSelected={list.selectedIds?.has(asset.id)}
        onOpen={list.openAsset}
        onToggle={list.toggleAsset}
      />
    ),
    [list],
  );

  const noResults = useMemo(
    () => (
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
    ),
    [t, list],
  );

  return (
    <QueryContent query={query}>
      {({ items }) => (
        <AppList
          data={items}
          scrollResetKey={filter}
          keyExtractor={getAssetId}
          onEndReached={query.loadNextPage}
          renderItem={renderRow}
          ListEmptyComponent={noResults}
        />
      )}
    </QueryContent>
  );
}
