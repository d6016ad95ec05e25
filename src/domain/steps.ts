/**
 * A long computation that pauses between slices, so that its caller can keep the JavaScript thread
 * responsive. Each pause yields the completed fraction, from 0 to 1.
 */
export type Steps<Result> = Generator<number, Result, void>;

const ITEMS_PER_SLICE = 100;

export function* visitInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Steps<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_SLICE) {
    yield startIndex / items.length;
    items.slice(startIndex, startIndex + ITEMS_PER_SLICE).forEach((item) => visit(item));
  }
}

/** Maps the fractions of steps onto the range from start to end. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Resolves in a later macrotask, so that pending input events and renders run first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
