import type { Block } from '../layout/blocks';
import type { ColumnMapping } from '../mapping';
import type { Place } from '../types';
import type { TotalSign } from './totals';

/** The months of one item and measure, before they are named and checked. */
export interface Line {
  item: string;
  measure: string;
  /** Goes in front of names that are alike. */
  group: string;
  category: string;
  /** Where its first row stands. */
  block: Block;
  /** From a heading or a column of units. The cells may carry their own. */
  unit: string;
  cellUnits: string[];
  total: TotalSign;
  /** A total adds up the lines that have the same `peers`. */
  peers: string;
  mapped: ColumnMapping;
  measureId: string;
  key: string;
  labels: string[];
  /** The index of its first month. */
  start: number;
  /** NaN is an empty month, which the first and the last are not. */
  months: number[];
  /** The cell that does most to push a month up or down. */
  worstCellOf(month: number, sign: 1 | -1): Place;
}
