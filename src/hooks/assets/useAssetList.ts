import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { listAssetIds } from '../../database/assets/assetListQueries';
import type { AssetFilter } from '../../domain/assetFilter';
import {
  type AssetCriteria,
  removeAssetList,
  toggleSelectedAsset,
  updateAssetCriteria,
  updateAssetList,
  useAssetListStore,
} from '../../store/useAssetListStore';
import { useServiceContext } from '../useSession';
import { useAssetPages } from './useAssets';

/**
 * The selection and the actions of the current screen's asset list. It leaves the filter and the
 * rows to the components that show them, so that a keystroke or a status tap renders only those.
 */
export function useAssetList({ buildingId, status, roomId }: AssetFilter) {
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const routeKey = useRoute().key;
  const selectedIds = useAssetListStore((lists) => lists[routeKey]?.selectedIds);
  useEffect(() => () => removeAssetList(routeKey), [routeKey]);

  const controls = useMemo(() => {
    const initialFilter: AssetFilter = { buildingId, status, roomId };
    const getFilter = () => ({
      ...initialFilter,
      ...useAssetListStore.getState()[routeKey]?.criteria,
    });
    return {
      routeKey,
      initialFilter,
      updateCriteria: (changes: AssetCriteria) => updateAssetCriteria(routeKey, changes),
      openAsset: (assetId: string) =>
        navigation.navigate('AssetDetail', { assetId, filter: getFilter() }),
      toggleAsset: (assetId: string) => toggleSelectedAsset(routeKey, assetId),
      selectNone: () => updateAssetList(routeKey, { selectedIds: new Set() }),
      /** Includes the matching assets beyond the loaded pages. */
      selectAll: async () => {
        const assetIds = await database.read((reader) => listAssetIds(reader, getFilter()));
        updateAssetList(routeKey, { selectedIds: new Set(assetIds) });
      },
      endSelection: () => updateAssetList(routeKey, { selectedIds: undefined }),
    };
  }, [buildingId, status, roomId, routeKey, navigation, database]);

  // In selection mode, Back ends the selection and keeps the screen open.
  usePreventRemove(selectedIds !== undefined, controls.endSelection);

  return useMemo(() => ({ ...controls, selectedIds }), [controls, selectedIds]);
}

export type AssetList = ReturnType<typeof useAssetList>;

/** The list's initial filter with the user's criteria. */
export function useAssetListFilter({ routeKey, initialFilter }: AssetList): AssetFilter {
  const criteria = useAssetListStore((lists) => lists[routeKey]?.criteria);
  return useMemo(() => ({ ...initialFilter, ...criteria }), [initialFilter, criteria]);
}

/** The number of assets that match the list's filter; undefined until the first page has loaded. */
export function useAssetMatchCount(list: AssetList): number | undefined {
  return useAssetPages(useAssetListFilter(list)).data?.totalCount;
}
