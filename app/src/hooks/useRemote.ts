import { useCallback, useEffect, useRef, useState } from 'react';
import { explainFailure } from '../store/thunks/errors';
import type { AppDispatch } from '../store/types';
import { useAppDispatch } from './useAppDispatch';

/** Fetches something that only one screen shows, on opening and on `reload`. */
export const useRemote = <Data>(
  load: (dispatch: AppDispatch) => Promise<Data>,
) => {
  const dispatch = useAppDispatch();
  const lastCall = useRef(0);
  const [reply, setReply] = useState<{ data?: Data; error?: string }>();

  const reload = useCallback(async () => {
    const call = ++lastCall.current;
    const answer = await load(dispatch).then(
      data => ({ data }),
      failure => ({ error: dispatch(explainFailure(failure)) }),
    );
    // A slow earlier call must not replace a later one's answer.
    if (call === lastCall.current) {
      setReply(answer);
    }
  }, [dispatch, load]);

  useEffect(() => {
    reload();
  }, [reload]);

  return { ...reply, loading: reply === undefined, reload };
};
