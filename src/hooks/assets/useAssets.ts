import {
  getAdjacentAssetIds,
  getAssetPage,
  listCodesWithPrefix,
  listDistinctValues,
} from '../../database/assets/assetListQueries';
import { getAsset } from '../../database/assets/assetRepository';
import { getBuilding } from '../../database/buildings/buildingRepository';
import { SUGGESTED_CODE_PREFIX, suggestAssetCode } from '../../domain/assetCode';
import type { AssetFilter } from '../../domain/assetFilter';
import { deleteAsset } from '../../services/assets/deleteAsset';
import { saveAsset } from '../../services/assets/saveAsset';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { usePagedQuery } from '../usePagedQuery';
import { useWriteAction } from '../useWriteAction';

export const ASSET_PAGES_KEY = 'assetPages';

export function useAssetPages(filter: AssetFilter) {
  return usePagedQuery([ASSET_PAGES_KEY, filter], (reader, range) =>
    getAssetPage(reader, filter, range),
  );
}

/** The adjacent ids come from filter, or without one from the asset's building. */
export function useAssetWithAdjacentIds(assetId: string, filter?: AssetFilter) {
  return useDatabaseQuery(
    ['assetWithAdjacentIds', assetId, filter],
    async (reader) => {
      const asset = await getAsset(reader, assetId);
      const listFilter = filter ?? { buildingId: asset.buildingId };
      return { asset, ...(await getAdjacentAssetIds(reader, listFilter, assetId)) };
    },
    { keepsPreviousData: true },
  );
}

export function useDistinctValues(buildingId: string, field: 'type' | 'brand') {
  return useDatabaseQuery(['distinctValues', buildingId, field], (reader) =>
    listDistinctValues(reader, buildingId, field),
  );
}

export function useSuggestedCode(buildingId: string) {
  return useDatabaseQuery(['suggestedCode', buildingId], async (reader) => {
    // getBuilding rejects for a deleted building, so that no form opens that cannot be saved.
    await getBuilding(reader, buildingId);
    return suggestAssetCode(await listCodesWithPrefix(reader, buildingId, SUGGESTED_CODE_PREFIX));
  });
}

export function useSaveAsset() {
  return useWriteAction(saveAsset, 'duplicateCode');
}

export function useDeleteAsset() {
  return useWriteAction(deleteAsset);
}
