import {
  addMonths,
  FIRST_MONTH,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { union } from 'es-toolkit';
import { historyLengthOf, lastActualOf, valueAt } from '../records/column';
import type { SeriesDoc } from '../types/seriesDoc';
import {
  changeEvent,
  changeSeries,
  inTurn,
  liveEventsOf,
  setValues,
  type Edit,
} from './edits';
import { changePlanning, planningOf } from './planning';
import { markReviewed, reviewsOf } from './review/marks';

/** The months from the first actual to the last, the missing ones included. */
export const historyMonthsOf = ({ observations }: SeriesDoc): Month[] => {
  const last = lastActualOf(observations)?.month;
  const length = historyLengthOf(observations);
  return last ? monthsFrom(addMonths(last, 1 - length), length) : [];
};

/** The start month, or that of an actual which was added before it. */
export const firstMonthOf = (doc: SeriesDoc): Month => {
  const { startMonth } = doc.series;
  const [firstActual = startMonth] = historyMonthsOf(doc);
  return firstActual < startMonth ? firstActual : startMonth;
};

/**
 * Moves every value and the start month by so many months. Events and answers
 * within the history explain its values, so they go along. Other events, overrides and
 * targets are plans for a calendar month, and stay.
 */
const moveHistory =
  (count: number): Edit =>
  (doc, now) => {
    const moved = (month: Month) => addMonths(month, count);
    const months = historyMonthsOf(doc);
    const values = union(months, months.map(moved)).map(month => ({
      month,
      value: valueAt(doc.observations, addMonths(month, -count)),
    }));
    const startMonth = moved(firstMonthOf(doc));
    const { newNormals, lastMonthOnSale } = planningOf(doc);
    return inTurn([
      setValues('observations', values),
      changeSeries({
        startMonth: startMonth < FIRST_MONTH ? FIRST_MONTH : startMonth,
      }),
      ...liveEventsOf(doc)
        .filter(({ month }) => months.includes(month))
        .map(({ id, month }) => changeEvent(id, { month: moved(month) })),
      ...reviewsOf(doc).map(({ month, asEntered }) =>
        markReviewed([moved(month)], asEntered),
      ),
      changePlanning({
        newNormals: newNormals.map(moved),
        lastMonthOnSale: lastMonthOnSale && moved(lastMonthOnSale),
      }),
    ])(doc, now);
  };

export const startHistoryAt =
  (month: Month): Edit =>
  (doc, now) =>
    moveHistory(monthsBetween(firstMonthOf(doc), month))(doc, now);

export const endHistoryAt =
  (month: Month): Edit =>
  (doc, now) => {
    const last = lastActualOf(doc.observations)?.month;
    return last ? moveHistory(monthsBetween(last, month))(doc, now) : doc;
  };
