/** Months in a season. */
export const PERIOD = 12;

export const MIN_ACTUALS = 3;
export const MIN_SEASONAL_ACTUALS = 2 * PERIOD;

/** Differences below this share of the values compared are rounding error. */
export const ROUNDING = 1e-9;

/** A series is intermittent when more than 30% of its months are 0. */
export const INTERMITTENT_SHARE = 0.3 + ROUNDING;
