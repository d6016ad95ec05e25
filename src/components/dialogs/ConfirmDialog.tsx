import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** While a returned promise is pending, the dialog can be neither confirmed nor cancelled. */
  onConfirm: () => unknown;
  onCancel: () => void;
  /** Shown below the message. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);

  async function confirmAction() {
    setIsPending(true);
    try {
      await onConfirm();
    } finally {
      setIsPending(false);
    }
  }

  return (
    <AppDialog
      title={title}
      onDismiss={() => !isPending && onCancel()}
      actions={
        <>
          <AppButton
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isPending}
            onPress={onCancel}
          />
          <AppButton
            variant={isDestructive ? 'dangerText' : 'text'}
            label={confirmLabel}
            disabled={isConfirmDisabled}
            onPress={confirmAction}
          />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </AppDialog>
  );
}
