import type { Month } from '@monthcast/domain';
import Papa from 'papaparse';
import { EXPORT_HEADINGS, FORMULA_START } from './exportFormat';
import type { Progress } from './types';

/** One month of one series. Null leaves the cell empty. */
export interface ExportRow {
  series: string;
  unit: string;
  month: Month;
  actual: number | null;
  corrected: number | null;
  generated: number | null;
  upliftPct: number | null;
  override: number | null;
  final: number | null;
  rangeLow: number | null;
  rangeHigh: number | null;
  /** The labels of the month's events. */
  events: readonly string[];
}

// Without it Excel takes the file for its local code page.
const BYTE_ORDER_MARK = '\ufeff';
const BATCH_ROWS = 200;

/** What the user typed is written exactly; what was worked out is rounded. */
const rounded = (value: number | null): number | null =>
  value === null
    ? null
    : Number(Math.abs(value) < 1 ? value.toPrecision(4) : value.toFixed(4));

const cellsOf = (row: ExportRow) => [
  row.series,
  row.unit,
  row.month,
  row.actual,
  rounded(row.corrected),
  rounded(row.generated),
  rounded(row.upliftPct),
  row.override,
  row.final === row.override ? row.final : rounded(row.final),
  rounded(row.rangeLow),
  rounded(row.rangeHigh),
  row.events.join('; '),
];

const linesOf = (rows: (string | number | null)[][]): string =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

/** The text to save as UTF-8. Give each series' rows together, oldest first. */
export function* writeExportCsv(rows: readonly ExportRow[]): Progress<string> {
  const parts = [BYTE_ORDER_MARK, linesOf([[...EXPORT_HEADINGS]])];
  for (let from = 0; from < rows.length; from += BATCH_ROWS) {
    yield from / rows.length;
    parts.push(linesOf(rows.slice(from, from + BATCH_ROWS).map(cellsOf)));
  }
  return parts.join('');
}
