import { MIN_SEASONAL_ACTUALS, PERIOD, ROUNDING } from '../constants';
import {
  type Baseline,
  plainBaseline,
  seasonalBaseline,
  seasonalEstimateOf,
} from './baseline';
import {
  isBesideZero,
  neighboursOf,
  otherYearsOf,
  type Values,
} from './neighbours';
import { deviationOf, FOURFOLD, HALF_AGAIN, TWOFOLD } from './scale';

/** A month whose actual is further from its fitted value than the limit. */
interface Suspect {
  month: number;
  actual: number;
  fitted: number;
  limit: number;
  baseline: Baseline;
  values: Values;
  /** The values with the tagged and flagged months still in them. */
  typed: Values;
}

const SIDES = [-1, 1];
/** More than the two jumps, up and down, that a second typing slip makes. */
const LUMPY_JUMPS = 3;
/** A trend's next step may be this many times its last. */
const STEEPENING = 2;

/** Within the limit of an estimate, or nearer to it than either is to fitted. */
const agrees = ({ actual, fitted, limit }: Suspect, estimate: number) => {
  const toFitted = Math.min(
    deviationOf(actual, fitted),
    deviationOf(estimate, fitted),
  );
  const tolerance = Math.min(Math.max(limit, toFitted - ROUNDING), HALF_AGAIN);
  return deviationOf(actual, estimate) <= tolerance;
};

const isBetween = (value: number, one: number, other: number) =>
  (one / value - 1) * (other / value - 1) < ROUNDING;

/** Estimates from the two nearest sales before (−1) or after (+1) the month. */
const estimatesOf = ({ values, month, baseline }: Suspect, side: number) =>
  neighboursOf(values, month, 2)
    .filter(other => Math.sign(other - month) === side)
    .map(
      other =>
        (baseline === seasonalBaseline &&
          seasonalEstimateOf(values, month, other)) ||
        values[other],
    );

/** Elsewhere too, sales jump over fourfold to or from about this size. */
const isLumpyDemand = ({ values, month, actual }: Suspect) => {
  const months = neighboursOf(values, month, 2 * PERIOD).sort((a, b) => a - b);
  const isAlike = (sale: number) => deviationOf(actual, sale) <= FOURFOLD;
  const jumps = months.filter((other, at) => {
    const from = values[other];
    const to = values[months[at + 1]];
    return deviationOf(from, to) > FOURFOLD && (isAlike(from) || isAlike(to));
  });
  // Counted by calendar month, so that a yearly peak counts once.
  return new Set(jumps.map(other => other % PERIOD)).size >= LUMPY_JUMPS;
};

/** The nearest sale on one side agrees with it. */
const isLevelShift = (suspect: Suspect) =>
  SIDES.some(side => agrees(suspect, estimatesOf(suspect, side)[0]));

/** It lies between its neighbours or, at an end, continues their last step. */
const isTrend = (suspect: Suspect) => {
  const { actual } = suspect;
  const [before, after] = SIDES.map(side => estimatesOf(suspect, side));
  if (before.length > 0 && after.length > 0) {
    return isBetween(actual, before[0], after[0]);
  }
  const [near, far] = before.concat(after);
  // No percentage fall reaches 0, so a zero is judged by the step's amount.
  if (actual === 0) {
    return STEEPENING * (far / near - 1) > 1 - ROUNDING;
  }
  const steepest = near * (near / far) ** STEEPENING;
  // Squared, one steep step would excuse a tenfold typing slip.
  const leaps = actual > near && deviationOf(actual, near) > FOURFOLD;
  return (
    !leaps && (isBetween(actual, near, steepest) || agrees(suspect, steepest))
  );
};

/** The month stood as far above or below its neighbours in a nearby year. */
const isSeasonal = (suspect: Suspect) => {
  const { values, month } = suspect;
  const level = plainBaseline(values, month);
  return otherYearsOf(values, month)
    .map(other => values[other] / plainBaseline(values, other))
    .some(index => agrees({ ...suspect, fitted: level }, level * index));
};

/** A scattered order, or a month in which selling starts or stops. */
const isOrdinaryBesideZero = ({ values, month, actual, fitted }: Suspect) =>
  isBesideZero(values, month) && deviationOf(actual, fitted) <= FOURFOLD;

/** It may be a yearly peak whose other years were flagged or tagged. */
const hasNoOtherYear = ({ values, typed, month, actual, fitted }: Suspect) =>
  otherYearsOf(values, month).length === 0 &&
  otherYearsOf(typed, month).length > 0 &&
  deviationOf(actual, fitted) <= FOURFOLD;

/** Until every month has been seen twice, an end may be a season's turn. */
const endsShortHistory = ({ values, month, actual }: Suspect) => {
  const neighbours = neighboursOf(values, month, 1);
  return (
    values.length < MIN_SEASONAL_ACTUALS &&
    neighbours.length === 1 &&
    deviationOf(actual, values[neighbours[0]]) <= TWOFOLD
  );
};

/** A median smooths away some things that are real. The first match is named. */
const EXEMPTIONS = [
  { name: 'lumpyDemand', test: isLumpyDemand },
  { name: 'besideZero', test: isOrdinaryBesideZero },
  { name: 'levelShift', test: isLevelShift },
  { name: 'seasonal', test: isSeasonal },
  { name: 'trend', test: isTrend },
  { name: 'noOtherYear', test: hasNoOtherYear },
  { name: 'shortHistory', test: endsShortHistory },
] as const;

export type ExemptionName = (typeof EXEMPTIONS)[number]['name'];

export const exemptionOf = (suspect: Suspect): ExemptionName | null =>
  EXEMPTIONS.find(({ test }) => test(suspect))?.name ?? null;
