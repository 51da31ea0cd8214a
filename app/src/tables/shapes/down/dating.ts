import { roughValue } from '../../cells/amount';
import { cellAt, placeAt, textAt, textOf } from '../../cells/cell';
import {
  isDayHeading,
  isFiscalHeading,
  isYearHeading,
} from '../../cells/headings';
import { fullYear, type PackedDate } from '../../cells/packedDate';
import { findYear, isYear, type YearLabel } from '../../cells/year';
import { isDate, settleDates } from '../../lines/dates';
import { areBareMonths, dateMonths, yearOfTitles } from '../../lines/years';
import { bestOf, fillForward, upTo } from '../../lists';
import type { Answers } from '../../types';
import type { DownLayout } from '../locate';
import type { DownBody } from './body';
import { sampleColumn } from './columns';
import type { DownHeader } from './header';

interface Dating {
  /** Every column that holds a date or a part of one. */
  columns: number[];
  /** The headings hold the years, as when months run down and years across. */
  yearsAcross: boolean;
  datesFor: (headingYear: YearLabel | null) => PackedDate[];
}

/** Under the heading Year, two digits are enough. */
const readYearCell = (text: string): YearLabel | null =>
  findYear(/^\d\d$/.test(text) ? String(fullYear(text)) : text);

const findYearColumn = (
  { rows }: DownBody,
  { headings }: DownHeader,
  monthColumn: number,
): number | undefined => {
  const candidates = upTo(headings.length).filter(column => {
    const isUnheaded =
      !headings[column] && Math.abs(column - monthColumn) === 1;
    if (!isUnheaded && !isYearHeading(headings[column])) {
      return false;
    }
    const sample = sampleColumn(rows, column).map(textOf);
    return isUnheaded
      ? sample.length > 0 && sample.every(isYear)
      : sample.some(readYearCell);
  });
  return bestOf(candidates, column => [!isFiscalHeading(headings[column])]);
};

const yearsIn = (
  { rows }: DownBody,
  column: number,
  heading: string,
): (YearLabel | null)[] => {
  const isFiscal = isFiscalHeading(heading);
  return fillForward(rows.map(row => textAt(row, column))).map(text => {
    const year = readYearCell(text);
    return isFiscal && year?.kind === 'plain'
      ? { ...year, kind: 'fiscal' }
      : year;
  });
};

/** Works out where the rows' dates come from. */
export const findDating = (
  body: DownBody,
  header: DownHeader,
  { dates, otherDates }: DownLayout,
  { sheetName, answers }: { sheetName: string; answers: Answers },
): Dating => {
  const { rows, periods, sectionYears } = body;
  const placeOf = (at: number) => placeAt(rows[at], dates.column);
  const columns = [dates, ...otherDates].map(({ column }) => column);

  if (!areBareMonths(periods)) {
    const readOtherDates = () =>
      otherDates.flatMap(({ read, column }) =>
        rows.map(row => read(cellAt(row, column))).filter(isDate),
      );
    const datesFor = () =>
      settleDates(periods, placeOf, answers, readOtherDates);
    return { columns, yearsAcross: false, datesFor };
  }

  const yearColumn = findYearColumn(body, header, dates.column);
  const dayColumn = header.headings.findIndex(isDayHeading);
  const titleYear = yearOfTitles(header.titles, sheetName);
  const years =
    yearColumn === undefined
      ? sectionYears.map(
          year => year ?? findYear(header.headings[dates.column]) ?? titleYear,
        )
      : yearsIn(body, yearColumn, header.headings[yearColumn]);
  const dayOfRow = (at: number) => {
    const day = roughValue(cellAt(rows[at], dayColumn));
    return Number.isInteger(day) && day > 0 && day <= 31 ? day : 0;
  };
  return {
    columns: [...columns, yearColumn ?? -1, dayColumn],
    yearsAcross:
      yearColumn === undefined &&
      header.headings.some((text, at) => at !== dates.column && findYear(text)),
    datesFor: headingYear =>
      dateMonths(periods, at => headingYear ?? years[at], placeOf, answers).map(
        (date, at) => date + dayOfRow(at),
      ),
  };
};
