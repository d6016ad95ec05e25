import { useTranslation } from 'react-i18next';

import type { WriteOutcome } from '../../hooks/useWriteAction';
import { showSnackbar } from '../../store/useSnackbarStore';
import type { IconName } from '../../theme/icons';
import { IconLabel } from '../common/IconLabel';
import { ConfirmDialog } from './ConfirmDialog';

export interface DeleteConsequence {
  icon: IconName;
  text: string;
}

interface DeleteDialogProps {
  title: string;
  message: string;
  consequences?: DeleteConsequence[];
  /** The snackbar text after a successful delete. */
  deletedMessage: string;
  onDelete: () => Promise<WriteOutcome<unknown>>;
  onDeleted: () => void;
  /** Called after cancelling and after either outcome. */
  onClose: () => void;
}

export function DeleteDialog({
  title,
  message,
  consequences = [],
  deletedMessage,
  onDelete,
  onDeleted,
  onClose,
}: DeleteDialogProps) {
  const { t } = useTranslation();

  async function confirmDelete() {
    const outcome = await onDelete();
    onClose();
    if (outcome.isOk) {
      showSnackbar({ text: deletedMessage });
      onDeleted();
    }
  }

  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDelete}
      onCancel={onClose}
    >
      {consequences.map(({ icon, text }) => (
        <IconLabel key={text} icon={icon} text={text} color="text" numberOfLines={0} />
      ))}
    </ConfirmDialog>
  );
}
