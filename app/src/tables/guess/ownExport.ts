import { inBatches, type Steps } from '@monthcast/domain';
import { cellAt, textAt, type Row } from '../cells/cell';
import { columnOfHeading, withoutFormulaGuard } from '../exportFormat';
import type { FileSheet } from '../layout/blocks';
import { plainHeading } from '../layout/header';
import { joinBlocks, type Table } from '../layout/table';
import { withRoleFor, type Mapping } from '../mapping';
import { blankMapping, settle } from './guessMapping';

/**
 * The app's own export as a table. Two series may share a name, so one that
 * comes again, or starts over with an earlier month, gets a number.
 */
export function* ownExportTable(sheet: FileSheet): Steps<Table> {
  const [header, ...written] = sheet.rows;
  const [name, unit, month] = (['Series', 'Unit', 'Month'] as const).map(
    heading => columnOfHeading(header.cells, heading),
  );
  const runs: Row[][] = [];
  yield* inBatches(written.length, at => {
    const [above, row] = [written[at - 1], written[at]];
    const isIso = (text: string) => /^\d{4}-/.test(text);
    if (
      cellAt(above, name) !== cellAt(row, name) ||
      cellAt(above, unit) !== cellAt(row, unit) ||
      (textAt(row, month) <= textAt(above, month) &&
        isIso(textAt(row, month))) ||
      at === 0
    ) {
      runs.push([]);
    }
    runs[runs.length - 1].push(row);
  });

  // A run that shares no month with the last of its name goes on with it, as it
  // does in an export that has been sorted by month.
  const namesakes = new Map<string, { spelling: string; rows: Row[] }[]>();
  const rows: Row[] = [];
  for (const run of runs) {
    const [text, unitText] = [name, unit].map(column =>
      withoutFormulaGuard(textAt(run[0], column)),
    );
    const spelling = `${text}\n${unitText}`;
    const known = namesakes.get(text) ?? [];
    namesakes.set(text, known);
    const months = new Set(
      known.length > 0 ? run.map(row => textAt(row, month)) : [],
    );
    let at = known.findIndex(
      one =>
        one.spelling === spelling &&
        !one.rows.some(row => months.has(textAt(row, month))),
    );
    at = at < 0 ? known.push({ spelling, rows: [] }) - 1 : at;
    const label = at > 0 ? `${text} (${at + 1})` : text;
    const isAsWritten =
      label === cellAt(run[0], name) && unitText === cellAt(run[0], unit);
    run.forEach(row => {
      known[at].rows.push(row);
      const cells = isAsWritten
        ? row.cells
        : Object.assign([...row.cells], { [name]: label, [unit]: unitText });
      rows.push(isAsWritten ? row : { ...row, cells });
    });
    yield run.length;
  }
  const table = yield* joinBlocks([
    {
      headings: header.cells.map((_, column) =>
        plainHeading(column, textAt(header, column)),
      ),
      lostMonth: null,
      across: false,
      headerRow: header.number,
      sheet,
      title: '',
      year: null,
      datePosition: month,
      titles: [],
      headerRows: [header],
      rows,
    },
  ]);
  return {
    ...table,
    columns: table.columns.map(column => ({ ...column, exact: true })),
  };
}

const ROLES = [
  ['key', 'series'],
  ['currency', 'unit'],
  ['date', 'month'],
  ['amount', 'actual'],
] as const;

/** Nothing is inferred: a series called "Total" is a series. */
export const ownExportMapping = (table: Table): Steps<Mapping> =>
  settle(
    table,
    ROLES.reduce<Mapping>(
      (mapping, [role, id]) => withRoleFor(mapping, role, [id]),
      {
        ...blankMapping(table),
        literal: true,
        // Commas mean that no spreadsheet with a decimal comma has saved it since.
        decimalMark: table.blocks[0].sheet.commaSeparated ? '.' : null,
      },
    ),
  );
