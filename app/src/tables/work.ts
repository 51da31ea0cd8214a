import type { Progress } from './types';

/** Work that pauses at each `yield`, giving the amount done since the last. */
export type Work<Result> = Generator<number, Result, void>;

/** A few milliseconds of cells on an interpreter. */
const BATCH = 1000;

// The loop lives outside the generator, which Babel makes a state machine of.
const findInRange = (
  from: number,
  to: number,
  test: (at: number) => unknown,
) => {
  for (let at = from; at < to; at++) {
    if (test(at) === true) {
      return at;
    }
  }
  return -1;
};

/**
 * Visits each index until `visit` returns true, and gives that index or -1.
 * `cost` says how many cells' worth of work one visit is.
 */
export function* inBatches(
  count: number,
  visit: (at: number) => unknown,
  cost = 1,
): Work<number> {
  const batch = Math.ceil(BATCH / cost);
  for (let from = 0; from < count; from += batch) {
    const to = Math.min(count, from + batch);
    const found = findInRange(from, to, visit);
    if (found >= 0) {
      return found;
    }
    yield to - from;
  }
  return -1;
}

/** Shows `work`, of about `expected` units, as a stretch of a progress bar. */
export function* asProgress<Result>(
  work: Work<Result>,
  expected: number,
  [from, to]: readonly [number, number],
): Progress<Result> {
  let done = 0;
  for (;;) {
    const step = work.next();
    if (step.done) {
      return step.value;
    }
    done += step.value;
    yield Math.min(to, from + ((to - from) * done) / Math.max(1, expected));
  }
}
