import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DomainError } from '../../domain/errors';
import { useEvidenceMedia } from '../../hooks/evidence/useEvidence';
import type { ScreenProps } from '../../navigation/routes';
import { EvidenceViewer } from './components/EvidenceViewer';
import { MediaQueryScreen } from './components/MediaQueryScreen';
import { MediaScreen } from './components/MediaScreen';

export function EvidenceViewerScreen({ navigation, route }: ScreenProps<'EvidenceViewer'>) {
  const { evidenceId, filter } = route.params;
  const { t } = useTranslation();
  const query = useEvidenceMedia(filter);
  // An index rather than an id: when an item is deleted or leaves the filter, the next one follows.
  const [index, setIndex] = useState<number | null>(null);
  let error = query.error;
  if (index === null && query.data !== undefined) {
    const initialIndex = query.data.findIndex((media) => media.id === evidenceId);
    if (initialIndex === -1) {
      error = new DomainError('recordNotFound', `Evidence ${evidenceId} does not match the filter`);
    } else {
      setIndex(initialIndex);
    }
  }

  const isEmpty = query.data?.length === 0;
  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  return (
    <MediaQueryScreen title={t('evidence.title')} query={{ ...query, error }}>
      {(mediaList) => {
        const currentMedia = mediaList[index ?? 0] ?? mediaList.at(-1);
        return currentMedia === undefined ? (
          <MediaScreen />
        ) : (
          <EvidenceViewer
            buildingId={filter.buildingId}
            mediaList={mediaList}
            currentMedia={currentMedia}
            onIndexChange={setIndex}
          />
        );
      }}
    </MediaQueryScreen>
  );
}
