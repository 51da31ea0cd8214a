import type { Range } from '../../forecast/types';

export type Side = 'above' | 'below';

export interface Expectation {
  final: number;
  range: Range | null;
}

const ROUNDING = 1e-9;

export const sideOutside = (
  value: number,
  { low, high }: Range,
): Side | null => {
  if (value > high * (1 + ROUNDING)) {
    return 'above';
  }
  return value < low * (1 - ROUNDING) ? 'below' : null;
};

/**
 * Whether a value is far outside its likely range: by half the range's width,
 * and by a tenth of the forecast. A month with no range takes ±25% as one.
 */
export const surpriseOf = (
  value: number,
  { final, range }: Expectation,
): Side | null => {
  const { low, high } = range ?? { low: final * 0.75, high: final * 1.25 };
  const margin = Math.max((high - low) / 2, final / 10);
  return sideOutside(value, { low: low - margin, high: high + margin });
};
