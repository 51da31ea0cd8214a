import { inBatches, type Steps } from '@monthcast/domain';
import {
  MIN_ACTUALS,
  MIN_SEASONAL_ACTUALS,
  PERIOD,
  ROUNDING,
} from '../constants';
import { meanOf } from '../numbers';
import { type Baseline, plainBaseline, seasonalBaseline } from './baseline';
import { type ExemptionName, exemptionOf } from './exemptions';
import { isLoneZero } from './zeros';
import type { Values } from './neighbours';
import { deviationOf, limitOf } from './scale';

/** Older sales cost time, and say little of whether there is a season today. */
const RECENT_SALES = 10 * PERIOD;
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

/** The baseline that fits the recent sales better, and every sale's deviation. */
function* baselineSteps(values: Values, sales: readonly number[]) {
  const recent = sales.slice(-RECENT_SALES);
  const plain = yield* deviationSteps(values, plainBaseline, recent);
  const seasonal =
    values.length < MIN_SEASONAL_ACTUALS
      ? plain
      : yield* deviationSteps(values, seasonalBaseline, recent);
  const hasSeason = meanOf(seasonal) < meanOf(plain) - ROUNDING;
  const baseline = hasSeason ? seasonalBaseline : plainBaseline;
  const older = yield* deviationSteps(
    values,
    baseline,
    sales.slice(0, -RECENT_SALES),
  );
  return { baseline, deviations: older.concat(hasSeason ? seasonal : plain) };
}

/** The months that are over the limit, worst first. */
function* suspectSteps(values: Values, sales: number[], zeros: number[]) {
  const { baseline, deviations } = yield* baselineSteps(values, sales);
  const limit = limitOf(deviations);
  yield;
  const months = sales.filter((_, at) => deviations[at] > limit);
  const plain = yield* deviationSteps(values, plainBaseline, months);
  // Of two Junes that disagree, the one far from its neighbours is the worse.
  // Rounding keeps equal suspects in the same order in any unit.
  const suspects = deviations
    .filter(deviation => deviation > limit)
    .map((deviation, at) => ({
      month: months[at],
      severity: Math.round((deviation + plain[at]) / ROUNDING),
    }))
    .sort((a, b) => b.severity - a.severity || b.month - a.month)
    .map(({ month }) => month)
    .concat(zeros);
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
