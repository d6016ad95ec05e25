import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../domain/errors';
import type { QueryState } from '../../hooks/useDatabaseQuery';
import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Omitted when the caller renders the loaded state as a screen of its own. */
  children?: (data: Data) => ReactNode;
}

/** Renders the loading, deleted-record or error state of query, or else its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (hasErrorCode(query.error, 'recordNotFound')) {
    return (
      <EmptyState
        illustration="search"
        title={t('errors.recordNotFound')}
        message={t('errors.recordNotFoundMessage')}
      >
        <AppButton label={t('common.goBack')} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  if (query.error !== null) {
    return (
      <EmptyState
        illustration="warning"
        title={t('errors.loadFailed')}
        message={t('errors.loadFailedMessage')}
      >
        <AppButton label={t('common.tryAgain')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <LoadingState /> : children?.(query.data);
}
