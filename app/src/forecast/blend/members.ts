import type { Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import { meanOf } from '../numbers';
import { jumpLimitOf, withoutJump } from '../jumps';
import { driftOf, type Line, lineOf } from '../line';
import {
  type Adjusted,
  LEVEL_SMOOTHERS,
  type Projection,
  smoothingSteps,
  TREND_SMOOTHERS,
} from './smoothing';

/** What is left of a good or bad spell after a month. */
const SPELL_FADE = 0.92;

/** Only a line that is all but exact survives this power of its belief. */
const EXACT_POWER = 8;

const exactnessOf = ({ belief }: Line) => belief ** EXACT_POWER;

/** A trend that is learnt from recent months and dies away, unless it is exact. */
const dampedTrendSteps = (adjusted: Adjusted, line: Line) =>
  smoothingSteps(adjusted, TREND_SMOOTHERS, line.slope * exactnessOf(line));

/** Theta is exponential smoothing that drifts along the history's line. */
const thetaSteps = (adjusted: Adjusted, line: Line) =>
  smoothingSteps(adjusted, LEVEL_SMOOTHERS, driftOf(line));

/** Theta that takes the latest level for a spell, and returns to the year's. */
function* revertingThetaSteps(
  adjusted: Adjusted,
  line: Line,
): Steps<Projection> {
  const { values } = adjusted;
  const theta = yield* thetaSteps(adjusted, line);
  const months = Math.min(PERIOD, values.length);
  // The year's mean is brought up to date, so that a climb is not a spell.
  const yearLevel =
    meanOf(values, values.length - months) +
    (line.slope * line.straightness * (months - 1)) / 2;
  const spell = withoutJump(theta.level - yearLevel, jumpLimitOf(values));
  return {
    ...theta,
    ahead: theta.ahead.map(
      (value, step) => value - spell * (1 - SPELL_FADE ** (step + 1)),
    ),
  };
}

/**
 * Theta on logarithms, where a high month pulls the level less. Growth is not
 * compounded, or a few good months would run away within the horizon.
 */
function* logThetaSteps({ values, unseen }: Adjusted): Steps<Projection> {
  const logs = { values: values.map(Math.log), unseen: unseen.map(Math.log) };
  const line = lineOf(logs.values);
  yield;
  const theta = yield* thetaSteps(logs, line);
  const level = Math.exp(theta.level);
  return {
    level,
    ahead: theta.ahead.map(log =>
      log > theta.level ? level * (1 + log - theta.level) : Math.exp(log),
    ),
    fitted: theta.fitted.map(Math.exp),
  };
}

/** A fall slows as it goes: it keeps its percentage pace, not its units. */
const easeDecline = ({ level, ahead, fitted }: Projection): Projection => ({
  level,
  ahead: ahead.map(value =>
    value < level && level > 0 ? level * Math.exp(value / level - 1) : value,
  ),
  fitted,
});

/** Three views of a recent change: it goes on, it stays, or it passes. */
export function* memberSteps(adjusted: Adjusted): Steps<Projection[]> {
  const line = lineOf(adjusted.values);
  // Logarithms and easing would bend an exact line, and 0 has no logarithm.
  const exact = exactnessOf(line) > 0.5;
  const plain =
    exact || adjusted.values.includes(0) || adjusted.unseen.includes(0);
  const members = [
    yield* dampedTrendSteps(adjusted, line),
    yield* plain ? thetaSteps(adjusted, line) : logThetaSteps(adjusted),
    yield* revertingThetaSteps(adjusted, line),
  ];
  return exact ? members : members.map(easeDecline);
}
