import type { Month } from '@monthcast/domain';
import type { AutoChoice } from './auto/types';
import type { History } from './history';
import type { Factors, FoundPattern } from './pattern/types';
import type {
  Correction,
  Exemption,
  FitResult,
  LevelChange,
  YearlyLift,
} from './types';

/** What a technique is given. */
export interface CleanHistory extends History {
  /** Outliers and event months at their baseline, and gaps interpolated. */
  values: readonly number[];
  outliers: Correction[];
  baselines: Correction[];
  exemptions: Exemption[];
  liftPct: number | null;
  yearlyLifts: YearlyLift[];
  /** `actuals` and `values` are scaled by these. The corrections are not. */
  levelChanges: LevelChange[];
  lastMonthOnSale: Month | null;
  /** The yearly pattern to apply; null without one. */
  factors: Factors | null;
  /** Empty unless the pattern is the history's own. */
  selfMade: FoundPattern['selfMade'];
}

type ModelParameters = Omit<FitResult, 'mae' | 'mape' | 'exact'>;

/** What a technique makes of a clean history. The pipeline clips it at 0. */
export interface Model {
  parameters: ModelParameters;
  /** The next `LIMITS.horizon` months. */
  generated: number[];
  /**
   * One-month-ahead forecasts of the history's last `fitted.length` months: at
   * least one, and none for the months that only start the model.
   */
  fitted: number[];
  /** At the last month, without the season. */
  level: number;
  /** What the trend adds over the next twelve months. */
  trendPerYear: number;
  /** What the season adds to each of the next twelve months, in order. */
  season: number[] | null;
  /** Set by Auto. */
  choice?: AutoChoice;
}
