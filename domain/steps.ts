/**
 * Work that pauses at each `yield`, so that a caller can run it in slices. It
 * may yield a number that says how far it has got.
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
