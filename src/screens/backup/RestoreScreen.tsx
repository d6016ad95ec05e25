import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { TaskProgressScreen } from '../../components/common/TaskProgressScreen';
import { useRestore } from '../../hooks/backup/useRestore';
import type { ScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { BackupContents } from './components/BackupContents';
import { RefusalMessage } from './components/RefusalMessage';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { t } = useTranslation();
  const { state, runningTask, pickBackup, startRestore } = useRestore();
  const title = t('backup.restoreTitle');
  const renderButton = (label: string, onPress: () => unknown) => (
    <AppButton key={state.step} label={label} onPress={onPress} style={layoutStyles.fill} />
  );

  if (runningTask !== null) {
    const taskTitle = state.step === 'review' ? t('backup.restoring') : t('backup.inspecting');
    return (
      <TaskProgressScreen
        title={title}
        illustration="import"
        taskTitle={taskTitle}
        task={runningTask}
      />
    );
  }

  switch (state.step) {
    case 'start':
      return (
        <Screen title={title} footer={renderButton(t('backup.pickFile'), pickBackup)}>
          <EmptyState
            illustration="import"
            title={t('backup.startTitle')}
            message={t('backup.startMessage')}
          />
        </Screen>
      );
    case 'refused':
      return (
        <Screen title={title} footer={renderButton(t('backup.pickAnotherFile'), pickBackup)}>
          <RefusalMessage refusal={state.refusal} />
        </Screen>
      );
    case 'review': {
      const label = t('backup.restore', { count: state.plan.length });
      return (
        <Screen title={title} footer={renderButton(label, () => startRestore(state))}>
          <BackupContents review={state} />
        </Screen>
      );
    }
    case 'done':
      return (
        <Screen
          title={title}
          footer={renderButton(t('backup.viewProjects'), () => navigation.popToTop())}
        >
          <EmptyState
            illustration="success"
            title={t('backup.restoredTitle', { count: state.projectCount })}
            message={t('backup.restoredMessage')}
          />
        </Screen>
      );
  }
}
