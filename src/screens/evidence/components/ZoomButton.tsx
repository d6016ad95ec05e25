import { useTranslation } from 'react-i18next';

import { OverlayButton } from './OverlayButton';
import type { ZoomProps } from './ZoomableView';

export function ZoomButton({ isZoomed, onZoomChange }: ZoomProps) {
  const { t } = useTranslation();
  return (
    <OverlayButton
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={isZoomed ? t('evidence.zoomOut') : t('evidence.zoomIn')}
      onPress={() => onZoomChange(!isZoomed)}
    />
  );
}
