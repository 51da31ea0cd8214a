import type { Day, Month } from '@monthcast/domain';
import type { TableReading } from '../../tables';
import type { ImportMemory } from '../../types/importMemory';
import type { SeriesDoc } from '../../types/seriesDoc';
import { soFarOf } from '../soFar';

/** The day of this month that a table runs to: its last row's, or else today. */
export const runsToOf = ({ listMonths }: TableReading, today: Day): Day => {
  const listed = listMonths.find(({ month }) => month === today.month);
  return listed ? { month: today.month, day: listed.lastDay } : today;
};

/**
 * Whether a list lacks the first days of this month, and so is not the month so
 * far: it starts far inside it, or after days that the device already has.
 */
export const lacksFirstDays = (
  { span, listMonths, startsLate }: TableReading,
  thisMonth: Month,
  targets: readonly SeriesDoc[],
  memory: ImportMemory | undefined,
): boolean => {
  const listed = listMonths.find(({ month }) => month === thisMonth);
  if (!listed || span?.first !== thisMonth) {
    return false;
  }
  const earlierDays = [
    ...targets.flatMap(doc => soFarOf(doc, thisMonth)?.day ?? []),
    ...(memory?.partMonths ?? [])
      .filter(({ month, imported }) => imported && month === thisMonth)
      .map(({ firstDay }) => firstDay),
  ];
  return startsLate || earlierDays.some(day => day < listed.firstDay);
};
