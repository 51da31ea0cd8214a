import {
  localDayOf,
  localMonthOf,
  monthKeyId,
  type Day,
  type Month,
} from '@monthcast/domain';
import { monthRecordAt, valueAt } from '../records/column';
import { writeRecords } from '../records/write';
import type { MonthValue } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { formatOrdinal } from '../utils/formatDate';
import { formatBrief } from '../utils/formatNumber';
import { deleteOfMonths, inTurn, setValues, type Edit } from './edits';

/** What a month had come to by one of its days. */
export interface SoFar extends Day {
  value: number;
}

/** Those that no actual has replaced. */
export const soFarsOf = (doc: SeriesDoc): SoFar[] =>
  doc.monthsSoFar
    .filter(
      ({ month, deleted }) =>
        !deleted && valueAt(doc.observations, month) === null,
    )
    .map(({ month, soFar }) => ({ month, ...soFar }));

export const soFarOf = (doc: SeriesDoc, month: Month): SoFar | undefined =>
  soFarsOf(doc).find(soFar => soFar.month === month);

/** Sets or clears whole months, in place of any figure so far. */
export const setActuals = (entries: readonly MonthValue[]): Edit =>
  inTurn([
    setValues('observations', entries),
    deleteOfMonths(
      'monthsSoFar',
      entries.map(({ month }) => month),
    ),
  ]);

/** Sets a month's figure so far, in place of any actual. */
export const setSoFar =
  ({ month, value, day }: SoFar): Edit =>
  (doc, now) => {
    const record = {
      id: monthKeyId(month),
      seriesId: doc.series.id,
      month,
      soFar: { value, day },
      deleted: false,
    };
    const cleared = setValues('observations', [{ month, value: null }]);
    return writeRecords(cleared(doc, now), 'monthsSoFar', [record], now);
  };

export const runSoFarTo =
  (day: Day): Edit =>
  (doc, now) => {
    const soFar = soFarOf(doc, day.month);
    return soFar ? setSoFar({ ...soFar, ...day })(doc, now) : doc;
  };

/** Takes the figure so far for the whole month. */
export const makeWhole =
  (month: Month): Edit =>
  (doc, now) => {
    const soFar = soFarOf(doc, month);
    return soFar ? setActuals([soFar])(doc, now) : doc;
  };

/** The month's actual with the time that it was entered, if the month was not over. */
export const earlyActualOf = (
  doc: SeriesDoc,
  month: Month,
): { value: number; enteredAt: number } | undefined => {
  const { value = null, updatedAt = 0 } =
    monthRecordAt(doc.observations, month) ?? {};
  if (value === null) {
    return undefined;
  }
  return localMonthOf(new Date(updatedAt)) <= month
    ? { value, enteredAt: updatedAt }
    : undefined;
};

/** The month's actual, unless it was entered before the month was over. */
export const finalValueOf = (doc: SeriesDoc, month: Month): number | null =>
  earlyActualOf(doc, month) ? null : valueAt(doc.observations, month);

/** Takes this month's actual for its figure up to the day that it was entered. */
export const makeSoFar =
  (today: Day): Edit =>
  (doc, now) => {
    const value = valueAt(doc.observations, today.month);
    const early = earlyActualOf(doc, today.month);
    const enteredOn = early && localDayOf(new Date(early.enteredAt));
    const runsTo = enteredOn?.month === today.month ? enteredOn : today;
    return value === null ? doc : setSoFar({ ...runsTo, value })(doc, now);
  };

/** Enters an early actual again as it is, so that it no longer counts as early. */
export const confirmActual =
  (month: Month): Edit =>
  (doc, now) => {
    const value = earlyActualOf(doc, month)?.value;
    return value === undefined
      ? doc
      : inTurn([
          setActuals([{ month, value: null }]),
          setActuals([{ month, value }]),
        ])(doc, now);
  };

/** "17,800 by the 14th" */
export const wordSoFar = ({ value, day }: Omit<SoFar, 'month'>): string =>
  `${formatBrief(value)} by the ${formatOrdinal(day)}`;
