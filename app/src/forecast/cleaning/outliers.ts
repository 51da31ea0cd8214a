import { inBatches, type Steps } from '@monthcast/domain';
import { MIN_SEASONAL_ACTUALS, ROUNDING } from '../constants';
import type { History } from '../history';
import { baselineAt, type Sales, sideOf, YEAR_OFFSETS } from './baseline';
import { edgeWitnessesOf, isEdge } from './edges';
import { type BaselineFit, limitOf, residualOf } from './residuals';
import { peersOf, unexplainedOf } from './witnesses';

/** It takes two sales to outvote a third, and one more to measure a MAD. */
const MIN_SALES = 3;
/** Fivefold, or a fifth, is an outlier whatever the MAD. */
const SPIKE = Math.log(5) + ROUNDING;
/** However noisy the series, a value half as high again does not agree. */
const WIDEST_AGREEMENT = Math.log(1.5) + ROUNDING;
/** A season may double or halve the sales from one month to the next. */
const SEASONAL_TURN = Math.log(2) + ROUNDING;
/** However exact the series, a witness may leave this share unexplained. */
const SHORTFALL = 0.3;
/** Scattered orders are too few for a MAD, and one unit or four is ordinary. */
const ORDINARY_ORDER = Math.log(4) + ROUNDING;
const SHORTEST_SELLING_SEASON = 4;
const SUSPECTS_PER_BATCH = 10;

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
  const [before, after] = [-1, 1].map(
    direction => sideOf(sales, 'none', month, direction, 2).readings,
  );
  // At an end both come from one side, as the nearest may be the spike.
  const neighbours = [before[0] ?? after[1], after[0] ?? before[1]];
  return (
    distanceTo(baselineAt(sales, shape, month)) +
    Math.min(...neighbours.map(distanceTo))
  );
};

const exceeds = (residual: number, limit: number) =>
  Math.abs(residual) > Math.min(limit, SPIKE);

/** The baseline follows a month that a witness agrees with. */
const isOutlier = (
  actuals: History['actuals'],
  sales: Sales,
  { shape }: BaselineFit,
  month: number,
  actual: number,
  limit: number,
): boolean => {
  const residual = residualOf(actual, baselineAt(sales, shape, month));
  if (!exceeds(residual, limit)) {
    return false;
  }
  // Until every month has been seen twice, any edge may be a season's turn,
  // and the MAD measures that season rather than the noise.
  const young = actuals.length < MIN_SEASONAL_ACTUALS;
  const edge = edgeWitnessesOf(actuals, sales, month, young ? 0 : limit);
  const agreement = Math.max(
    young && isEdge(actuals, month) ? SEASONAL_TURN : 0,
    Math.min(limit, WIDEST_AGREEMENT),
    SHORTFALL * Math.abs(residual) + ROUNDING,
  );
  return exceeds(unexplainedOf(sales, shape, month, actual, edge), agreement);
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
  yield* inBatches(
    suspects.length,
    at => {
      const suspect = suspects[at];
      const badness = badnessOf(sales, fit, suspect.month, suspect.actual);
      // Rounded, so that equal suspects keep their order in any unit.
      suspect.badness = Math.round(badness / ROUNDING);
    },
    SUSPECTS_PER_BATCH,
  );
  suspects.sort((a, b) => b.badness - a.badness || b.month - a.month);

  const flagged: number[] = [];
  let salesLeft = months.length;
  yield* inBatches(
    suspects.length,
    at => {
      const { month, actual } = suspects[at];
      if (
        salesLeft >= MIN_SALES &&
        isOutlier(actuals, sales, fit, month, actual, limitAt(month))
      ) {
        flagged.push(month);
        salesLeft -= Math.sign(actual);
        sales[month] = 0;
      }
    },
    SUSPECTS_PER_BATCH,
  );
  return flagged;
}
