import { monthOf, type PackedDate } from '../cells/packedDate';
import type { BareMonth, Period, WrittenDate } from '../cells/period';
import type { YearLabel } from '../cells/year';
import { isDate, type Periods } from '../columns/periods';
import { ask, refuse } from '../halt';
import { changesIn, countOf } from '../lists';
import { DATE_ORDERS, type DateOrder, type Mapping } from '../mapping';
import type { Place } from '../types';
import { quote, spellDate, spellPlace } from '../wording';
import { dateMonths } from './years';

type PlaceOf = (at: number) => Place;

/** In "Jan 5, Jan 19, Feb 2" the numbers jump about as no years would. */
const shortYearsAreDays = (dates: readonly WrittenDate[]): boolean => {
  const short = dates.flatMap(date => date.shortYear ?? []);
  const different = [...new Set(short)];
  const highest = Math.max(...different);
  const span = highest - Math.min(...different) + 1;
  return (
    short.length > 0 &&
    highest <= 31 &&
    changesIn(short) >= short.length / 2 &&
    (span > 6 || span > different.length || highest < 10)
  );
};

export const lacksYears = ({ ofCell, dates }: Periods): boolean =>
  shortYearsAreDays(dates) ||
  (dates.length < 3 && countOf(ofCell, Boolean) > 2 * countOf(ofCell, isDate));

const ORDER_NAMES: Record<DateOrder, string> = {
  dayFirst: 'day-first',
  monthFirst: 'month-first',
  yearFirst: 'year-first',
};

/** A date whose month depends on the order of its parts. */
export const doubtfulDateOf = ({ dates, orders }: Periods) =>
  dates.find(date =>
    orders.some(order => monthOf(date[order]) !== monthOf(date[orders[0]])),
  );

const orderOf = (
  periods: Periods,
  placeOfCell: PlaceOf,
  { dateOrder }: Mapping,
): DateOrder => {
  const { ofCell, orders } = periods;
  if (orders.length === 0) {
    const [earlier, later] = DATE_ORDERS.slice(0, 2)
      .map(order => ofCell.findIndex(date => isDate(date) && !date[order]))
      .sort((a, b) => a - b)
      .map(placeOfCell);
    if (earlier.text !== later.text) {
      throw refuse(
        'badDate',
        `${spellPlace(later)} has its day and month the other way round from ${quote(earlier.text)} in row ${earlier.row}. Write all dates the same way.`,
      );
    }
  }
  const given = orders.find(order => order === dateOrder);
  const doubtful = !given && doubtfulDateOf(periods);
  if (doubtful) {
    throw ask(
      `${spellPlace(placeOfCell(ofCell.indexOf(doubtful)))} reads two ways, and the monthly figures differ. Are the dates ${orders.map(order => ORDER_NAMES[order]).join(' or ')}?`,
      orders.map(order => ({
        label: spellDate(doubtful[order]),
        changes: { dateOrder: order },
      })),
    );
  }
  return given ?? orders[0] ?? 'dayFirst';
};

const bareMonthOf = (period: Period): BareMonth =>
  isDate(period)
    ? {
        kind: 'bareMonth',
        monthNumber: (monthOf(period.dayFirst) % 12) + 1,
        numbered: false,
      }
    : period;

/** The dates of one row or column of cells. NaN stands for none. */
export const dateLine = (
  periods: Periods,
  yearOf: (at: number) => YearLabel | null,
  placeOfCell: PlaceOf,
  mapping: Mapping,
): PackedDate[] => {
  const { ofCell } = periods;
  if (!lacksYears(periods)) {
    const order = orderOf(periods, placeOfCell, mapping);
    return ofCell.map(period => (isDate(period) ? period[order] : NaN));
  }
  const yearless = ofCell.flatMap((period, at) => {
    const day = isDate(period) ? period.shortYear : 0;
    return period && day !== null
      ? { at, day, month: bareMonthOf(period) }
      : [];
  });
  const dates = ofCell.map(() => NaN);
  dateMonths(
    yearless.map(({ month }) => month),
    place => yearOf(yearless[place].at),
    place => placeOfCell(yearless[place].at),
    mapping,
  ).forEach((date, place) => {
    dates[yearless[place].at] = date + yearless[place].day;
  });
  return dates;
};
