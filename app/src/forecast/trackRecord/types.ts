import type { Month, Technique } from '@monthcast/domain';

export interface TrackMonth {
  month: Month;
  actual: number;
  /** Made from earlier months only, without uplifts or overrides. */
  forecast: number;
  /** Why the month is shown but not scored; null when it is scored. */
  setAside: 'event' | 'outlier' | null;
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

export interface TrackRecord {
  /** SMA and Holt-Winters run with the series' own window and parameters. */
  techniques: Record<Technique, TrackScore>;
  /** "Same month last year"; null when the history does not reach that far. */
  lastYear: TrackScore | null;
  /** Each forecast was made from one to this many months ahead. */
  monthsAhead: number;
  /** Today's forecast may have a season, but some of these came too early. */
  beforeSeason: boolean;
  blendOffer: BlendOffer | null;
}
