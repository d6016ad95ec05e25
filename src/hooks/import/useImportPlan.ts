import { useTranslation } from 'react-i18next';

import type { ResolvedPlan } from '../../domain/csv/resolveConflicts';
import type { ImportMode } from '../../domain/entities';
import { hasErrorCode } from '../../domain/errors';
import { applyImportPlan } from '../../services/import/applyImportPlan';
import { planImport } from '../../services/import/planImport';
import { showImportStep, useImportWizardStore } from '../../store/useImportWizardStore';
import { hideSnackbar, showSnackbar } from '../../store/useSnackbarStore';
import { useServiceContext } from '../useSession';
import { useWriteAction } from '../useWriteAction';
import { runImportTask } from './runImportTask';

/** The actions that create and execute the plan. They show their own errors and never reject. */
export function useImportPlan(buildingId: string) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const writePlan = useWriteAction(applyImportPlan);

  async function reviewImport(mode: ImportMode): Promise<void> {
    const { source, options: currentOptions } = useImportWizardStore.getState();
    const table = source?.reading.table;
    if (!table) {
      return;
    }
    const options = { ...currentOptions, mode };
    try {
      await runImportTask(
        { kind: 'planning', fraction: null },
        (onProgress) => planImport(context, { buildingId, table, options, onProgress }),
        (plan) => {
          useImportWizardStore.setState({ plan, options, acceptedConflictIds: new Set() });
          showImportStep('review');
        },
      );
    } catch {
      showSnackbar({ text: t('import.review.planFailed'), isError: true });
    }
  }

  async function confirmImport(plan: ResolvedPlan, fileName: string): Promise<void> {
    // The error of an earlier attempt must not stay visible over the summary.
    hideSnackbar();
    const outcome = await runImportTask(
      { kind: 'writing', fraction: 0 },
      (onProgress) => writePlan({ plan, fileName, onProgress }),
      ({ isOk }) => isOk && showImportStep('summary'),
    );
    if (outcome?.isOk === false && hasErrorCode(outcome.error, 'staleImportPlan')) {
      await reviewImport(plan.mode);
    }
  }

  return { reviewImport, confirmImport };
}
