import type { Hypothesis } from './hypotheses';

/** The best prediction of one monthly change from all those before it. */
export interface Predictor {
  /** One for each earlier change, oldest first. */
  weights: readonly number[];
  /** Of the prediction's error. */
  variance: number;
}

/** One step of the Durbin–Levinson recursion. */
const nextPredictor = (
  { weights, variance }: Predictor,
  covariances: readonly number[],
): Predictor => {
  const count = weights.length;
  let unexplained = covariances[count + 1];
  for (let at = 0; at < count; at++) {
    unexplained -= weights[at] * covariances[at + 1];
  }
  const oldest = unexplained / variance;
  const next = [oldest];
  for (let at = 0; at < count; at++) {
    next.push(weights[at] - oldest * weights[count - 1 - at]);
  }
  return { weights: next, variance: variance * (1 - oldest * oldest) };
};

/** Predictors do not depend on the data, so every series shares them. */
const known = new Map<Hypothesis, Predictor[]>();

/** The predictors of at least the first `count` changes. */
export const predictorsOf = (
  hypothesis: Hypothesis,
  count: number,
): readonly Predictor[] => {
  const { changeAt } = hypothesis;
  const predictors = known.get(hypothesis) ?? [
    { weights: [], variance: changeAt(0) },
  ];
  if (predictors.length < count) {
    const covariances = Array.from({ length: count }, (_, lag) =>
      changeAt(lag),
    );
    for (let at = predictors.length; at < count; at++) {
      predictors.push(nextPredictor(predictors[at - 1], covariances));
    }
    known.set(hypothesis, predictors);
  }
  return predictors;
};
