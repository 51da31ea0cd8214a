import { useCallback, useEffect, useState } from 'react';
import type { AppDispatch } from '../store/types';
import { useAppDispatch } from './useAppDispatch';
import { useTask } from './useTask';

/** Fetches something that only one screen shows, on opening and on `reload`. */
export const useRemote = <Data>(
  load: (dispatch: AppDispatch) => Promise<Data>,
) => {
  const dispatch = useAppDispatch();
  const { run, error } = useTask();
  const [data, setData] = useState<Data | null>(null);
  const reload = useCallback(
    () => run(async () => setData(await load(dispatch))),
    [dispatch, load, run],
  );
  useEffect(() => {
    reload();
  }, [reload]);
  return { data, error, loading: data === null && error === null, reload };
};
