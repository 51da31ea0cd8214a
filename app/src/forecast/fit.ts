import { PERIOD } from './constants';
import type { CleanHistory, Model } from './model';
import { meanOf, roundingErrorOf } from './numbers';
import type { FitResult } from './types';

const repeatsEvery = (values: readonly number[], months: number) => {
  const rounding = roundingErrorOf(values);
  return values.every(
    (value, at) => Math.abs(value - values[at % months]) <= rounding,
  );
};

/**
 * A model's one-month-ahead errors against the corrected actuals. Interpolated
 * months are not scored, and MAPE skips zeros.
 */
export const fitResultOf = (
  { values, actuals }: CleanHistory,
  { parameters, fitted }: Model,
): FitResult => {
  const first = values.length - fitted.length;
  const misses: number[] = [];
  const missesPct: number[] = [];
  for (let month = first; month < values.length; month++) {
    if (actuals[month] !== null) {
      const miss = Math.abs(values[month] - fitted[month - first]);
      const missPct = (100 * miss) / values[month];
      misses.push(miss);
      if (Number.isFinite(missPct)) {
        missesPct.push(missPct);
      }
    }
  }
  const mae = meanOf(misses);
  return {
    ...parameters,
    mae,
    mape: missesPct.length > 0 ? meanOf(missesPct) : null,
    // One window or alpha can fit by chance. Only repetition suits them all.
    exact:
      mae <= roundingErrorOf(values) &&
      repeatsEvery(values, parameters.seasonal ? PERIOD : 1),
  };
};
