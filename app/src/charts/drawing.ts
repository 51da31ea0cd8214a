import type { Month } from '@monthcast/domain';
import type { MonthTick } from './axes';
import type { Shape } from './marks';
import type { Scale } from './scale';

export interface LegendEntry {
  name: string;
  /** Drawn within `SAMPLE`. */
  shapes: readonly Shape[];
}

/** A chart at one width. */
export interface Drawing {
  scale: Scale;
  shapes: readonly Shape[];
  ticks: readonly MonthTick[];
  legend: readonly LegendEntry[];
  /** What a finger on a month reads. */
  readingAt: (at: number) => { month: Month; lines: string[] };
}
