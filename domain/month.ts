/** A calendar month as `YYYY-MM`. No time zone can move it. */
export type Month = `${number}-${number}`;

export const FIRST_MONTH: Month = '1900-01';
export const LAST_MONTH: Month = '2199-12';

const MONTH_PATTERN = /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/;

export const isMonth = (text: unknown): text is Month =>
  typeof text === 'string' && MONTH_PATTERN.test(text);

/** `monthNumber` runs from 1 (January) to 12. */
export const toMonth = (year: number, monthNumber: number): Month =>
  `${year}-${monthNumber < 10 ? '0' : ''}${monthNumber}` as Month;

// By character code, as imports and exports do this for every month they touch.
const digitAt = (month: Month, at: number) => month.charCodeAt(at) - 48;

export const yearOf = (month: Month): number =>
  digitAt(month, 0) * 1000 +
  digitAt(month, 1) * 100 +
  digitAt(month, 2) * 10 +
  digitAt(month, 3);

export const monthNumberOf = (month: Month): number =>
  digitAt(month, 5) * 10 + digitAt(month, 6);

/** Months since January of year 0, for arithmetic. */
export const monthToIndex = (month: Month): number =>
  yearOf(month) * 12 + monthNumberOf(month) - 1;

export const indexToMonth = (index: number): Month =>
  toMonth(Math.floor(index / 12), (index % 12) + 1);

export const addMonths = (month: Month, count: number): Month =>
  indexToMonth(monthToIndex(month) + count);

/** Positive when `to` is the later month. */
export const monthsBetween = (from: Month, to: Month): number =>
  monthToIndex(to) - monthToIndex(from);

export const monthsFrom = (first: Month, count: number): Month[] => {
  const index = monthToIndex(first);
  return Array.from({ length: count }, (_, step) => indexToMonth(index + step));
};

/** A day on the device's own calendar. `day` counts from 1. */
export interface Day {
  month: Month;
  day: number;
}

export const daysInMonth = (month: Month): number =>
  new Date(Date.UTC(yearOf(month), monthNumberOf(month), 0)).getUTCDate();

/** The month on the device's own calendar at that instant. */
export const localMonthOf = (date: Date): Month =>
  toMonth(date.getFullYear(), date.getMonth() + 1);

export const localDayOf = (date: Date): Day => ({
  month: localMonthOf(date),
  day: date.getDate(),
});

/** Local noon on the 15th: no offset or clock change reaches another month. */
export const midMonthDate = (month: Month): Date =>
  new Date(yearOf(month), monthNumberOf(month) - 1, 15, 12);
