import type { ReactNode } from 'react';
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
  /** While a returned promise is pending, the confirm button ignores presses. */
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
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <AppButton variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <AppButton
            variant={isDestructive ? 'dangerText' : 'text'}
            label={confirmLabel}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </AppDialog>
  );
}
