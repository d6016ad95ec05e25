import type BottomSheet from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../../components/common/AppButton';
import { DiscardChangesDialog } from '../../../components/dialogs/DiscardChangesDialog';
import type { EvidenceWithLinks } from '../../../database/evidence/evidenceQueries';
import { areDetailsEqual, type EvidenceDetails } from '../../../domain/evidenceDetails';
import { useBackInterceptor } from '../../../hooks/evidence/useBackInterceptor';
import { useUpdateEvidence } from '../../../hooks/evidence/useEvidence';
import { useServiceContext } from '../../../hooks/useSession';
import { showSnackbar } from '../../../store/useSnackbarStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { EvidenceSheet } from './EvidenceSheet';

interface EditEvidenceSheetProps {
  buildingId: string;
  evidence: EvidenceWithLinks;
  onClose: () => void;
}

export function EditEvidenceSheet({ buildingId, evidence, onClose }: EditEvidenceSheetProps) {
  const { id, roomId, category, caption, assets } = evidence;
  const storedDetails: EvidenceDetails = { category, caption: caption ?? '', assets };
  const { t } = useTranslation();
  const { files } = useServiceContext();
  const updateEvidence = useUpdateEvidence();
  const sheetRef = useRef<BottomSheet>(null);
  const [details, setDetails] = useState(storedDetails);
  const [isConfirming, setIsConfirming] = useState(false);
  useBackInterceptor(true, () => sheetRef.current?.close());

  async function saveChanges() {
    if ((await updateEvidence({ buildingId, id, details })).isOk) {
      showSnackbar({ text: t('evidence.updated') });
      onClose();
    }
  }

  if (isConfirming) {
    const cancelLeave = () => setIsConfirming(false);
    return <DiscardChangesDialog guard={{ isConfirming, confirmLeave: onClose, cancelLeave }} />;
  }
  return (
    <EvidenceSheet
      ref={sheetRef}
      title={t('evidence.editTitle')}
      thumbnailUri={files.getDocumentUri(evidence.thumbPath)}
      buildingId={buildingId}
      roomId={roomId}
      details={details}
      onChange={setDetails}
      onDismiss={areDetailsEqual(details, storedDetails) ? onClose : () => setIsConfirming(true)}
      footer={
        <AppButton label={t('common.save')} onPress={saveChanges} style={layoutStyles.fill} />
      }
    />
  );
}
