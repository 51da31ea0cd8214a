import { monthsFrom, type Month } from '@monthcast/domain';
import { valueAt } from '../../records/column';
import type { PastedValues } from '../../tables';
import type { MonthValue } from '../../types/records';
import type { SeriesDoc } from '../../types/seriesDoc';

export interface PastedMonth extends MonthValue {
  /** The text that the value was read from. */
  cell: string;
  stored: number | null;
}

export const pastedMonthsOf = (
  reading: PastedValues,
  start: Month,
  doc: SeriesDoc | undefined,
): PastedMonth[] =>
  reading.status === 'found'
    ? monthsFrom(start, reading.values.length).map((month, at) => ({
        month,
        value: reading.values[at],
        cell: reading.cells[at],
        stored: doc ? valueAt(doc.observations, month) : null,
      }))
    : [];

/** A cell without a figure erases nothing. */
export const isChange = ({ value, stored }: PastedMonth): boolean =>
  value !== null && value !== stored;

export const isReplacement = (pasted: PastedMonth): boolean =>
  isChange(pasted) && pasted.stored !== null;
