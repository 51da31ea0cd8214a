import type { Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import { meanOf } from '../numbers';
import { jumpLimitOf, withoutJump, withoutJumps } from './jumps';
import { driftOf, type Line, lineOf } from './line';
import {
  type Adjusted,
  LEVEL_SMOOTHERS,
  type Projection,
  smoothingSteps,
  TREND_SMOOTHERS,
} from './smoothing';

/** The share of a deviation from the year's level that is left after a month. */
const DEVIATION_DECAY = 0.92;

/** Credibility to this power is near 0 unless the line is almost exact. */
const EXACT_POWER = 8;

const exactnessOf = ({ credibility }: Line) => credibility ** EXACT_POWER;

/** A trend that is learnt from recent months and dies away, unless it is exact. */
const dampedTrendSteps = (adjusted: Adjusted, line: Line) =>
  smoothingSteps(adjusted, TREND_SMOOTHERS, line.slope * exactnessOf(line));

/** Theta is exponential smoothing that drifts along the history's line. */
const thetaSteps = (adjusted: Adjusted, line: Line) =>
  smoothingSteps(adjusted, LEVEL_SMOOTHERS, driftOf(line));

/** Theta that reverts from the latest level to the last year's mean level. */
function* revertingThetaSteps(
  adjusted: Adjusted,
  line: Line,
): Steps<Projection> {
  const { values } = adjusted;
  const theta = yield* thetaSteps(adjusted, line);
  const months = Math.min(PERIOD, values.length);
  // The mean is moved along the trend, so that steady growth is not reverted.
  const yearLevel =
    meanOf(values, values.length - months) +
    (line.slope * line.rSquared * (months - 1)) / 2;
  const deviation = withoutJump(theta.level - yearLevel, jumpLimitOf(values));
  return {
    ...theta,
    ahead: theta.ahead.map(
      (value, step) => value - deviation * (1 - DEVIATION_DECAY ** (step + 1)),
    ),
  };
}

/**
 * Theta on logarithms, where a high month pulls the level less. Growth is not
 * compounded, or a few good months would run away within the horizon.
 */
function* logThetaSteps({ values, unseen }: Adjusted): Steps<Projection> {
  const logs = { values: values.map(Math.log), unseen: unseen.map(Math.log) };
  const line = lineOf(withoutJumps(logs.values));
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
export const easeDecline = ({
  level,
  ahead,
  fitted,
}: Projection): Projection => ({
  level,
  ahead: ahead.map(value =>
    value < level && level > 0 ? level * Math.exp(value / level - 1) : value,
  ),
  fitted,
});

/** Three views of a recent change: it goes on, it stays, or it passes. */
export function* memberSteps(adjusted: Adjusted): Steps<Projection[]> {
  const line = lineOf(withoutJumps(adjusted.values));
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
