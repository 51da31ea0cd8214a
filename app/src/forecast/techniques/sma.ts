import { LIMITS } from '@monthcast/domain';
import type { Model } from '../model';
import { meanOf } from '../numbers';
import { emptyTrace, type Trace } from './trace';

/** The level is the mean of the last `window` months, or of all there are. */
export const average = (
  values: readonly number[],
  trace: Trace,
  window: number,
  firstOrigin = 1,
): Trace => {
  for (let origin = firstOrigin; origin <= values.length; origin++) {
    const from = origin > window ? origin - window : 0;
    trace.levels[origin] = meanOf(values, from, origin);
  }
  return trace;
};

export const fitSma = (values: readonly number[], smaWindow: number): Model => {
  const count = values.length;
  const { levels } = average(values, emptyTrace(count, false), smaWindow);
  const fitted = levels.slice(Math.min(smaWindow, count - 1), count);
  const level = levels[count];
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
