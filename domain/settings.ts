export const TECHNIQUES = ['auto', 'blend', 'sma', 'hw'] as const;
export type Technique = (typeof TECHNIQUES)[number];

export const EVENT_KINDS = ['pastPromo', 'futurePromo', 'special'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** The settings of a series that decide how it is fitted. */
export interface ForecastSettings {
  technique: Technique;
  smaWindow: number;
  alpha: number;
  beta: number;
  gamma: number;
  seasonal: boolean;
  outlierCorrection: boolean;
}

export const DEFAULT_SETTINGS: ForecastSettings = {
  technique: 'auto',
  smaWindow: 3,
  alpha: 0.3,
  beta: 0.05,
  gamma: 0.2,
  seasonal: true,
  outlierCorrection: true,
};

export const DEFAULT_HORIZON = 12;
