import { PERIOD } from '../constants';
import {
  isBesideZero,
  otherYearsOf,
  type Values,
  YEAR_OFFSETS,
} from './neighbours';

const zeroYearsOf = (values: Values, month: number) =>
  YEAR_OFFSETS.filter(offset => values[month + offset] === 0).length;

/** A zero that lasts two months, or returns in another year, is no outlier. */
export const isLoneZero = (values: Values, month: number): boolean =>
  values[month] === 0 &&
  !isBesideZero(values, month) &&
  zeroYearsOf(values, month) === 0;

/** Whether both sales and zeros keep to their months from year to year. */
export const hasIdleSeason = (values: Values): boolean => {
  // For each two months a year apart, how many of them have a sale.
  const pairs = values
    .slice(PERIOD)
    .map((value, earlier) => Math.sign(value) + Math.sign(values[earlier]));
  const [neither, one, both] = [0, 1, 2].map(
    sold => pairs.filter(pair => pair === sold).length,
  );
  return Math.min(neither, both) > 2 * one;
};

/** Whether the same month sold nothing in most other years. */
export const isIdleMonth = (values: Values, month: number): boolean =>
  zeroYearsOf(values, month) > otherYearsOf(values, month).length;
