import { textOf, type Cell } from './cells/cell';
import { countOf } from './lists';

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

/**
 * An export, perhaps with its later columns deleted or with others added. A
 * sheet of someone's own that starts the same way keeps all its columns.
 */
export const isExportHeader = (cells: readonly Cell[]): boolean => {
  const has = (heading: ExportHeading) => columnOfHeading(cells, heading) >= 0;
  return (
    EXPORT_HEADINGS.slice(0, 4).every(has) &&
    (has('Generated') ||
      countOf(EXPORT_HEADINGS, has) === countOf(cells, Boolean))
  );
};

/**
 * Text that gets an apostrophe in front, so that no spreadsheet runs it. Text
 * that already looks so gets one more, which keeps the step reversible.
 */
export const FORMULA_START = /^'*[=+\-@]/;

export const withoutFormulaGuard = (text: string): string =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
