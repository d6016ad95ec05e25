import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WriteOutcome } from '../../hooks/useWriteAction';
import { showSnackbar } from '../../store/useSnackbarStore';
import type { IconName } from '../../theme/icons';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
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
        <View key={text} style={layoutStyles.row}>
          <AppIcon name={icon} size={20} color="secondaryText" />
          <AppText variant="label" style={layoutStyles.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </ConfirmDialog>
  );
}
