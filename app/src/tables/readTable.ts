import { withProgress, type Steps } from '@monthcast/domain';
import { sum } from 'd3-array';
import { applyMapping } from './apply/applyMapping';
import { withPlansSteps } from './apply/plans';
import type { Cell, Sheet } from './cells/cell';
import { isExportHeader } from './exportFormat';
import { adjustMapping } from './guess/adjust';
import { guessMapping } from './guess/guessMapping';
import { ownExportMapping, ownExportTable } from './guess/ownExport';
import { withOwnWorkbooks } from './guess/ownWorkbook';
import { recallMapping, recognise, type KnownLayout } from './guess/recall';
import { problemOf, refusalOf, refuse, refused } from './halt';
import type { FileSheet } from './layout/blocks';
import { findTables, type Table } from './layout/table';
import { groupBy } from './lists';
import type { Mapping } from './mapping';
import { outlineOf } from './outline';
import {
  assemble,
  type Applied,
  type MappedTable,
  type Read,
  type Reading,
} from './reading';
import { splitText } from './source/delimited';
import type { TableSource } from './source/open';
import type { SourceFile } from './source/table';
import { unreadable } from './wording';

/** The part of the progress bar that splitting text into cells takes. */
const SPLITTING_SHARE = 0.25;

/** About how often a cell is visited after that. */
const PASSES = 2;

/**
 * The reader's steps each yield the number of cells or characters that they
 * handled. This adds them up, out of about `expected`, to a place on the bar.
 */
const progressBetween = (from: number, to: number, expected: number) => {
  let done = 0;
  return (count: number): number => {
    done += count;
    return Math.min(to, from + ((to - from) * done) / Math.max(1, expected));
  };
};

/** Dashes without a label are a ruled line, and not a row of zeros. */
const isFilled = (cell: Cell): boolean => cell !== '' && cell !== '-';

function* sheetsIn(source: SourceFile, amongOthers: boolean): Steps<Sheet[]> {
  try {
    return 'text' in source ? [yield* splitText(source.text)] : source.sheets;
  } catch (error) {
    const { code, message } = refusalOf(error);
    throw refuse(
      code,
      amongOthers ? unreadable(source.name, message) : message,
    );
  }
}

function* sheetsOf(files: readonly SourceFile[]): Steps<FileSheet[]> {
  const sheets: FileSheet[] = [];
  for (const [fileAt, source] of files.entries()) {
    const file = source.name.replace(/\.\w{1,7}$/, '');
    for (const sheet of yield* sheetsIn(source, files.length > 1)) {
      const rows = sheet.rows.filter(
        ({ cells }) => isFilled(cells[0]) || cells.some(isFilled),
      );
      sheets.push(
        ...(rows.length > 0 ? [{ ...sheet, rows, file, fileAt }] : []),
      );
    }
  }
  return yield* withOwnWorkbooks(sheets);
}

const TRIED_ROWS = 40;

/** Where no table is recognised, the headings may be where a user once put them. */
function* findKnownTables(
  sheets: FileSheet[],
  known: readonly KnownLayout[],
): Steps<Table[]> {
  const isKnown = (table: Table) => recognise(table, known);
  const tables = yield* findTables(sheets);
  const placements = groupBy(
    known
      .map(({ mapping }) => mapping)
      .filter(({ headerRow }) => headerRow > 0),
    ({ headerRow, across }) => `${headerRow} ${across}`,
  );
  for (const [placement] of tables.length === 0 || tables.some(isKnown)
    ? []
    : placements) {
    const top = {
      ...sheets[0],
      rows: sheets[0].rows.slice(0, placement.headerRow + TRIED_ROWS),
    };
    if ((yield* findTables([top], placement)).some(isKnown)) {
      return yield* findTables(sheets, placement);
    }
  }
  return tables;
}

function* mapTables(
  sheets: FileSheet[],
  known: readonly KnownLayout[],
): Steps<MappedTable[]> {
  const isExport = ({ rows }: FileSheet) => isExportHeader(rows[0].cells);
  const exports: Table[] = [];
  for (const sheet of sheets.filter(isExport)) {
    exports.push(yield* ownExportTable(sheet));
  }
  const others = yield* findKnownTables(
    sheets.filter(sheet => !isExport(sheet)),
    known,
  );
  const mapped: MappedTable[] = [];
  for (const table of [...exports, ...others]) {
    const last = recognise(table, known) ?? null;
    const guess = exports.includes(table) ? ownExportMapping : guessMapping;
    const isRecalled = last !== null && !exports.includes(table);
    const mapping = yield* isRecalled
      ? recallMapping(table, last.mapping)
      : guess(table);
    mapped.push({
      table,
      mapping,
      known: last,
      source: isRecalled ? 'memory' : 'guess',
    });
  }
  return mapped;
}

const NOTHING = {
  lines: [],
  span: null,
  listMonths: [],
  partMonths: [],
  startsLate: false,
  gaps: [],
  leftOut: [],
  notes: [],
};

function* applyAll(tables: readonly MappedTable[]): Steps<Applied[]> {
  const applied: Applied[] = [];
  for (const mapped of tables) {
    const { table, mapping } = mapped;
    const base = {
      ...mapped,
      ...NOTHING,
      outline: yield* outlineOf(table, mapping),
    };
    try {
      const result = mapping.used ? yield* applyMapping(table, mapping) : null;
      applied.push({ ...base, ...result, problem: null });
    } catch (error) {
      applied.push({ ...base, problem: problemOf(error) });
    }
  }
  return applied;
}

function* finishSteps(applied: Applied[]): Steps<Read> {
  return yield* withPlansSteps(yield* assemble(applied));
}

function* readSheets(
  sheets: FileSheet[],
  known: readonly KnownLayout[],
): Steps<Read> {
  return yield* finishSteps(yield* applyAll(yield* mapTables(sheets, known)));
}

/**
 * Finds the tables in files or pasted cells, and reads each as its layout was
 * read last time or else by a guess. Bad input ends in a refusal or a question,
 * never in an exception. It yields the share that is done, from 0 to 1.
 */
export function* readTable(
  source: TableSource,
  known: readonly KnownLayout[] = [],
): Steps<Reading> {
  if (source.status === 'refused') {
    return source;
  }
  const characters = sum(source.files, file =>
    'text' in file ? file.text.length : 0,
  );
  let sheets: FileSheet[];
  try {
    sheets = yield* withProgress(
      sheetsOf(source.files),
      progressBetween(0, SPLITTING_SHARE, characters),
    );
  } catch (error) {
    return refusalOf(error);
  }
  if (sheets.length === 0) {
    return refused('empty', 'The table is empty. Export or copy it again.');
  }
  const cellCount = sum(
    sheets,
    ({ rows }) => rows.length * rows[Math.floor(rows.length / 2)].cells.length,
  );
  return yield* withProgress(
    readSheets(sheets, known),
    progressBetween(SPLITTING_SHARE, 1, cellCount * PASSES),
  );
}

function* reread(
  { tables }: Read,
  tableAt: number,
  changes: Partial<Mapping>,
): Steps<Read> {
  const { table, mapping: before, known } = tables[tableAt];
  const after = { ...before, ...changes };
  if (after.headerRow === before.headerRow && after.across === before.across) {
    const mapping = yield* adjustMapping(table, before, after);
    const changed: MappedTable = { table, mapping, known, source: 'user' };
    return yield* finishSteps(
      yield* applyAll(
        tables.map((one, at) => (at === tableAt ? changed : one)),
      ),
    );
  }
  const sheets = [...new Set(table.blocks.map(block => block.sheet))];
  const placed: MappedTable[] = [];
  for (const one of yield* findTables(sheets, after)) {
    placed.push({
      table: one,
      mapping: yield* guessMapping(one),
      known: null,
      source: 'user',
    });
  }
  const others = tables.filter(
    one => !one.table.blocks.some(block => sheets.includes(block.sheet)),
  );
  return yield* finishSteps(yield* applyAll([...placed, ...others]));
}

/** Reads again with a user's change to one table's mapping, yielding the share done. */
export const remap = (
  reading: Read,
  tableAt: number,
  changes: Partial<Mapping>,
): Steps<Read> =>
  withProgress(
    reread(reading, tableAt, changes),
    progressBetween(
      0,
      1,
      sum(
        reading.tables,
        ({ outline }) => outline.rowCount * outline.columnCount,
      ),
    ),
  );
