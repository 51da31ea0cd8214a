import type { Steps } from '@monthcast/domain';
import { cellAt, placeAt, textAt, textOf, type Row } from '../../cells/cell';
import {
  isDescriptionHeading,
  isDirection,
  isItemHeading,
  isStatusHeading,
} from '../../cells/headings';
import type { PackedDate } from '../../cells/packedDate';
import { refuseRepeat } from '../../lines/cadence';
import {
  cross,
  extendKey,
  itemLabels,
  readLabels,
  withDescription,
  type Labels,
} from '../../lines/labels';
import { changesIn, countOf } from '../../lists';
import { areUnsigned, type Column } from './columns';

export interface DatedRows {
  rows: readonly Row[];
  dates: readonly PackedDate[];
  dateColumn: number;
  labels: readonly Column[];
  measures: readonly Column[];
}

export interface Grouping {
  /** The columns that say which series a row belongs to. */
  key: Labels[];
  /** Several rows of a series fall in one month, or may. */
  summed: boolean;
}

// With more columns of labels than this, a table is a report that breaks each
// item down by country, device and the like, and nobody forecasts those.
const MOST_DIMENSIONS = 5;
const FULL_PANEL = 0.8;

/** Left of `outlineBefore`, a mostly empty column names the rows below too. */
export function* readLabelColumns(
  rows: readonly Row[],
  columns: readonly Column[],
  outlineBefore = 0,
): Steps<Labels[]> {
  const read: Labels[] = [];
  for (const labels of columns) {
    const { column } = labels;
    const isOutline =
      column < outlineBefore &&
      cellAt(rows[0], column) &&
      countOf(rows, row => cellAt(row, column)) <= rows.length / 2;
    let latest = '';
    const textOfRow = (at: number) =>
      (latest = textAt(rows[at], column) || (isOutline ? latest : ''));
    read.push(yield* readLabels(labels, rows.length, textOfRow));
  }
  return read;
}

/** The row numbers of each combination of labels, and of `within` if given. */
export const rowsByKey = (
  key: readonly Labels[],
  within: readonly number[],
): number[][] => {
  const [first = { ofRow: within.map(() => 0), count: 1 }, ...others] = key;
  const { ofRow, count } = others.reduce(
    (classes, labels) => cross(classes.ofRow, labels),
    cross(within, first),
  );
  // Classes are numbered in order, so this needs none of groupBy's lookups.
  const rows = Array.from({ length: count }, (): number[] => []);
  ofRow.forEach((number, at) => rows[number].push(at));
  return rows;
};

/** Remarks are mostly empty, and invoice numbers never come again. */
const namesSeries = (labels: Labels, dateCount: number): boolean => {
  const { ofRow, texts, count, heading } = labels;
  const isOfItems =
    isItemHeading(heading) && Math.max(dateCount, count) < ofRow.length;
  return (
    countOf(ofRow, number => !texts[number]) <= ofRow.length / 4 &&
    (isOfItems || dateCount === 1 || count <= ofRow.length * 0.7)
  );
};

/**
 * Rows that share a month are a list to add up when most months have several.
 * One stray month, or a block pasted twice, is a slip.
 */
const checkRepeatsAreMeant = (
  { rows, dates, dateColumn, labels }: DatedRows,
  slots: readonly number[][],
): void => {
  const repeated = slots.filter(slot => slot.length > 1);
  const contentOf = (at: number) => rows[at].cells.map(textOf).join('\n');
  const areCopies = repeated.every(
    ([first, second]) => contentOf(first) === contentOf(second),
  );
  const startsOver = labels.length === 0 && changesIn(dates) >= slots.length;
  const areItemised = labels.some(
    ({ column }) =>
      rows.every(row => cellAt(row, column)) &&
      repeated.every(
        ([first, second]) =>
          textAt(rows[first], column) !== textAt(rows[second], column),
      ),
  );
  const isStray =
    !areItemised &&
    labels.length <= MOST_DIMENSIONS &&
    (repeated.length * 2 < slots.length ||
      (repeated.length === 1 && repeated[0].length === 2));
  if (areCopies || startsOver || isStray) {
    const [first, again] = repeated[0].map(at => placeAt(rows[at], dateColumn));
    throw refuseRepeat(dates[repeated[0][0]], first, again);
  }
};

function* groupMonths(dated: DatedRows, splitBy?: Column): Steps<Grouping> {
  const { rows, dates } = dated;
  const dateCount = new Set(dates).size;
  const columns = yield* readLabelColumns(rows, dated.labels, dated.dateColumn);
  const candidates = columns.filter(labels => namesSeries(labels, dateCount));
  const item = itemLabels(candidates);
  // One row a month whose item keeps changing is one series with a remark.
  const start =
    item && (dateCount < rows.length || changesIn(item.ofRow) < item.count)
      ? [item]
      : [];

  let key = columns.filter(({ column }) => column === splitBy?.column);
  if (!splitBy) {
    key =
      item && columns.length > MOST_DIMENSIONS
        ? start
        : yield* extendKey(start, candidates, dates);
  }
  const slots = rowsByKey(key, dates);
  const summed = slots.length < rows.length || splitBy !== undefined;
  if (summed && !splitBy) {
    checkRepeatsAreMeant(dated, slots);
    key = start;
  }
  return { key: withDescription(key, columns), summed };
}

/** Sales are added up whole, unless each item has a row on nearly every day. */
function* groupDays(dated: DatedRows, splitBy?: Column): Steps<Grouping> {
  const { rows, dates, labels } = dated;
  const columns = yield* readLabelColumns(
    rows,
    labels.filter(
      column =>
        column === splitBy ||
        isItemHeading(column.heading) ||
        (splitBy && isDescriptionHeading(column.heading)),
    ),
  );
  const item = itemLabels(columns);
  const isPanel =
    item &&
    item.count > 1 &&
    rows.length >= FULL_PANEL * item.count * new Set(dates).size &&
    cross(dates, item).count === rows.length;
  const chosen = splitBy ?? (isPanel ? item : undefined);
  const key = columns.filter(({ column }) => column === chosen?.column);
  return { key: withDescription(key, columns), summed: true };
}

/** Income and expenses that differ only by a label must not be added up. */
const directionColumnOf = ({ labels, measures }: DatedRows) =>
  labels.find(({ sample }) => {
    const texts = [...new Set(sample.map(textOf))];
    return (
      texts.length === 2 && texts.every(isDirection) && areUnsigned(measures)
    );
  });

/** Decides which rows make up a series. */
export const groupRows = (
  dated: DatedRows,
  monthly: boolean,
  splitBy: string | undefined,
): Steps<Grouping> => {
  const chosen = dated.labels.find(({ heading }) => heading === splitBy);
  return monthly
    ? groupMonths(dated, chosen)
    : groupDays(dated, chosen ?? directionColumnOf(dated));
};

/** The headings worth splitting by: items, and labels that come again. */
export const splitsOf = (labels: readonly Column[]): string[] =>
  labels
    .filter(({ heading, sample }) => {
      const different = new Set(sample.map(textOf)).size;
      return (
        isItemHeading(heading) ||
        isStatusHeading(heading) ||
        (heading && different > 1 && different <= sample.length / 2)
      );
    })
    .map(({ heading }) => heading);
