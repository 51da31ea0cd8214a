import { monthsBetween } from '@monthcast/domain';
import type { CleanHistory, Model } from '../model';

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
