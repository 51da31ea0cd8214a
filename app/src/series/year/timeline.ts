import {
  addMonths,
  LIMITS,
  type Month,
  type TotalRule,
} from '@monthcast/domain';
import { once, partition, sumBy } from 'es-toolkit';
import { rangeOf, type Forecast, type Range } from '../../forecast';
import { historyLengthOf, lastActualOf, valueAt } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { firstFutureMonthOf } from '../eventTiming';
import { planOf } from '../plan';
import { planningOf } from '../planning';
import { totalRuleOf } from './totalRule';

/** A month's actual, or else what is expected of it. */
export interface MonthFigure {
  month: Month;
  value: number;
  /** A `plan` is an override, or the 0 of what is discontinued, where there is no forecast. */
  source: 'actual' | 'forecast' | 'plan';
  range: Range | null;
  /** In a group's month that only some members have closed: what those come to. */
  actualPart?: number;
  /** A member of its group has no figure, so it is the sum of the rest. */
  incomplete?: boolean;
}

/** Actuals and final values end to end, from which every total is made. */
export interface Timeline {
  totalRule: TotalRule;
  /** Its figures and targets may be negative. */
  signed: boolean;
  /** That of the first actual, or else the start month. */
  firstMonth: Month;
  /** The month after the last actual. */
  nextMonth: Month;
  /** Undefined for a month of which nothing is known. */
  figureAt(month: Month): MonthFigure | undefined;
  targetAt(month: Month): number | null;
  /** The likely range of these months' sum; null if none of them has one. */
  rangeOfSum(figures: readonly MonthFigure[]): Range | null;
}

const FIXED_ZERO = { override: 0, final: 0 };

/** By default it runs as far as the engine forecasts, whatever the series' horizon. */
export const timelineOf = (
  doc: SeriesDoc,
  forecast: Forecast | undefined,
  horizon: number = LIMITS.horizon,
): Timeline => {
  const rowsOf = once(() => planOf(doc, forecast, horizon)?.rows ?? []);
  const spread = forecast?.status === 'ready' ? forecast.spread : null;
  const last = lastActualOf(doc.observations)?.month;
  const nextMonth = firstFutureMonthOf(doc);
  const { lastMonthOnSale } = planningOf(doc);

  const figureAt = (month: Month): MonthFigure | undefined => {
    const isPast = last !== undefined && month <= last;
    const row = isPast ? undefined : rowsOf().find(one => one.month === month);
    if (row) {
      return { month, value: row.final, source: 'forecast', range: row.range };
    }
    const ended =
      !isPast && lastMonthOnSale !== null && month > lastMonthOnSale;
    const value =
      valueAt(isPast ? doc.observations : doc.overrides, month) ??
      (ended ? 0 : null);
    return value === null
      ? undefined
      : { month, value, source: isPast ? 'actual' : 'plan', range: null };
  };

  const rangeOfSum = (figures: readonly MonthFigure[]): Range | null => {
    const [open, fixed] = partition(figures, one => one.source === 'forecast');
    const months = new Set(open.map(({ month }) => month));
    const range = rangeOf(
      spread,
      rowsOf().map(row =>
        months.has(row.month) ? row : { ...row, ...FIXED_ZERO },
      ),
    );
    const rest = sumBy(fixed, ({ value }) => value);
    return range && { low: range.low + rest, high: range.high + rest };
  };

  return {
    totalRule: totalRuleOf(doc),
    signed: false,
    firstMonth: addMonths(nextMonth, -historyLengthOf(doc.observations)),
    nextMonth,
    figureAt,
    targetAt: month => valueAt(doc.targets, month),
    rangeOfSum,
  };
};
