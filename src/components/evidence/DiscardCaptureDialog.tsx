import { useTranslation } from 'react-i18next';

import type { EvidenceKind } from '../../domain/entities';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';

interface DiscardCaptureDialogProps {
  kind: EvidenceKind;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function DiscardCaptureDialog({ kind, onConfirm, onCancel }: DiscardCaptureDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t(`evidence.discardTitle.${kind}`)}
      message={t('evidence.discardMessage')}
      confirmLabel={t('evidence.discard')}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
