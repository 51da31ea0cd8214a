import { PERIOD } from '../constants';

/**
 * The actuals that a month is judged against. One that is missing, tagged or
 * already flagged is NaN, which fails every comparison. A sale is above 0.
 */
export type Values = readonly number[];

/** From a month to the same month in other years, nearest first. */
export const YEAR_OFFSETS = [-1, 1, -2, 2, -3, 3].map(years => years * PERIOD);

/** The same month in other years, where it has a sale. Nearest first. */
export const otherYearsOf = (values: Values, month: number): number[] =>
  YEAR_OFFSETS.map(offset => month + offset).filter(at => values[at] > 0);

export const isBesideZero = (values: Values, month: number): boolean =>
  values[month - 1] === 0 || values[month + 1] === 0;

/** The `count` nearest months with a sale before a month, then those after. */
export const neighboursOf = (
  values: Values,
  month: number,
  count: number,
  zeros: 'skipZeros' | 'stopAtZero' = 'skipZeros',
): number[] => {
  const neighbours: number[] = [];
  for (let step = -1; step <= 1; step += 2) {
    const end = step < 0 ? -1 : values.length;
    for (
      let at = month + step, left = count;
      at !== end && left > 0;
      at += step
    ) {
      if (values[at] > 0) {
        neighbours.push(at);
        left--;
      } else if (values[at] === 0 && zeros === 'stopAtZero') {
        break;
      }
    }
  }
  return neighbours;
};
