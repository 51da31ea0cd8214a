import type { Month } from '@monthcast/domain';
import type { Timeline } from '../../series/year/timeline';
import type { SeriesDoc } from '../../types/seriesDoc';

export interface ExportedSeries {
  doc: SeriesDoc;
  timeline: Timeline;
  /** The last month of its horizon. */
  lastMonth: Month;
}

/** A row of the outlook: a series, or a group's subtotal. */
export interface OutlookLine {
  name: string;
  unit: string;
  /** In the group whose subtotal follows. */
  factor: number | null;
  depth: number;
  timeline: Timeline;
  /** Absent for a group. */
  doc?: SeriesDoc;
}

export interface WorkbookContents {
  series: ExportedSeries[];
  lines: OutlookLine[];
  /** The first month of the year that leads. */
  year: Month;
}
