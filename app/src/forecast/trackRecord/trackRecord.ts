import type { Technique, Steps } from '@monthcast/domain';
import type { ForecastRequest } from '../types';
import {
  lastYearMonthsOf,
  MONTHS_AHEAD,
  type Replay,
  replaySteps,
  techniqueMonthsSteps,
} from './replay';
import { blendOfferOf, scoreOf } from './score';
import type { BlendOffer, TrackRecord, TrackScore } from './types';

function* scoreSteps(
  replay: Replay,
  { settings }: ForecastRequest,
  technique: Technique,
): Steps<TrackScore> {
  return scoreOf(
    yield* techniqueMonthsSteps(replay, { ...settings, technique }),
  );
}

/**
 * Under two years, a lead over Auto in the replay does not carry over to the
 * months that follow, so Blend is not offered on it.
 */
const mayOffer = ({ whole }: Replay, technique: Technique) =>
  technique !== 'auto' || whole.noSeasonReason !== 'tooFewMonths';

/**
 * How each technique would have done on the series' own recent past; null with
 * too few actuals, or too few recent ones that are free of events.
 */
export function* trackRecordSteps(
  request: ForecastRequest,
): Steps<TrackRecord | null> {
  const replay = yield* replaySteps(request);
  if (replay === null) {
    return null;
  }
  const techniques = {
    auto: yield* scoreSteps(replay, request, 'auto'),
    blend: yield* scoreSteps(replay, request, 'blend'),
    sma: yield* scoreSteps(replay, request, 'sma'),
    hw: yield* scoreSteps(replay, request, 'hw'),
  };
  const { technique } = request.settings;
  const { whole, rounds } = replay;
  const lastYear = lastYearMonthsOf(replay);
  return {
    techniques,
    lastYear: lastYear && scoreOf(lastYear),
    monthsAhead: MONTHS_AHEAD,
    beforeSeason:
      whole.noSeasonReason === null &&
      rounds[0].history.noSeasonReason !== null,
    blendOffer: mayOffer(replay, technique)
      ? blendOfferOf(techniques[technique], techniques.blend)
      : null,
  };
}

/** The track record's `blendOffer` alone, from the two techniques it needs. */
export function* blendOfferSteps(
  request: ForecastRequest,
): Steps<BlendOffer | null> {
  const { technique } = request.settings;
  const replay = technique === 'blend' ? null : yield* replaySteps(request);
  if (replay === null || !mayOffer(replay, technique)) {
    return null;
  }
  return blendOfferOf(
    yield* scoreSteps(replay, request, technique),
    yield* scoreSteps(replay, request, 'blend'),
  );
}
