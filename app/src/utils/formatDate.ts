import {
  addMonths,
  midMonthDate,
  monthNumberOf,
  monthsBetween,
  monthsFrom,
  yearOf,
  type Month,
} from '@monthcast/domain';
import { memoize } from 'es-toolkit';
import { formatList } from './formatNames';
import { formatCount } from './formatNumber';
import { intlTag, perLocale } from './locale';
import { isolateDate } from './textDirection';

/** The months of some year, for naming them. */
export const CALENDAR = monthsFrom('2000-01', 12);

/** Formatting is slow on Hermes, so each month's text is kept. */
const monthFormatter = (options: Intl.DateTimeFormatOptions) => {
  const format = perLocale(() => {
    const formatter = new Intl.DateTimeFormat(intlTag(), options);
    return memoize((month: Month) =>
      isolateDate(formatter.format(midMonthDate(month))),
    );
  });
  return (month: Month): string => format()(month);
};

/** Not kept, as a formatter stays in the time zone that it was made in. */
const instantFormatter =
  (options: Intl.DateTimeFormatOptions) =>
  (timeMs: number): string =>
    isolateDate(new Intl.DateTimeFormat(intlTag(), options).format(timeMs));

/** "Jan 2027" */
export const formatMonth = monthFormatter({ month: 'short', year: 'numeric' });

/** "January" */
export const formatMonthName = monthFormatter({ month: 'long' });

/** "Jan" */
export const formatShortMonthName = monthFormatter({ month: 'short' });

/** "J" */
export const formatMonthInitial = monthFormatter({ month: 'narrow' });

/** "Jan–Dec 2027", "Mar 2027 – Feb 2028" */
export const formatMonthSpan = (first: Month, last: Month): string => {
  if (first === last) {
    return formatMonth(first);
  }
  const name = formatShortMonthName(first);
  return yearOf(first) === yearOf(last) && formatMonth(first).startsWith(name)
    ? `${name}–${formatMonth(last)}`
    : `${formatMonth(first)} – ${formatMonth(last)}`;
};

/** "Mar 2027 and May–Jul 2027": any months, with those in a row as spans. */
export const formatMonths = (months: readonly Month[]): string => {
  const has = (month: Month, step: number) =>
    months.includes(addMonths(month, step));
  const lasts = months.filter(month => !has(month, 1));
  return formatList(
    months
      .filter(month => !has(month, -1))
      .map((first, at) => formatMonthSpan(first, lasts[at])),
  );
};

/** "2027", or "2027/28" for a year that starts after January. */
export const formatYear = (first: Month): string =>
  monthNumberOf(first) === 1
    ? String(yearOf(first))
    : `${yearOf(first)}/${String(yearOf(first) + 1).slice(2)}`;

/** "Oct" within half a year of `thisMonth`, and otherwise "Oct 2025". */
export const formatNearMonth = (month: Month, thisMonth: Month): string =>
  Math.abs(monthsBetween(thisMonth, month)) < 6
    ? formatShortMonthName(month)
    : formatMonth(month);

/** "14th" */
export const formatOrdinal = (day: number): string => {
  const isTeen = day > 10 && day < 14;
  const suffix = (isTeen ? null : ['th', 'st', 'nd', 'rd'][day % 10]) ?? 'th';
  return formatCount(day) + suffix;
};

/** "Mar 14, 2027" */
export const formatDay = instantFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** "9:41 AM" */
export const formatTime = instantFormatter({
  hour: 'numeric',
  minute: '2-digit',
});
