const SLICE_MS = 6;

interface SliceOptions<Progress> {
  signal?: Pick<AbortSignal, 'aborted'>;
  onProgress?: (progress: Progress) => void;
}

export class Cancelled extends Error {
  override name = 'Cancelled';
}

export const nextTask = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

/**
 * Runs a generator a few milliseconds at a time, so that taps and frames get
 * their turn. Rejects with `Cancelled` once the signal is aborted.
 */
export const runInSlices = async <Progress, Result>(
  steps: Generator<Progress, Result, void>,
  { signal, onProgress }: SliceOptions<Progress> = {},
): Promise<Result> => {
  for (;;) {
    await nextTask();
    if (signal?.aborted) {
      throw new Cancelled();
    }
    const startedAt = Date.now();
    let step = steps.next();
    while (!step.done && Math.abs(Date.now() - startedAt) < SLICE_MS) {
      step = steps.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
  }
};
