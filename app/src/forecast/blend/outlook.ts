import { movementOf } from '../changes';
import { PERIOD, ROUNDING } from '../constants';
import { meanOf, middleOf, roundingErrorOf } from '../numbers';
import { withoutJumps } from './jumps';
import { gapBetween, LASTING_MONTHS, levelShiftOf } from './levelShift';
import { type Line, lineOf } from './line';

/** At this length, the trust in a line's latest level is its R². */
const TRUSTED_MONTHS = 20;

/** Trust grows from none to full as this share of all movement goes one way. */
const ONE_WAY = { from: 0.5, to: 0.85 };

/** A slope counts up to this many times the slope of the last few months. */
const RECENT = { months: 5, margin: 1.5 };

/** Fewer months than this often line up by chance, so they must be straighter. */
const FEW = { months: 8, power: 6 };

/** A straight line or, where it fits better, today's pace of compound growth. */
const trendOf = (values: readonly number[]): Line => {
  const line = lineOf(values);
  const growth =
    line.slope > 0 && !values.includes(0) ? lineOf(values.map(Math.log)) : line;
  const compounds = growth.rSquared > line.rSquared + ROUNDING;
  const { rSquared, credibility } = compounds ? growth : line;
  const slope = compounds
    ? growth.slope * meanOf(values.slice(-LASTING_MONTHS))
    : line.slope;
  const recent = RECENT.margin * lineOf(values.slice(-RECENT.months)).slope;
  return { slope: middleOf(0, slope, recent), rSquared, credibility };
};

/** How plainly the history has gone one way, from 0 to 1. */
const trustOf = (values: readonly number[], { rSquared }: Line): number => {
  const count = values.length;
  const oneWay =
    Math.abs(values[count - 1] - values[0]) / (movementOf(values) || 1);
  return middleOf(
    rSquared ** (TRUSTED_MONTHS / count),
    (oneWay - ONE_WAY.from) / (ONE_WAY.to - ONE_WAY.from),
    1,
  );
};

/**
 * The mean of the last year. If the last three months have left the range of a
 * whole earlier year, which no season explains, it is that year's mean times
 * their growth since then.
 */
const yearLevelOf = (values: readonly number[]): number => {
  const then = meanOf(values.slice(-PERIOD - LASTING_MONTHS, -PERIOD));
  if (values.length >= PERIOD + LASTING_MONTHS && then > 0) {
    const year = values.slice(0, PERIOD);
    const latest = values.slice(-LASTING_MONTHS);
    if (gapBetween(year, latest) > roundingErrorOf(year)) {
      const now = meanOf(latest);
      return middleOf(meanOf(year), (meanOf(year) * now) / then, now);
    }
  }
  return meanOf(values.slice(-PERIOD));
};

/**
 * A recent rise or fall may be a season that is yet to turn. So the level moves
 * from the year's toward the nearest of the last three months, and only as far
 * as the whole history has gone one way.
 */
const levelOf = (values: readonly number[], trend: Line): number => {
  const year = yearLevelOf(values);
  const pace = trend.slope * trend.rSquared;
  const latest = values
    .slice(-LASTING_MONTHS)
    .map((value, at) => value + (LASTING_MONTHS - 1 - at) * pace);
  const nearest = middleOf(Math.min(...latest), year, Math.max(...latest));
  const move = trustOf(values, trend) * (nearest - year);
  // Months that are no different from a year ago have only come round again.
  const paired = Math.min(LASTING_MONTHS, values.length - PERIOD);
  const sinceLastYear =
    paired > 0
      ? meanOf(values.slice(-paired)) -
        meanOf(values.slice(-PERIOD - paired, -PERIOD))
      : move;
  return year + middleOf(0, move, sinceLastYear);
};

interface Outlook {
  level: number;
  /** Next month's change. */
  drift: number;
  /** What is left of the drift after each month: less, the shorter its run. */
  damping: number;
}

/**
 * Where a history with under two years since any level shift is heading. Only
 * `typed` of its months are evidence: a corrected or filled month lies on the
 * line because it was put there.
 */
export const outlookOf = (
  history: readonly number[],
  typed: number,
): Outlook => {
  const shift = levelShiftOf(history);
  const values = history.slice(shift);
  const months = Math.min(typed, values.length);
  if (months < LASTING_MONTHS) {
    return { level: meanOf(values), drift: 0, damping: 1 };
  }
  const trend = trendOf(values);
  // A few months after a shift may line up by chance, so earlier ones must too.
  const { credibility } = shift > 0 ? lineOf(withoutJumps(history)) : trend;
  const strictness = Math.max(1, (FEW.months / months) ** FEW.power);
  const exact = trend.rSquared > 1 - ROUNDING;
  return {
    level: levelOf(values, trend),
    drift: trend.slope * Math.min(credibility, trend.credibility) ** strictness,
    damping: exact ? 1 : 1 - 0.5 ** (months - 1),
  };
};
