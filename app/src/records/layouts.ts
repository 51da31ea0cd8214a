import type { Layout, Month } from '@monthcast/domain';
import type {
  FieldRecord,
  HeldRecord,
  Mark,
  MonthColumn,
  MonthRecord,
} from '../types/records';
import {
  GAP_STAMP,
  historyLengthOf,
  monthRecordAt,
  monthRecordsOf,
  withMonthRecords,
  withoutMonths,
} from './column';

/** Reads and writes the records of one kind, however they are laid out. */
interface LayoutAccess<Held, Item extends HeldRecord> {
  records(held: Held): readonly Item[];
  /** Visits each record without making an object of it. */
  scan(
    held: Held,
    visit: (stamp: number, mark: Mark, live: boolean) => void,
  ): void;
  finder(held: Held): (key: string) => Item | undefined;
  put(held: Held, records: readonly Item[]): Held;
  drop(held: Held, keys: readonly string[]): Held;
  /** What counts against the kind's limit. */
  size(held: Held): number;
}

const months: LayoutAccess<MonthColumn, MonthRecord> = {
  records: monthRecordsOf,
  scan: ({ values, stamps, marks }, visit) => {
    for (let at = 0; at < stamps.length; at++) {
      if (stamps[at] !== GAP_STAMP) {
        visit(stamps[at], marks[at], values[at] !== null);
      }
    }
  },
  finder: column => month => monthRecordAt(column, month as Month),
  put: withMonthRecords,
  drop: withoutMonths,
  size: historyLengthOf,
};

const byId = (records: readonly FieldRecord[]) =>
  new Map(records.map(record => [record.id, record]));

const list: LayoutAccess<readonly FieldRecord[], FieldRecord> = {
  records: held => held,
  scan: (held, visit) =>
    held.forEach(({ updatedAt, mark, deleted }) =>
      visit(updatedAt, mark, !deleted),
    ),
  finder: held => {
    const records = byId(held);
    return id => records.get(id);
  },
  put: (held, records) => [...byId(held.concat(records)).values()],
  drop: (held, ids) => {
    const dropped = new Set(ids);
    return held.filter(({ id }) => !dropped.has(id));
  },
  size: held => held.filter(record => !record.deleted).length,
};

const single: LayoutAccess<FieldRecord, FieldRecord> = {
  records: held => [held],
  scan: (held, visit) => list.scan([held], visit),
  finder: held => () => held,
  put: (_held, records) => records[records.length - 1],
  // It goes only with its series.
  drop: held => held,
  size: () => 1,
};

export const LAYOUTS: Record<Layout, LayoutAccess<unknown, HeldRecord>> = {
  months,
  list,
  single,
};
