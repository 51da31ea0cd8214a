/**
 * Work that pauses at each `yield`, so that a caller can run it in slices. It
 * may yield a number that says how far it has got, in a unit of its own. Work
 * that feeds a progress bar yields the share that is done, from 0 to 1.
 */
export type Steps<Result> = Generator<number | void, Result, void>;

/** Runs the work without pausing. */
export const runToEnd = <Result>(steps: Steps<Result>): Result => {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};

/** Light visits, such as parsing a cell, that take Hermes a few milliseconds. */
const BATCH_SIZE = 1000;

// A hot loop is slow inside a generator: Hermes keeps a generator's variables
// on the heap, and Babel may compile it to a state machine.
const visitRange = (
  from: number,
  to: number,
  visit: (at: number) => unknown,
): number => {
  for (let at = from; at < to; at++) {
    if (visit(at) === true) {
      return at;
    }
  }
  return -1;
};

/**
 * Visits each index below `count` until `visit` returns true, and gives that
 * index or -1. After each batch it yields the number of visits in the batch.
 */
export function* inBatches(
  count: number,
  visit: (at: number) => unknown,
  batchSize = BATCH_SIZE,
): Steps<number> {
  for (let from = 0; from < count; from += batchSize) {
    const to = Math.min(count, from + batchSize);
    const found = visitRange(from, to, visit);
    if (found >= 0) {
      return found;
    }
    yield to - from;
  }
  return -1;
}

/** `Array.map` a step at a time, yielding the share that is done. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    yield results.push(map(item)) / items.length;
  }
  return results;
}

/**
 * The same steps, with their progress told as part of a larger job's. A step
 * that yields no number counts as 0.
 */
export function* withProgress<Result>(
  steps: Steps<Result>,
  overall: (own: number) => number,
): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    yield overall(step.value ?? 0);
  }
  return step.value;
}
