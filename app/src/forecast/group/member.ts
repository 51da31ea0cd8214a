import { monthToIndex, type Month } from '@monthcast/domain';
import type { Forecast, Range, Spread } from '../types';
import type { GroupMember, Width } from './types';

interface Expected {
  value: number;
  range: Range | null;
}

interface MemberMonths {
  first: Month;
  /** From `first` to the last actual. */
  actuals: readonly (number | null)[];
  /** The months after that. Undefined where nothing is expected. */
  coming: readonly (Expected | undefined)[];
  /** Its last month, if it is discontinued. */
  last?: Month;
}

const widthOf = (
  { noise, shift, walk, slope }: Spread,
  value: number,
  { low, high }: Range,
  ahead: number,
): Width => {
  const half = (high - low) / 2;
  const lasting = shift ** 2 + ahead * (walk ** 2 + ahead * slope ** 2);
  const share = lasting > 0 ? lasting / (lasting + noise ** 2) : 0;
  return {
    noise: half * Math.sqrt(1 - share),
    lasting: half * Math.sqrt(share),
    skew: low + half - value,
  };
};

export const groupMemberOf = (
  { first, actuals, coming, last }: MemberMonths,
  forecast: Forecast,
): GroupMember => {
  const ready = forecast.status === 'ready' ? forecast : null;
  const spread = ready?.spread ?? null;
  return {
    first: monthToIndex(first),
    next: monthToIndex(first) + actuals.length,
    end: last ? monthToIndex(last) + 1 : Infinity,
    values: [...actuals, ...coming.map(month => month?.value ?? null)],
    widths:
      spread &&
      coming.map((month, step) =>
        month?.range
          ? widthOf(spread, month.value, month.range, step + 1)
          : null,
      ),
    misses: ready?.misses ?? [],
  };
};

/** Undefined before the member has begun or after its end, and null for a month that is not known. */
export const memberValueAt = (
  { first, end, values }: GroupMember,
  index: number,
): number | null | undefined =>
  index < first || index >= end ? undefined : (values[index - first] ?? null);
