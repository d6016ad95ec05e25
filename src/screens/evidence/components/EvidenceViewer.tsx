import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteDialog } from '../../../components/dialogs/DeleteDialog';
import type { EvidenceMedia } from '../../../database/evidence/evidenceQueries';
import { useDeleteEvidence, useEvidenceWithLinks } from '../../../hooks/evidence/useEvidence';
import { useIsFilePresent, useShareEvidence } from '../../../hooks/evidence/useMediaFiles';
import { useServiceContext } from '../../../hooks/useSession';
import { layoutStyles } from '../../../theme/layoutStyles';
import { EditEvidenceSheet } from './EditEvidenceSheet';
import { EvidenceCaption } from './EvidenceCaption';
import { MediaPager } from './MediaPager';
import { MediaScreen } from './MediaScreen';
import { ViewerAction } from './ViewerAction';
import { ZoomButton } from './ZoomButton';

interface EvidenceViewerProps {
  buildingId: string;
  mediaList: EvidenceMedia[];
  currentMedia: EvidenceMedia;
  onIndexChange: (index: number) => void;
}

export function EvidenceViewer({
  buildingId,
  mediaList,
  currentMedia,
  onIndexChange,
}: EvidenceViewerProps) {
  const { id, kind, filePath } = currentMedia;
  const { t } = useTranslation();
  const { files } = useServiceContext();
  const shareEvidence = useShareEvidence();
  const deleteEvidence = useDeleteEvidence();
  const query = useEvidenceWithLinks(id);
  const isFileMissing = useIsFilePresent(files.getDocumentUri(filePath)) === false;
  const [overlay, setOverlay] = useState<'sheet' | 'deleteDialog' | null>(null);
  const [zoomedId, setZoomedId] = useState<string | null>(null);

  const currentIndex = mediaList.indexOf(currentMedia);
  // After paging, the query holds the previous item until the current one has loaded.
  const evidence = query.data?.id === id ? query.data : undefined;
  const linkCount = evidence?.assets.length ?? 0;
  const closeOverlay = () => setOverlay(null);
  const zoomProps = {
    isZoomed: zoomedId === id,
    onZoomChange: (isZoomed: boolean) => setZoomedId(isZoomed ? id : null),
  };

  return (
    <>
      <MediaScreen
        title={t('evidence.position', { position: currentIndex + 1, total: mediaList.length })}
        subtitle={query.data?.roomName}
        isCovered={overlay === 'sheet'}
        action={kind === 'photo' && !isFileMissing && <ZoomButton {...zoomProps} />}
        footer={
          <>
            <EvidenceCaption query={query} />
            <View style={layoutStyles.row}>
              <ViewerAction
                icon="pencil-outline"
                label={t('evidence.edit')}
                disabled={query.data === undefined}
                onPress={() => setOverlay('sheet')}
              />
              <ViewerAction
                icon="share-variant-outline"
                label={t('evidence.share')}
                disabled={isFileMissing}
                onPress={() => shareEvidence(currentMedia)}
              />
              <ViewerAction
                icon="trash-can-outline"
                label={t('common.delete')}
                isDestructive
                onPress={() => setOverlay('deleteDialog')}
              />
            </View>
          </>
        }
      >
        <MediaPager
          mediaList={mediaList}
          currentIndex={currentIndex}
          isPlaybackAllowed={overlay === null}
          onIndexChange={(index) => {
            setZoomedId(null);
            onIndexChange(index);
          }}
          {...zoomProps}
        />
      </MediaScreen>
      {overlay === 'sheet' && evidence && (
        <EditEvidenceSheet buildingId={buildingId} evidence={evidence} onClose={closeOverlay} />
      )}
      {overlay === 'deleteDialog' && (
        <DeleteDialog
          title={t(`evidence.deleteTitle.${kind}`)}
          message={t('evidence.deleteMessage')}
          consequences={
            linkCount > 0
              ? [{ icon: 'link-variant', text: t('evidence.deletedLinks', { count: linkCount }) }]
              : []
          }
          deletedMessage={t(`evidence.deleted.${kind}`)}
          onDelete={() => deleteEvidence({ buildingId, id })}
          onDeleted={() => setZoomedId(null)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
