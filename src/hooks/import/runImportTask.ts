import type { ProgressListener } from '../../services/runSteps';
import { type ImportTask, useImportWizardStore } from '../../store/useImportWizardStore';

/**
 * Runs one task of the wizard and shows its progress. Returns null when another task is running, or
 * when the wizard was closed in the meantime.
 */
export async function runImportTask<Result>(
  initialTask: ImportTask,
  runTask: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result | null> {
  const { getState, setState } = useImportWizardStore;
  if (getState().task !== null) {
    return null;
  }

  let task = initialTask;
  const isCurrent = () => getState().task === task;
  setState({ task });
  try {
    const result = await runTask((fraction) => {
      if (isCurrent()) {
        task = { ...task, fraction };
        setState({ task });
      }
    });
    return isCurrent() ? result : null;
  } finally {
    if (isCurrent()) {
      setState({ task: null });
    }
  }
}
