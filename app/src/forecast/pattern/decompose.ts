import { inBatches, type Steps } from '@monthcast/domain';
import { changesOf } from '../changes';
import { PERIOD, ROUNDING } from '../constants';
import { HYPOTHESES, type Hypothesis } from './hypotheses';
import { predictorsOf } from './predictors';

const HYPOTHESES_PER_BATCH = 10;

/** A hypothesis with less of the weight than this is not worth the time. */
const NEGLIGIBLE_SHARE = 0.003;

interface Fit {
  hypothesis: Hypothesis;
  /** Each change's prediction error, over that error's variance. */
  errors: number[];
  /** The logarithm of prior × likelihood, with the noise's size estimated. */
  logWeight: number;
}

const fitOf = (hypothesis: Hypothesis, changes: readonly number[]): Fit => {
  const count = changes.length;
  const predictors = predictorsOf(hypothesis, count);
  const errors: number[] = [];
  let squares = ROUNDING;
  let determinant = 1;
  for (let at = 0; at < count; at++) {
    const { weights, variance } = predictors[at];
    let error = changes[at];
    for (let before = 0; before < at; before++) {
      error -= weights[before] * changes[before];
    }
    errors.push(error / variance);
    squares += (error * error) / variance;
    determinant *= variance;
  }
  const deviance = count * Math.log(squares) + Math.log(determinant);
  return {
    hypothesis,
    errors,
    logWeight: Math.log(hypothesis.prior) - deviance / 2,
  };
};

/** How much of each month is noise, if the hypothesis is true. */
const noiseOf = ({ hypothesis, errors }: Fit): number[] => {
  const count = errors.length;
  const predictors = predictorsOf(hypothesis, count);
  const solved = errors.concat(0);
  for (let at = 1; at < count; at++) {
    const { weights } = predictors[at];
    const error = errors[at];
    for (let before = 0; before < at; before++) {
      solved[before] -= weights[before] * error;
    }
  }
  const noise = [-solved[0]];
  for (let month = 1; month <= count; month++) {
    noise.push(solved[month - 1] - solved[month]);
  }
  return noise;
};

export interface Decomposition {
  /** What the season adds in each of the first twelve months. */
  season: number[];
  /** For every month, the part of its effect that no other month supports. */
  selfMade: number[];
  /** How likely it is that there is a season, from 0 to 1. */
  confidence: number;
}

const addTo = (sum: Decomposition, fit: Fit, share: number) => {
  const { season, selfMade } = sum;
  const { seasonAt, monthly, cycle } = fit.hypothesis;
  const noise = noiseOf(fit);
  const period = PERIOD;
  const byMonth = new Array<number>(period).fill(0);
  for (let month = 0, last = noise.length - 1; month <= last; month++) {
    const others = Math.floor((last - (month % cycle)) / cycle);
    const amount = share * noise[month];
    byMonth[month % period] += amount;
    selfMade[month] += (amount * monthly) / (1 + others * monthly);
  }
  for (let lag = 0; lag < period; lag++) {
    const covariance = seasonAt(lag);
    for (let month = 0; month < period; month++) {
      season[month] += covariance * byMonth[(month + lag) % period];
    }
  }
};

/**
 * The season of a structural time series model, averaged over the hypotheses by
 * how well each explains the months. Thin evidence thus gives a shallow season.
 */
export function* decomposeSteps(
  values: readonly number[],
): Steps<Decomposition> {
  const changes = changesOf(values);
  const fits: Fit[] = [];
  yield* inBatches(
    HYPOTHESES.length,
    at => fits.push(fitOf(HYPOTHESES[at], changes)),
    HYPOTHESES_PER_BATCH,
  );
  const best = Math.max(...fits.map(({ logWeight }) => logWeight));
  const weights = fits.map(({ logWeight }) => Math.exp(logWeight - best));
  const total = weights.reduce((sum, weight) => sum + weight);
  const sum = {
    season: new Array<number>(PERIOD).fill(0),
    selfMade: values.map(() => 0),
    confidence: 0,
  };
  fits.forEach((fit, at) => {
    const share = fit.hypothesis.monthly > 0 ? weights[at] / total : 0;
    sum.confidence += share;
    if (share > NEGLIGIBLE_SHARE) {
      addTo(sum, fit, share);
    }
  });
  return sum;
}
