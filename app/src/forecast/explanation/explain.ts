import { addMonths, type Steps } from '@monthcast/domain';
import { fromJanuary } from '../calendar';
import { ROUNDING } from '../constants';
import { fitResultOf } from '../fit';
import type { CleanHistory, Model } from '../model';
import { meanOf } from '../numbers';
import { modelSteps } from '../pipeline';
import type { ForecastRequest } from '../types';
import type { Explanation, FlatReason } from './types';

/** A forecast that moves by less than this share draws as a level line. */
const FLAT_SHARE = 0.005;

const staysWithin = (values: readonly number[], share: number) => {
  const highest = Math.max(...values);
  return highest - Math.min(...values) <= share * highest;
};

const flatReasonOf = (
  { values, lastMonthOnSale }: CleanHistory,
  model: Model,
): FlatReason | null => {
  const { generated } = model;
  if (!staysWithin(generated, FLAT_SHARE)) {
    return null;
  }
  if (lastMonthOnSale !== null) {
    return 'discontinued';
  }
  if (staysWithin(values, ROUNDING)) {
    return values[0] === 0 ? 'allZero' : 'constantHistory';
  }
  // A yearly pattern, however faint, makes a moving average's months differ.
  if (
    model.parameters.technique === 'sma' &&
    staysWithin(generated, ROUNDING)
  ) {
    return 'movingAverage';
  }
  return generated[0] === 0 ? 'fallenToZero' : 'noTrendOrSeason';
};

const gapsOf = ({ start, actuals }: CleanHistory) =>
  actuals.flatMap((actual, at) =>
    actual === null ? addMonths(start, at) : [],
  );

/** Only a zero ends a run. A gap does not. */
const activeRunsOf = ({ actuals }: CleanHistory) =>
  actuals
    .filter(actual => actual !== null)
    .filter((actual, at, all) => actual > 0 && (at === 0 || all[at - 1] === 0))
    .length;

/** The parts of the forecast for this request; null with too few actuals. */
export function* explainSteps(
  request: ForecastRequest,
): Steps<Explanation | null> {
  const modelled = yield* modelSteps(request);
  if (modelled === null) {
    return null;
  }
  const { history, model } = modelled;
  // Smoothing lets the effects drift off centre. What they share is level.
  const shared = model.season === null ? 0 : meanOf(model.season);
  const level = Math.max(0, model.level + shared);
  // A yearly pattern multiplies the level, so it adds nothing to a level of 0.
  const season = history.factors && level === 0 ? null : model.season;
  const next = addMonths(history.start, history.values.length);
  return {
    fit: fitResultOf(history, model),
    level,
    trendPerYear: model.trendPerYear,
    seasonalEffects:
      season && fromJanuary(season, next).map(effect => effect - shared),
    noSeasonReason: history.noSeasonReason,
    outliers: history.outliers,
    baselines: history.baselines,
    exemptions: history.exemptions,
    yearlyLifts: history.yearlyLifts,
    levelChanges: history.levelChanges,
    gaps: gapsOf(history),
    activeRuns: history.intermittent ? activeRunsOf(history) : null,
    auto: model.choice ?? null,
    flatReason: flatReasonOf(history, model),
  };
}
