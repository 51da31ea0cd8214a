import { ROUNDING } from '../constants';
import { meanOf, roundingErrorOf } from '../numbers';
import type { BlendOffer, Lean, TrackMonth, TrackScore } from './types';

/** A bias under this share of the average miss is chance. */
const CHANCE_SHARE = 0.5 + ROUNDING;

/** A bias under this share of the mean actual is slight. */
const SLIGHT_SHARE = 0.05 - ROUNDING;

/** Blend is clearly better when it takes this share off the average miss... */
const CLEAR_GAIN = 0.15 + ROUNDING;

/** ...and the gain is at least this share of the mean actual. */
const VISIBLE_GAIN = 0.005 + ROUNDING;

export const isScored = ({ setAside }: Pick<TrackMonth, 'setAside'>): boolean =>
  setAside === null;

const scoredActualsOf = (months: readonly TrackMonth[]) =>
  months.filter(isScored).map(({ actual }) => actual);

export const leanOf = (
  bias: number,
  miss: number,
  meanActual: number,
): Lean => {
  if (Math.abs(bias) <= CHANCE_SHARE * miss) {
    return 'even';
  }
  if (Math.abs(bias) < SLIGHT_SHARE * meanActual) {
    return bias < 0 ? 'slightlyLow' : 'slightlyHigh';
  }
  return bias < 0 ? 'low' : 'high';
};

export const scoreOf = (months: TrackMonth[]): TrackScore => {
  const actuals = scoredActualsOf(months);
  const rounding = roundingErrorOf(actuals);
  const errors = months
    .filter(isScored)
    .map(({ actual, forecast }) => forecast - actual)
    .map(error => (Math.abs(error) > rounding ? error : 0));
  const meanActual = meanOf(actuals);
  const inPercent = (amount: number) =>
    actuals.includes(0) ? null : (100 * amount) / meanActual;
  const miss = meanOf(errors.map(Math.abs));
  const bias = meanOf(errors);
  return {
    months,
    miss,
    missPct: inPercent(miss),
    bias,
    biasPct: inPercent(bias),
    lean: leanOf(bias, miss, meanActual),
  };
};

export const blendOfferOf = (
  current: TrackScore,
  blend: TrackScore,
): BlendOffer | null => {
  const needed = Math.max(
    CLEAR_GAIN * current.miss,
    VISIBLE_GAIN * meanOf(scoredActualsOf(current.months)),
  );
  return current.miss - blend.miss > needed
    ? {
        current: { miss: current.miss, missPct: current.missPct },
        blend: { miss: blend.miss, missPct: blend.missPct },
      }
    : null;
};
