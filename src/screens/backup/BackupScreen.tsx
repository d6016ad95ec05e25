import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryContent } from '../../components/common/QueryContent';
import { Screen } from '../../components/common/Screen';
import { TaskProgressScreen } from '../../components/common/TaskProgressScreen';
import { useBackup, useBackupProjects } from '../../hooks/backup/useBackup';
import type { ScreenProps } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { BackupScopePicker } from './components/BackupScopePicker';
import { StoreBackupStep } from './components/StoreBackupStep';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation();
  const query = useBackupProjects();
  const { backup, runningTask, startBackup } = useBackup();
  const [projectId, setProjectId] = useState<string | null>(null);
  const title = t('backup.title');

  if (backup !== null) {
    return <StoreBackupStep backup={backup} />;
  }
  if (runningTask !== null) {
    return (
      <TaskProgressScreen
        title={title}
        illustration="export"
        taskTitle={t('backup.creating')}
        task={runningTask}
      />
    );
  }

  return (
    <Screen
      title={title}
      footer={
        Boolean(query.data?.length) && (
          <AppButton
            icon="content-save-outline"
            label={t('backup.create')}
            onPress={() => startBackup(projectId)}
            style={layoutStyles.fill}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(projects) =>
          projects.length > 0 ? (
            <BackupScopePicker projects={projects} projectId={projectId} onChange={setProjectId} />
          ) : (
            <EmptyState
              illustration="addBuilding"
              title={t('backup.emptyTitle')}
              message={t('backup.emptyMessage')}
            >
              <AppButton
                icon="plus"
                label={t('projects.create')}
                onPress={() => navigation.replace('ProjectForm', {})}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}
