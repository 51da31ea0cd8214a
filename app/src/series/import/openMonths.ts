import {
  addMonths,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { uniq, uniqBy } from 'es-toolkit';
import { valueAt } from '../../records/column';
import { addsUp, type ListMonth } from '../../tables';
import { soFarOf } from '../soFar';
import type { PlannedRow } from './plan';
import type { Preview } from './remember';

export interface OpenMonth {
  month: Month;
  /** Its days in the file; null for the current month of a table of months. */
  days: ListMonth | null;
  /** A series that the file would write to has a value for it, whole or so far. */
  isStored: boolean;
  /** The days of it that earlier files of the layout brought. */
  before: ListMonth[];
}

const offersMonth = ({ offer }: PlannedRow, month: Month): boolean =>
  (offer.values[monthsBetween(offer.start, month)] ?? null) !== null;

/** The months of an import that the user has a say in. */
export const openMonthsOf = ({ offers, rows }: Preview) => {
  const thisMonth = offers.today.month;
  const wanted = rows.filter(({ ticked, offer }) => ticked || offer.isWanted);
  const isStored = (month: Month) =>
    wanted.some(
      row =>
        row.target &&
        offersMonth(row, month) &&
        (valueAt(row.target.observations, month) !== null ||
          soFarOf(row.target, month)),
    );
  const hasCurrent = rows.some(row => offersMonth(row, thisMonth));
  const parts = offers.tables.flatMap(({ partMonths, listMonths }, tableAt) =>
    [
      ...partMonths.map(({ month }) => month),
      ...(hasCurrent ? [thisMonth] : []),
    ].map((month): OpenMonth => ({
      month,
      days: listMonths.find(days => days.month === month) ?? null,
      isStored: isStored(month),
      before: (offers.memories[tableAt]?.partMonths ?? []).filter(
        part => part.imported && part.month === month && isStored(month),
      ),
    })),
  );
  const laterMonths = uniq(
    rows.flatMap(row => {
      const last = addMonths(row.offer.start, row.offer.values.length - 1);
      return monthsFrom(
        addMonths(thisMonth, 1),
        monthsBetween(thisMonth, last),
      ).filter(month => offersMonth(row, month));
    }),
  ).filter(month => !parts.some(part => part.month === month));
  return {
    parts: uniqBy(parts, ({ month }) => month),
    /** Null if the file has nothing else after this month. */
    later:
      laterMonths.length > 0 ? { isStored: laterMonths.some(isStored) } : null,
    differing: wanted.filter(({ differingCount }) => differingCount > 0),
    doubted: rows.filter(
      ({ doubt, offer }) => doubt === 'months' && offer.isWanted,
    ),
    /** Its months are sums of rows, which can be added to what is stored. */
    mayAdd: wanted.some(
      ({ offer }) =>
        addsUp(offer.method) &&
        offers.tables[offer.tableAt].mapping.grain !== 'month',
    ),
  };
};
