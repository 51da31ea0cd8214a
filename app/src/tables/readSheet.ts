import type { Steps } from '@monthcast/domain';
import {
  filledTexts,
  loneTexts,
  widthOf,
  type Row,
  type Sheet,
} from './cells/cell';
import { refuse } from './halt';
import { checkFilledMonths } from './lines/cadence';
import { settleDecimalMark, type MarkHints } from './lines/figures';
import { joinStretches } from './series/join';
import type { Line } from './series/line';
import { asName } from './series/names';
import { settleTotals } from './series/totals';
import { readAcross } from './shapes/across/read';
import { readDown } from './shapes/down/read';
import { locate } from './shapes/locate';
import type { Answers } from './types';
import { spellCount } from './wording';

export interface SheetReading {
  lines: Line[];
  notes: string[];
  splits: string[];
}

// A comment, a rule, a code fence, or the line that tells Excel the separator.
const MARKUP = /^([`#=*-]|sep=)/;

const titleOf = (titles: readonly Row[]): string | undefined =>
  loneTexts(titles)
    .map(asName)
    .filter(name => name && !MARKUP.test(name))
    .pop();

// A full table within the size limits has fewer cells than this.
const MOST_CELLS = 40_000_000;

/** One endless row among many would make every column a pass over them all. */
const checkExtent = (rows: readonly Row[]): void => {
  const width = widthOf(rows);
  if (width * rows.length > MOST_CELLS) {
    const widest = rows.find(row => row.cells.length === width);
    throw refuse(
      'brokenRow',
      `Row ${widest?.number} reaches across ${spellCount(width)} columns. Delete the cells to the right of the table.`,
    );
  }
};

const SAMPLE_ROWS = 20;

/**
 * Where commas separate the cells, they are not the decimal mark. If the dates
 * are ISO too, a program wrote the file, and programs do not group by points.
 */
const markHintsOf = ({ rows, commaSeparated }: Sheet): MarkHints => ({
  commasGroup: commaSeparated,
  pointsDivide:
    commaSeparated &&
    rows
      .slice(0, SAMPLE_ROWS)
      .flatMap(filledTexts)
      .some(text => /^\d{4}-\d\d-\d\d/.test(text)),
});

/** Reads every table of a sheet, be they stacked or side by side. */
export function* readSheet(
  sheet: Sheet,
  answers: Answers,
): Steps<SheetReading> {
  checkExtent(sheet.rows);
  const tables = [];
  const waiting = [sheet.rows];
  for (let rows = waiting.shift(); rows; rows = waiting.shift()) {
    const layout = yield* locate(rows);
    const table = yield* layout.shape === 'across'
      ? readAcross({ ...sheet, rows }, layout.headerAt, answers)
      : readDown({ ...sheet, rows }, layout, answers);
    waiting.unshift(...table.rest.filter(part => part.length > 0));
    tables.push({ ...table, rest: [] });
  }

  yield* settleDecimalMark(
    tables
      .flatMap(table => table.lines)
      .flatMap(({ figures, quantities }) =>
        quantities ? [figures, quantities] : figures,
      ),
    markHintsOf(sheet),
    answers,
  );

  const lines: Line[] = [];
  let title = '';
  for (const table of tables) {
    title = titleOf(table.titles) ?? title;
    checkFilledMonths(table.lines);
    yield* settleTotals(table.lines);
    for (const line of yield* joinStretches(table.lines, 'table')) {
      lines.push({ ...line, scopes: [sheet.name, title, ...line.scopes] });
    }
  }
  return {
    lines,
    notes: tables.flatMap(table => table.notes),
    splits: tables.flatMap(table => table.splits),
  };
}
