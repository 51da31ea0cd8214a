import { inBatches, type Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import { DAMPING, HYPOTHESES, type Hypothesis } from './hypotheses';

const covarianceAt = ({ level, slope, season }: Hypothesis, lag: number) =>
  ([2 + level, -1][lag] ?? 0) +
  slope * DAMPING ** lag +
  2 * season[lag % PERIOD] -
  season[(lag + 1) % PERIOD] -
  season[(lag + PERIOD - 1) % PERIOD];

const solve = (hypothesis: Hypothesis, changes: readonly number[]) => {
  const covariances = changes.map((_, lag) => covarianceAt(hypothesis, lag));
  const solved = changes.map(() => 0);
  let row: number[] = [];
  let variance = covariances[0];
  let squares = 0;
  let logDeterminant = 0;
  changes.forEach((change, at) => {
    const error = row.reduce((left, w, j) => left - w * changes[j], change);
    squares += (error * error) / variance;
    logDeterminant += Math.log(variance);
    solved[at] += error / variance;
    row.forEach((w, j) => (solved[j] -= (w * error) / variance));
    const partial =
      row.reduce(
        (left, w, j) => left - w * covariances[j + 1],
        covariances[at + 1],
      ) / variance;
    const before = row;
    row = [partial, ...before.map((w, j) => w - partial * before[at - 1 - j])];
    variance *= 1 - partial * partial;
  });
  const logLikelihood =
    -(changes.length * Math.log(squares + 1e-18) + logDeterminant) / 2;
  return { solved, logLikelihood };
};

/** The season of these logarithms, for each of their first twelve months. */
export function* decomposeSteps(logs: readonly number[]): Steps<{
  season: number[];
  seasonOdds: number;
}> {
  const changes = logs.slice(1).map((log, before) => log - logs[before]);
  const fits: ReturnType<typeof solve>[] = [];
  yield* inBatches(
    HYPOTHESES.length,
    at => fits.push(solve(HYPOTHESES[at], changes)),
    5,
  );
  const best = Math.max(...fits.map(fit => fit.logLikelihood));
  const weights = fits.map(
    (fit, at) => HYPOTHESES[at].prior * Math.exp(fit.logLikelihood - best),
  );
  const total = weights.reduce((sum, weight) => sum + weight);
  const season = new Array<number>(PERIOD).fill(0);
  let plain = 0;
  fits.forEach(({ solved }, at) => {
    const covariance = HYPOTHESES[at].season;
    plain += covariance[0] === 0 ? weights[at] : 0;
    solved.forEach((amount, month) =>
      season.forEach((_, other) => {
        const lag = month + PERIOD - other;
        season[other] +=
          (weights[at] / total) *
          amount *
          (covariance[(lag + 1) % PERIOD] - covariance[lag % PERIOD]);
      }),
    );
  });
  return { season, seasonOdds: (total - plain) / plain };
}
