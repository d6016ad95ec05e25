import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalImage } from '../../../components/evidence/LocalImage';
import type { EvidenceKind } from '../../../domain/entities';
import { useIsFilePresent } from '../../../hooks/evidence/useMediaFiles';
import { useServiceContext } from '../../../hooks/useSession';
import { layoutStyles } from '../../../theme/layoutStyles';
import { MissingMedia } from './MissingMedia';
import { ZoomableView, type ZoomProps } from './ZoomableView';

interface MediaViewProps extends ZoomProps {
  kind: EvidenceKind;
  uri: string;
  thumbnailUri: string | undefined;
  /** An inactive video shows its thumbnail and holds no player. */
  isActive: boolean;
}

/** A zoomable photo or a playing video that fills its parent. */
export function MediaView({ kind, uri, thumbnailUri, isActive, ...zoomProps }: MediaViewProps) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServiceContext();
  const isFilePresent = useIsFilePresent(uri);

  if (isFilePresent === false) {
    return <MissingMedia />;
  }
  if (kind === 'photo') {
    return (
      <ZoomableView {...zoomProps}>
        <View accessible role="img" aria-label={t('common.photo')} style={layoutStyles.fill}>
          {/* Decoding at the size of the view would blur a nameplate when it is zoomed. */}
          <LocalImage
            uri={uri}
            contentFit="contain"
            allowDownscaling={false}
            fallback={<MissingMedia />}
          />
        </View>
      </ZoomableView>
    );
  }
  if (isActive && isFilePresent) {
    return <VideoPlayer uri={uri} />;
  }
  return thumbnailUri && <LocalImage uri={thumbnailUri} contentFit="contain" fallback={null} />;
}
