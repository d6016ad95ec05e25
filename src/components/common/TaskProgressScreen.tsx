import { useTranslation } from 'react-i18next';

import type { RunningTask } from '../../hooks/export/useCancellableTask';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { layoutStyles } from '../../theme/layoutStyles';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import type { IllustrationName } from '../illustrations/Illustration';
import { AppButton } from './AppButton';
import { ProgressPanel } from './ProgressPanel';
import { Screen } from './Screen';

interface TaskProgressScreenProps {
  title: string;
  subtitle?: string;
  illustration: IllustrationName;
  taskTitle: string;
  task: RunningTask;
}

/** Replaces a screen during long work. Going back asks first, and then cancels the work. */
export function TaskProgressScreen({
  illustration,
  taskTitle,
  task,
  ...headerProps
}: TaskProgressScreenProps) {
  const { t } = useTranslation();
  const guard = useLeaveGuard(!task.isCancelling);

  return (
    <Screen
      {...headerProps}
      footer={
        <AppButton
          variant="tonal"
          label={t('common.cancel')}
          disabled={task.isCancelling}
          onPress={task.cancel}
          style={layoutStyles.fill}
        />
      }
    >
      <ProgressPanel
        illustration={illustration}
        title={task.isCancelling ? t('export.task.cancelling') : taskTitle}
        message={t('export.task.progress', { percentage: Math.floor(task.fraction * 100) })}
        fraction={task.fraction}
      />
      {guard.isConfirming && (
        <ConfirmDialog
          title={t('export.task.stopTitle')}
          message={t('export.task.stopMessage')}
          confirmLabel={t('export.task.stop')}
          cancelLabel={t('export.task.continue')}
          isDestructive
          onConfirm={guard.confirmLeave}
          onCancel={guard.cancelLeave}
        />
      )}
    </Screen>
  );
}
