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

/** Above this, a double has no four decimals to round to. */
const LARGEST_ROUNDED = 1e11;

/** What the user typed is written exactly; what was worked out is rounded. */
const rounded = (value: number | null): number | '' => {
  if (value === null || Math.abs(value) >= LARGEST_ROUNDED) {
    return value ?? '';
  }
  return Math.abs(value) < 1
    ? Number(value.toPrecision(4))
    : Math.round(value * 1e4) / 1e4;
};

const escapeText = (text: string): string => {
  const guarded = withFormulaGuard(text);
  return Papa.unparse([[guarded]], { quotes: guarded !== text });
};

/** Months and numbers need no escaping. One template is far quicker than joining cells. */
const lineOf = (row: ExportRow, escape: typeof escapeText): string => {
  const final =
    row.final === row.override ? (row.final ?? '') : rounded(row.final);
  const events = row.events.length > 0 ? escape(row.events.join('; ')) : '';
  const target = row.target === undefined ? '' : `,${row.target ?? ''}`;
  return `${escape(row.series)},${escape(row.unit)},${row.month},${row.actual ?? ''},${rounded(row.corrected)},${rounded(row.generated)},${rounded(row.upliftPct)},${row.override ?? ''},${final},${rounded(row.rangeLow)},${rounded(row.rangeHigh)},${events}${target}\r\n`;
};

/** The start of an export, which is saved as UTF-8. */
export const exportHeaderOf = (hasTargets: boolean): string =>
  `${BYTE_ORDER_MARK}${[...EXPORT_HEADINGS, ...(hasTargets ? [TARGET_HEADING] : [])].join()}\r\n`;

/** Appends a line for each row. Give one series' rows, oldest first. */
export function* writeExportRows(
  rows: readonly ExportRow[],
  append: (text: string) => void,
): Steps<void> {
  // The name and the unit repeat on every line.
  const escape = memoize(escapeText);
  for (const batch of chunk(rows, BATCH_ROWS)) {
    yield;
    append(batch.map(row => lineOf(row, escape)).join(''));
  }
}
