import type { Steps } from '@monthcast/domain';
import { isText } from '../cells/amount';
import { filledTexts } from '../cells/cell';
import { isFiscalHeading } from '../cells/headings';
import { fullYear, packDate, type PackedDate } from '../cells/packedDate';
import type { BareMonth } from '../cells/period';
import { findYear, isYear, type YearLabel } from '../cells/year';
import { labelsOf } from '../columns/labels';
import { columnsAs } from '../columns/mapped';
import { ask, refuse } from '../halt';
import type { Table } from '../layout/table';
import { FISCAL_YEARS, type Mapping } from '../mapping';
import type { Place } from '../types';
import { spellDate, spellPlace } from '../wording';

/** In a column of years, two digits are enough. */
export const readYearCell = (text: string): YearLabel | null =>
  findYear(/^\d\d$/.test(text) ? String(fullYear(text)) : text);

/** From the column of years, or else a year that stands above the row. */
export function* yearsOfRows(
  table: Table,
  mapping: Mapping,
): Steps<(YearLabel | null)[]> {
  const { rows, blocks, blockOf } = table;
  const [years] = columnsAs(table, mapping, 'year');
  let year: YearLabel | null = null;
  if (years) {
    const { texts, ofRow } = yield* labelsOf(years);
    const isFiscal = isFiscalHeading(years.column.heading);
    const written = texts
      .map(readYearCell)
      .map((one): YearLabel | null =>
        isFiscal && one?.kind === 'plain' ? { ...one, kind: 'fiscal' } : one,
      );
    // In a pivot, a row with no label at all is its total.
    const continues = (at: number) =>
      !texts[ofRow[at]] && (!table.across || rows[at].cells.some(isText));
    return ofRow.map((one, at) => (year = continues(at) ? year : written[one]));
  }
  const [dates] = columnsAs(table, mapping, 'date');
  const given = findYear(String(mapping.year ?? dates?.column.heading ?? ''));
  return rows.map((row, at) => {
    if (blockOf[at] !== blockOf[at - 1]) {
      year = given ?? blocks[blockOf[at]].year;
    }
    const [label, ...others] = filledTexts(row);
    const isSection = others.length === 0 || (!table.across && isYear(label));
    return (year = (isSection && findYear(label)) || year);
  });
}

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
  placeOf: (at: number) => Place,
  { fiscalYear }: Mapping,
): PackedDate[] => {
  const years = months.map((_, at) => {
    const year = yearOf(at);
    if (!year) {
      throw refuse(
        'noYear',
        `${spellPlace(placeOf(at))} has no year. Choose one under Dates, or write it with each date, such as Jan 2025.`,
      );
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
    const isOpen = firstMonth > 1 && kind !== 'split';
    if (isOpen && !fiscalYear && readings.starts && readings.ends) {
      throw ask(
        `${spellPlace(placeOf(at))} belongs to the financial year ${year}. Does that year start or end in ${year}?`,
        FISCAL_YEARS.map(naming => ({
          label: `It ${naming} then: ${spellDate(readings[naming])}`,
          changes: { fiscalYear: naming },
        })),
      );
    }
    return readings[(isOpen && fiscalYear) || 'starts'];
  });
};
