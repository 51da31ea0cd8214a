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
import type { Offer } from './offers';

/** A list's months in which a known item has no row are 0, where none is stored. */
export const withKnownZeros = (
  own: MonthlyValues,
  { span, mapping, gaps }: TableReading,
  { observations }: SeriesDoc,
): MonthlyValues => {
  const firstAt = observations.values.findIndex(value => value !== null);
  const count =
    span && mapping.grain !== 'month'
      ? monthsBetween(span.first, own.start)
      : 0;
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
    .filter(one => holdsFigures(one) && mapping.grain !== 'month')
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
    kind: 'main',
    warning: null,
    leftOut: [],
    tableAt,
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
