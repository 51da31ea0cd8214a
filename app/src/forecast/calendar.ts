import { type Month, monthToIndex } from '@monthcast/domain';
import { PERIOD } from './constants';

/** Puts twelve months in a row, which begin with `first`, in calendar order. */
export const fromJanuary = (
  year: readonly number[],
  first: Month,
): number[] => {
  const january = PERIOD - (monthToIndex(first) % PERIOD);
  return [...year.slice(january), ...year.slice(0, january)];
};
