import { PERIOD } from '../constants';

/** What is left of the slope after a month. */
export const DAMPING = 0.95;

/**
 * One guess at how much each part of a series varies, against noise of
 * variance 1.
 */
export interface Hypothesis {
  level: number;
  slope: number;
  /** The covariance of the season with itself, 0 to 11 months apart. */
  season: readonly number[];
  /** Its weight before any month is seen. */
  prior: number;
}

const LEVELS = [
  [0, 13],
  [0.03, 24],
  [0.2, 22],
  [1.5, 24],
  [10, 17],
];
const SLOPES = [
  [0, 55],
  [0.02, 30],
  [0.4, 14],
];
const SEASONS = [
  { wave: 0, monthly: 0, cycle: PERIOD, weight: 35 },
  { wave: 0.5, monthly: 0.3, cycle: PERIOD, weight: 17 },
  { wave: 2, monthly: 2, cycle: PERIOD, weight: 10 },
  { wave: 15, monthly: 3, cycle: PERIOD, weight: 8 },
  { wave: 3, monthly: 15, cycle: PERIOD, weight: 15 },
  { wave: 60, monthly: 25, cycle: PERIOD, weight: 15 },
  { wave: 0, monthly: 1000, cycle: 3, weight: 1 },
];

const HARMONIC_SHARES = [0.6, 0.25, 0.15];

const waveAt = (lag: number) =>
  HARMONIC_SHARES.reduce(
    (sum, share, at) =>
      sum + share * Math.cos((2 * Math.PI * (at + 1) * lag) / PERIOD),
    0,
  );

export const HYPOTHESES: readonly Hypothesis[] = SEASONS.flatMap(
  ({ wave, monthly, cycle, weight }) => {
    const season = Array.from(
      { length: PERIOD },
      (_, lag) => wave * waveAt(lag) + (lag % cycle === 0 ? monthly : 0),
    );
    return LEVELS.flatMap(([level, levelWeight]) =>
      SLOPES.map(([slope, slopeWeight]) => ({
        level,
        slope,
        season,
        prior: weight * levelWeight * slopeWeight,
      })),
    );
  },
);
