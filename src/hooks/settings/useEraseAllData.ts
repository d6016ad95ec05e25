import { useTranslation } from 'react-i18next';

import { beginErase } from '../../services/app/eraseAllData';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useSession } from '../useSession';

/** The returned function restarts the app without any data, or shows why it could not. */
export function useEraseAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const { context, restartApp } = useSession();

  return async () => {
    try {
      await beginErase(context);
    } catch {
      showSnackbar({ text: t('settings.eraseFailed'), isError: true });
      return;
    }
    await restartApp();
  };
}
