import type { ForecastSettings, Steps, Technique } from '@monthcast/domain';
import { MIN_SEASONAL_ACTUALS } from '../constants';
import { fitResultOf } from '../fit';
import { statisticsOf } from '../statistics';
import { settingsOnSwitch } from '../switching';
import type { FitResult, ForecastRequest } from '../types';
import {
  lastYearMonthsOf,
  MONTHS_AHEAD,
  replayedFitSteps,
  replaySteps,
  techniqueMonthsSteps,
  type Replay,
} from './replay';
import { blendOfferOf, scoreOf } from './score';
import type {
  BlendOffer,
  TechniqueRecord,
  TrackRecord,
  TrackScore,
  TypicalMiss,
} from './types';

function* scoreSteps(
  replay: Replay,
  settings: ForecastSettings,
): Steps<TrackScore> {
  return scoreOf(yield* techniqueMonthsSteps(replay, settings));
}

/** A replay without the season would score another model than today's. */
function* techniqueRecordSteps(
  replay: Replay,
  settings: ForecastSettings,
): Steps<TechniqueRecord> {
  const { whole, beforeSeason } = replay;
  const fit = fitResultOf(whole, yield* replayedFitSteps(whole, settings));
  const score =
    beforeSeason && fit.seasonal ? null : yield* scoreSteps(replay, settings);
  return { settings, fit, score };
}

/** How a switch to each technique would have done on the recent past. */
export function* trackRecordSteps(
  request: ForecastRequest,
): Steps<TrackRecord> {
  const replay = yield* replaySteps(request);
  if (replay.status !== 'ready') {
    return replay;
  }
  const recordSteps = (technique: Technique, autoFit?: FitResult) =>
    techniqueRecordSteps(replay, settingsOnSwitch(request, technique, autoFit));
  const auto = yield* recordSteps('auto');
  const lastYear = lastYearMonthsOf(replay);
  return {
    status: 'ready',
    months: replay.rounds.flatMap(({ targets }) => targets),
    techniques: {
      auto,
      blend: yield* recordSteps('blend'),
      sma: yield* recordSteps('sma', auto.fit),
      hw: yield* recordSteps('hw', auto.fit),
    },
    lastYear: lastYear && scoreOf(lastYear),
    monthsAhead: MONTHS_AHEAD,
  };
}

/** The track record's score for the series' own settings, where it has one. */
export function* typicalMissSteps(
  request: ForecastRequest,
): Steps<TypicalMiss | null> {
  const replay = yield* replaySteps(request);
  return replay.status === 'ready'
    ? (yield* techniqueRecordSteps(replay, request.settings)).score
    : null;
}

/**
 * Under two years, a lead over Auto in the replay does not carry over to the
 * months that follow, so Blend is not offered on it.
 */
const mayOffer = ({ settings: { technique }, values }: ForecastRequest) =>
  technique === 'auto'
    ? statisticsOf(values).actualCount >= MIN_SEASONAL_ACTUALS
    : technique !== 'blend';

/**
 * Both misses from the track record, if Blend's is clearly the lower. A replay
 * that was too early for a season is no ground for an offer.
 */
export function* blendOfferSteps(
  request: ForecastRequest,
): Steps<BlendOffer | null> {
  const replay = mayOffer(request) ? yield* replaySteps(request) : null;
  if (replay?.status !== 'ready' || replay.beforeSeason) {
    return null;
  }
  return blendOfferOf(
    yield* scoreSteps(replay, request.settings),
    yield* scoreSteps(replay, settingsOnSwitch(request, 'blend')),
  );
}
