import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../device/documents';
import { ArchiveError, InsufficientSpaceError } from '../../domain/archive/archiveErrors';
import { ZIP_MIME_TYPE } from '../../domain/archive/zipFormat';
import { type InspectedBackup, inspectBackup } from '../../services/backup/inspectBackup';
import { type PlannedProject, planRestore } from '../../services/backup/planRestore';
import { restoreBackup } from '../../services/backup/restoreBackup';
import type { ServiceContext } from '../../services/serviceContext';
import { useCancellableTask } from '../export/useCancellableTask';
import { useTaskErrorSnackbar } from '../export/useTaskErrorSnackbar';
import { useServiceContext } from '../useSession';

export type RestoreRefusal = ArchiveError | InsufficientSpaceError;

export interface RestoreReview {
  step: 'review';
  file: PickedFile;
  backup: InspectedBackup;
  plan: PlannedProject[];
}

type RestoreState =
  | { step: 'start' }
  | RestoreReview
  | { step: 'refused'; refusal: RestoreRefusal }
  | { step: 'done'; projectCount: number };

/** A failure needs no message: the next launch empties the picker's directory. */
function deletePickedFile({ files }: ServiceContext, file: PickedFile): void {
  files.deleteFile(file.uri).catch(() => undefined);
}

export function useRestore() {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { runningTask, runTask, runDiscardableTask } = useCancellableTask();
  const showTaskError = useTaskErrorSnackbar();
  const [state, setState] = useState<RestoreState>({ step: 'start' });

  const reviewedFile = state.step === 'review' ? state.file : null;
  useEffect(() => {
    if (reviewedFile !== null) {
      return () => deletePickedFile(context, reviewedFile);
    }
  }, [context, reviewedFile]);

  const formatCopySuffix = (copyNumber: number) =>
    copyNumber === 1 ? t('backup.copySuffix') : t('backup.numberedCopySuffix', { copyNumber });

  async function reviewFile(file: PickedFile): Promise<RestoreReview> {
    try {
      return await runDiscardableTask(async (options): Promise<RestoreReview> => {
        const backup = await inspectBackup(context, file.uri, options);
        const plan = await planRestore(context, backup.projects, formatCopySuffix);
        return { step: 'review', file, backup, plan };
      });
    } catch (error) {
      deletePickedFile(context, file);
      throw error;
    }
  }

  async function pickBackup(): Promise<void> {
    try {
      const file = await context.documents.pickFile(ZIP_MIME_TYPE);
      if (file !== null) {
        setState(await reviewFile(file));
      }
    } catch (error) {
      if (error instanceof ArchiveError || error instanceof InsufficientSpaceError) {
        setState({ step: 'refused', refusal: error });
      } else {
        setState({ step: 'start' });
        showTaskError(error, t('backup.readFailed'));
      }
    }
  }

  /** After a cancel or a failed write the review stays open, so that the user can try again. */
  async function startRestore({ backup }: RestoreReview): Promise<void> {
    try {
      await runTask((options) => restoreBackup(context, backup, formatCopySuffix, options));
      setState({ step: 'done', projectCount: backup.projects.length });
      void queryClient.invalidateQueries();
    } catch (error) {
      if (error instanceof ArchiveError) {
        setState({ step: 'refused', refusal: error });
      } else {
        showTaskError(error, t('backup.restoreFailed'));
      }
    }
  }

  return { state, runningTask, pickBackup, startRestore };
}
