import type { BarMonth } from '../charts/bars';
import type { Subject } from '../series/review/outlook';
import type { Timeline } from '../series/year/timeline';
import type { Year } from '../series/year/year';

export interface ReportTable {
  headings: string[];
  /** Each column's share of the width. */
  widths: number[];
  /** The columns that hold figures, which stand to the right. */
  figures: number[];
  rows: string[][];
  /** In bold, under the rest. */
  total?: string[];
}

export interface ReportSection {
  title: string;
  paragraphs?: string[];
  chart?: BarMonth[];
  table?: ReportTable;
}

/** All that a report says, in the words and figures of the screens. */
export interface Report {
  title: string;
  subtitle: string;
  lead: { label: string; figure: string; lines: string[] };
  sections: ReportSection[];
}

/** A series or a group, with its figures worked out. */
export interface ReportSubject extends Subject {
  timeline: Timeline;
  caveatsOf: (year: Year) => string;
}
