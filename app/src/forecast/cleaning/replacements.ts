import type { History } from '../history';
import { inSlices } from '../steps';
import type { Steps } from '../types';
import { baselineAt } from './baseline';
import { outlierSteps } from './outliers';
import { baselineFitSteps } from './residuals';
import { hasIdleSeason, isLoneZero, wouldBeIdle } from './zeros';

/** A large outlier can hide a smaller one, and the shape of the season. */
const PASSES = 2;
const EVENTS_PER_SLICE = 100;

/** Fitted values, by position in the history. */
interface Replacements {
  outliers: Map<number, number>;
  baselines: Map<number, number>;
}

/** Finds the outliers, and the baseline of each of them and of tagged months. */
export function* replacementSteps(
  history: History,
  tagged: ReadonlySet<number>,
  outlierCorrection: boolean,
): Steps<Replacements> {
  const found: Replacements = { outliers: new Map(), baselines: new Map() };
  if (!outlierCorrection && tagged.size === 0) {
    return found;
  }
  const { actuals, intermittent } = history;
  const untagged = actuals.slice();
  tagged.forEach(month => {
    untagged[month] = null;
  });
  const sales = untagged.map(actual => actual ?? 0);
  const loneZeros: number[] = [];
  for (let month = 0; month < sales.length && !intermittent; month++) {
    if (isLoneZero(untagged, month)) {
      loneZeros.push(month);
    }
  }
  yield;

  let fit = yield* baselineFitSteps(sales);
  const outliers = new Set<number>();
  for (let pass = 1; outlierCorrection && pass <= PASSES; pass++) {
    const zeros = loneZeros.filter(month => !outliers.has(month));
    const flagged = yield* outlierSteps(history, sales, fit, zeros);
    flagged.forEach(month => outliers.add(month));
    if (flagged.length === 0 || pass === PASSES) {
      break;
    }
    fit = yield* baselineFitSteps(sales);
  }
  const { shape } = fit;
  outliers.forEach(month => {
    found.outliers.set(month, baselineAt(sales, shape, month));
  });

  // With every month tagged, there is nothing to measure an event against.
  if (tagged.size > 0 && untagged.some(actual => actual !== null)) {
    const idleSeason = hasIdleSeason(untagged);
    const months = [...tagged];
    yield* inSlices(months.length, EVENTS_PER_SLICE, (from, to) => {
      for (const month of months.slice(from, to)) {
        const sold = actuals[month] !== 0;
        const idle = wouldBeIdle(untagged, month, { idleSeason, sold });
        found.baselines.set(month, idle ? 0 : baselineAt(sales, shape, month));
      }
    });
  }
  return found;
}
