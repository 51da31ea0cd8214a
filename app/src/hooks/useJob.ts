import { useEffect, useState } from 'react';
import type { SliceOptions } from '../utils/runInSlices';
import { useTask } from './useTask';

/** Progress moves in this many steps, as each one costs a render. */
const STEPS = 20;

export const coarsely = (fraction: number): number =>
  Math.floor(fraction * STEPS) / STEPS;

/** A task that runs in slices: it has progress, and ends with its component. */
export const useJob = () => {
  const { run, busy, error } = useTask();
  const [fraction, setFraction] = useState(0);
  const [signal] = useState({ aborted: false });

  useEffect(() => {
    signal.aborted = false;
    return () => {
      signal.aborted = true;
    };
  }, [signal]);

  const start = (job: (options: SliceOptions) => Promise<unknown>) =>
    run(() => {
      setFraction(0);
      return job({
        signal,
        onProgress: done =>
          setFraction(shown => Math.max(shown, coarsely(done))),
      });
    });

  return { start, busy, fraction, error };
};
