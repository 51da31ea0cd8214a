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
      const size = rootMiss(values[month], fitted[month - first]);
      misses.push({ month, size });
    }
  }
  return misses;
};
