import { useTranslation } from 'react-i18next';

import { CancelledError, InsufficientSpaceError } from '../../domain/archive/archiveErrors';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useFormatters } from '../useFormatters';

/** Returns a function that shows why a file task failed. A cancelled task is not a failure. */
export function useTaskErrorSnackbar(): (error: unknown, defaultText: string) => void {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();

  return (error, defaultText) => {
    if (error instanceof InsufficientSpaceError) {
      const size = formatByteCount(error.requiredByteCount - error.freeByteCount);
      showSnackbar({ text: t('export.insufficientSpace', { size }), isError: true });
    } else if (!(error instanceof CancelledError)) {
      showSnackbar({ text: defaultText, isError: true });
    }
  };
}
