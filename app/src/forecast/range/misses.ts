import { monthsBetween } from '@monthcast/domain';
import type { CleanHistory, Model } from '../model';
import { meanOf } from '../numbers';

/**
 * A miss is measured between square roots. Busy months miss by more units than
 * quiet ones, and on this scale the two are alike, zeros included.
 */
export const rootMiss = (actual: number, forecast: number): number =>
  Math.sqrt(actual) - Math.sqrt(forecast);

/** Older misses say little about how the series behaves today. */
export const RECENT_MONTHS = 48;

export interface Miss {
  /** The position in the history. */
  month: number;
  forecast: number;
  size: number;
}

/** The model's recent one-month-ahead misses, newest first, without the gaps. */
export const recentMissesOf = (
  { values, actuals }: CleanHistory,
  { fitted }: Model,
): Miss[] => {
  const first = values.length - fitted.length;
  const misses: Miss[] = [];
  for (
    let month = values.length - 1;
    month >= first && misses.length < RECENT_MONTHS;
    month--
  ) {
    if (actuals[month] !== null) {
      const forecast = fitted[month - first];
      misses.push({ month, forecast, size: rootMiss(values[month], forecast) });
    }
  }
  return misses;
};

/** Reads a month as it was typed, or its baseline for a gap or an event. */
export const withoutEvents = ({
  start,
  actuals,
  values,
  baselines,
}: CleanHistory): ((month: number) => number) => {
  const tagged = new Set(
    baselines.map(({ month }) => monthsBetween(start, month)),
  );
  return month => (tagged.has(month) ? null : actuals[month]) ?? values[month];
};

/** The root mean square of a forecast's `misses`, which are whole numbers. */
export const TYPICAL_MISS = 10;

const MONTHS_KEPT = 36;

/** What a group needs of the latest misses: their shape, a month each, newest first. */
export const scaledMissesOf = (
  history: CleanHistory,
  model: Model,
): number[] => {
  const last = history.values.length - 1;
  const misses = recentMissesOf(history, model).filter(
    ({ month }) => last - month < MONTHS_KEPT,
  );
  const typical = Math.sqrt(meanOf(misses.map(({ size }) => size * size)));
  const scaled: number[] = [];
  for (const { month, size } of typical > 0 ? misses : []) {
    while (scaled.length < last - month) {
      scaled.push(0);
    }
    scaled.push(Math.round((TYPICAL_MISS * size) / typical) + 0);
  }
  return scaled;
};
