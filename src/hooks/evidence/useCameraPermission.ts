import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '../../store/useSnackbarStore';
import { useForegroundListener } from '../useForegroundListener';
import { useServiceContext } from '../useSession';

/** permission is undefined until it has been read, and is read again on return from the settings. */
export function useCameraPermission() {
  const { camera } = useServiceContext();
  const { t } = useTranslation();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.getPermission(),
  });
  useForegroundListener(() => void refetch());

  const showFailure = () => showSnackbar({ text: t('evidence.permissionFailed'), isError: true });

  return {
    permission: data ?? (isError ? 'requestable' : undefined),
    requestPermission: () => camera.requestPermission().then(() => refetch(), showFailure),
    openSettings: () => camera.openSettings().catch(showFailure),
  };
}
