import type { Steps } from '@monthcast/domain';
import pLimit from 'p-limit';

// A phone runs one slice a frame. A job whose progress is watched takes more.
const SLICE_MS = { background: 6, watched: 13 };

export interface SliceOptions {
  signal?: Pick<AbortSignal, 'aborted'>;
  onProgress?: (fraction: number) => void;
}

export class Cancelled extends Error {
  override name = 'Cancelled';
}

// React Native fires every due timer in one go, so jobs queue for their timers.
const inTurn = pLimit(1);

const nextTask = (): Promise<void> =>
  inTurn(() => new Promise(resolve => setTimeout(resolve, 0)));

/**
 * Runs a generator a few milliseconds at a time, so that taps and frames get
 * their turn. Rejects with `Cancelled` once the signal is aborted.
 */
export const runInSlices = async <Result>(
  steps: Steps<Result>,
  { signal, onProgress }: SliceOptions = {},
): Promise<Result> => {
  const sliceMs = onProgress ? SLICE_MS.watched : SLICE_MS.background;
  for (;;) {
    await nextTask();
    if (signal?.aborted) {
      throw new Cancelled();
    }
    const startedAt = Date.now();
    let step = steps.next();
    while (!step.done && Math.abs(Date.now() - startedAt) < sliceMs) {
      step = steps.next();
    }
    if (step.done) {
      return step.value;
    }
    if (step.value !== undefined) {
      onProgress?.(step.value);
    }
  }
};

/** For one part of a job, which takes the progress bar from one share to another. */
export const partOfJob = (
  { signal, onProgress }: SliceOptions = {},
  from: number,
  to: number,
): SliceOptions => ({
  signal,
  onProgress: onProgress && (share => onProgress(from + share * (to - from))),
});
