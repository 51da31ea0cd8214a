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

/** Follows the others, in an export of series that have targets. */
export const TARGET_HEADING = 'Target';

type ExportHeading = (typeof EXPORT_HEADINGS)[number] | typeof TARGET_HEADING;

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
      countOf(EXPORT_HEADINGS, has) +
        Number(has('Override') && has(TARGET_HEADING)) ===
        countOf(cells, Boolean))
  );
};

/**
 * Puts an apostrophe before what a spreadsheet would run: at the start, and after
 * a semicolon, where some regions start a cell. Text that already looks so gets
 * one more, which keeps the step reversible.
 */
export const withFormulaGuard = (text: string): string =>
  text.replace(/(^|; *)(?=['"]*[=+\-@])/g, "$1'");

export const withoutFormulaGuard = (text: string): string =>
  text.replace(/(^|; *)'(?=['"]*[=+\-@])/g, '$1');
