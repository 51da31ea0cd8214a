import { LIMITS } from '@monthcast/domain';
import type { Model } from '../model';
import { meanOf } from '../numbers';

/** The mean of the `window` months before `origin`, or of all there are. */
export const movingAverageAt = (
  values: readonly number[],
  origin: number,
  window: number,
): number => meanOf(values, Math.max(0, origin - window), origin);

export const fitSma = (values: readonly number[], smaWindow: number): Model => {
  const count = values.length;
  const fitted: number[] = [];
  for (let month = Math.min(smaWindow, count - 1); month < count; month++) {
    fitted.push(movingAverageAt(values, month, smaWindow));
  }
  const level = movingAverageAt(values, count, smaWindow);
  return {
    parameters: {
      technique: 'sma',
      seasonal: false,
      smaWindow,
      alpha: null,
      beta: null,
      gamma: null,
    },
    generated: new Array<number>(LIMITS.horizon).fill(level),
    fitted,
    level,
    trendPerYear: 0,
    season: null,
  };
};
