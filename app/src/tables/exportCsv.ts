import type { Month, Steps } from '@monthcast/domain';
import { chunk, memoize } from 'es-toolkit';
import Papa from 'papaparse';
import {
  EXPORT_HEADINGS,
  TARGET_HEADING,
  withFormulaGuard,
} from './exportFormat';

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
  /** Undefined in an export that has no such column. */
  target?: number | null;
}

// Without it Excel takes the file for its local code page.
const BYTE_ORDER_MARK = '\ufeff';
const BATCH_ROWS = 200;

/** What the user typed is written exactly; what was worked out is rounded. */
const rounded = (value: number | null): number | null =>
  value === null
    ? null
    : Number(Math.abs(value) < 1 ? value.toPrecision(4) : value.toFixed(4));

const escapeText = (text: string): string => {
  const guarded = withFormulaGuard(text);
  return Papa.unparse([[guarded]], { quotes: guarded !== text });
};

/** Months and numbers need no escaping. */
const cellsOf = (row: ExportRow, escape: typeof escapeText) => [
  escape(row.series),
  escape(row.unit),
  row.month,
  row.actual,
  rounded(row.corrected),
  rounded(row.generated),
  rounded(row.upliftPct),
  row.override,
  row.final === row.override ? row.final : rounded(row.final),
  rounded(row.rangeLow),
  rounded(row.rangeHigh),
  escape(row.events.join('; ')),
  ...(row.target === undefined ? [] : [row.target]),
];

const lineOf = (cells: readonly (string | number | null)[]): string =>
  `${cells.join(',')}\r\n`;

/** The start of an export, which is saved as UTF-8. */
export const exportHeaderOf = (hasTargets: boolean): string =>
  BYTE_ORDER_MARK +
  lineOf([...EXPORT_HEADINGS, ...(hasTargets ? [TARGET_HEADING] : [])]);

/** Appends a line for each row. Give one series' rows, oldest first. */
export function* writeExportRows(
  rows: readonly ExportRow[],
  append: (text: string) => void,
): Steps<void> {
  // The name and the unit repeat on every line.
  const escape = memoize(escapeText);
  for (const batch of chunk(rows, BATCH_ROWS)) {
    yield;
    append(batch.map(row => lineOf(cellsOf(row, escape))).join(''));
  }
}
