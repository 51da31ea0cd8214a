import type { Steps } from '@monthcast/domain';
import { cellAt, textAt, textOf, type Row } from '../cells/cell';
import { readPeriod } from '../cells/period';
import { columnOfHeading, withFormulaGuard } from '../exportFormat';
import { refuse } from '../halt';
import type { FileSheet } from '../layout/blocks';
import { groupBy, upTo } from '../lists';
import {
  INPUT_SHEETS,
  sheetTitleOf,
  type WorkbookSheet,
} from '../workbookFormat';

type InputSheet = keyof typeof INPUT_SHEETS;

const INPUTS = Object.keys(INPUT_SHEETS) as InputSheet[];

const isTitled = ({ rows }: FileSheet, title: WorkbookSheet): boolean =>
  rows[0].cells.some(
    cell => textOf(cell).toLowerCase() === sheetTitleOf(title).toLowerCase(),
  );

interface Entry {
  name: string;
  unit: string;
  /** By the month's heading, a row of the CSV. */
  rows: Map<string, Row>;
}

/** A workbook's input sheets as one, with a row for each series and month as in the CSV. */
function* asExportSteps(sheets: readonly FileSheet[]): Steps<FileSheet> {
  const headings = ['Series', 'Unit', 'Month', ...Object.values(INPUT_SHEETS)];
  const entries = new Map<string, Entry>();
  for (const sheet of sheets) {
    const column =
      headings.length -
      INPUTS.length +
      INPUTS.findIndex(title => isTitled(sheet, title));
    const headerAt = sheet.rows.findIndex(
      ({ cells }) => columnOfHeading(cells, 'Series') >= 0,
    );
    const header = sheet.rows[Math.max(0, headerAt)];
    const [nameAt, unitAt] = (['Series', 'Unit'] as const).map(heading =>
      columnOfHeading(header.cells, heading),
    );
    const monthColumns = upTo(header.cells.length).filter(at =>
      readPeriod(textAt(header, at)),
    );
    const seen = new Map<string, number>();

    for (const row of sheet.rows
      .slice(headerAt + 1)
      .filter(one => textAt(one, nameAt) !== '')) {
      const [name, unit] = [nameAt, unitAt].map(at =>
        withFormulaGuard(textAt(row, at)),
      );
      // The nth series of a name in one sheet is the nth in the others.
      const spelling = `${name}\n${unit}`;
      const key = `${spelling}\n${seen.set(spelling, (seen.get(spelling) ?? 0) + 1).get(spelling)}`;
      const entry = entries.get(key) ?? { name, unit, rows: new Map() };
      entries.set(key, entry);
      for (const at of monthColumns.filter(one => cellAt(row, one) !== '')) {
        const month = textAt(header, at);
        const long = entry.rows.get(month) ?? {
          number: row.number,
          cells: [name, unit, month, '', '', ''],
        };
        long.cells[column] = cellAt(row, at);
        entry.rows.set(month, long);
      }
      yield monthColumns.length;
    }
  }
  const rows = [...entries.values()].flatMap(entry =>
    [...entry.rows.keys()].sort().flatMap(month => entry.rows.get(month) ?? []),
  );
  return {
    ...sheets[0],
    name: '',
    rows: [{ number: 0, cells: headings }, ...rows],
  };
}

/** Turns each of the app's own workbooks into its CSV's form. The outlook is only for reading. */
export function* withOwnWorkbooks(
  sheets: readonly FileSheet[],
): Steps<FileSheet[]> {
  const isInput = (sheet: FileSheet) =>
    INPUTS.some(title => isTitled(sheet, title));
  const others = sheets.filter(
    sheet => !isInput(sheet) && !isTitled(sheet, 'Outlook'),
  );
  for (const own of groupBy(sheets.filter(isInput), ({ fileAt }) =>
    String(fileAt),
  )) {
    others.unshift(yield* asExportSteps(own));
  }
  if (others.length === 0 && sheets.length > 0) {
    throw refuse(
      'noFigures',
      'This is only the Outlook sheet, which mixes actuals with forecasts. Import the whole workbook, or its Actuals, Overrides or Targets sheet.',
    );
  }
  return others;
}
