import { useEffect, useRef, useState } from 'react';

import { CancelledError } from '../../domain/archive/archiveErrors';
import { assertNotAborted, type TaskOptions } from '../../services/progressTracker';

export interface RunningTask {
  /** From 0 to 1. */
  fraction: number;
  /** True from cancel until the task has stopped and removed its files. */
  isCancelling: boolean;
  cancel: () => void;
}

/** Runs one long task at a time with progress. Unmounting cancels it. */
export function useCancellableTask() {
  const [runningTask, setRunningTask] = useState<RunningTask | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      controllerRef.current?.abort();
    };
  }, []);

  function updateTask(changes: Partial<RunningTask>) {
    setRunningTask((task) => task && { ...task, ...changes });
  }

  /** Settles like task, which decides whether a late cancel still takes effect. */
  async function runTask<Result>(task: (options: TaskOptions) => Promise<Result>) {
    if (!isMountedRef.current) {
      throw new CancelledError();
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    const cancel = () => {
      controller.abort();
      updateTask({ isCancelling: true });
    };
    setRunningTask({ fraction: 0, isCancelling: false, cancel });
    try {
      return await task({
        signal: controller.signal,
        onProgress: (fraction) => updateTask({ fraction }),
      });
    } finally {
      setRunningTask(null);
    }
  }

  /** Like runTask, but a cancel always rejects: for a task whose result can simply be dropped. */
  function runDiscardableTask<Result>(task: (options: TaskOptions) => Promise<Result>) {
    return runTask(async (options) => {
      const result = await task(options);
      assertNotAborted(options.signal);
      return result;
    });
  }

  return { runningTask, runTask, runDiscardableTask };
}
