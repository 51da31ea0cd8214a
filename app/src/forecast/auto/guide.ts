import type { Steps } from '@monthcast/domain';
import { blendSteps } from '../blend/blend';
import { levelShiftOf } from '../blend/levelShift';
import { usualChangeOf } from '../changes';
import { PERIOD } from '../constants';
import type { CleanHistory } from '../model';
import { meanOf, roundingErrorOf } from '../numbers';

/** Older months cost time and hardly move the guide. */
const GUIDE_MONTHS = 10 * PERIOD;

/** The leeway is the smaller of these shares of a usual change and the level. */
const LEEWAY = { ofChange: 0.5, ofLevel: 0.05 };

/** Real growth mostly does fade, so only a very steady one is continued. */
const STEADINESS_POWER = 8;

/** A cautious forecast that keeps Auto from a model that wins by luck. */
export interface Guide {
  /** The next twelve months. */
  year: readonly number[];
  /** How much further from it than the nearest a finalist may lie. */
  leeway: number;
}

/**
 * Blend lets a seasonal series' growth fade. Its year is raised toward another
 * year of the same growth, as far as every month rose by the same amount.
 */
const withSteadyGrowth = (year: number[], twoYears: readonly number[]) => {
  const rises = twoYears
    .slice(PERIOD)
    .flatMap((now, at) => (now + twoYears[at] > 0 ? now - twoYears[at] : []));
  const lastYear = meanOf(twoYears, PERIOD);
  const growth = lastYear - meanOf(twoYears, 0, PERIOD);
  const shortfall = lastYear + growth - meanOf(year);
  if (
    Math.min(growth, shortfall) <= roundingErrorOf(twoYears) ||
    levelShiftOf(twoYears) > 0
  ) {
    return year;
  }
  const steadiness = meanOf(rises) ** 2 / meanOf(rises.map(one => one * one));
  const raise =
    (steadiness ** STEADINESS_POWER * shortfall * PERIOD) / rises.length;
  return year.map(value => (value > 0 ? value + raise : 0));
};

export function* guideSteps(history: CleanHistory): Steps<Guide> {
  const values = history.values.slice(-GUIDE_MONTHS);
  const blend = yield* blendSteps(
    { ...history, values },
    { withFitted: false },
  );
  const ahead = blend.generated.slice(0, PERIOD);
  const year = blend.season
    ? withSteadyGrowth(ahead, values.slice(-2 * PERIOD))
    : ahead;
  const usualChange = usualChangeOf(values.slice(-1 - PERIOD));
  return {
    year,
    leeway:
      Math.min(LEEWAY.ofChange * usualChange, LEEWAY.ofLevel * meanOf(year)) +
      roundingErrorOf(values),
  };
}
