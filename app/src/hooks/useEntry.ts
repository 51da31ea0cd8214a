import { LIMITS, type Month } from '@monthcast/domain';
import { useCallback, useRef } from 'react';
import { enterValues } from '../series/pace';
import { planOf } from '../series/plan';
import { selectForecast } from '../store/selectors/forecasts';
import { currentDay } from '../store/thunks/time';
import type { MonthValue } from '../types/records';
import { formatMonth } from '../utils/formatDate';
import { useAppStore } from './useAppStore';
import { useEditActuals } from './useEditActuals';

/** The ways to store typed or pasted months, for one visit to a screen. */
export const useEntry = (seriesId: string) => {
  const { dispatch, getState } = useAppStore();
  const edit = useEditActuals(seriesId);
  const months = useRef(new Set<Month>()).current;

  /** With a message, it offers Undo. */
  const enter = useCallback(
    (entries: readonly MonthValue[], message?: string) => {
      entries.forEach(({ month }) => months.add(month));
      const today = dispatch(currentDay());
      const cached = selectForecast(getState(), seriesId);
      edit(
        (doc, now) => {
          const row = planOf(doc, cached, LIMITS.horizon)?.rows.find(
            ({ month }) => month === today.month,
          );
          const visit = { today, months, forecast: row?.final };
          return enterValues(entries, visit)(doc, now);
        },
        message ? { message } : undefined,
      );
    },
    [dispatch, edit, getState, months, seriesId],
  );

  /** Saves one cell. Clearing a value offers Undo, as does pasting over one. */
  const save = useCallback(
    (month: Month, value: number | null, pastedOver: boolean) => {
      const outcome = value === null ? 'cleared' : pastedOver && 'replaced';
      enter(
        [{ month, value }],
        outcome ? `${formatMonth(month)} ${outcome}` : undefined,
      );
    },
    [enter],
  );

  return { edit, enter, save };
};
