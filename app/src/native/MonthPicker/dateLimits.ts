import { type Month, monthNumberOf, yearOf } from '@monthcast/domain';

/**
 * Every day of the first and last month can be picked, so the day wheel never
 * blocks a month. Noon keeps a clock change from crossing the month's edge.
 */
export const dateLimits = (min: Month, max: Month) => ({
  minimumDate: new Date(yearOf(min), monthNumberOf(min) - 1, 1, 12),
  maximumDate: new Date(yearOf(max), monthNumberOf(max), 0, 12),
});
