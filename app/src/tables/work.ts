import type { Progress } from './types';

/** Work that pauses at each `yield`, giving the amount done since the last. */
export type Work<Result> = Generator<number, Result, void>;

/** A few milliseconds of cells on an interpreter. */
const BATCH = 1000;

// The loop lives outside the generator, which Babel makes a state machine of.
const visitRange = (from: number, to: number, visit: (at: number) => void) => {
  for (let at = from; at < to; at++) {
    visit(at);
  }
};

export function* inBatches(
  count: number,
  visit: (at: number) => void,
): Work<void> {
  for (let from = 0; from < count; from += BATCH) {
    const to = Math.min(count, from + BATCH);
    visitRange(from, to, visit);
    yield to - from;
  }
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

/** Runs to the end without a pause, for small inputs and for tools. */
export const finish = <Result>(steps: Progress<Result>): Result => {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};
