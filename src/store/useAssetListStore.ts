import type { AssetFilter } from '../domain/assetFilter';
import { createResettableStore } from './createResettableStore';

export type AssetCriteria = Omit<AssetFilter, 'buildingId'>;

interface AssetListState {
  criteria?: AssetCriteria;
  /** Defined while the list is in selection mode. */
  selectedIds?: ReadonlySet<string>;
}

/** The state of each open asset list, by route key. */
export const useAssetListStore = createResettableStore<Record<string, AssetListState | undefined>>(
  () => ({}),
);

export function updateAssetList(routeKey: string, changes: AssetListState): void {
  useAssetListStore.setState((lists) => ({ [routeKey]: { ...lists[routeKey], ...changes } }));
}

/** Empties the selection, so that no action applies to rows that the new criteria hide. */
export function updateAssetCriteria(routeKey: string, changes: AssetCriteria): void {
  const { criteria, selectedIds } = useAssetListStore.getState()[routeKey] ?? {};
  updateAssetList(routeKey, {
    criteria: { ...criteria, ...changes },
    selectedIds: selectedIds && new Set(),
  });
}

/** Enters selection mode if necessary. */
export function toggleSelectedAsset(routeKey: string, assetId: string): void {
  const selectedIds = new Set(useAssetListStore.getState()[routeKey]?.selectedIds);
  if (!selectedIds.delete(assetId)) {
    selectedIds.add(assetId);
  }
  updateAssetList(routeKey, { selectedIds });
}

export function removeAssetList(routeKey: string): void {
  useAssetListStore.setState({ [routeKey]: undefined });
}
