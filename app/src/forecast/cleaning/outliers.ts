import { ROUNDING } from '../constants';
import type { History } from '../history';
import { inSlices } from '../steps';
import type { Steps } from '../types';
import { baselineAt, type Sales, sideOf, YEAR_OFFSETS } from './baseline';
import { type BaselineFit, limitOf, residualOf } from './residuals';
import { peersOf, unexplainedOf } from './witnesses';

/** It takes two sales to outvote a third, and one more to measure a MAD. */
const MIN_SALES = 3;
/** Five times what any witness says is a spike, whatever the MAD. */
const SPIKE = Math.log(5) + ROUNDING;
/** However noisy the series, a value half as high again does not agree. */
const WIDEST_AGREEMENT = Math.log(1.5) + ROUNDING;
/** However exact the series, a witness may leave this share unexplained. */
const SHORTFALL = 0.3;
/** Scattered orders are too few for a MAD, and one unit or four is ordinary. */
const ORDINARY_ORDER = Math.log(4) + ROUNDING;
const SHORTEST_SELLING_SEASON = 4;
const SUSPECTS_PER_SLICE = 10;

const areScattered = (months: readonly number[]): boolean => {
  const runs = months.filter(
    (month, at) => months[at + 1] !== month + 1,
  ).length;
  return months.length < SHORTEST_SELLING_SEASON * runs;
};

/**
 * Of two months a year apart that disagree, each is as far from its baseline
 * as the other. The one that is also far from its neighbours is the worse.
 */
const badnessOf = (
  sales: Sales,
  { shape }: BaselineFit,
  month: number,
  actual: number,
): number => {
  const distanceTo = (other: number) => Math.abs(residualOf(actual, other));
  const neighbours = [-1, 1].flatMap(
    direction => sideOf(sales, 'none', month, direction, 1).readings,
  );
  return (
    distanceTo(baselineAt(sales, shape, month)) +
    Math.min(...neighbours.map(distanceTo))
  );
};

const exceeds = (residual: number, limit: number) =>
  residual > limit || residual < -limit || residual > SPIKE;

/** The baseline follows a month that a witness agrees with. */
const isOutlier = (
  sales: Sales,
  { shape }: BaselineFit,
  month: number,
  actual: number,
  limit: number,
): boolean => {
  const residual = residualOf(actual, baselineAt(sales, shape, month));
  const agreement = Math.max(
    Math.min(limit, WIDEST_AGREEMENT),
    SHORTFALL * Math.abs(residual) + ROUNDING,
  );
  return (
    exceeds(residual, limit) &&
    exceeds(unexplainedOf(sales, shape, month, actual), agreement)
  );
};

/**
 * Flags the months whose residual exceeds 3 × MAD, and takes them out of
 * `sales`. The worst goes first and each later one is fitted afresh without
 * it, so that one spike cannot accuse its neighbours or other years.
 */
export function* outlierSteps(
  { actuals, intermittent }: History,
  sales: number[],
  fit: BaselineFit,
  loneZeros: readonly number[],
): Steps<number[]> {
  const { months, residuals } = fit;
  if (months.length < MIN_SALES) {
    return [];
  }
  const floor = intermittent && areScattered(months) ? ORDINARY_ORDER : 0;
  const limit =
    months.length > MIN_SALES ? Math.max(limitOf(residuals), floor) : Infinity;
  yield;
  let plainLimit: number | undefined;
  // A month with no peer has no season in its baseline, which fits less well.
  // If its peers were flagged or tagged, it may well be a yearly peak.
  const limitAt = (month: number): number => {
    if (peersOf(sales, month).length > 0) {
      return limit;
    }
    plainLimit ??= limitOf(fit.plainResiduals);
    const lostPeer = YEAR_OFFSETS.some(
      offset => (actuals[month + offset] ?? 0) > 0,
    );
    return Math.max(limit, plainLimit, lostPeer ? SPIKE : 0);
  };

  const suspects = months
    .filter((_, index) => exceeds(residuals[index], limit))
    .concat(loneZeros)
    .map(month => ({ month, actual: actuals[month] ?? 0, badness: 0 }));
  yield* inSlices(suspects.length, SUSPECTS_PER_SLICE, (from, to) => {
    for (const suspect of suspects.slice(from, to)) {
      const badness = badnessOf(sales, fit, suspect.month, suspect.actual);
      // Rounded, so that equal suspects keep their order in any unit.
      suspect.badness = Math.round(badness / ROUNDING);
    }
  });
  suspects.sort((a, b) => b.badness - a.badness || b.month - a.month);

  const flagged: number[] = [];
  yield* inSlices(suspects.length, SUSPECTS_PER_SLICE, (from, to) => {
    for (const { month, actual } of suspects.slice(from, to)) {
      if (isOutlier(sales, fit, month, actual, limitAt(month))) {
        flagged.push(month);
        sales[month] = 0;
      }
    }
  });
  return flagged;
}
