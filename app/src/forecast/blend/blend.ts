import type { Steps } from '@monthcast/domain';
import {
  INTERMITTENT_SHARE,
  MIN_ACTUALS,
  MIN_SEASONAL_ACTUALS,
  PERIOD,
} from '../constants';
import type { CleanHistory, Model } from '../model';
import { meanOf } from '../numbers';
import { statisticsOf } from '../statistics';
import { idleShareOf, isScattered, slowMembersOf } from './intermittent';
import { levelShiftOf } from './levelShift';
import { memberSteps } from './members';
import { type Season, seasonSteps } from './season';
import type { Adjusted, Projection } from './smoothing';
import { youngSteps } from './young';

const firstSaleOf = (values: readonly number[]) =>
  Math.max(
    0,
    values.findIndex(value => value > 0),
  );

/**
 * Drops the zeros before a launch. They are told from an idle season, and from
 * the gaps of a slow seller, by a first year of sales that has no zero in it.
 */
const sinceLaunch = (values: readonly number[]): readonly number[] => {
  const launch = firstSaleOf(values);
  const firstYear = values.slice(launch, launch + PERIOD);
  const launched =
    Math.min(launch, firstYear.length) >= MIN_ACTUALS && !firstYear.includes(0);
  return launched ? values.slice(launch) : values;
};

/** Each is clipped first, so that one in free fall cannot sink the others. */
const meanPathOf = (paths: readonly number[][]): number[] =>
  paths[0].map((_, step) => {
    let sum = 0;
    for (let member = 0; member < paths.length; member++) {
      sum += Math.max(0, paths[member][step]);
    }
    return sum / paths.length;
  });

/** As with Holt-Winters, a season's first year only starts the model. */
const fittedInSeason = (fitted: readonly number[], { unseen }: Season) => {
  const count = unseen.indices.length;
  return fitted
    .slice(PERIOD - count)
    .map(
      (value, at, { length }) => value * unseen.indices[count - length + at],
    );
};

function* projectionSteps(
  adjusted: Adjusted,
  intermittent: boolean,
  { actuals, outliers, baselines }: CleanHistory,
): Steps<Projection[]> {
  const young = adjusted.values.length < MIN_SEASONAL_ACTUALS;
  if (!young && intermittent && isScattered(adjusted.values)) {
    return slowMembersOf(adjusted);
  }
  const shift = levelShiftOf(adjusted.values);
  const values = adjusted.values.slice(shift);
  if (values.length >= MIN_SEASONAL_ACTUALS) {
    return yield* memberSteps({ values, unseen: adjusted.unseen.slice(shift) });
  }
  const typed =
    statisticsOf(actuals).actualCount - outliers.length - baselines.length;
  return [yield* youngSteps(adjusted, typed)];
}

/**
 * Takes the season out, averages a few simple models, and puts it back. Fitted
 * values are half the work, so a caller that needs none can leave them out.
 */
export function* blendSteps(
  history: CleanHistory,
  { withFitted = true } = {},
): Steps<Model> {
  const values = sinceLaunch(history.values);
  const intermittent = idleShareOf(values) > INTERMITTENT_SHARE;
  const spare = values.length - MIN_SEASONAL_ACTUALS;
  // A season is looked for from the first sale, or as near it as two years allow.
  const found =
    spare >= 0
      ? yield* seasonSteps(
          values.slice(Math.min(firstSaleOf(values), spare)),
          intermittent,
        )
      : null;
  yield;
  // One that is not allowed is still taken out, or its peak would be held all year.
  const season = history.noSeasonReason === null ? found : null;
  const adjusted = {
    values: found?.adjusted ?? values,
    unseen: withFitted ? (found?.unseen.adjusted ?? values) : [],
  };
  const members = yield* projectionSteps(adjusted, intermittent, history);
  yield;
  const level = meanOf(members.map(member => Math.max(0, member.level)));
  const ahead = meanPathOf(members.map(member => member.ahead));
  const fitted = meanPathOf(members.map(member => member.fitted));
  const indices = season?.indices.slice(-PERIOD);
  return {
    parameters: {
      technique: 'blend',
      seasonal: season !== null,
      smaWindow: null,
      alpha: null,
      beta: null,
      gamma: null,
    },
    generated: ahead.map(
      (value, step) => value * (indices?.[step % PERIOD] ?? 1),
    ),
    fitted: season === null ? fitted : fittedInSeason(fitted, season),
    level,
    trendPerYear: ahead[PERIOD - 1] - level,
    season: indices?.map(index => level * (index - 1)) ?? null,
  };
}
