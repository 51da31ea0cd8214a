import { runToEnd } from '@monthcast/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ActiveCell } from '../../components/AmountCell';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { surpriseOf } from '../../series/attention';
import { selectDoc } from '../../store/selectors/series';
import {
  earlierForecastSteps,
  expectedRowOf,
  unansweredValueOf,
  type Answer,
  type Closing,
} from './closing';

/**
 * Keeps the answers to queried values. Leaving is held up once for each value
 * that has none, and `held` then has the rows to show.
 */
export const useQueries = (
  closings: readonly Closing[],
  activeCell: ActiveCell,
) => {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const [answers, setAnswers] = useState(new Map<Closing, Answer>());
  const [held, setHeld] = useState<Closing[] | null>(null);
  const shownValues = useRef(new Map<Closing, number>()).current;

  const queriedValueOf = (closing: Closing): number | null => {
    const { before, month } = closing;
    const doc = selectDoc(store.getState(), before.series.id) ?? before;
    const value = unansweredValueOf(doc, month, answers.get(closing));
    if (value === null) {
      return null;
    }
    const forecast = runToEnd(earlierForecastSteps(closing));
    const expected = expectedRowOf(closing, forecast);
    return expected && surpriseOf(value, expected) ? value : null;
  };

  usePreventRemove(true, ({ data: { action } }) => {
    // On a phone, a tap on a button leaves the keypad's cell unsaved.
    activeCell.current?.save();
    const queries = closings.flatMap(closing => {
      const value = queriedValueOf(closing);
      return value === null ? [] : { closing, value };
    });
    if (
      queries.every(({ closing, value }) => shownValues.get(closing) === value)
    ) {
      navigation.dispatch(action);
      return;
    }
    queries.forEach(({ closing, value }) => shownValues.set(closing, value));
    Keyboard.dismiss();
    setHeld(queries.map(({ closing }) => closing));
  });

  const answer = useCallback(
    (closing: Closing, given: Answer) =>
      setAnswers(others => new Map(others).set(closing, given)),
    [],
  );

  return { answers, answer, held, showAll: () => setHeld(null) };
};
