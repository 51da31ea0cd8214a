import type { Steps } from './types';

/** Runs sliced work without pausing. */
export const runToEnd = <Result>(steps: Steps<Result>): Result => {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};
