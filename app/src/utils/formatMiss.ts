import type { TypicalMiss } from '../forecast';
import { formatPercent, formatRounded, withUnit } from './formatNumber';

const SMALLEST_PCT = 0.1;

/** An average miss: in percent where it has one, or else in the unit. */
export const formatMiss = (
  { miss, missPct }: TypicalMiss,
  unit: string,
): string => {
  if (missPct === null) {
    return withUnit(formatRounded(miss), unit);
  }
  return miss > 0 && missPct < SMALLEST_PCT
    ? `under ${formatPercent(SMALLEST_PCT)}`
    : formatPercent(missPct);
};
