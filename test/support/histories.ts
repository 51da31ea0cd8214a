import { seededRandom } from '../../dev/seededRandom';

export const repeated = (pattern: number[], months: number): number[] =>
  Array.from({ length: months }, (_, month) => pattern[month % pattern.length]);

/** Moves each value up or down by as much as `share` of itself. */
export const withNoise = (
  values: number[],
  share: number,
  seed = 1,
): number[] => {
  const random = seededRandom(seed);
  return values.map(value => value * (1 + share * (2 * random() - 1)));
};

export const totalOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);
