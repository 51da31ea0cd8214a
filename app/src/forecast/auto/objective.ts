import { PERIOD } from '../constants';
import type { Trace } from '../techniques/trace';

/** What a unit of distance from the guide costs, in units of MAE. */
const GUIDE_WEIGHT = 3;

/** What Auto judges parameters by, in the trial and in the refit alike. */
export interface Objective {
  values: readonly number[];
  /** No scored forecast has seen more of the values than this. */
  seen: number;
  /** The earliest scored forecast has seen this many. */
  firstOrigin: number;
  /** A cautious forecast of the next twelve months. */
  guide: readonly number[];
}

/**
 * The mean absolute error of a model's forecasts from each origin through to
 * the newest month. Every month counts once, however many origins forecast it,
 * so a peak early in the year weighs as much as a late one.
 */
export const maeOf = (
  { values, seen, firstOrigin }: Objective,
  { levels, trends, seasonals }: Trace,
): number => {
  // Hermes would look an import or a length up again on every turn of the loop.
  const period = PERIOD;
  const end = values.length;
  let total = 0;
  for (let month = firstOrigin; month < end; month++) {
    const actual = values[month];
    const lastOrigin = month < seen ? month : seen;
    let errors = 0;
    for (let origin = firstOrigin; origin <= lastOrigin; origin++) {
      const ahead = month + 1 - origin;
      const forecast =
        levels[origin] +
        ahead * trends[origin] +
        seasonals[ahead > period ? month - period : month];
      const error = forecast > 0 ? actual - forecast : actual;
      errors += error < 0 ? -error : error;
    }
    total += errors / (lastOrigin + 1 - firstOrigin);
  }
  return total / (end - firstOrigin);
};

/** The mean distance between a model's forecast of next year and the guide. */
export const distanceOf = (
  { values, guide }: Objective,
  { levels, trends, seasonals }: Trace,
): number => {
  const end = values.length;
  const steps = guide.length;
  const trend = trends[end];
  let level = levels[end];
  let total = 0;
  for (let step = 0; step < steps; step++) {
    level += trend;
    const forecast = level + seasonals[end + step];
    const distance = forecast > 0 ? guide[step] - forecast : guide[step];
    total += distance < 0 ? -distance : distance;
  }
  return total / steps;
};

/**
 * Many parameters fit a history about equally well and yet disagree widely on
 * next year, so the distance from the guide is added to the MAE as a penalty.
 * A cost that would pass `ceiling` is not worked out in full.
 */
export const costOf = (
  objective: Objective,
  trace: Trace,
  ceiling: number,
): number => {
  const penalty = GUIDE_WEIGHT * distanceOf(objective, trace);
  return penalty < ceiling ? penalty + maeOf(objective, trace) : penalty;
};
