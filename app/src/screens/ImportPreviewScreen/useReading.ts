import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { coarsely } from '../../hooks/useJob';
import { sourceChosen } from '../../store/slices/importSlice';
import { explainFailure } from '../../store/thunks/errors';
import {
  readTable,
  type Answers,
  type Reading,
  type TableSource,
} from '../../tables';
import { runInSlices } from '../../utils/runInSlices';

interface Answered {
  source: TableSource | null;
  answers: Answers;
}

/** Reads the chosen table, and reads it again with each answer. */
export const useReading = () => {
  const dispatch = useAppDispatch();
  const source = useAppSelector(state => state.import.source);
  const [answered, setAnswered] = useState<Answered>();
  const [reading, setReading] = useState<Reading | null>(null);
  const [fraction, setFraction] = useState(0);
  // Answers about one table say nothing about the next.
  const answers = answered?.source === source ? answered.answers : undefined;

  useEffect(() => {
    if (!source) {
      return undefined;
    }
    const signal = { aborted: false };
    runInSlices(readTable(source, answers), {
      signal,
      onProgress: done => setFraction(coarsely(done)),
    })
      .catch((failure): Reading => ({
        status: 'refused',
        code: 'unreadableFile',
        message: dispatch(explainFailure(failure)),
      }))
      .then(result => !signal.aborted && setReading(result));
    return () => {
      signal.aborted = true;
      setReading(null);
      setFraction(0);
    };
  }, [answers, dispatch, source]);

  useEffect(
    () => () => {
      dispatch(sourceChosen(null));
    },
    [dispatch],
  );

  const answer = (more: Answers) =>
    setAnswered({ source, answers: { ...answers, ...more } });
  return { reading, fraction, splitBy: answers?.splitBy, answer };
};
