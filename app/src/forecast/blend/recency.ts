import { PERIOD } from '../constants';

/** What a year counts for, beside the year after it. */
export const YEAR_WEIGHT = 0.8;

export const MONTH_WEIGHT = YEAR_WEIGHT ** (1 / PERIOD);
