import type {
  EventKind,
  ForecastSettings,
  Month,
  Technique,
} from '@monthcast/domain';

export interface ForecastEvent {
  month: Month;
  kind: EventKind;
  upliftPct: number | null;
}

export interface ForecastRequest {
  start: Month;
  /** One entry a month from `start`. Missing is null; 0 is an actual. */
  values: readonly (number | null)[];
  settings: ForecastSettings;
  events: readonly ForecastEvent[];
}

/** The 80% likely range. */
export interface Range {
  low: number;
  high: number;
}

export interface Statistics {
  actualCount: number;
  zeroCount: number;
  mean: number | null;
  standardDeviation: number | null;
}

/** A parameter that the chosen model does not use is null. */
export interface FitResult {
  technique: Exclude<Technique, 'auto'>;
  seasonal: boolean;
  smaWindow: number | null;
  alpha: number | null;
  beta: number | null;
  gamma: number | null;
  mae: number;
  /** In percent; null when every actual is zero. */
  mape: number | null;
  /** The model fits the history exactly, so the sliders change nothing. */
  exact: boolean;
}

/** A month whose actual was replaced by the fitted baseline for fitting. */
export interface Correction {
  month: Month;
  corrected: number;
}

export interface ReadyForecast {
  status: 'ready';
  /** The month after the last actual. */
  firstMonth: Month;
  /** Always the longest horizon, so that changing the horizon fits nothing. */
  generated: number[];
  fit: FitResult;
  outliers: Correction[];
  /** Past promotion and special-event months. */
  baselines: Correction[];
  liftPct: number | null;
  /** What ranges are made from; null with too little history. */
  spread: number[] | null;
}

/** Plain JSON, since the app caches it. */
export type Forecast = ReadyForecast | { status: 'tooFewMonths' };

export interface PlanRequest {
  horizon: number;
  events: readonly ForecastEvent[];
  overrideFor: (month: Month) => number | null;
}

export interface PlanRow {
  month: Month;
  generated: number;
  /** All the month's events together; null when none changes it. */
  upliftPct: number | null;
  override: number | null;
  final: number;
  /** Null for an overridden month, or with too little history. */
  range: Range | null;
}

/** A forecast with its uplifts and overrides applied. */
export interface Plan {
  rows: PlanRow[];
  total: number;
  totalRange: Range | null;
}

/** The newest actual, against the forecast made from the months before it. */
export interface Review {
  month: Month;
  actual: number;
  expected: number;
  range: Range | null;
  /** Misses in a row on one side, to the newest: above is +, below is −. */
  missRun: number;
}

/** Auto's kinds of model, simplest first. `holt` has a trend but no season. */
export type Family = 'sma' | 'holt' | 'seasonal';

/** Why Auto chose as it did. */
export interface AutoChoice {
  family: Family;
  heldOutMonths: number;
  /**
   * Each family's lowest MAE, over trial forecasts that run through the
   * held-out months; null if it was not allowed.
   */
  heldOutMae: { sma: number; holt: number; seasonal: number | null };
  /**
   * `tie`: a more complex family did just as well. `intermittent`: one did
   * better, but not by the 10% that a series with many zeros asks for.
   */
  decidedBy: 'lowestError' | 'tie' | 'intermittent';
}

export type NoSeasonReason = 'tooFewMonths' | 'turnedOff';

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
