import type { Month } from '@monthcast/domain';
import type { ForecastEvent, Range } from '../types';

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
