import { PERIOD } from '../constants';

// Variances are against noise of 1. A weight is the trust before any month.

const DRIFTING = { level: 0.4, slope: 0.02, weight: 35 };
const TRENDS = [
  { level: 0.02, slope: 0, weight: 35 },
  DRIFTING,
  { level: 5, slope: 0.3, weight: 30 },
];

const SEASONS = [
  { wave: 0, monthly: 0, weight: 35 },
  { wave: 0.5, monthly: 0.3, weight: 17 },
  { wave: 2, monthly: 2, weight: 10 },
  { wave: 15, monthly: 3, weight: 8 },
  { wave: 3, monthly: 15, weight: 15 },
  { wave: 60, monthly: 25, weight: 15 },
  { wave: 600, monthly: 40, weight: 5 },
];

/** A bill that comes every few months repeats within its first year. */
const BILL = { wave: 0, monthly: 1000, weight: 1 };
const BILL_CYCLES = [2, 3, 4, 6];

/** What is left of the slope after a month. */
const DAMPING = 0.95;

/** How the wave's variance is shared among one, two and three crests a year. */
const HARMONICS = [0.7, 0.2, 0.1];

/**
 * One guess at how much each part of a series varies. The parts are a level
 * that wanders, a slope that fades, a smooth yearly wave, an effect for each
 * month of a cycle, and noise.
 */
export interface Hypothesis {
  prior: number;
  /** The variance of the month-by-month effects; 0 with no season. */
  monthly: number;
  /** After how many months those effects repeat. */
  cycle: number;
  /** The covariance of the season with itself, `lag` months apart. */
  seasonAt: (lag: number) => number;
  /** The covariance of two monthly changes of the series, `lag` months apart. */
  changeAt: (lag: number) => number;
}

const WAVE = Array.from({ length: PERIOD }, (_, lag) =>
  HARMONICS.reduce(
    (sum, share, at) =>
      sum + share * Math.cos((2 * Math.PI * (at + 1) * lag) / PERIOD),
    0,
  ),
);

const hypothesisOf = (
  trend: typeof DRIFTING,
  { wave, monthly, weight }: typeof BILL,
  cycle: number,
): Hypothesis => {
  const seasonAt = (lag: number) =>
    wave * WAVE[Math.abs(lag) % PERIOD] + (lag % cycle === 0 ? monthly : 0);
  return {
    prior: weight * trend.weight,
    monthly,
    cycle,
    seasonAt,
    // A month's noise is in its own change and, negated, in the next.
    changeAt: lag =>
      ([2 + trend.level, -1][lag] ?? 0) +
      trend.slope * DAMPING ** lag +
      (2 * seasonAt(lag) - seasonAt(lag - 1) - seasonAt(lag + 1)),
  };
};

export const HYPOTHESES: readonly Hypothesis[] = [
  ...SEASONS.flatMap(season =>
    TRENDS.map(trend => hypothesisOf(trend, season, PERIOD)),
  ),
  ...BILL_CYCLES.map(cycle => hypothesisOf(DRIFTING, BILL, cycle)),
];
