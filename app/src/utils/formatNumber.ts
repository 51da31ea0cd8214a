import { mean, memoize } from 'es-toolkit';
import { currentLocale, intlLocale, intlTag, perLocale } from './locale';
import { isolateNumber } from './textDirection';

const MINUS = '−';
export const MOST_DECIMALS = 9;

/** From each separator that `Intl` writes to the one that the device uses. */
const deviceSeparators = perLocale(device => {
  const intl = intlLocale(intlTag());
  return new Map([
    [intl.decimalSeparator, device.decimalSeparator],
    [intl.groupingSeparator, device.groupingSeparator],
  ]);
});

const withDeviceSeparators = (text: string): string =>
  text.replace(/\D/g, mark => deviceSeparators().get(mark) ?? mark);

// Making a formatter is slow on Hermes, so each is kept.
const formatterOf = (options: Intl.NumberFormatOptions) => {
  const formatter = perLocale(() => new Intl.NumberFormat(intlTag(), options));
  return (value: number): string => {
    const size = formatter().format(Math.abs(value));
    const sign = value < 0 && size !== formatter().format(0) ? MINUS : '';
    return isolateNumber(sign + withDeviceSeparators(size));
  };
};

const whole = formatterOf({ maximumFractionDigits: 0 });
const oneDecimal = formatterOf({ maximumFractionDigits: 1 });
const twoDecimals = formatterOf({ maximumFractionDigits: 2 });
const threeDigits = formatterOf({ maximumSignificantDigits: 3 });
const everyDigit = formatterOf({ maximumSignificantDigits: 15 });

export const formatCount = whole;

export type NumberFormat = (value: number) => string;

/** Gives the format with exactly so many decimals. */
export const fixedFormatOf = memoize((decimals: number): NumberFormat =>
  formatterOf({
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }),
);

export const formatHundredths = fixedFormatOf(2);

/** Up to two decimals, and more for a value under 1. */
export const formatValue = (value: number): string =>
  Math.abs(value) < 1
    ? threeDigits(Number(value.toFixed(MOST_DECIMALS)) + 0)
    : twoDecimals(value);

/** To the digits that a table shows: in the thousands, decimals are noise. */
export const roundEstimate = (value: number): number =>
  Number(
    value < 1 ? value.toPrecision(3) : value.toFixed(value < 1000 ? 2 : 0),
  );

export const formatEstimate = (value: number): string =>
  formatValue(roundEstimate(value));

export type Rounding = (estimate: number) => number;

/**
 * Gives the rounding for estimates made from these values: to two decimals, or
 * to three digits of their mean or their smallest, if that is finer. Beside
 * values in the hundreds, a trend of 0.00000002 is 0.
 */
export const roundingFor = (values: readonly (number | null)[]): Rounding => {
  const actuals = values.filter(value => value !== null);
  const sizes = [1, mean(actuals), ...actuals].filter(size => size > 0);
  const decimals = 2 - Math.floor(Math.log10(Math.min(...sizes)));
  return estimate =>
    Number(estimate.toFixed(Math.min(decimals, MOST_DECIMALS))) + 0;
};

/** A value that the user typed, with none of it rounded away. */
export const formatExact = everyDigit;

// iOS lacks Intl's compact notation.
const SCALES = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

/** "25k". `digits` is how many significant ones to keep at most. */
export const formatCompact = (value: number, digits = 3): string => {
  const rounded = Number(value.toPrecision(digits));
  const [scale, suffix] = SCALES.find(
    ([size]) => Math.abs(rounded) >= size,
  ) ?? [1, ''];
  return everyDigit(rounded / scale) + suffix;
};

const TOO_LONG = 1e8;

/** A format for where room is short: in full, unless a value is very large. */
export const briefly =
  (format: NumberFormat): NumberFormat =>
  value =>
    Math.abs(value) < TOO_LONG ? format(value) : formatCompact(value, 4);

export const formatBrief = briefly(formatValue);

/** An estimate at a glance: no decimals that its size makes meaningless. */
export const formatRounded = (value: number): string =>
  formatBrief(
    Math.abs(value) < 100 ? Number(value.toPrecision(3)) : Math.round(value),
  );

export const withUnit = (figure: string, unit: string): string =>
  `${figure} ${unit}`.trim();

export const formatPercent = (pct: number): string =>
  `${Math.abs(pct) >= 1e4 ? formatCompact(pct) : oneDecimal(pct)}%`;

/** Puts + or − before the formatted size, unless that reads as zero. */
export const withSign = (
  value: number,
  format: (size: number) => string,
): string => {
  const text = format(Math.abs(value));
  if (text === format(0)) {
    return text;
  }
  return (value < 0 ? MINUS : '+') + text;
};

export const formatChange = (pct: number): string =>
  withSign(pct, formatPercent);

/** "1 month", "36 months". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

export const deviceDecimalMark = (): '.' | ',' =>
  currentLocale().decimalSeparator === ',' ? ',' : '.';
