import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listProjectSummaries } from '../../database/projects/projectRepository';
import { type Backup, createBackup } from '../../services/backup/createBackup';
import { markBackupStored } from '../../services/backup/markBackupStored';
import { useCancellableTask } from '../export/useCancellableTask';
import { useTaskErrorSnackbar } from '../export/useTaskErrorSnackbar';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useServiceContext } from '../useSession';
import { useWriteAction } from '../useWriteAction';

export function useBackupProjects() {
  return useDatabaseQuery(['backupProjects'], listProjectSummaries);
}

/** backup is null until startBackup has succeeded. A null projectId selects all projects. */
export function useBackup() {
  const context = useServiceContext();
  const { t } = useTranslation();
  const { runningTask, runDiscardableTask } = useCancellableTask();
  const showTaskError = useTaskErrorSnackbar();
  const [backup, setBackup] = useState<Backup | null>(null);

  async function startBackup(projectId: string | null): Promise<void> {
    try {
      setBackup(await runDiscardableTask((options) => createBackup(context, projectId, options)));
    } catch (error) {
      showTaskError(error, t('backup.failed'));
    }
  }

  return { backup, runningTask, startBackup };
}

export function useMarkBackupStored() {
  return useWriteAction<void, void>(markBackupStored);
}
