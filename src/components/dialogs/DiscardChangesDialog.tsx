import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardChangesDialog({ guard }: { guard: Omit<LeaveGuard, 'allowLeave'> }) {
  const { t } = useTranslation();
  if (!guard.isConfirming) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.discard')}
      cancelLabel={t('discardChanges.keepEditing')}
      isDestructive
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}
