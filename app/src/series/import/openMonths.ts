import {
  addMonths,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { uniqBy } from 'es-toolkit';
import { lastActualOf, valueAt } from '../../records/column';
import { addsUp, type ListMonth } from '../../tables';
import type { Preview } from './remember';

export interface OpenPart extends ListMonth {
  /** A series that the file would write to has a value for it. */
  isStored: boolean;
  /** The days of it that earlier files of the layout brought. */
  before: ListMonth[];
}

/** The months of an import that the user has a say in. */
export const openMonthsOf = ({ offers, rows }: Preview, thisMonth: Month) => {
  const wanted = rows.filter(({ ticked, offer }) => ticked || offer.isWanted);
  const parts = offers.tables.flatMap(({ partMonths }, tableAt) =>
    partMonths.map((part): OpenPart => {
      const isStored = wanted.some(
        ({ offer, target }) =>
          target &&
          (offer.values[monthsBetween(offer.start, part.month)] ?? null) !==
            null &&
          valueAt(target.observations, part.month) !== null,
      );
      const before = offers.memories[tableAt]?.partMonths.filter(
        ({ month, imported }) => imported && isStored && month === part.month,
      );
      return { ...part, isStored, before: before ?? [] };
    }),
  );
  const unfinished = rows.filter(({ offer }) => {
    const last = addMonths(offer.start, offer.values.length - 1);
    return monthsFrom(thisMonth, monthsBetween(thisMonth, last) + 1).some(
      month =>
        !parts.some(part => part.month === month) &&
        (offer.values[monthsBetween(offer.start, month)] ?? null) !== null,
    );
  });
  const hasUnfinished = unfinished.some(
    ({ target }) =>
      target && (lastActualOf(target.observations)?.month ?? '') >= thisMonth,
  );
  return {
    parts: uniqBy(parts, ({ month }) => month),
    /** Null if the file has nothing else for this month or later. */
    unfinished: unfinished.length > 0 ? { isStored: hasUnfinished } : null,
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
