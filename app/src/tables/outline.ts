import type { Steps } from '@monthcast/domain';
import { sum } from 'd3-array';
import { doubtfulDateOf, lacksYears } from './apply/dateLine';
import { isFigure } from './cells/amount';
import { filledTexts, sameName, textOf } from './cells/cell';
import { labelsOf } from './columns/labels';
import { columnsAs } from './columns/mapped';
import { sampleOf } from './columns/sample';
import { writtenDatesOf } from './guess/dates';
import { figuresIn, provenMarkOf } from './guess/decimalMark';
import { CONTEXT_IDS, type Column, type Table } from './layout/table';
import {
  FIGURE_ROLES,
  idsOf,
  ROLES,
  type DateOrder,
  type Mapping,
  type Role,
} from './mapping';
import type { Place } from './types';
import { shorten, spellDate } from './wording';

export interface ColumnOutline {
  id: string;
  name: string;
  /** A few different cells. */
  samples: string[];
  /** The roles that it can be given. */
  roles: readonly Role[];
  /** It is no column of the sheet, but the rows' file, sheet or section, or their count. */
  isContext: boolean;
}

/** What a user needs to see of a table, to change its mapping. */
export interface Outline {
  name: string;
  /** In the order of the mapping's. */
  columns: ColumnOutline[];
  /** The first rows of its sheet, one of which holds the headings. */
  topRows: Place[];
  fileCount: number;
  /** But for its headings. */
  rowCount: number;
  columnCount: number;
  doubtfulDate: string;
  /** Where the dates can be read in several orders, `doubtfulDate` in each. */
  dateOrders: { order: DateOrder; example: string }[];
  /** A figure that depends on the decimal mark, where nothing proves one. */
  doubtfulFigure: string | null;
  /** Its months get their year from a title, a name or the user. */
  needsYear: boolean;
}

const SAMPLES = 3;
const TOP_ROWS = 30;
const LONGEST = 60;

const letterOf = (position: number): string =>
  (position >= 26 ? letterOf(Math.floor(position / 26) - 1) : '') +
  String.fromCharCode(65 + (position % 26));

const DATING_ROLES: readonly Role[] = ['date', 'endDate', 'day'];
const CONTEXT_ROLES: readonly Role[] = [
  'key',
  'name',
  'group',
  'status',
  'ignored',
];

/** `isPlain` is for a table with no measure spread over months or years. */
const rolesOf = (
  column: Column,
  { across }: Table,
  isPlain: boolean,
): readonly Role[] => {
  if (column.spread || column.id === CONTEXT_IDS.Rows) {
    return column.spread || isPlain
      ? [...FIGURE_ROLES, 'ignored']
      : ['ignored'];
  }
  if (column.id === CONTEXT_IDS.Month) {
    return across ? ['ignored'] : ['date', 'ignored'];
  }
  const holdsFigures = isPlain && sampleOf(column).some(isFigure);
  return column.position < 0
    ? CONTEXT_ROLES
    : ROLES.filter(role =>
        FIGURE_ROLES.includes(role)
          ? holdsFigures
          : !across || !DATING_ROLES.includes(role),
      );
};

const outlineOfColumn = (
  column: Column,
  roles: readonly Role[],
): ColumnOutline => {
  const { id, heading, position, spread } = column;
  const different = [...new Set(sampleOf(column).map(textOf))];
  // One file or sheet tells no rows apart.
  const texts =
    position < 0 && id !== CONTEXT_IDS.Month && different.length < 2
      ? []
      : different;
  return {
    id,
    name: shorten(
      (id === CONTEXT_IDS.Month && 'Date in a title or name') ||
        heading ||
        (spread ? 'Figures' : `Column ${letterOf(position)}`),
      LONGEST,
    ),
    samples: texts.slice(0, SAMPLES).map(text => shorten(text, LONGEST / 2)),
    roles,
    isContext: position < 0,
  };
};

export function* outlineOf(table: Table, mapping: Mapping): Steps<Outline> {
  const [{ sheet, title, headings }] = table.blocks;
  const periods = yield* writtenDatesOf(table, mapping);
  const [dates] = columnsAs(table, mapping, 'date');
  const doubtful = doubtfulDateOf(periods);
  const figures = yield* figuresIn(table, mapping);
  const [ambiguous] = figures.flatMap(one =>
    one.ambiguous
      .slice(0, 1)
      .map(({ at, mark }) =>
        (Math.abs(one.values[at]) / 1000).toFixed(3).replace('.', mark),
      ),
  );
  const isPlain = !table.columns.some(({ spread }) => spread);
  const columns: ColumnOutline[] = [];
  for (const column of table.columns) {
    yield columns.push(
      outlineOfColumn(column, rolesOf(column, table, isPlain)),
    );
  }
  return {
    name: sheet.name || title || sheet.file,
    columns,
    topRows: sheet.rows.slice(0, TOP_ROWS).map(row => ({
      row: row.number,
      text: shorten(filledTexts(row).slice(0, LONGEST).join(', '), LONGEST),
    })),
    fileCount: new Set(table.blocks.map(block => block.sheet.fileAt)).size,
    rowCount:
      table.rows.length + sum(table.blocks, block => block.titles.length),
    columnCount: sum(headings, ({ slots }) => slots.length),
    doubtfulDate:
      doubtful && dates
        ? textOf(dates.column.cellAt(periods.ofCell.indexOf(doubtful)))
        : 'A heading',
    dateOrders: doubtful
      ? periods.orders.map(order => ({
          order,
          example: spellDate(doubtful[order]),
        }))
      : [],
    doubtfulFigure: provenMarkOf(figures) ? null : (ambiguous ?? null),
    needsYear:
      lacksYears(periods) &&
      idsOf(mapping, 'year').length === 0 &&
      !headings.some(({ slots }) => slots[0].year),
  };
}

export interface ColumnValue {
  text: string;
  /** As a mapping's treatments spell it. */
  key: string;
  rowCount: number;
}

/** A column's different texts, the commonest first. */
export function* valuesIn(
  table: Table,
  mapping: Mapping,
  id: string,
): Steps<ColumnValue[]> {
  const at = table.columns.findIndex(column => column.id === id);
  const { texts, ofRow } = yield* labelsOf({
    ...mapping.columns[at],
    column: table.columns[at],
  });
  const values = texts.map(text => ({
    text: shorten(text, LONGEST),
    key: sameName(text),
    rowCount: 0,
  }));
  ofRow.forEach(number => values[number].rowCount++);
  return values
    .filter(({ rowCount }) => rowCount > 0)
    .sort((a, b) => b.rowCount - a.rowCount);
}
