import { type InfiniteData, type Query, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssetListItem } from '../../database/assets/assetListQueries';
import type { Page } from '../../database/paging';
import type { AssetFilter } from '../../domain/assetFilter';
import {
  setAssetStatus,
  type SetAssetStatusInput,
  undoStatusChange,
} from '../../services/assets/setAssetStatus';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useServiceContext } from '../useSession';
import { useWriteAction } from '../useWriteAction';
import { ASSET_PAGES_KEY } from './useAssets';

type CachedPages = InfiniteData<Page<AssetListItem>>;

function applyStatus(cachedPages: CachedPages, { assetIds, status }: SetAssetStatusInput) {
  const changedIds = new Set(assetIds);
  const pages = cachedPages.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (changedIds.has(item.id) ? { ...item, status } : item)),
  }));
  return { ...cachedPages, pages };
}

/** True when applyStatus leaves the list correct, so that its loaded pages need not be read again. */
function canUpdateInCache({ queryKey, state }: Query): boolean {
  const filter = queryKey[1] as AssetFilter;
  const isCurrent = state.fetchStatus === 'idle' && !state.isInvalidated;
  return isCurrent && filter.status === undefined;
}

/**
 * Returns a function that saves a status at once and offers Undo. subject names the assets in the
 * snackbar. The function resolves to false when the write failed.
 */
export function useSetAssetStatus() {
  const { t } = useTranslation();
  const { playHapticFeedback } = useServiceContext();
  const queryClient = useQueryClient();
  const saveStatus = useWriteAction(setAssetStatus);
  const undoChange = useWriteAction(undoStatusChange);

  return useCallback(
    async (input: SetAssetStatusInput, subject: string): Promise<boolean> => {
      // The rows change before the write; the refresh after it reverts them if it fails.
      const listQueries = { queryKey: [ASSET_PAGES_KEY] };
      const updatedLists = queryClient
        .getQueryCache()
        .findAll(listQueries)
        .filter(canUpdateInCache);
      await queryClient.cancelQueries(listQueries);
      queryClient.setQueriesData<CachedPages>(
        listQueries,
        (cachedPages) => cachedPages && applyStatus(cachedPages, input),
      );

      const outcome = await saveStatus(input, updatedLists);
      if (outcome.isOk) {
        playHapticFeedback();
        showSnackbar({
          text: t(`assets.statusChanged.${input.status}`, { subject }),
          action: { label: t('common.undo'), onPress: () => void undoChange(outcome.result) },
        });
      }
      return outcome.isOk;
    },
    [playHapticFeedback, queryClient, saveStatus, t, undoChange],
  );
}
