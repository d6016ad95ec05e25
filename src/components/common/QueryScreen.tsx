import type { ReactNode } from 'react';

import { hasErrorCode } from '../../domain/errors';
import type { QueryState } from '../../hooks/useDatabaseQuery';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  /** The header title until the data has loaded. */
  title: string;
  query: QueryState<Data>;
  /** Renders a whole Screen. */
  children: (data: Data) => ReactNode;
}

/**
 * For a screen whose header, footer or form depends on the data. Once loaded, it stays mounted
 * when a later read fails, so that typed text is not lost.
 */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined && !hasErrorCode(query.error, 'recordNotFound')) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryContent query={query} />
    </Screen>
  );
}
