import { clamp, median, memoize, range, uniq } from 'es-toolkit';
import {
  briefly,
  fixedFormatOf,
  formatCount,
  formatValue,
  MOST_DECIMALS,
} from './formatNumber';

// The figures of a column all have the same number of decimals.

type Values = readonly (number | null | undefined)[];

const sizesOf = (values: Values): number[] =>
  values.flatMap(value => (value ? Math.abs(value) : []));

const forThreeDigits = (size: number): number =>
  clamp(2 - Math.floor(Math.log10(size)), 0, MOST_DECIMALS);

const typicalSizeOf = (values: Values): number => median(sizesOf(values)) || 1;

/** Enough to give the typical value three digits. */
export const decimalsFor = (values: Values): number =>
  forThreeDigits(typicalSizeOf(values));

/** For figures to calculate with: two or more, until they reach the thousands. */
export const fineDecimalsFor = (values: Values): number =>
  Math.max(decimalsFor(values), typicalSizeOf(values) < 1000 ? 2 : 0);

/** At most `most`, less those that would be 0 all the way down. */
const decimalsIn = (values: Values, most: number): number => {
  const sizes = sizesOf(values).map(size => Number(size.toFixed(most)));
  const isEnough = (decimals: number) =>
    sizes.every(size => Number(size.toFixed(decimals)) === size);
  return range(most).find(isEnough) ?? most;
};

/** As many as a column of these figures shows. */
export const neededDecimalsOf = (
  values: Values,
  most = decimalsFor(values),
): number => decimalsIn(values, most);

export const columnFormatOf = (values: Values, most = decimalsFor(values)) =>
  fixedFormatOf(decimalsIn(values, most));

/** The same where room is short: a very large figure is shortened. */
export const briefFormatOf = (values: Values, most?: number) =>
  briefly(columnFormatOf(values, most));

type Bounds = { low: number; high: number };

/** For a column of ranges. One whose ends read alike is one figure. */
export const rangeFormatOf = (
  ranges: readonly (Bounds | null | undefined)[],
) => {
  const format = briefFormatOf(ranges.flatMap(one => [one?.low, one?.high]));
  return ({ low, high }: Bounds): string =>
    uniq(
      [low, high].map(end => (end === 0 ? formatCount(0) : format(end))),
    ).join(low < 0 ? ' to ' : '–');
};

/** Both ends have the same decimals. */
export const formatRange = (bounds: Bounds): string =>
  rangeFormatOf([bounds])(bounds);

/** Under this, two decimals would show less than two digits. */
const TINY = 0.1;

const listFormatWith = memoize((decimals: number) => {
  const format = briefly(fixedFormatOf(decimals));
  return (value: number): string =>
    value !== 0 && Math.abs(value) < TINY ? formatValue(value) : format(value);
});

/**
 * For figures of different series, where the smallest matters as much as the
 * largest: each gets three digits, within two decimals. Only a figure that would
 * vanish keeps decimals of its own. Equal formats are the same function.
 */
export const listFormatOf = (values: Values) =>
  listFormatWith(
    sizesOf(values)
      .filter(size => size >= TINY && size < 100 && !Number.isInteger(size))
      .reduce(
        (most, size) =>
          Math.max(most, decimalsIn([size], Math.min(2, forThreeDigits(size)))),
        0,
      ),
  );
