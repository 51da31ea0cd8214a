import {
  midMonthDate,
  monthsFrom,
  yearOf,
  type Month,
} from '@monthcast/domain';
import { memoize } from 'es-toolkit';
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
