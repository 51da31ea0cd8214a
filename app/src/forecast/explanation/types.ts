import type { AutoChoice } from '../auto/types';
import type { Correction, FitResult, NoSeasonReason } from '../types';

export type FlatReason =
  /** Every month of the corrected history is 0. */
  | 'allZero'
  /** Every month of the corrected history is the same. */
  | 'constantHistory'
  /** A moving average gives every future month the same mean. */
  | 'movingAverage'
  /** The level has run down to zero, where forecasts are clipped. */
  | 'fallenToZero'
  /** Sales come in scattered months, so the forecast is their monthly rate. */
  | 'intermittent'
  | 'noTrendOrSeason';

/** What "Why this forecast" shows. Amounts are in the series' own unit. */
export interface Explanation {
  fit: FitResult;
  /** At the last actual, without the season. */
  level: number;
  trendPerYear: number;
  /** What each month adds to the level, January first. They sum to 0. */
  seasonalEffects: number[] | null;
  /** Why no season was allowed; null when one was. */
  noSeasonReason: NoSeasonReason | null;
  outliers: Correction[];
  baselines: Correction[];
  /** Null unless the technique is Auto. */
  auto: AutoChoice | null;
  /** Null unless the forecast is flat. */
  flatReason: FlatReason | null;
}
