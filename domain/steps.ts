/** Runs work that could pause at each `yield`, without pausing. */
export const runToEnd = <Result>(
  steps: Generator<unknown, Result, void>,
): Result => {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
};
