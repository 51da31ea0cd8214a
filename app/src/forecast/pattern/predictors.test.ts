import { HYPOTHESES } from './hypotheses';
import { predictorsOf } from './predictors';

// The best prediction's error is uncorrelated with every change that it used.
it('has predictors that solve the normal equations', () => {
  for (const hypothesis of HYPOTHESES) {
    const { changeAt } = hypothesis;
    predictorsOf(hypothesis, 5);
    const { weights, variance } = predictorsOf(hypothesis, 30)[29];
    const errorCovarianceWith = other =>
      weights.reduce(
        (left, weight, at) => left - weight * changeAt(Math.abs(at - other)),
        changeAt(29 - other),
      );
    expect(
      Math.hypot(...weights.map((_, at) => errorCovarianceWith(at))),
    ).toBeCloseTo(0, 6);
    expect(errorCovarianceWith(29)).toBeCloseTo(variance, 6);
  }
});
