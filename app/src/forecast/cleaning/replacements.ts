import { inBatches, type Steps } from '@monthcast/domain';
import type { History } from '../history';
import { outlierSteps } from './outliers';
import { type BaselineFit, baselineFitSteps, replacementAt } from './residuals';
import { hasIdleSeason, loneZerosOf, wouldBeIdle } from './zeros';

const MONTHS_PER_BATCH = 10;

/** Fitted values, by position in the history, earliest first. */
interface Replacements {
  outliers: Map<number, number>;
  baselines: Map<number, number>;
}

/** Takes the outliers out of `sales`, and returns them with the last fit. */
function* passSteps(
  history: History,
  sales: number[],
  loneZeros: readonly number[],
): Steps<{ fit: BaselineFit; flagged: number[] }> {
  const firstFit = yield* baselineFitSteps(sales);
  const first = new Set(
    yield* outlierSteps(history, sales, firstFit, loneZeros),
  );
  if (first.size === 0) {
    return { fit: firstFit, flagged: [] };
  }
  // A large outlier can hide a smaller one, and the shape of the season.
  const fit = yield* baselineFitSteps(sales);
  const zeros = loneZeros.filter(month => !first.has(month));
  const second = yield* outlierSteps(history, sales, fit, zeros);
  return { fit, flagged: [...first, ...second].sort((a, b) => a - b) };
}

function* fittedSteps(
  months: readonly number[],
  fittedAt: (month: number) => number,
): Steps<Map<number, number>> {
  const fitted = new Map<number, number>();
  yield* inBatches(
    months.length,
    at => fitted.set(months[at], fittedAt(months[at])),
    MONTHS_PER_BATCH,
  );
  return fitted;
}

/**
 * The fitted values of the outliers and of the tagged months. Outliers are kept
 * out of a tagged month's baseline even when they are not to be corrected.
 */
export function* replacementSteps(
  history: History,
  tagged: ReadonlySet<number>,
  outlierCorrection: boolean,
): Steps<Replacements> {
  const { actuals, intermittent } = history;
  const untagged = actuals.slice();
  tagged.forEach(month => {
    untagged[month] = null;
  });
  const wanted = outlierCorrection || tagged.size > 0;
  // With every month tagged, there is nothing to measure an event against.
  if (!wanted || untagged.every(actual => actual === null)) {
    return { outliers: new Map(), baselines: new Map() };
  }
  const sales = untagged.map(actual => actual ?? 0);
  const loneZeros = intermittent ? [] : loneZerosOf(untagged);
  const idleSeason = tagged.size > 0 && hasIdleSeason(untagged);
  yield;

  const { fit, flagged } = yield* passSteps(history, sales, loneZeros);
  const taggedMonths = [...actuals.keys()].filter(month => tagged.has(month));
  const fittedAt = (month: number) => replacementAt(sales, fit, month);
  return {
    outliers: yield* fittedSteps(outlierCorrection ? flagged : [], fittedAt),
    baselines: yield* fittedSteps(taggedMonths, month =>
      wouldBeIdle(untagged, month, { idleSeason, sold: actuals[month] !== 0 })
        ? 0
        : fittedAt(month),
    ),
  };
}
