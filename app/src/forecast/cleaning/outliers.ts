import { PERIOD, ROUNDING } from '../constants';
import type { History } from '../history';
import { medianOf } from '../numbers';
import type { Steps } from '../types';

/** Fitted values by position in the history. */
export interface Replacements {
  outliers: Map<number, number>;
  baselines: Map<number, number>;
}

export function* replacementSteps(
  { actuals }: History,
  tagged: ReadonlySet<number>,
  flagOutliers: boolean,
): Steps<Replacements> {
  const logs = actuals.map(value => Math.log(value ?? 0));
  const trusted = (month: number) =>
    isFinite(logs[month]) && !tagged.has(month);
  const near = (month: number, offsets: number[]) =>
    offsets
      .map(offset => month + offset)
      .filter(trusted)
      .map(other => logs[other]);
  const fitted = logs.map((_, month) =>
    medianOf(near(month, [-3, -2, -1, 1, 2, 3])),
  );
  yield;
  const misses = logs.map((log, month) => Math.abs(log - fitted[month]));
  const limit = 3 * 1.4826 * medianOf(misses.filter(isFinite)) + ROUNDING;
  const found: Replacements = { outliers: new Map(), baselines: new Map() };
  fitted.forEach((log, month) => {
    if (tagged.has(month) && isFinite(log)) {
      found.baselines.set(month, Math.exp(log));
    } else if (
      flagOutliers &&
      trusted(month) &&
      misses[month] > limit &&
      near(month, [-PERIOD, -1, 1, PERIOD]).every(
        other => Math.abs(other - logs[month]) > limit,
      )
    ) {
      found.outliers.set(month, Math.exp(log));
    }
  });
  return found;
}
