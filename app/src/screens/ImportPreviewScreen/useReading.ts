import type { Steps } from '@monthcast/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppStore } from '../../hooks/useAppStore';
import { coarsely } from '../../hooks/useJob';
import { selectKnownLayouts } from '../../store/selectors/importing';
import { sourceChosen } from '../../store/slices/importSlice';
import { explainFailure } from '../../store/thunks/errors';
import { readTable, remap, type Mapping, type Reading } from '../../tables';
import { runInSlices } from '../../utils/runInSlices';

export type ChangeMapping = (
  tableAt: number,
  changes: Partial<Mapping>,
) => void;

/** Reads the chosen table, and reads it again with each change of its mapping. */
export const useReading = () => {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const source = useAppSelector(state => state.import.source);
  const [reading, setReading] = useState<Reading | null>(null);
  /** Null while nothing is being read. */
  const [fraction, setFraction] = useState<number | null>(0);
  const running = useRef({ aborted: false });

  const run = useCallback(
    (steps: Steps<Reading>) => {
      running.current.aborted = true;
      const signal = (running.current = { aborted: false });
      setFraction(0);
      runInSlices(steps, {
        signal,
        onProgress: done => setFraction(coarsely(done)),
      })
        .catch((failure): Reading => ({
          status: 'refused',
          code: 'unreadableFile',
          message: dispatch(explainFailure(failure)),
        }))
        .then(result => {
          if (!signal.aborted) {
            setReading(result);
            setFraction(null);
          }
        });
    },
    [dispatch],
  );

  useEffect(() => {
    if (source) {
      run(readTable(source, selectKnownLayouts(store.getState())));
    }
    return () => {
      running.current.aborted = true;
      setReading(null);
    };
  }, [run, source, store]);

  useEffect(
    () => () => {
      dispatch(sourceChosen(null));
    },
    [dispatch],
  );

  const change: ChangeMapping = (tableAt, changes) => {
    if (reading?.status === 'read') {
      run(remap(reading, tableAt, changes));
    }
  };
  return { source, reading, fraction, change };
};
