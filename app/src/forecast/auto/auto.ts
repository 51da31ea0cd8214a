import type { Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import type { CleanHistory, Model } from '../model';
import { middleOf } from '../numbers';
import { chooseFamily } from './choice';
import { spaceOf } from './families';
import { guideSteps } from './guide';
import { distanceOf, maeOf, type Objective } from './objective';
import { searchSteps } from './search';
import type { Family } from './types';

const MAX_HELD_OUT = 6;
const TRIAL_ORIGINS = 12;

/** Older months cost time, and say nothing of which family suits today. */
const TRIAL_MONTHS = 20 * PERIOD;

/** A family's best point on the grid, and the two parts of its cost. */
function* finalistSteps(family: Family, trial: Objective) {
  const space = spaceOf(family, trial);
  const point = yield* searchSteps(space, trial, space.starts, [space.grid]);
  const trace = space.traceAt(point);
  return {
    point,
    mae: maeOf(trial, trace),
    distance: distanceOf(trial, trace),
  };
}

/**
 * Picks a family in a trial that holds out the newest months. The refit carries
 * on from the winner with those months included, down to the sliders' own step.
 */
export function* autoSteps(history: CleanHistory): Steps<Model> {
  const count = history.values.length;
  const seasonAllowed = history.noSeasonReason === null;
  const families: Family[] = seasonAllowed
    ? ['sma', 'holt', 'seasonal']
    : ['sma', 'holt'];
  const heldOutMonths = middleOf(1, Math.floor(count / 4), MAX_HELD_OUT);
  // Every family has the same origins, and a season takes a year to start.
  const scoredMonths = Math.min(
    heldOutMonths + TRIAL_ORIGINS - 1,
    count - (seasonAllowed ? PERIOD : 1),
  );
  const { year, leeway } = yield* guideSteps(history);
  const objectiveOf = (values: readonly number[], hidden: number) => ({
    values,
    seen: values.length - hidden,
    firstOrigin: values.length - scoredMonths,
    guide: year,
  });

  const trial = objectiveOf(history.values.slice(-TRIAL_MONTHS), heldOutMonths);
  const results = [];
  for (const family of families) {
    results.push(yield* finalistSteps(family, trial));
  }
  const nearest = Math.min(...results.map(({ distance }) => distance));
  const finalists = results.map(({ mae, distance }, at) => ({
    family: families[at],
    mae,
    strayed: distance > nearest + leeway,
  }));
  const { family, decidedBy } = chooseFamily(finalists, history);

  const refit = objectiveOf(history.values, 0);
  const space = spaceOf(family, refit);
  const winner = results[families.indexOf(family)].point;
  const best = yield* searchSteps(space, refit, [winner], space.refinements);
  return {
    ...space.fitAt(best),
    choice: { family, decidedBy, finalists, heldOutMonths, scoredMonths },
  };
}
