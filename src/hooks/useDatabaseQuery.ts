import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import type { Reader } from '../database/database';
import { useServiceContext } from './useSession';

/** The part of a query result that a screen needs. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/**
 * Reads from the database, and again after every write. A screen that is covered by another defers
 * that read until it has focus. queryKey must contain every value that readData uses.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (reader: Reader) => Promise<Data>,
  { keepsPreviousData = false } = {},
): QueryState<Data> {
  const { database } = useServiceContext();
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => database.read(readData),
    enabled: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  return { data, error, refetch };
}
