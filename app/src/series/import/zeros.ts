import {
  addMonths,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { valueAt } from '../../records/column';
import {
  addsUp,
  holdsFigures,
  idsOf,
  measureIdOf,
  trimmed,
  type MonthlyValues,
  type TableReading,
} from '../../tables';
import type { Link } from '../../types/importMemory';
import type { SeriesDoc } from '../../types/seriesDoc';
import { fingerprint } from '../../utils/fingerprint';
import type { Offer, Offers } from './offers';

/** A list, or a report that adds up, leaves out whatever had no activity. */
const impliesZeros = ({ mapping, isReport }: TableReading): boolean =>
  mapping.grain !== 'month' || isReport === true;

/** A list's months in which a known item has no row are 0, where none is stored. */
export const withKnownZeros = (
  own: MonthlyValues,
  table: TableReading,
  { observations }: SeriesDoc,
): MonthlyValues => {
  const { span, gaps } = table;
  const firstAt = observations.values.findIndex(value => value !== null);
  const count =
    span && impliesZeros(table) ? monthsBetween(span.first, own.start) : 0;
  if (!span || count <= 0) {
    return own;
  }
  const isOpen = (month: Month) =>
    month <= span.last &&
    !gaps.includes(month) &&
    monthsBetween(observations.start, month) > firstAt &&
    valueAt(observations, month) === null;
  const zeros = monthsFrom(span.first, count).map(month =>
    isOpen(month) ? 0 : null,
  );
  return { start: span.first, values: [...zeros, ...own.values] };
};

/** The offer of zeros for a known series, or null if the table does not imply them. */
export const absentOffer = (
  { link, doc }: { link: Link; doc: SeriesDoc },
  table: TableReading,
  tableAt: number,
): Offer | null => {
  const { mapping, span } = table;
  const column = mapping.columns
    .filter(one => holdsFigures(one) && impliesZeros(table))
    .find(
      ({ id }) =>
        fingerprint(measureIdOf(id, idsOf(mapping, 'key'))) === link.measure,
    );
  const afterEnd = span && { start: addMonths(span.last, 1), values: [] };
  const zeros = afterEnd && trimmed(withKnownZeros(afterEnd, table, doc));
  if (!column || !zeros || !addsUp(column.method)) {
    return null;
  }
  return {
    ...zeros,
    id: doc.series.id,
    name: doc.series.name,
    unit: doc.series.unit,
    group: '',
    profitName: null,
    factor: 1,
    kind: 'main',
    warning: null,
    leftOut: [],
    tableAt,
    columnId: column.id,
    method: column.method,
    identity: link,
    match: {
      doc,
      sameKey: true,
      sameOrigin: true,
      sameCount: 0,
      differingCount: 0,
      unitsClash: false,
      hasRival: false,
    },
    link,
    isAbsent: true,
    isWanted: link.ticked && column.taken,
  };
};

/** The months that are over, from a report line's first value on, in which its cell is empty. */
export const emptyMonthsOf = (
  { start, values, leftOut, profitName, tableAt }: Offer,
  { tables, today }: Pick<Offers, 'tables' | 'today'>,
): Month[] => {
  const { span, gaps } = tables[tableAt];
  return profitName && span
    ? monthsFrom(start, monthsBetween(start, span.last) + 1).filter(
        (month, at) =>
          (values[at] ?? null) === null &&
          month < today.month &&
          !leftOut.includes(month) &&
          !gaps.includes(month),
      )
    : [];
};

/**
 * Whether a report's empty cells are 0 until the user says. They are where a line
 * stops early, and would be forecast for months that the report has closed. One
 * cell at the end alone may only be waiting for its figure.
 */
export const emptyIsZeroIn = (
  found: Pick<Offers, 'offers' | 'tables' | 'today'>,
): boolean =>
  found.offers.some(offer => {
    const empty = emptyMonthsOf(offer, found);
    return (
      empty.length > 1 &&
      monthsBetween(offer.start, empty[empty.length - 1]) >= offer.values.length
    );
  });

/** A zero never takes the place of a stored value. */
export const withZerosIn = (
  own: MonthlyValues,
  months: readonly Month[],
  target: SeriesDoc | null,
): MonthlyValues => {
  const values = [...own.values];
  for (const month of months) {
    if (!target || valueAt(target.observations, month) === null) {
      values[monthsBetween(own.start, month)] = 0;
    }
  }
  return {
    start: own.start,
    values: Array.from(values, value => value ?? null),
  };
};
