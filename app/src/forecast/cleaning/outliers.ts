import { inBatches, type Steps } from '@monthcast/domain';
import { MIN_ACTUALS, MIN_SEASONAL_ACTUALS, ROUNDING } from '../constants';
import { meanOf } from '../numbers';
import { type Baseline, plainBaseline, seasonalBaseline } from './baseline';
import { type ExemptionName, exemptionOf } from './exemptions';
import { isLoneZero } from './zeros';
import type { Values } from './neighbours';
import { deviationOf, limitOf } from './scale';

const MONTHS_PER_BATCH = 60;
const SUSPECTS_PER_BATCH = 5;

interface Pass {
  baseline: Baseline;
  flagged: number[];
  exempt: Map<number, ExemptionName>;
}

function* deviationSteps(
  values: Values,
  baseline: Baseline,
  months: readonly number[],
): Steps<number[]> {
  const deviations: number[] = [];
  yield* inBatches(
    months.length,
    at =>
      deviations.push(
        deviationOf(values[months[at]], baseline(values, months[at])),
      ),
    MONTHS_PER_BATCH,
  );
  return deviations;
}

/** Chooses the baseline that fits better, and lists its suspects worst first. */
function* suspectSteps(values: Values, sales: number[], zeros: number[]) {
  const plain = yield* deviationSteps(values, plainBaseline, sales);
  const seasonal =
    values.length < MIN_SEASONAL_ACTUALS
      ? plain
      : yield* deviationSteps(values, seasonalBaseline, sales);
  const hasSeason = meanOf(seasonal) < meanOf(plain) - ROUNDING;
  const deviations = hasSeason ? seasonal : plain;
  const limit = limitOf(deviations);
  yield;
  // Of two Junes that disagree, the one far from its neighbours is the worse.
  // Rounding keeps equal suspects in the same order in any unit.
  const severityOf = (at: number) =>
    Math.round((deviations[at] + plain[at]) / ROUNDING);
  const suspects = sales
    .map((_, at) => at)
    .filter(at => deviations[at] > limit)
    .sort((a, b) => severityOf(b) - severityOf(a) || b - a)
    .map(at => sales[at])
    .concat(zeros);
  const baseline = hasSeason ? seasonalBaseline : plainBaseline;
  return { baseline, limit, suspects };
}

/**
 * Flags the months that are over the limit and have no exemption, and takes
 * them out of `values`. Each is fitted afresh without those flagged before it,
 * so that one spike does not get its neighbours or other years flagged.
 */
export function* outlierSteps(
  values: number[],
  typed: Values,
  intermittent: boolean,
): Steps<Pass> {
  const sales: number[] = [];
  const zeros: number[] = [];
  values.forEach((value, month) => {
    if (value > 0) {
      sales.push(month);
    } else if (!intermittent && isLoneZero(values, month)) {
      zeros.push(month);
    }
  });
  const { baseline, limit, suspects } = yield* suspectSteps(
    values,
    sales,
    zeros,
  );
  const pass: Pass = { baseline, flagged: [], exempt: new Map() };
  const judge = (month: number) => {
    const actual = values[month];
    const fitted = baseline(values, month);
    const salesLeft = sales.length - pass.flagged.length;
    if (salesLeft < MIN_ACTUALS || deviationOf(actual, fitted) <= limit) {
      return;
    }
    const suspect = { month, actual, fitted, limit, baseline, values, typed };
    const exemption = exemptionOf(suspect);
    if (exemption === null) {
      pass.flagged.push(month);
      values[month] = NaN;
    } else {
      pass.exempt.set(month, exemption);
    }
  };
  yield* inBatches(
    suspects.length,
    at => judge(suspects[at]),
    SUSPECTS_PER_BATCH,
  );
  return pass;
}
