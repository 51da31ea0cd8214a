import { indexToMonth } from '@monthcast/domain';
import { fold, tidy } from './cell';
import { monthNumberOfName } from './monthNames';
import { dayOf, monthOf } from './packedDate';
import { readPeriod } from './period';
import { findYear } from './year';

const WORD = /[^\s\d_.,:;*/\\()[\]'’–-]+/g;
const DATE_DIGITS =
  /(?:fy ?)?(?:\d[\d._/-]*)?\d{4}[\d._/-]*|fy ?\d\d|\(\d+\)/gi;

/** "Shop 2" of "Shop 2, March 2024": what stays the same from month to month. */
export const withoutDates = (title: string): string =>
  tidy(
    title
      .replace(DATE_DIGITS, ' ')
      .replace(WORD, word => (monthNumberOfName(fold(word)) ? ' ' : word)),
  ).replace(/^[\s_.,:–-]+|[\s_.,:–-]+$/g, '');

/** The words of a title that are no date or number, to compare titles by. */
export const gistOf = (title: string): string =>
  fold((withoutDates(title).match(WORD) ?? []).join(' '));

const UNNAMED_SHEET =
  /^(sheet|tabelle|feuille?|hoja|foglio|blad|ark\w*|лист) ?\d+$/i;

/** A title or a sheet's name as the name of a series; empty if it is none. */
export const asName = (title: string): string => {
  const name = findYear(title)?.rest ?? title;
  const isDated = /\d[-/.:]\d|\d{4}/.test(name);
  return !isDated && gistOf(name) && !UNNAMED_SHEET.test(name)
    ? tidy(name)
    : '';
};

const LONGEST_TITLE = 200;
const WRITTEN_DATES = [
  /\d{4}[-_.]?\d\d(?:[-_.]?\d\d)?(?!\d)/g,
  /(?:\b\d\d? )?[^\s\d_.,()–-]{3,}[\s_.-]*(?:\d\d?, )?\d{4}/g,
];

/**
 * The one month that a title is about, as `YYYY-MM`, or else empty. A date alone
 * is taken for the day of the export, unless it is the 1st.
 */
export const monthInTitle = (title: string): string => {
  const dates = WRITTEN_DATES.flatMap(
    pattern => title.slice(0, LONGEST_TITLE).match(pattern) ?? [],
  ).flatMap(text => {
    const period = readPeriod(
      text
        .replace(/^(\d{4})\.?(\d\d)\.?(\d\d)?$/, '$1-$2-$3')
        .replace(/-$/, ''),
    );
    return period?.kind === 'date' ? period.dayFirst : [];
  });
  return dayOf(dates[0]) <= 1 &&
    dates.every(date => monthOf(date) === monthOf(dates[0]))
    ? indexToMonth(monthOf(dates[0]))
    : '';
};
