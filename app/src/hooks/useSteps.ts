import type { Steps } from '@monthcast/domain';
import { useEffect, useRef, useState } from 'react';
import { reportError } from '../store/thunks/errors';
import { Cancelled, runInSlices } from '../utils/runInSlices';
import { useAppDispatch } from './useAppDispatch';

/**
 * Runs the engine in slices, outside the render, and gives its latest result.
 * A run under way finishes before the newest input starts, so results keep
 * coming while a slider moves. A null input runs nothing and gives nothing.
 * An input counts as new when its `key` changes.
 */
export const useSteps = <Input, Result>(
  stepsFor: (input: Input) => Steps<Result>,
  input: Input | null,
  key: unknown = input,
): Result | undefined => {
  const dispatch = useAppDispatch();
  const running = useRef<{ aborted: boolean }>(null);
  const [done, setDone] = useState<{ key: unknown; result?: Result }>();
  const idle = input === null;

  useEffect(
    () => () => {
      if (running.current) {
        running.current.aborted = true;
        running.current = null;
      }
      setDone(undefined);
    },
    [idle],
  );

  useEffect(() => {
    if (input === null || running.current || done?.key === key) {
      return;
    }
    const signal = { aborted: false };
    const finish = (result?: Result) => {
      running.current = null;
      setDone({ key, result });
    };
    running.current = signal;
    runInSlices(stepsFor(input), { signal }).then(finish, error => {
      if (!(error instanceof Cancelled)) {
        dispatch(reportError(error));
        finish();
      }
    });
  }, [dispatch, done, input, key, stepsFor]);

  return idle ? undefined : done?.result;
};
