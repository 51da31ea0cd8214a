import { addMonths, monthsBetween, type Month } from '@monthcast/domain';
import {
  INTERMITTENT_SHARE,
  MIN_ACTUALS,
  MIN_SEASONAL_ACTUALS,
} from './constants';
import { statisticsOf } from './statistics';
import type { ForecastRequest, NoSeasonReason, Statistics } from './types';

/** Less than this counts as 0, so that no ratio of two actuals overflows. */
const SMALLEST_ACTUAL = 1e-30;

/** The months from the first actual to the last, as they were typed. */
export interface History {
  start: Month;
  actuals: readonly (number | null)[];
  intermittent: boolean;
  /** Why no model may have a season; null when one may. */
  noSeasonReason: NoSeasonReason | null;
}

/** Why no technique may have a season of its own; null when one may. */
export const noSeasonReasonOf = ({
  values,
  settings,
  pattern,
}: ForecastRequest): NoSeasonReason | null => {
  if (pattern) {
    return 'pattern';
  }
  if (values.filter(value => value !== null).length < MIN_SEASONAL_ACTUALS) {
    return 'tooFewMonths';
  }
  return settings.seasonal ? null : 'turnedOff';
};

/** More than 30% of the actuals are 0. */
export const isIntermittent = ({
  actualCount,
  zeroCount,
}: Statistics): boolean => zeroCount > INTERMITTENT_SHARE * actualCount;

/** Null when there are too few actuals to forecast from. */
export const historyOf = (request: ForecastRequest): History | null => {
  const { start, values: typed } = request;
  const values = typed.map(value =>
    value !== null && value < SMALLEST_ACTUAL ? 0 : value,
  );
  const statistics = statisticsOf(values);
  if (statistics.actualCount < MIN_ACTUALS) {
    return null;
  }
  const first = values.findIndex(value => value !== null);
  let end = values.length;
  while (values[end - 1] === null) {
    end--;
  }
  return {
    start: addMonths(start, first),
    actuals: values.slice(first, end),
    intermittent: isIntermittent(statistics),
    noSeasonReason: noSeasonReasonOf(request),
  };
};

/** Fills each gap with a straight line. Both ends must have a value. */
export const interpolate = (values: readonly (number | null)[]): number[] => {
  const filled: number[] = [];
  values.forEach((value, index) => {
    if (value === null) {
      return;
    }
    const last = filled.length - 1;
    for (let gap = last + 1; gap < index; gap++) {
      const share = (gap - last) / (index - last);
      filled.push(filled[last] + share * (value - filled[last]));
    }
    filled.push(value);
  });
  return filled;
};

/** Positions in the history of those of these months that have an actual. */
export const pastMonthsOf = (
  items: readonly { month: Month }[],
  { start, actuals }: History,
): Set<number> =>
  new Set(
    items
      .map(({ month }) => monthsBetween(start, month))
      .filter(month => typeof actuals[month] === 'number'),
  );
