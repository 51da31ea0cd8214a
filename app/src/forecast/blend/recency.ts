import { PERIOD } from '../constants';

/** A year's weight, relative to the year after it. */
export const YEAR_WEIGHT = 0.8;

export const MONTH_WEIGHT = YEAR_WEIGHT ** (1 / PERIOD);
