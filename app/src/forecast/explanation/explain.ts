import { monthToIndex, type Steps } from '@monthcast/domain';
import { PERIOD, ROUNDING } from '../constants';
import { fitResultOf } from '../fit';
import type { CleanHistory, Model } from '../model';
import { meanOf, roundingErrorOf } from '../numbers';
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
  { values, intermittent }: CleanHistory,
  model: Model,
): FlatReason | null => {
  // A line that ends at 0 may miss it by rounding error.
  const rounding = roundingErrorOf(values);
  const generated = model.generated.map(value =>
    value > rounding ? value : 0,
  );
  if (!staysWithin(generated, FLAT_SHARE)) {
    return null;
  }
  if (staysWithin(values, ROUNDING)) {
    return values[0] === 0 ? 'allZero' : 'constantHistory';
  }
  if (model.parameters.technique === 'sma') {
    return 'movingAverage';
  }
  if (generated[0] === 0) {
    return 'fallenToZero';
  }
  return intermittent ? 'intermittent' : 'noTrendOrSeason';
};

const fromJanuary = (season: number[], { start, values }: CleanHistory) => {
  const january = PERIOD - ((monthToIndex(start) + values.length) % PERIOD);
  return [...season.slice(january), ...season.slice(0, january)];
};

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
  return {
    fit: fitResultOf(history, model),
    level: Math.max(0, model.level + shared),
    trendPerYear: model.trendPerYear,
    seasonalEffects:
      model.season &&
      fromJanuary(model.season, history).map(effect => effect - shared),
    noSeasonReason: history.noSeasonReason,
    outliers: history.outliers,
    baselines: history.baselines,
    auto: model.choice ?? null,
    flatReason: flatReasonOf(history, model),
  };
}
