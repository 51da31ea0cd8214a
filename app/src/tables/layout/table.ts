import { inBatches, type Steps } from '@monthcast/domain';
import { bisectRight } from 'd3-array';
import { memoize } from 'es-toolkit';
import {
  filledTexts,
  sameName,
  textOf,
  type Cell,
  type Row,
} from '../cells/cell';
import { readPeriod } from '../cells/period';
import { gistOf, monthInTitle, withoutDates } from '../cells/titles';
import { countOf } from '../lists';
import type { Placement } from '../mapping';
import type { Place } from '../types';
import { blocksOf, type Block, type FileSheet } from './blocks';
import type { Heading, Slot } from './header';
import { sectionFinder } from './sections';

/** What a row has from where it stands. Each can be used as a column. */
export const CONTEXT_IDS = {
  File: ':file',
  Sheet: ':sheet',
  Title: ':title',
  Section: ':section',
  /** The date above it, or the month that its title, sheet or file is named after. */
  Month: ':month',
  /** A 1 in each row, to count them by. */
  Rows: ':rows',
};

export interface Column {
  /** The same in next month's file. */
  id: string;
  heading: string;
  unit: string;
  /** Its place in the sheet, from 0. A context column has -1. */
  position: number;
  /** Its texts are taken letter for letter, as in the app's own export. */
  exact?: boolean;
  cellCount: number;
  cellAt(at: number): Cell;
  /** Null if it has one cell in each row, and not one for each month or year. */
  spread: {
    /** For each row, and after the last, where its cells start. */
    starts: number[];
    slotsOf(row: number): Slot[];
  } | null;
}

/** The blocks that have much the same headings, one after the other. */
export interface Table extends Placement {
  blocks: Block[];
  rows: Row[];
  /** The number of each row's block. */
  blockOf: number[];
  columns: Column[];
  /** The ids of its headings, by which a layout is recognised. */
  layout: string[];
  /** As many rows as hold the cells of one step of work. */
  rowsPerBatch: number;
  widestSectionAt(row: number): string;
}

export const contextOf = (
  { columns }: Table,
  name: keyof typeof CONTEXT_IDS,
): Column => columns.filter(({ id }) => id === CONTEXT_IDS[name])[0];

/** A column of the sheet itself, with one cell in each row. */
export const isPlainColumn = ({ position, spread }: Column): boolean =>
  position >= 0 && !spread;

export const rowOfCell = ({ spread }: Column, at: number): number =>
  spread ? bisectRight(spread.starts, at) - 1 : at;

export const placeOf = (table: Table, column: Column, at: number): Place => ({
  row: table.rows[rowOfCell(column, at)].number,
  text: textOf(column.cellAt(at)),
});

/** Where a column's cells of these rows are, leaving out those whose value is NaN. */
export const filledCellsOf = (
  { spread }: Column,
  rows: number[],
  values: Float64Array,
): number[] => {
  const { isNaN } = Number;
  if (!spread) {
    return rows.filter(row => !isNaN(values[row]));
  }
  const cells: number[] = [];
  rows.forEach(row => {
    const end = spread.starts[row + 1];
    for (let at = spread.starts[row]; at < end; at++) {
      if (!isNaN(values[at])) {
        cells.push(at);
      }
    }
  });
  return cells;
};

/** The share of the longer layout that the other has too. */
export const likenessOf = (one: string[], other: string[]): number => {
  const ids = new Set(one);
  return countOf(other, id => ids.has(id)) / Math.max(one.length, other.length);
};

const headingsById = ({ headings, across }: Block): Map<string, Heading> => {
  const byId = new Map<string, Heading>();
  for (const heading of headings) {
    const { text, spread, slots } = heading;
    // Beside months, "Total 2024" is next year's "Total 2025".
    const words = across && !spread ? gistOf(text) : sameName(text);
    const id = spread ? `*${words}` : words;
    byId.set(id && !byId.has(id) ? id : `${id}#${slots[0].column}`, heading);
  }
  return byId;
};

/** Subtotals come and go with the months, so they are no part of a layout. */
const layoutOf = (block: Block): string[] => {
  const first = block.headings.find(({ spread }) => spread)?.slots[0].column;
  return [...headingsById(block)].flatMap(([id, { spread, slots }]) =>
    spread || slots[0].column < (first ?? Infinity) ? id : [],
  );
};

const CELLS_PER_BATCH = 10_000;

export function* joinBlocks(blocks: Block[]): Steps<Table> {
  const rows =
    blocks.length > 1 ? blocks.flatMap(block => block.rows) : blocks[0].rows;
  const blockOf: number[] = [];
  blocks.forEach((block, at) => block.rows.forEach(() => blockOf.push(at)));
  const headings = blocks.map(headingsById);
  const firsts = new Map(headings.flatMap(byId => [...byId]));
  const columns: Column[] = [];
  const rowsPerBatch = Math.ceil(
    CELLS_PER_BATCH / (rows[0]?.cells.length ?? 1),
  );

  for (const [id, { text, unit, spread, slots }] of firsts) {
    const slotsByBlock = headings.map(byId => byId.get(id)?.slots ?? []);
    const common = { id, heading: text, unit, position: slots[0].column };
    if (!spread) {
      const positions = slotsByBlock.map(([slot]) => slot?.column);
      const cellAt = (at: number) =>
        rows[at].cells[positions[blockOf[at]]] ?? '';
      columns.push({ ...common, cellCount: rows.length, cellAt, spread: null });
      continue;
    }
    const slotsOf = (row: number) => slotsByBlock[blockOf[row]];
    const cells: Cell[] = [];
    const starts = [0];
    yield* inBatches(
      rows.length,
      at => {
        const written = rows[at].cells;
        const own = slotsOf(at);
        for (let place = 0; place < own.length; place++) {
          cells.push(written[own[place].column] ?? '');
        }
        starts.push(cells.length);
      },
      rowsPerBatch,
    );
    columns.push({
      ...common,
      cellCount: cells.length,
      cellAt: at => cells[at],
      spread: { starts, slotsOf },
    });
  }

  const ofBlock = (textOfBlock: (block: Block) => string) => {
    const texts = blocks.map(textOfBlock);
    return (at: number) => texts[blockOf[at]];
  };
  const { nearestAt: sectionAt, widestAt } = sectionFinder(blocks);
  const [undated, periodOf] = [memoize(withoutDates), memoize(readPeriod)];
  const namedMonthAt = ofBlock(
    ({ titles, sheet }) =>
      [...titles.flatMap(filledTexts), sheet.name, sheet.file]
        .map(monthInTitle)
        .find(Boolean) ?? '',
  );
  const contexts = {
    File: ofBlock(block => withoutDates(block.sheet.file)),
    Sheet: ofBlock(block => withoutDates(block.sheet.name)),
    Title: ofBlock(block => withoutDates(block.title)),
    Section: (at: number) => undated(sectionAt(at)),
    Month: (at: number) =>
      periodOf(sectionAt(at)) ? sectionAt(at) : namedMonthAt(at),
    Rows: () => '1',
  };
  const contextColumns = (
    Object.keys(contexts) as (keyof typeof contexts)[]
  ).map(heading => ({
    id: CONTEXT_IDS[heading],
    heading,
    unit: '',
    position: -1,
    cellCount: rows.length,
    cellAt: contexts[heading],
    spread: null,
  }));
  const [{ across, headerRow }] = blocks;
  return {
    across,
    headerRow,
    blocks,
    rows,
    blockOf,
    columns: [...contextColumns, ...columns],
    layout: [...new Set(blocks.flatMap(layoutOf))],
    rowsPerBatch,
    widestSectionAt: at => undated(widestAt(at)),
  };
}

/** A later sheet or file may have gained or lost a few columns. */
const continues = (first: Block, block: Block): boolean => {
  const [one, other] = [first, block].map(layoutOf);
  const [shorter, longer] = [one.length, other.length].sort((a, b) => a - b);
  const likeness = likenessOf(one, other);
  return (
    first.across === block.across &&
    likeness > 0.5 &&
    likeness * longer >= shorter * 0.8
  );
};

/** Finds the tables of these sheets, be they stacked or side by side. */
export function* findTables(
  sheets: readonly FileSheet[],
  given?: Placement,
): Steps<Table[]> {
  const groups: Block[][] = [];
  for (const sheet of sheets) {
    for (const block of yield* blocksOf(sheet, given)) {
      const group = groups.find(([first]) => continues(first, block));
      if (group) {
        group.push(block);
      } else {
        groups.push([block]);
      }
      yield 0;
    }
  }
  const tables: Table[] = [];
  for (const blocks of groups) {
    tables.push(yield* joinBlocks(blocks));
  }
  return tables;
}
