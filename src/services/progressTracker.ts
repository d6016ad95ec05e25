import { CancelledError } from '../domain/archive/archiveErrors';
import { type ProgressListener, yieldToEventLoop } from '../domain/steps';

/** Short enough for a responsive Cancel button; every yield costs about one frame. */
const YIELD_INTERVAL_MS = 60;

export interface TaskOptions {
  /** Aborting it makes the task reject with CancelledError. */
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

export interface ProgressTracker {
  /** Records finished work, periodically yields to the event loop, and rejects after an abort. */
  addProgress(amount?: number): Promise<void>;
}

/** React Native's AbortSignal has no throwIfAborted. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}

export function createProgressTracker(
  { signal, onProgress }: TaskOptions,
  totalAmount: number,
): ProgressTracker {
  let finishedAmount = 0;
  let lastYieldTime = -Infinity;

  return {
    async addProgress(amount = 0) {
      finishedAmount += amount;
      if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
        onProgress?.(totalAmount === 0 ? 0 : Math.min(1, finishedAmount / totalAmount));
        await yieldToEventLoop();
        lastYieldTime = performance.now();
      }
      assertNotAborted(signal);
    },
  };
}

/** Returns the options of a subtask that covers the range from start to end of the task's progress. */
export function createSubtaskOptions(
  options: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}
