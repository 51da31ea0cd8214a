import {
  addMonths,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import type { Plan, Range, ReadyForecast } from '../forecast';
import { historyLengthOf, lastActualOf, valueAt } from '../records/column';
import { liveEventsOf } from '../series/edits';
import type { SeriesDoc } from '../types/seriesDoc';

/** All that the chart shows of one month. */
export interface ChartMonth {
  month: Month;
  actual: number | null;
  /** The final value. */
  forecast: number | null;
  /** Where the forecast previews a change: the final value without it. */
  before?: number;
  range?: Range | null;
  override?: boolean;
  outlier?: boolean;
  promotion?: boolean;
  event?: boolean;
  /** It is the month in question. */
  highlighted?: boolean;
}

/** Until the user chooses another span. */
export const YEARS_CHARTED = 3;

/** The last `historyMonths` of a series' history, and its plan after them. */
export const chartMonthsOf = (
  doc: SeriesDoc,
  forecast: ReadyForecast | null,
  plan: Plan | null,
  historyMonths: number,
): ChartMonth[] => {
  const last = lastActualOf(doc.observations)?.month;
  if (!last) {
    return [];
  }
  const shown = Math.min(historyMonths, historyLengthOf(doc.observations));
  const first = addMonths(last, 1 - shown);
  const end = plan?.rows.at(-1)?.month ?? last;
  const rows = new Map(plan?.rows.map(row => [row.month, row]));
  const monthsOf = (items: { month: Month }[] = []) =>
    new Set(items.map(item => item.month));
  const events = liveEventsOf(doc);
  const outliers = monthsOf(forecast?.outliers);
  const promotions = monthsOf(events.filter(({ kind }) => kind !== 'special'));
  const specials = monthsOf(events.filter(({ kind }) => kind === 'special'));

  return monthsFrom(
    first,
    monthsBetween(first, end > last ? end : last) + 1,
  ).map(month => {
    const row = month > last ? rows.get(month) : undefined;
    return {
      month,
      actual: valueAt(doc.observations, month),
      forecast: row?.final ?? null,
      range: row?.range,
      override: (row?.override ?? null) !== null,
      outlier: outliers.has(month),
      promotion: promotions.has(month),
      event: specials.has(month),
    };
  });
};
