import type { Month } from '@monthcast/domain';
import type { AutoChoice } from '../auto/types';
import type {
  Correction,
  Exemption,
  FitResult,
  LevelChange,
  NoSeasonReason,
  YearlyLift,
} from '../types';

export type FlatReason =
  /** Nothing is on sale any more. */
  | 'discontinued'
  /** Every month of the corrected history is 0. */
  | 'allZero'
  /** Every month of the corrected history is the same. */
  | 'constantHistory'
  /** A moving average gives every future month the same mean. */
  | 'movingAverage'
  /** Every future month comes to 0 or less, where forecasts are clipped. */
  | 'fallenToZero'
  /** The model has next to none of either, whatever the history has. */
  | 'noTrendOrSeason';

/** What "Why this forecast" shows. Amounts are in the series' own unit. */
export interface Explanation {
  fit: FitResult;
  /** At the last actual, without the season. */
  level: number;
  trendPerYear: number;
  /**
   * What the season or the yearly pattern adds to the level in each month,
   * January first. They sum to 0.
   */
  seasonalEffects: number[] | null;
  /** Why no season was allowed; null when one was. */
  noSeasonReason: NoSeasonReason | null;
  outliers: Correction[];
  baselines: Correction[];
  exemptions: Exemption[];
  yearlyLifts: YearlyLift[];
  levelChanges: LevelChange[];
  /** Months inside the history that have no value, and were interpolated. */
  gaps: Month[];
  /** How many runs of activity lie among the zeros; null unless intermittent. */
  activeRuns: number | null;
  /** Null unless the technique is Auto. */
  auto: AutoChoice | null;
  /** Null unless the forecast is flat. */
  flatReason: FlatReason | null;
}
