/** Runs the jobs that it is given one after another, failed ones or not. */
export const createQueue = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const done = last.then(job);
    last = done.catch(() => undefined);
    return done;
  };
};
