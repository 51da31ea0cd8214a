import { filledTexts, type Row } from '../cells/cell';
import type { BareMonth, Period } from '../cells/period';
import { packDate, type PackedDate } from '../cells/packedDate';
import { findYear, type YearLabel } from '../cells/year';
import { ask, refuse } from '../halt';
import type { Answers } from '../types';
import { spellDate, spellPlace } from '../wording';
import { refuseBadDate, refuseWithoutYear, type PlaceOf } from './dates';

export const areBareMonths = (
  periods: readonly Period[],
): periods is BareMonth[] => periods.every(({ kind }) => kind === 'bareMonth');

/** The year that the nearest title gives, or else the sheet's name. */
export const yearOfTitles = (
  above: readonly Row[],
  sheetName: string,
): YearLabel | null =>
  [sheetName, ...above.flatMap(filledTexts)]
    .map(findYear)
    .reverse()
    .find(Boolean) ?? null;

/** The month in which the labelled years begin: 1 for calendar years. */
const firstMonthOfYear = (months: number[], years: YearLabel[]): number => {
  // Neighbouring months, whichever way the table runs.
  const steps = months.flatMap((month, at) =>
    [at - 1, at + 1]
      .filter(before => (months[before] % 12) + 1 === month)
      .map(before => ({
        month,
        forwards: before < at,
        yearsOn: years[at].year - years[before].year,
      })),
  );
  const wrap = steps.find(step => step.month === 1 && step.yearsOn === 0);
  const arePlain = years.every(({ kind }) => kind === 'plain');
  const turn = steps.find(step => step.yearsOn === 1);
  if (arePlain && (!wrap || (!turn && months.length > 12))) {
    return wrap && months[0] === months[12] ? months[0] : 1;
  }
  const forwards = (wrap ?? steps[0])?.forwards ?? true;
  return turn?.month ?? months[forwards ? 0 : months.length - 1];
};

/** Joins months with the years that stand beside or above them. */
export const dateMonths = (
  months: readonly BareMonth[],
  yearOf: (at: number) => YearLabel | null,
  placeOf: PlaceOf,
  answers: Answers,
): PackedDate[] => {
  const years = months.map((_, at) => {
    const year = yearOf(at);
    if (!year) {
      throw refuseWithoutYear(placeOf(at));
    }
    return year;
  });
  const numbers = months.map(month => month.monthNumber);
  const firstMonth = firstMonthOfYear(numbers, years);

  return numbers.map((monthNumber, at) => {
    const { year, kind } = years[at];
    if (
      firstMonth === 1 &&
      (kind === 'split' || (kind === 'fiscal' && months[at].numbered))
    ) {
      throw refuse(
        'noYear',
        `${spellPlace(placeOf(at))} belongs to a financial year, and the table doesn’t show when that starts. Write calendar months, such as Apr 2025.`,
      );
    }
    const turned = monthNumber < firstMonth ? 1 : 0;
    const readings = {
      starts: packDate(year + turned, monthNumber),
      ends: packDate(year + turned - 1, monthNumber),
    };
    const naming =
      firstMonth === 1 || kind === 'split' ? 'starts' : answers.fiscalYear;
    if (!(naming ? readings[naming] : readings.starts && readings.ends)) {
      throw refuseBadDate(placeOf(at));
    }
    if (!naming) {
      throw ask({
        topic: 'fiscalYear',
        message: `${spellPlace(placeOf(at))} belongs to the financial year ${year}. Does that year start or end in ${year}?`,
        example: placeOf(at),
        options: (['ends', 'starts'] as const).map(fiscalYear => ({
          label: `It ${fiscalYear} then: ${spellDate(readings[fiscalYear])}`,
          answer: { fiscalYear },
        })),
      });
    }
    return readings[naming];
  });
};
