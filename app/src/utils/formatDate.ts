import {
  midMonthDate,
  monthsFrom,
  yearOf,
  type Month,
} from '@monthcast/domain';

/** The months of some year, for naming them. */
export const CALENDAR = monthsFrom('2000-01', 12);

// Series months are Gregorian, whatever calendar the device prefers.
const gregorianLocale = (): string => {
  const [locale] = new Intl.DateTimeFormat()
    .resolvedOptions()
    .locale.split('-u-');
  return `${locale}-u-ca-gregory`;
};

/** Formatting is slow on Hermes, so each month's text is kept. */
const monthFormatter = (options: Intl.DateTimeFormatOptions) => {
  const texts = new Map<Month, string>();
  let formatter: Intl.DateTimeFormat | undefined;
  return (month: Month): string => {
    formatter ??= new Intl.DateTimeFormat(gregorianLocale(), options);
    const text = texts.get(month) ?? formatter.format(midMonthDate(month));
    texts.set(month, text);
    return text;
  };
};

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
export const formatDay = (timeMs: number): string =>
  new Date(timeMs).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

/** "9:41 AM" */
export const formatTime = (timeMs: number): string =>
  new Date(timeMs).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
