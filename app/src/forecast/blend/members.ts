import { PERIOD } from '../constants';
import { meanOf } from '../numbers';
import type { Steps } from '../types';
import { driftOf, jumpLimitOf, withoutJump } from './drift';
import {
  type Adjusted,
  LEVEL_SMOOTHERS,
  type Projection,
  smoothingSteps,
  TREND_SMOOTHERS,
} from './smoothing';

/** What is left of a good or bad spell after a month. */
const SPELL_FADE = 0.92;

/** Theta that takes the latest level for a spell, and returns to the year's. */
function* revertingThetaSteps(adjusted: Adjusted): Steps<Projection> {
  const { values } = adjusted;
  const drift = driftOf(values);
  const theta = yield* smoothingSteps(adjusted, LEVEL_SMOOTHERS, drift);
  const months = Math.min(PERIOD, values.length);
  const yearLevel =
    meanOf(values, values.length - months) + (drift * (months - 1)) / 2;
  const spell = withoutJump(theta.level - yearLevel, jumpLimitOf(values));
  return {
    ...theta,
    ahead: theta.ahead.map(
      (value, step) => value - spell * (1 - SPELL_FADE ** (step + 1)),
    ),
  };
}

/**
 * Theta on logarithms, where growth compounds and a decline flattens out. As in
 * the classic method, half of the drift is carried on. A zero has no logarithm,
 * so a history with one is smoothed as it stands.
 */
function* growthThetaSteps(adjusted: Adjusted): Steps<Projection> {
  const theta = (series: Adjusted) =>
    smoothingSteps(series, LEVEL_SMOOTHERS, driftOf(series.values) / 2);
  const { values, unseen } = adjusted;
  if (values.includes(0) || unseen.includes(0)) {
    return yield* theta(adjusted);
  }
  const { level, ahead, fitted } = yield* theta({
    values: values.map(Math.log),
    unseen: unseen.map(Math.log),
  });
  return {
    level: Math.exp(level),
    ahead: ahead.map(Math.exp),
    fitted: fitted.map(Math.exp),
  };
}

/** Three views of a recent change: it goes on, it stays, or it passes. */
export function* memberSteps(adjusted: Adjusted): Steps<Projection[]> {
  return [
    yield* smoothingSteps(adjusted, TREND_SMOOTHERS, 0),
    yield* growthThetaSteps(adjusted),
    yield* revertingThetaSteps(adjusted),
  ];
}
