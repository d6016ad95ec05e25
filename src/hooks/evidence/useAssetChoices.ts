import { useMemo, useState } from 'react';

import type { LinkedAsset } from '../../domain/evidenceDetails';
import type { EvidenceScope } from '../../domain/evidenceFilter';
import { useAssetPages } from '../assets/useAssets';

export type AssetChoice = LinkedAsset & { roomName?: string | null };

/**
 * The assets that the evidence sheet lists. Without a search text, the selection leads the list,
 * because a selected asset can be in another room or on a later page. That order is taken when the
 * scope or the search changes, so that a row does not move when it is tapped.
 */
export function useAssetChoices(buildingId: string, roomId: string, selectedAssets: LinkedAsset[]) {
  const [criteria, setCriteria] = useState({
    scope: 'room' as EvidenceScope,
    searchText: '',
    leadingAssets: selectedAssets,
  });
  const { scope, searchText } = criteria;
  const query = useAssetPages({
    buildingId,
    roomId: scope === 'room' ? roomId : undefined,
    searchText,
  });

  // The leading assets change together with the results, so that the rows render once.
  const [loadedCriteria, setLoadedCriteria] = useState(criteria);
  if (!query.isPlaceholderData && loadedCriteria !== criteria) {
    setLoadedCriteria(criteria);
  }

  const matchingAssets = query.data?.items;
  const assets = useMemo((): AssetChoice[] => {
    const leadingAssets = loadedCriteria.searchText === '' ? loadedCriteria.leadingAssets : [];
    const leadingIds = new Set(leadingAssets.map((asset) => asset.id));
    const otherAssets = matchingAssets?.filter((asset) => !leadingIds.has(asset.id)) ?? [];
    return [...leadingAssets, ...otherAssets];
  }, [loadedCriteria, matchingAssets]);

  return {
    query,
    assets,
    scope,
    searchText,
    setScope: (nextScope: EvidenceScope) =>
      setCriteria({ scope: nextScope, searchText, leadingAssets: selectedAssets }),
    setSearchText: (nextText: string) =>
      setCriteria({ scope, searchText: nextText, leadingAssets: selectedAssets }),
  };
}
