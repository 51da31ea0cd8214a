import {
  addMonths,
  indexToMonth,
  monthsBetween,
  monthToIndex,
  type Month,
} from '@monthcast/domain';
import { Mark, type Cell, type MonthColumn } from '../types/seriesDoc';

const GAP_STAMP = 0;

export interface Actual {
  month: Month;
  value: number;
}

export const emptyColumn = (start: Month): MonthColumn => ({
  start,
  values: [],
  stamps: [],
  marks: [],
});

/** A month outside the column reads as a gap. */
export const cellAt = (column: MonthColumn, month: Month): Cell => {
  const at = monthsBetween(column.start, month);
  return {
    month,
    value: column.values[at] ?? null,
    updatedAt: column.stamps[at] ?? GAP_STAMP,
    mark: column.marks[at] ?? Mark.synced,
  };
};

export const valueAt = (column: MonthColumn, month: Month): number | null =>
  column.values[monthsBetween(column.start, month)] ?? null;

/** The column's records: every cell but the gaps. */
export const cellsOf = (column: MonthColumn): Cell[] => {
  const first = monthToIndex(column.start);
  const cells: Cell[] = [];
  column.stamps.forEach((updatedAt, at) => {
    if (updatedAt !== GAP_STAMP) {
      cells.push({
        month: indexToMonth(first + at),
        value: column.values[at],
        updatedAt,
        mark: column.marks[at],
      });
    }
  });
  return cells;
};

/** A copy that reaches each of the months, with gaps where it has grown. */
export const extendedTo = (
  column: MonthColumn,
  months: readonly Month[],
): MonthColumn => {
  const { length } = column.values;
  const indexes = months.map(monthToIndex);
  const oldFirst =
    length === 0 && indexes.length > 0
      ? indexes[0]
      : monthToIndex(column.start);
  const first = Math.min(oldFirst, ...indexes);
  const last = Math.max(oldFirst + length - 1, ...indexes);
  const pad = <Item>(items: readonly Item[], gap: Item): Item[] =>
    new Array<Item>(oldFirst - first)
      .fill(gap)
      .concat(items, new Array<Item>(last + 1 - oldFirst - length).fill(gap));
  return {
    start: indexToMonth(first),
    values: pad(column.values, null),
    stamps: pad(column.stamps, GAP_STAMP),
    marks: pad(column.marks, Mark.synced),
  };
};

/** Writes the cells as they are. With none, it is the same column. */
export const withCells = (
  column: MonthColumn,
  cells: readonly Cell[],
): MonthColumn => {
  if (cells.length === 0) {
    return column;
  }
  const next = extendedTo(
    column,
    cells.map(cell => cell.month),
  );
  const first = monthToIndex(next.start);
  for (const cell of cells) {
    const at = monthToIndex(cell.month) - first;
    next.values[at] = cell.value;
    next.stamps[at] = cell.updatedAt;
    next.marks[at] = cell.mark;
  }
  return next;
};

export const lastActualOf = (column: MonthColumn): Actual | null => {
  for (let at = column.values.length - 1; at >= 0; at--) {
    const value = column.values[at];
    if (value !== null) {
      return { month: addMonths(column.start, at), value };
    }
  }
  return null;
};

/** Months from the first actual to the last, the missing ones included. */
export const historyLengthOf = ({ values }: MonthColumn): number => {
  const isActual = values.map(value => value !== null);
  const first = isActual.indexOf(true);
  return first < 0 ? 0 : isActual.lastIndexOf(true) - first + 1;
};
