import type { Steps } from '@monthcast/domain';
import { PERIOD, ROUNDING } from '../constants';
import { meanOf, middleOf } from '../numbers';
import { withoutSeason } from '../withoutSeason';
import { idleShareOf } from './intermittent';
import { withoutShifts } from './jumps';
import { MONTH_WEIGHT, YEAR_WEIGHT } from './recency';

const HALF_YEAR = PERIOD / 2;

/** A season starts to count at this many times the variance of its noise. */
const NOISE_MARGIN = 1.6;

/** A season is strong when at least this share of it survives shrinking. */
const STRONG_SHARE = 0.85;

interface Adjustment {
  /** One factor for each month of the history. */
  indices: readonly number[];
  /** The history without its season. */
  adjusted: readonly number[];
}

export interface Season extends Adjustment {
  /**
   * The same, with each month's index taken from the other years alone. Fitted
   * values use it, so that no month helps to forecast itself.
   */
  unseen: Adjustment;
}

/** The centred 2 × 12 moving average, run to both ends at half its growth. */
const movingAverageOf = (values: readonly number[]): number[] => {
  const centred: number[] = [];
  let earlier = meanOf(values, 0, PERIOD);
  for (let from = 1; from + PERIOD <= values.length; from++) {
    const later = meanOf(values, from, from + PERIOD);
    centred.push((earlier + later) / 2);
    earlier = later;
  }
  const beyond = (end: number, inner: number) => {
    const growth = inner > 0 ? (end / inner) ** (0.5 / (PERIOD - 1)) : 1;
    return Array.from({ length: HALF_YEAR }, (_, k) => end * growth ** (k + 1));
  };
  const count = centred.length;
  return beyond(centred[0], centred[PERIOD - 1])
    .reverse()
    .concat(centred, beyond(centred[count - 1], centred[count - PERIOD]));
};

/** A moving average would smear a step over a year, and pass it for a season. */
function* levelSteps(values: readonly number[]): Steps<number[]> {
  const levelled = withoutShifts(values);
  yield;
  const levels = movingAverageOf(levelled).map(
    (level, month) => (level / levelled[month]) * values[month],
  );
  // A jump that is undone the next month is no new level.
  return levels.map((level, month) =>
    middleOf(levels[month - 1] ?? level, level, levels[month + 1] ?? level),
  );
}

/** Each calendar month's mean over the years, the recent ones weighted more. */
const averageByMonth = (ratios: readonly number[]) => {
  const means: number[] = [];
  const fromOtherYears = ratios.slice();
  let noiseShare = 0;
  for (let first = 0; first < PERIOD; first++) {
    const last = ratios.length - 1 - ((ratios.length - 1 - first) % PERIOD);
    let sum = 0;
    let weights = 0;
    for (let month = first; month <= last; month += PERIOD) {
      sum = sum * YEAR_WEIGHT + ratios[month];
      weights = weights * YEAR_WEIGHT + 1;
    }
    means.push(sum / weights);
    for (let month = last, weight = 1; month >= 0; month -= PERIOD) {
      fromOtherYears[month] =
        (sum - weight * ratios[month]) / (weights - weight);
      noiseShare += (weight * weight) / (weights * weights * PERIOD);
      weight *= YEAR_WEIGHT;
    }
  }
  return { means, fromOtherYears, noiseShare };
};

/** The variance of one month's ratio, from how it differs year on year. */
const noiseOf = (ratios: readonly number[]): number => {
  let squares = 0;
  let weights = 0;
  for (let month = PERIOD; month < ratios.length; month++) {
    const change = ratios[month] - ratios[month - PERIOD];
    squares = squares * MONTH_WEIGHT + change * change;
    weights = weights * MONTH_WEIGHT + 1;
  }
  return squares / weights / 2;
};

const adjust = (
  values: readonly number[],
  levels: readonly number[],
  indices: readonly number[],
): Adjustment => ({
  indices,
  adjusted: withoutSeason(values, indices, month => levels[month]),
});

/**
 * Multiplicative indices, shrunk toward 1 by how far they stand above their own
 * noise; null when nothing is left. They are worked out on square roots, where
 * a peak month is not much noisier than a slow one and a zero is no trouble.
 * An intermittent series keeps only a strong season. Needs two years of values.
 */
export function* seasonSteps(
  values: readonly number[],
  intermittent: boolean,
): Steps<Season | null> {
  // Steps are found from growth rates, which idle months do not have.
  const levels =
    idleShareOf(values) > 0
      ? movingAverageOf(values)
      : yield* levelSteps(values);
  yield;
  const ratios = values.map((value, month) =>
    levels[month] > 0 ? Math.sqrt(value / levels[month]) : 1,
  );
  const { means, fromOtherYears, noiseShare } = averageByMonth(ratios);
  const centre = meanOf(means);
  const variance =
    (meanOf(means.map(mean => (mean - centre) ** 2)) * PERIOD) / (PERIOD - 1);
  if (variance <= ROUNDING ** 2) {
    return null;
  }
  const share = 1 - (NOISE_MARGIN * noiseShare * noiseOf(ratios)) / variance;
  const strong = share >= STRONG_SHARE;
  if (intermittent ? !strong : share <= 0) {
    return null;
  }
  yield;
  const shrink = (mean: number) => {
    // In a strong season, a month that has never sold stays at exactly 0.
    const root =
      strong && mean <= ROUNDING ? 0 : centre + share * (mean - centre);
    return root * root;
  };
  const shrunk = means.map(shrink);
  const scale = meanOf(shrunk);
  const indices = values.map((_, month) => shrunk[month % PERIOD] / scale);
  const unseenIndices = fromOtherYears.map(mean => shrink(mean) / scale);
  const pastLevels = levels.map(
    (_, month) => levels[Math.max(0, month - HALF_YEAR)],
  );
  yield;
  return {
    ...adjust(values, levels, indices),
    unseen: adjust(values, pastLevels, unseenIndices),
  };
}
