import { useCallback, useRef, useState } from 'react';
import { explainFailure } from '../store/thunks/errors';
import { useAppDispatch } from './useAppDispatch';

/**
 * Runs one job at a time for a button. A failure becomes `error`, worded for
 * the user, and goes to `onError` too.
 */
export const useTask = (onError?: (message: string) => void) => {
  const dispatch = useAppDispatch();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const run = useCallback(
    async (job: () => unknown): Promise<void> => {
      if (running.current) {
        return;
      }
      running.current = true;
      setBusy(true);
      setError(null);
      try {
        await job();
      } catch (failure) {
        const message = dispatch(explainFailure(failure));
        setError(message);
        onError?.(message);
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [dispatch, onError],
  );

  return { run, busy, error };
};
