import { LIMITS, type Steps } from '@monthcast/domain';
import { MIN_SEASONAL_ACTUALS, PERIOD, ROUNDING } from '../constants';
import { withoutJumps } from './jumps';
import { gapBetween, LASTING_MONTHS, levelShiftOf } from './levelShift';
import { meanOf, middleOf, roundingErrorOf } from '../numbers';
import { type Line, lineOf } from './line';
import { easeDecline } from './members';
import type { Adjusted, Projection } from './smoothing';

/** At this length a line's R² is the trust in its latest level. */
const TRUSTED_MONTHS = 20;

/** Trust grows from none to full as this share of all movement goes one way. */
const ONE_WAY = { from: 0.5, to: 0.85 };

/** A slope counts up to this many times the slope of the last few months. */
const RECENT = { months: 5, margin: 1.5 };

/** Net change over the sum of all changes: 1 for a history with no turn. */
const oneWayShareOf = (values: readonly number[]): number => {
  let travelled = 0;
  for (let month = 1; month < values.length; month++) {
    travelled += Math.abs(values[month] - values[month - 1]);
  }
  return travelled > roundingErrorOf(values)
    ? Math.abs(values[values.length - 1] - values[0]) / travelled
    : 0;
};

/**
 * The mean of the last year. If the last three months have left the range of a
 * whole earlier year, which no season explains, it is that year's mean times
 * their growth since then.
 */
const yearLevelOf = (values: readonly number[]): number => {
  const latest = values.slice(-LASTING_MONTHS);
  const year = values.slice(0, -LASTING_MONTHS).slice(0, PERIOD);
  const then = meanOf(values.slice(-PERIOD - LASTING_MONTHS, -PERIOD));
  return year.length === PERIOD &&
    then > 0 &&
    gapBetween(year, latest) > roundingErrorOf(values)
    ? middleOf(
        meanOf(year),
        (meanOf(year) * meanOf(latest)) / then,
        meanOf(latest),
      )
    : meanOf(values.slice(-PERIOD));
};

/** A straight line or, where it fits better, today's pace of compound growth. */
const trendOf = (values: readonly number[]): Line => {
  const line = lineOf(values);
  const growth =
    line.slope > 0 && !values.includes(0) ? lineOf(values.map(Math.log)) : line;
  return growth.rSquared > line.rSquared + ROUNDING
    ? { ...growth, slope: growth.slope * meanOf(values.slice(-LASTING_MONTHS)) }
    : line;
};

interface Outlook {
  level: number;
  /** Next month's change. */
  drift: number;
  /** What is left of the drift after each month: less, the shorter its run. */
  damping: number;
}

/**
 * Under two years, a recent rise or fall may be a season that is yet to turn.
 * So the level is the mean of the last year, and moves toward the level of the
 * last three months only as far as the whole history has gone one way.
 */
const outlookOf = (history: readonly number[]): Outlook => {
  const shift = levelShiftOf(history);
  const values = history.slice(shift);
  if (values.length < LASTING_MONTHS) {
    return { level: meanOf(values), drift: 0, damping: 1 };
  }
  const mean = yearLevelOf(values);
  const line = trendOf(values);
  const recentSlope = lineOf(values.slice(-RECENT.months)).slope;
  const slope = middleOf(0, line.slope, RECENT.margin * recentSlope);
  const latest = values
    .slice(-LASTING_MONTHS)
    .map(
      (value, at) => value + (LASTING_MONTHS - 1 - at) * slope * line.rSquared,
    );
  const lasting = middleOf(Math.min(...latest), mean, Math.max(...latest));
  const trust = middleOf(
    line.rSquared ** (TRUSTED_MONTHS / values.length),
    (oneWayShareOf(values) - ONE_WAY.from) / (ONE_WAY.to - ONE_WAY.from),
    1,
  );
  // A few months after a shift may line up by chance, so earlier ones must too.
  const { credibility } = shift > 0 ? lineOf(withoutJumps(history)) : line;
  // Months that are no different from a year ago have only come round again.
  const move = trust * (lasting - mean);
  const paired = Math.min(LASTING_MONTHS, values.length - PERIOD);
  const yearOnYear =
    paired > 0
      ? meanOf(values.slice(-paired)) -
        meanOf(values.slice(-PERIOD - paired, -PERIOD))
      : move;
  return {
    level: mean + middleOf(0, move, yearOnYear),
    drift: slope * Math.min(credibility, line.credibility),
    damping: line.rSquared > 1 - ROUNDING ? 1 : 1 - 0.5 ** (values.length - 1),
  };
};

/** For under two years of months, or as few since a level shift. */
export function* youngSteps({ values, unseen }: Adjusted): Steps<Projection> {
  const recent = unseen.slice(-MIN_SEASONAL_ACTUALS);
  const fitted: number[] = [];
  for (let origin = 1; origin < recent.length; origin++) {
    const before = outlookOf(recent.slice(0, origin));
    fitted.push(before.level + before.drift);
  }
  yield;
  const { level, drift, damping } = outlookOf(values);
  const ahead = [level + drift];
  for (let step = 1; step < LIMITS.horizon; step++) {
    ahead.push(ahead[step - 1] + drift * damping ** step);
  }
  const projection = { level, ahead, fitted };
  return damping < 1 ? easeDecline(projection) : projection;
}
