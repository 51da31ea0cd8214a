import type {
  EventKind,
  ForecastSettings,
  Month,
  Technique,
} from '@monthcast/domain';
import type { ExemptionName } from './cleaning/exemptions';
import type { Factors, Pattern } from './pattern/types';

export interface ForecastEvent {
  month: Month;
  kind: EventKind;
  upliftPct: number | null;
  /** From its month on, it happens in that month of every year. */
  yearly?: boolean;
}

export interface ForecastRequest {
  start: Month;
  /** One entry a month from `start`. Missing is null; 0 is an actual. */
  values: readonly (number | null)[];
  settings: ForecastSettings;
  events: readonly ForecastEvent[];
  /** With a yearly pattern, the technique runs without a season of its own. */
  pattern?: Pattern;
  /** The first month of each new level, to which earlier months are scaled. */
  newNormals?: readonly Month[];
  /** Nothing is forecast after it. */
  lastMonthOnSale?: Month;
  /** Months that are never corrected as outliers. */
  asEntered?: readonly Month[];
}

/** The 80% likely range. */
export interface Range {
  low: number;
  high: number;
}

/** The 80% half-widths of a forecast's four errors, between square roots. */
export interface Spread {
  /** Each month's own. */
  noise: number;
  /** Of the level, shared by all months. */
  shift: number;
  /** One month's step of a random walk. */
  walk: number;
  /** Of the trend, per month. */
  slope: number;
  /** A month forecast below this, in the series' own unit, is quiet. */
  quietBelow: number;
  /** What a quiet month's errors are multiplied by. */
  quietFactor: number;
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

/** A month that stands out, but was kept as typed. */
export interface Exemption {
  month: Month;
  name: ExemptionName;
}

/** What a yearly event makes of its month's forecast: times `factor`, plus `extra`. */
export interface YearlyLift {
  /** 1 is January. */
  monthNumber: number;
  factor: number;
  /** Used where the month would otherwise be 0. */
  extra: number;
}

/** By what the months before a new normal were multiplied for fitting. */
export interface LevelChange {
  month: Month;
  factor: number;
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
  /** These are part of `generated`. */
  yearlyLifts: YearlyLift[];
  levelChanges: LevelChange[];
  /** The yearly pattern that was applied; null without one. */
  factors: Factors | null;
  /** What ranges are made from; null with too little history. */
  spread: Spread | null;
  /** The shape of the latest one-month misses, newest first, for groups' ranges. */
  misses: number[];
}

/** Plain JSON, since the app caches it. */
export type Forecast = ReadyForecast | { status: 'tooFewMonths' };

/** The newest actual, against the forecast made from the months before it. */
export interface Review {
  month: Month;
  actual: number;
  expected: number;
  range: Range | null;
}

export type NoSeasonReason = 'tooFewMonths' | 'turnedOff' | 'pattern';
