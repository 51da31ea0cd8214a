import { monthsBetween, monthsFrom, type Month } from '@monthcast/domain';
import { max, sum } from 'd3-array';
import { valueAt } from '../../records/column';
import type { ListMonth, MonthlyValues, TableReading } from '../../tables';
import type { ImportMemory } from '../../types/importMemory';
import type { SeriesDoc } from '../../types/seriesDoc';

/**
 * Finds the months of which a list holds a part or nothing, where only the device
 * shows it: far more is stored than its few rows give, or an earlier file had the
 * month's other days.
 */
export const withKnownParts = (
  table: TableReading,
  pairs: readonly { found: MonthlyValues; doc: SeriesDoc }[],
  memory: ImportMemory | undefined,
): TableReading => {
  const { span, listMonths, partMonths, gaps } = table;
  if (!span || listMonths.length === 0) {
    return table;
  }
  const holdsFarMore = (month: Month) =>
    sum(pairs, ({ doc }) => valueAt(doc.observations, month)) >
    2 *
      sum(
        pairs,
        ({ found }) => found.values[monthsBetween(found.start, month)],
      );
  const skipped = monthsFrom(span.first, monthsBetween(span.first, span.last))
    .filter(month => !listMonths.some(one => one.month === month))
    .filter(holdsFarMore);
  const mostDays = max(listMonths, ({ dayCount }) => dayCount) ?? 0;
  const isThin = ({ month, dayCount }: ListMonth) =>
    (dayCount * 2 <= mostDays || skipped.some(later => later > month)) &&
    holdsFarMore(month);
  const goesOn = ({ month, firstDay }: ListMonth) =>
    memory?.partMonths.some(
      part => part.month === month && part.lastDay < firstDay,
    );
  const parts = listMonths.filter(
    one => partMonths.includes(one) || isThin(one) || goesOn(one),
  );
  return parts.length + skipped.length > partMonths.length
    ? { ...table, partMonths: parts, gaps: [...gaps, ...skipped] }
    : table;
};
