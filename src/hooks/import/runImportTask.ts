import type { ProgressListener } from '../../domain/steps';
import { type ImportTask, useImportWizardStore } from '../../store/useImportWizardStore';

/**
 * Runs one task of the wizard and shows its progress. Returns null when another task is running, or
 * when the wizard was closed in the meantime. showResult runs before the progress is hidden, so that
 * the previous step is not mounted again for one render.
 */
export async function runImportTask<Result>(
  initialTask: ImportTask,
  runTask: (onProgress: ProgressListener) => Promise<Result>,
  showResult: (result: Result) => void,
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
    if (!isCurrent()) {
      return null;
    }
    showResult(result);
    return result;
  } finally {
    if (isCurrent()) {
      setState({ task: null });
    }
  }
}
