import {
  addMonths,
  indexToMonth,
  monthsBetween,
  monthToIndex,
  type Month,
} from '@monthcast/domain';
import { Mark, type MonthColumn, type MonthRecord } from '../types/records';

export const GAP_STAMP = 0;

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

/** Undefined for a gap, or a month outside the column. */
export const monthRecordAt = (
  { start, values, stamps, marks }: MonthColumn,
  month: Month,
): MonthRecord | undefined => {
  const at = monthsBetween(start, month);
  const updatedAt = stamps[at] ?? GAP_STAMP;
  return updatedAt === GAP_STAMP
    ? undefined
    : { month, value: values[at], updatedAt, mark: marks[at] };
};

export const valueAt = (column: MonthColumn, month: Month): number | null =>
  column.values[monthsBetween(column.start, month)] ?? null;

/** Every month but the gaps. */
export const monthRecordsOf = (column: MonthColumn): MonthRecord[] => {
  const first = monthToIndex(column.start);
  const records: MonthRecord[] = [];
  column.stamps.forEach((updatedAt, at) => {
    if (updatedAt !== GAP_STAMP) {
      records.push({
        month: indexToMonth(first + at),
        value: column.values[at],
        updatedAt,
        mark: column.marks[at],
      });
    }
  });
  return records;
};

/** Writes the records as they are, with gaps where the column has to grow. */
export const withMonthRecords = (
  column: MonthColumn,
  records: readonly MonthRecord[],
): MonthColumn => {
  const { length } = column.values;
  const indexes = records.map(({ month }) => monthToIndex(month));
  const oldFirst =
    length === 0 && indexes.length > 0
      ? indexes[0]
      : monthToIndex(column.start);
  const first = Math.min(oldFirst, ...indexes);
  const last = Math.max(oldFirst + length - 1, ...indexes);
  const slots = new Array<MonthRecord | null>(last + 1 - first).fill(null);
  records.forEach((record, turn) => {
    slots[indexes[turn] - first] = record;
  });
  const { values, stamps, marks } = column;
  const shift = oldFirst - first;
  return {
    start: indexToMonth(first),
    values: slots.map((slot, at) =>
      slot ? slot.value : (values[at - shift] ?? null),
    ),
    stamps: slots.map(
      (slot, at) => slot?.updatedAt ?? stamps[at - shift] ?? GAP_STAMP,
    ),
    marks: slots.map(
      (slot, at) => slot?.mark ?? marks[at - shift] ?? Mark.synced,
    ),
  };
};

/** Where the items that are not `empty` start, and where they stop. */
const filledRangeOf = <Item>(items: readonly Item[], empty: Item) => {
  const from = Math.max(
    0,
    items.findIndex(item => item !== empty),
  );
  let to = items.length;
  while (to > 0 && items[to - 1] === empty) {
    to--;
  }
  return { from, to };
};

/** Turns the months into gaps, and drops the gaps at both ends. */
export const withoutMonths = (
  column: MonthColumn,
  months: readonly Month[],
): MonthColumn => {
  const gap = { value: null, updatedAt: GAP_STAMP, mark: Mark.synced };
  const { start, values, stamps, marks } = withMonthRecords(
    column,
    months.map(month => ({ ...gap, month })),
  );
  const { from, to } = filledRangeOf(stamps, GAP_STAMP);
  return {
    start: addMonths(start, from),
    values: values.slice(from, to),
    stamps: stamps.slice(from, to),
    marks: marks.slice(from, to),
  };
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
  const { from, to } = filledRangeOf(values, null);
  return to - from;
};
