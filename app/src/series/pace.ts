import { daysInMonth, type Day, type Month } from '@monthcast/domain';
import { isIntermittent, statisticsOf } from '../forecast';
import { valueAt } from '../records/column';
import type { MonthValue } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { inTurn, type Edit } from './edits';
import { setActuals, setSoFar, soFarOf, type SoFar } from './soFar';
import { totalRuleOf } from './year/totalRule';

/** The first few days say too little about a month. */
const FIRST_DAY_WITH_PACE = 5;
const RECENT_MONTHS = 6;

/** Typing this many other months in one visit is entering a history. */
const SEVERAL_MONTHS = 2;

const elapsedShareOf = ({ month, day }: Day): number =>
  Math.min(1, day / daysInMonth(month));

/** Whether it falls evenly through a month: no level, fixed bill or odd order. */
const buildsUp = (doc: SeriesDoc): boolean => {
  const actuals = doc.observations.values.filter(value => value !== null);
  const recent = actuals.slice(-RECENT_MONTHS);
  const repeats = recent.filter((value, at) => value === recent[at - 1]);
  return (
    totalRuleOf(doc) === 'sum' &&
    repeats.length * 2 < recent.length &&
    !isIntermittent(statisticsOf(actuals))
  );
};

/**
 * So far plus the rest of the month, at a rate that moves from the forecast's
 * toward the month's own as days pass. Null where a pace would mislead.
 */
export const headingFor = (
  doc: SeriesDoc,
  soFar: SoFar,
  forecast: number | undefined,
): number | null => {
  if (
    forecast === undefined ||
    soFar.day < FIRST_DAY_WITH_PACE ||
    !buildsUp(doc)
  ) {
    return null;
  }
  const elapsed = elapsedShareOf(soFar);
  const monthlyRate = soFar.value + (1 - elapsed) * forecast;
  return soFar.value + (1 - elapsed) * monthlyRate;
};

interface Visit {
  today: Day;
  /** This month's final value; undefined without a forecast for it. */
  forecast: number | undefined;
  /** Every month that was typed or pasted since the screen opened. */
  months: ReadonlySet<Month>;
}

/** A month keeps the kind of figure that it has. A new one goes by its size. */
const isSoFar = (
  doc: SeriesDoc,
  value: number,
  { today, forecast, months }: Visit,
): boolean => {
  if (soFarOf(doc, today.month)) {
    return true;
  }
  const otherCount = months.size - Number(months.has(today.month));
  return (
    valueAt(doc.observations, today.month) === null &&
    forecast !== undefined &&
    otherCount < SEVERAL_MONTHS &&
    Math.abs(value - elapsedShareOf(today) * forecast) <
      Math.abs(value - forecast)
  );
};

/** Stores typed or pasted values, of which this month's may be the month so far. */
export const enterValues =
  (entries: readonly MonthValue[], visit: Visit): Edit =>
  (doc, now) => {
    const current = entries.find(({ month }) => month === visit.today.month);
    const value = current?.value ?? null;
    const edits =
      value !== null && isSoFar(doc, value, visit)
        ? [
            setActuals(entries.filter(entry => entry !== current)),
            setSoFar({ ...visit.today, value }),
          ]
        : [setActuals(entries)];
    return inTurn(edits)(doc, now);
  };
