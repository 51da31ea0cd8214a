import { replacementSteps } from '../cleaning/replacements';
import { deviationOf, FIVEFOLD } from '../cleaning/scale';
import { PERIOD } from '../constants';
import type { History } from '../history';
import { QUIET_FACTOR } from '../withoutSeason';
import { factorsFrom } from './apply';
import type { Factors, Pattern } from './types';

type Arguments = [
  history: History,
  tagged: ReadonlySet<number>,
  correct: boolean,
];

/** A month seen once, such as a first December, may be the pattern itself. */
function* ownSteps(...[history, ...rest]: Arguments) {
  const { actuals } = history;
  const found = yield* replacementSteps(history, ...rest);
  const mayBePattern = ([month, fitted]: [number, number]) =>
    (actuals[month - PERIOD] ?? actuals[month + PERIOD] ?? null) === null &&
    deviationOf(actuals[month] ?? 0, fitted) <= FIVEFOLD;
  const outliers = [...found.outliers].filter(entry => !mayBePattern(entry));
  return { ...found, outliers: new Map(outliers) };
}

/** Months are judged without the pattern, and its idle months not at all. */
function* borrowedSteps(pattern: Factors, ...[history, ...rest]: Arguments) {
  const factors = factorsFrom(history.start, history.actuals.length, pattern);
  const actuals = history.actuals.map((actual, month) =>
    actual === null || factors[month] < QUIET_FACTOR
      ? null
      : actual / factors[month],
  );
  const found = yield* replacementSteps({ ...history, actuals }, ...rest);
  const inSeason = (fitted: Map<number, number>) =>
    new Map([...fitted].map(([at, value]) => [at, value * factors[at]]));
  return {
    // Their reasons hold of the divided values, which the user never sees.
    exempt: new Map(),
    outliers: inSeason(found.outliers),
    baselines: inSeason(found.baselines),
  };
}

/** The outliers and baselines of a history, in the light of its pattern. */
export const patternReplacementSteps = (
  pattern: Pattern | undefined,
  ...rest: Arguments
): ReturnType<typeof replacementSteps> => {
  if (pattern === undefined) {
    return replacementSteps(...rest);
  }
  return pattern === 'own'
    ? ownSteps(...rest)
    : borrowedSteps(pattern, ...rest);
};
