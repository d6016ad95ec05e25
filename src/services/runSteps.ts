import { type ProgressListener, type Steps, yieldToEventLoop } from '../domain/steps';

const MAX_BLOCKING_MS = 40;

/** Runs steps to completion, and returns to the event loop whenever its time budget is spent. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let startTime = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - startTime > MAX_BLOCKING_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      startTime = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
