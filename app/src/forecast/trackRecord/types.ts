import type { ForecastSettings, Month, Technique } from '@monthcast/domain';
import type { FitResult } from '../types';

export interface ReplayedMonth {
  month: Month;
  actual: number;
  /** Why the month is shown but not scored; null when it is scored. */
  setAside: 'event' | 'outlier' | null;
}

export interface TrackMonth extends ReplayedMonth {
  /** Made from earlier months only, without uplifts or overrides. */
  forecast: number;
}

/** Which side of the actuals the forecasts tended to fall on. */
export type Lean = 'low' | 'slightlyLow' | 'even' | 'slightlyHigh' | 'high';

export interface TypicalMiss {
  /** The mean absolute miss, in the series' unit. */
  miss: number;
  /** In percent of the mean actual; null when a scored month is 0. */
  missPct: number | null;
}

export interface TrackScore extends TypicalMiss {
  /** Oldest first, and the same months for every technique. */
  months: TrackMonth[];
  /** The mean of forecast − actual: below 0, the forecasts ran low. */
  bias: number;
  biasPct: number | null;
  lean: Lean;
}

/** Blend did clearly better than the series' current technique. */
export interface BlendOffer {
  current: TypicalMiss;
  blend: TypicalMiss;
}

export interface TechniqueRecord {
  /** What a switch to the technique sets, and what was replayed. */
  settings: ForecastSettings;
  /** Today's model under those settings. */
  fit: FitResult;
  /** Null when that model has a season that the replay was too early for. */
  score: TrackScore | null;
}

export interface ReadyTrackRecord {
  status: 'ready';
  /** Oldest first. */
  months: ReplayedMonth[];
  techniques: Record<Technique, TechniqueRecord>;
  /** "Same month last year"; null when the history does not reach that far. */
  lastYear: TrackScore | null;
  /** Each forecast was made from one to this many months ahead. */
  monthsAhead: number;
}

/** What became of the recent actuals, of which too few can be scored. */
export interface TooFewScored {
  status: 'tooFewScored';
  recentCount: number;
  eventCount: number;
  outlierCount: number;
  /** Other months, after a gap that no replayed forecast reaches across. */
  afterGapCount: number;
}

export type NoTrackRecord =
  { status: 'tooFewMonths'; needed: number } | TooFewScored;

export type TrackRecord = ReadyTrackRecord | NoTrackRecord;
