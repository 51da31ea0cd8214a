import type { Row } from '../cells/cell';
import type { PackedDate } from '../cells/packedDate';
import type { Figures } from '../lines/figures';

/** What a label says about being a total. "Total care feed" need not be one. */
export type TotalSign = 'certain' | 'ifItAddsUp' | 'none';

/** Why a column's rows should not simply be added up. */
export type Caution = 'unitPrice' | 'rate' | 'level';

/** Dated figures under one name. Every shape of table is read into these. */
export interface Line {
  item: string;
  measure: string;
  /** Where it stands, outermost first, to tell equal names apart. */
  scopes: string[];
  /** From a heading or a unit column; the cells may carry their own. */
  unit: string;
  total: TotalSign;
  /** A key for the lines of one group. A total adds up lines of its group. */
  peers: string;
  dates: readonly PackedDate[];
  figures: Figures;
  /** The figures are days or sales, and not whole months. */
  summed: boolean;
  /** The end of a list of sales: an item that stopped selling is 0 up to it. */
  until?: PackedDate;
  caution: Caution | null;
  /** What to multiply a unit price by. */
  quantities: Figures | null;
}

/** One table of a sheet. */
export interface Table {
  lines: Line[];
  /** The rows above its headings. */
  titles: Row[];
  notes: string[];
  splits: string[];
  /** Further tables that stand beside or below it. */
  rest: Row[][];
}
