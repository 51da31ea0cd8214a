import { meanOf } from './numbers';
import type { Statistics } from './types';

/** Over the actuals as they were typed. The deviation is the sample's. */
export const statisticsOf = (
  values: readonly (number | null)[],
): Statistics => {
  const actuals = values.filter(value => value !== null);
  const actualCount = actuals.length;
  const mean = meanOf(actuals);
  const squares = actuals.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return {
    actualCount,
    zeroCount: actuals.filter(value => value === 0).length,
    mean: actualCount > 0 ? mean : null,
    standardDeviation:
      actualCount > 1 ? Math.sqrt(squares / (actualCount - 1)) : null,
  };
};
