import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import type { useCameraPermission } from '../../../hooks/evidence/useCameraPermission';
import { MediaScreen } from './MediaScreen';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

interface CameraStepProps extends Omit<ViewfinderProps, 'onError'> {
  cameraAccess: ReturnType<typeof useCameraPermission>;
}

/** Renders the viewfinder, or the permission or camera error that prevents it. */
export function CameraStep({ cameraAccess, ...viewfinderProps }: CameraStepProps) {
  const { title } = viewfinderProps;
  const { t } = useTranslation();
  const { permission, requestPermission, openSettings } = cameraAccess;
  const [hasCameraError, setHasCameraError] = useState(false);

  if (permission === undefined) {
    return <MediaScreen title={title} />;
  }

  if (permission !== 'granted') {
    const isRequestable = permission === 'requestable';
    return (
      <Screen title={title} leadingButton="close">
        <EmptyState
          illustration={isRequestable ? 'camera' : 'cameraBlocked'}
          title={t(`evidence.permissionTitle.${permission}`)}
          message={t(`evidence.permissionMessage.${permission}`)}
        >
          {isRequestable && (
            <AppButton
              icon="camera"
              label={t('evidence.allowCamera')}
              onPress={requestPermission}
            />
          )}
          <AppButton
            variant={isRequestable ? 'text' : 'primary'}
            label={t('evidence.openSettings')}
            onPress={openSettings}
          />
        </EmptyState>
      </Screen>
    );
  }

  if (hasCameraError) {
    return (
      <Screen title={title} leadingButton="close">
        <EmptyState
          illustration="cameraBlocked"
          title={t('evidence.cameraErrorTitle')}
          message={t('evidence.cameraErrorMessage')}
        >
          <AppButton label={t('common.tryAgain')} onPress={() => setHasCameraError(false)} />
        </EmptyState>
      </Screen>
    );
  }

  return <Viewfinder {...viewfinderProps} onError={() => setHasCameraError(true)} />;
}
