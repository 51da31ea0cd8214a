import { inBatches, type Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import type { History } from '../history';
import { medianOf } from '../numbers';
import { ceilingAt, seasonalBaseline } from './baseline';
import type { ExemptionName } from './exemptions';
import {
  isBesideZero,
  neighboursOf,
  otherYearsOf,
  type Values,
} from './neighbours';
import { outlierSteps } from './outliers';
import { deviationOf, TWOFOLD } from './scale';
import { hasIdleSeason, isIdleMonth } from './zeros';

const MONTHS_PER_BATCH = 10;

/** Each is by position in the history, earliest first. */
interface Replacements {
  /** The fitted values of the flagged months. */
  outliers: Map<number, number>;
  /** The fitted values of the tagged months. */
  baselines: Map<number, number>;
  /** The months that look like outliers, and why each was kept. */
  exempt: Map<number, ExemptionName>;
}

/** Leaves out the months for which `resultAt` gives undefined. */
function* byMonthSteps<Result>(
  months: Iterable<number>,
  resultAt: (month: number) => Result | undefined,
): Steps<Map<number, Result>> {
  const sorted = [...months].sort((a, b) => a - b);
  const results = new Map<number, Result>();
  const visit = (at: number) => {
    const result = resultAt(sorted[at]);
    if (result !== undefined) {
      results.set(sorted[at], result);
    }
  };
  yield* inBatches(sorted.length, visit, MONTHS_PER_BATCH);
  return results;
}

/** Over twofold from a sale beside it, and from the median of its year. */
const standsOut = (values: Values, month: number) => {
  const salesAround = (count: number) =>
    neighboursOf(values, month, count).map(at => values[at]);
  const isFar = (sale: number) => deviationOf(values[month], sale) > TWOFOLD;
  return salesAround(1).some(isFar) && isFar(medianOf(salesAround(PERIOD / 2)));
};

/**
 * The fitted values of the outliers and of the tagged months. Outliers are kept
 * out of a tagged month's baseline even when they are not to be corrected.
 */
export function* replacementSteps(
  { actuals, intermittent }: Pick<History, 'actuals' | 'intermittent'>,
  tagged: ReadonlySet<number>,
  outlierCorrection: boolean,
): Steps<Replacements> {
  const typed = actuals.map(actual => actual ?? NaN);
  const values = typed.slice();
  tagged.forEach(month => {
    values[month] = NaN;
  });
  // With every month tagged, there is nothing to measure an event against.
  if (!(outlierCorrection || tagged.size > 0) || values.every(Number.isNaN)) {
    return { outliers: new Map(), baselines: new Map(), exempt: new Map() };
  }
  const idleSeason = tagged.size > 0 && hasIdleSeason(values);
  yield;

  // A large outlier can hide a smaller one, or the season, until a second pass.
  const first = yield* outlierSteps(values, typed, intermittent);
  const { baseline, flagged, exempt } =
    first.flagged.length > 0
      ? yield* outlierSteps(values, typed, intermittent)
      : first;

  // With a yearly peak taken out, the rest may seem to have no season.
  const isYearly = (month: number) =>
    exempt.get(month) === 'seasonal' || exempt.get(month) === 'noOtherYear';
  const fittedAt = (month: number) =>
    Math.min(
      ceilingAt(values, month),
      otherYearsOf(values, month).some(isYearly)
        ? seasonalBaseline(values, month)
        : baseline(values, month),
    );
  // Among scattered zeros, a tagged sale is measured against the other sales.
  const wouldBeZero = (month: number) =>
    idleSeason
      ? isIdleMonth(values, month)
      : typed[month] === 0 && isBesideZero(values, month);

  const corrected = outlierCorrection ? first.flagged.concat(flagged) : [];
  const kept = outlierCorrection ? exempt.keys() : [];
  return {
    outliers: yield* byMonthSteps(corrected, fittedAt),
    baselines: yield* byMonthSteps(tagged, month =>
      wouldBeZero(month) ? 0 : fittedAt(month),
    ),
    exempt: yield* byMonthSteps(kept, month =>
      standsOut(values, month) ? exempt.get(month) : undefined,
    ),
  };
}
