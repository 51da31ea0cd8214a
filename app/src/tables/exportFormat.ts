import { textOf, type Cell } from './cells/cell';

export const EXPORT_HEADINGS = [
  'Series',
  'Unit',
  'Month',
  'Actual',
  'Corrected',
  'Generated',
  'Uplift %',
  'Override',
  'Final',
  'Range low',
  'Range high',
  'Events',
] as const;

type ExportHeading = (typeof EXPORT_HEADINGS)[number];

export const columnOfHeading = (
  cells: readonly Cell[],
  heading: ExportHeading,
): number =>
  cells.findIndex(
    cell => textOf(cell).trim().toLowerCase() === heading.toLowerCase(),
  );

/** The first four columns are enough, so that the others may be deleted. */
export const isExportHeader = (cells: readonly Cell[]): boolean =>
  EXPORT_HEADINGS.slice(0, 4).every(
    heading => columnOfHeading(cells, heading) >= 0,
  );

/**
 * Text that gets an apostrophe in front, so that no spreadsheet runs it. Text
 * that already looks so gets one more, which keeps the step reversible.
 */
export const FORMULA_START = /^'*[=+\-@]/;

export const withoutFormulaGuard = (text: string): string =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
