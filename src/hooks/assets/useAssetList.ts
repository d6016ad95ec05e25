import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';

import type { AssetFilter } from '../../domain/assetFilter';
import {
  type AssetCriteria,
  removeAssetList,
  toggleSelectedAsset,
  updateAssetList,
  useAssetListStore,
} from '../../store/useAssetListStore';
import { useAssetIdReader, useAssetPages } from './useAssets';

/** The filter, rows and selection of the current screen's asset list. */
export function useAssetList({ buildingId, status, roomId }: AssetFilter) {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const criteria = useAssetListStore((lists) => lists[routeKey]?.criteria);
  const selectedIds = useAssetListStore((lists) => lists[routeKey]?.selectedIds);
  useEffect(() => () => removeAssetList(routeKey), [routeKey]);

  const createFilter = useCallback(
    (changes?: AssetCriteria): AssetFilter => ({ buildingId, status, roomId, ...changes }),
    [buildingId, status, roomId],
  );
  const filter = useMemo(() => createFilter(criteria), [createFilter, criteria]);
  const readAssetIds = useAssetIdReader(filter);

  const endSelection = () => updateAssetList(routeKey, { selectedIds: undefined });
  // In selection mode, Back ends the selection and keeps the screen open.
  usePreventRemove(selectedIds !== undefined, endSelection);

  return {
    filter,
    query: useAssetPages(filter),
    // Empties the selection, so that no action applies to rows that the new criteria hide.
    updateCriteria: (changes: AssetCriteria) =>
      updateAssetList(routeKey, {
        criteria: { ...criteria, ...changes },
        selectedIds: selectedIds && new Set(),
      }),
    // Reads the criteria when called, so that a keystroke does not render every row again.
    openAsset: useCallback(
      (assetId: string) => {
        const currentCriteria = useAssetListStore.getState()[routeKey]?.criteria;
        navigation.navigate('AssetDetail', { assetId, filter: createFilter(currentCriteria) });
      },
      [navigation, routeKey, createFilter],
    ),
    selectedIds,
    toggleAsset: useCallback(
      (assetId: string) => toggleSelectedAsset(routeKey, assetId),
      [routeKey],
    ),
    selectNone: () => updateAssetList(routeKey, { selectedIds: new Set() }),
    selectAll: async () =>
      updateAssetList(routeKey, { selectedIds: new Set(await readAssetIds()) }),
    endSelection,
  };
}

export type AssetList = ReturnType<typeof useAssetList>;
