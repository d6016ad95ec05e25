import { useTranslation } from 'react-i18next';

import { useCaptureTarget } from '../../hooks/evidence/useDrafts';
import type { ScreenProps } from '../../navigation/routes';
import { CaptureFlow } from './components/CaptureFlow';
import { MediaQueryScreen } from './components/MediaQueryScreen';

export function CaptureScreen({ route }: ScreenProps<'Capture'>) {
  const { roomId, mode, assetId, draftId } = route.params;
  const { t } = useTranslation();
  const query = useCaptureTarget(roomId, assetId, draftId);

  return (
    <MediaQueryScreen title={t('evidence.title')} query={query}>
      {(target) => <CaptureFlow target={target} initialMode={mode} />}
    </MediaQueryScreen>
  );
}
