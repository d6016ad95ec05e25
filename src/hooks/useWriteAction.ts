import { type Query, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type DomainErrorCode, hasErrorCode } from '../domain/errors';
import { formatWriteError } from '../i18n/labels';
import type { ServiceContext } from '../services/serviceContext';
import { hideErrorSnackbar, showSnackbar } from '../store/useSnackbarStore';
import { useServiceContext } from './useSession';

export type WriteOutcome<Result> = { isOk: true; result: Result } | { isOk: false; error: unknown };

/**
 * Binds a service that writes. The returned function never rejects: it refreshes every query,
 * and shows a failure in the snackbar unless the caller displays it (inlineErrorCode). The caller
 * has already applied the write to updatedQueries, which are refreshed only after a failure.
 */
export function useWriteAction<Input, Result>(
  service: (context: ServiceContext, input: Input) => Promise<Result>,
  inlineErrorCode?: DomainErrorCode,
): (input: Input, updatedQueries?: Query[]) => Promise<WriteOutcome<Result>> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { t } = useTranslation();

  return useCallback(
    async (input, updatedQueries = []) => {
      hideErrorSnackbar();
      try {
        const result = await service(context, input);
        void queryClient.invalidateQueries({
          predicate: (query) => !updatedQueries.includes(query),
        });
        return { isOk: true, result };
      } catch (error) {
        if (inlineErrorCode === undefined || !hasErrorCode(error, inlineErrorCode)) {
          showSnackbar({ text: formatWriteError(t, error), isError: true });
        }
        void queryClient.invalidateQueries();
        return { isOk: false, error };
      }
    },
    [service, inlineErrorCode, context, queryClient, t],
  );
}
