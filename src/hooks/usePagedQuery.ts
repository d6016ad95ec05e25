import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Reader } from '../database/database';
import type { Page, PageRange } from '../database/paging';
import type { QueryState } from './useDatabaseQuery';
import { useServiceContext } from './useSession';

const PAGE_SIZE = 50;

export interface PagedQueryState<Item> extends QueryState<Page<Item>> {
  /** True while data belongs to the previous queryKey. */
  isPlaceholderData: boolean;
  loadNextPage: () => void;
}

function mergePages<Item>({ pages }: { pages: Page<Item>[] }): Page<Item> {
  return { items: pages.flatMap((page) => page.items), totalCount: pages[0]?.totalCount ?? 0 };
}

/** Like useDatabaseQuery, a page at a time. The old rows stay visible while a new queryKey loads. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (reader: Reader, range: PageRange) => Promise<Page<Item>>,
): PagedQueryState<Item> {
  const { database } = useServiceContext();
  const { data, error, refetch, isPlaceholderData, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) =>
      database.read((reader) => readPage(reader, { offset, limit: PAGE_SIZE })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastOffset + PAGE_SIZE < lastPage.totalCount ? lastOffset + PAGE_SIZE : null,
    select: mergePages,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  const itemCount = data?.items.length;
  const hasMoreItems = data !== undefined && data.items.length < data.totalCount;
  const loadNextPage = useCallback(() => {
    async function fetchPage() {
      // Without cancelling, this call joins a refetch in progress, which adds no page.
      const result = await fetchNextPage({ cancelRefetch: false });
      if (result.hasNextPage && result.data?.items.length === itemCount) {
        await fetchNextPage({ cancelRefetch: false });
      }
    }
    if (hasMoreItems) {
      void fetchPage();
    }
  }, [fetchNextPage, hasMoreItems, itemCount]);

  return { data, error, refetch, isPlaceholderData, loadNextPage };
}
