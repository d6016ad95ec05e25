import type BottomSheet from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/common/AppButton';
import { DiscardCaptureDialog } from '../../../components/evidence/DiscardCaptureDialog';
import type { EvidenceDetails } from '../../../domain/evidenceDetails';
import { useBackInterceptor } from '../../../hooks/evidence/useBackInterceptor';
import { type PendingCapture, useCaptureReview } from '../../../hooks/evidence/useCaptureReview';
import type { CaptureTarget } from '../../../hooks/evidence/useDrafts';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useSettings } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { EvidenceSheet } from './EvidenceSheet';
import { MediaScreen } from './MediaScreen';
import { MediaView } from './MediaView';
import { ZoomButton } from './ZoomButton';

interface CaptureReviewProps {
  title: string;
  target: CaptureTarget;
  capture: PendingCapture;
  onReturnToCamera: () => void;
}

/** The preview with Keep and Discard, and the evidence sheet over it. */
export function CaptureReview({ title, target, capture, onReturnToCamera }: CaptureReviewProps) {
  const { room, asset } = target;
  const { t } = useTranslation();
  const { lastEvidenceCategory } = useSettings();
  const review = useCaptureReview(target, capture);
  const sheetRef = useRef<BottomSheet>(null);
  const [overlay, setOverlay] = useState<'sheet' | 'discardDialog' | null>(
    review.isKept ? 'sheet' : null,
  );
  const [isZoomed, setIsZoomed] = useState(false);
  // Held here, so that dismissing the sheet loses nothing that was typed.
  const [details, setDetails] = useState<EvidenceDetails>({
    category: lastEvidenceCategory,
    caption: '',
    assets: asset === null ? [] : [asset],
  });

  const leaveScreen = useBackInterceptor(true, () => {
    if (review.isBusy) {
      return;
    }
    if (overlay === 'sheet') {
      sheetRef.current?.close();
    } else {
      setOverlay('discardDialog');
    }
  });

  async function keepAndOpenSheet() {
    if (await review.keepCapture()) {
      setOverlay('sheet');
    } else {
      onReturnToCamera();
    }
  }

  const { runAction: saveCapture } = useExclusiveAction(async (onSaved: () => void) => {
    if (await review.saveCapture(details)) {
      onSaved();
    } else {
      onReturnToCamera();
    }
  });

  return (
    <>
      <MediaScreen
        title={title}
        isCovered={overlay === 'sheet'}
        action={
          review.kind === 'photo' && <ZoomButton isZoomed={isZoomed} onZoomChange={setIsZoomed} />
        }
        footer={
          <View style={styles.actions}>
            <AppButton
              variant="tonal"
              icon="trash-can-outline"
              label={t('evidence.discard')}
              disabled={review.isBusy}
              onPress={() => review.discardCapture().then(onReturnToCamera)}
              style={layoutStyles.fill}
            />
            <AppButton
              icon="check"
              label={t('evidence.keep')}
              onPress={() => !review.isBusy && keepAndOpenSheet()}
              style={layoutStyles.fill}
            />
          </View>
        }
      >
        <MediaView
          kind={review.kind}
          uri={review.uri}
          thumbnailUri={review.thumbnailUri}
          isActive={overlay !== 'sheet'}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
        />
      </MediaScreen>
      {overlay === 'sheet' && review.thumbnailUri !== undefined && (
        <EvidenceSheet
          ref={sheetRef}
          title={t('evidence.saveTitle')}
          thumbnailUri={review.thumbnailUri}
          buildingId={room.buildingId}
          roomId={room.id}
          details={details}
          onChange={setDetails}
          onDismiss={() => setOverlay(null)}
          footer={
            <>
              <AppButton
                variant="tonal"
                label={t('evidence.saveAndTakeAnother')}
                disabled={review.isBusy}
                onPress={() => saveCapture(onReturnToCamera)}
                style={styles.wideButton}
              />
              <AppButton
                label={t('common.save')}
                disabled={review.isBusy}
                onPress={() => saveCapture(leaveScreen)}
                style={layoutStyles.fill}
              />
            </>
          }
        />
      )}
      {overlay === 'discardDialog' && (
        <DiscardCaptureDialog
          kind={review.kind}
          onConfirm={() => review.discardCapture().then(leaveScreen)}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  wideButton: { flex: 1.7 },
});
