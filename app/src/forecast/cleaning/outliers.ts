import { inBatches, type Steps } from '@monthcast/domain';
import { MIN_SEASONAL_ACTUALS, ROUNDING } from '../constants';
import type { History } from '../history';
import { baselineAt, type Sales, sideOf, YEAR_OFFSETS } from './baseline';
import { edgeEstimatesOf, isEdge } from './edges';
import { type BaselineFit, limitOf, residualOf } from './residuals';
import { peersOf, unexplainedOf } from './estimates';

/** Judging a sale takes two others, and measuring a MAD takes one more. */
const MIN_SALES = 3;
/** Fivefold, or a fifth, is an outlier whatever the MAD. */
const SPIKE = Math.log(5) + ROUNDING;
/** However noisy the series, 1.5 times an estimate does not agree with it. */
const WIDEST_AGREEMENT = Math.log(1.5) + ROUNDING;
/** A season may double or halve the sales from one month to the next. */
const SEASONAL_TURN = Math.log(2) + ROUNDING;
/** An estimate that leaves only this share of the residual always agrees. */
const UNEXPLAINED_SHARE = 0.3;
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
const severityOf = (
  sales: Sales,
  { shape }: BaselineFit,
  month: number,
  actual: number,
): number => {
  const distanceTo = (other: number) => Math.abs(residualOf(actual, other));
  const [before, after] = [-1, 1].map(
    direction => sideOf(sales, 'none', month, direction, 2).estimates,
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

/** An outlier is far from its baseline and from every other estimate of it. */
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
  const underTwoYears = actuals.length < MIN_SEASONAL_ACTUALS;
  const edge = edgeEstimatesOf(
    actuals,
    sales,
    month,
    underTwoYears ? 0 : limit,
  );
  const agreement = Math.max(
    underTwoYears && isEdge(actuals, month) ? SEASONAL_TURN : 0,
    Math.min(limit, WIDEST_AGREEMENT),
    UNEXPLAINED_SHARE * Math.abs(residual) + ROUNDING,
  );
  return exceeds(unexplainedOf(sales, shape, month, actual, edge), agreement);
};

/**
 * Flags the months whose residual exceeds 3 × MAD, and takes them out of
 * `sales`. The worst goes first and each later one is fitted afresh without
 * it, so that one spike does not get its neighbours or other years flagged.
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
  // A month with no sale in another year has no season in its baseline, so its
  // limit is wider. If such sales were flagged or tagged, it may be a yearly peak.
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
    .map(month => ({ month, actual: actuals[month] ?? 0, severity: 0 }));
  yield* inBatches(
    suspects.length,
    at => {
      const suspect = suspects[at];
      const severity = severityOf(sales, fit, suspect.month, suspect.actual);
      // Rounded, so that equal suspects keep their order in any unit.
      suspect.severity = Math.round(severity / ROUNDING);
    },
    SUSPECTS_PER_BATCH,
  );
  suspects.sort((a, b) => b.severity - a.severity || b.month - a.month);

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
