import { DATE_ORDERS, type Period, type WrittenDate } from '../cells/period';
import { monthOf, yearOfDate, type PackedDate } from '../cells/packedDate';
import { ask, refuse, type Halt } from '../halt';
import { changesIn } from '../lists';
import type { Answers, DateOrder, Place } from '../types';
import { quote, spellDate, spellPlace } from '../wording';

export type PlaceOf = (at: number) => Place;

export const isDate = (period: Period | null): period is WrittenDate =>
  period?.kind === 'date';

export const refuseWithoutYear = (place: Place): Halt =>
  refuse(
    'noYear',
    `${spellPlace(place)} has no year. Write the year with each date, such as Jan 2025, or add a Year column.`,
  );

export const refuseBadDate = (place: Place): Halt =>
  refuse(
    'badDate',
    `${spellPlace(place)} stands where a date belongs, and can’t be read as one. Write it like 2025-01-31 or Jan 2025, or delete it with its figures.`,
  );

/** In "Jan 5, Jan 19, Feb 2" the numbers jump about as no years would. */
const shortYearsAreDays = (dates: readonly WrittenDate[]): boolean => {
  const short = dates.flatMap(date => date.shortYear ?? []);
  const different = [...new Set(short)];
  const highest = Math.max(...different);
  const span = highest - Math.min(...different) + 1;
  return (
    highest <= 31 &&
    changesIn(short) >= short.length / 2 &&
    (span > 6 || span > different.length || highest < 10)
  );
};

/** The 24 of 24-01-31 is a year only if it is recent, and seldom changes. */
const mayStartWithYear = (dates: readonly WrittenDate[]): boolean => {
  const years = dates.map(date => yearOfDate(date.yearFirst));
  return (
    years.length > 2 &&
    years.every(year => year > 2012) &&
    changesIn(years) <= years.length / 4
  );
};

const fittingOrders = (dates: readonly WrittenDate[]): DateOrder[] =>
  DATE_ORDERS.filter(
    order =>
      dates.every(date => date[order] > 0) &&
      (order !== 'yearFirst' || mayStartWithYear(dates)),
  );

const refuseMixedOrders = (dates: readonly WrittenDate[], placeOf: PlaceOf) => {
  const [first, second] = [
    dates.findIndex(date => !date.dayFirst),
    dates.findIndex(date => !date.monthFirst),
  ].sort((a, b) => a - b);
  const earlier = placeOf(first);
  return first === second
    ? refuseBadDate(earlier)
    : refuse(
        'badDate',
        `${spellPlace(placeOf(second))} has its day and month the other way round from ${quote(earlier.text)} in row ${earlier.row}. Write all dates the same way.`,
      );
};

const ORDER_NAMES: Record<DateOrder, string> = {
  dayFirst: 'day-first',
  monthFirst: 'month-first',
  yearFirst: 'year-first',
};

const askForOrder = (orders: DateOrder[], date: WrittenDate, example: Place) =>
  ask({
    topic: 'dateOrder',
    message: `${spellPlace(example)} reads two ways, and the monthly figures differ. Are the dates ${orders.map(order => ORDER_NAMES[order]).join(' or ')}?`,
    example,
    options: orders.map(dateOrder => ({
      label: spellDate(date[dateOrder]),
      answer: { dateOrder },
    })),
  });

/**
 * One order of day and month for a whole line of dates. `readOtherDates` gives the
 * table's other dates, which may prove it where these do not.
 */
export const settleDates = (
  periods: readonly Period[],
  placeOf: PlaceOf,
  answers: Answers,
  readOtherDates: () => WrittenDate[] = () => [],
): PackedDate[] => {
  const dates = periods.filter(isDate);
  if (dates.length < periods.length) {
    throw refuseWithoutYear(placeOf(periods.findIndex(one => !isDate(one))));
  }
  const different = [...new Set(dates)];
  if (different.some(date => date.shortYear) && shortYearsAreDays(different)) {
    throw refuseWithoutYear(placeOf(dates.findIndex(date => date.shortYear)));
  }
  const orders = fittingOrders(different);
  if (orders.length === 0) {
    throw refuseMixedOrders(dates, placeOf);
  }
  let order: DateOrder | undefined = orders[0];
  const doubtful = different.find(date =>
    orders.some(other => monthOf(date[other]) !== monthOf(date[orders[0]])),
  );
  if (doubtful) {
    const others = readOtherDates();
    const proved = orders.filter(one => others.every(date => date[one] > 0));
    order =
      proved.length === 1
        ? proved[0]
        : orders.find(one => one === answers.dateOrder);
    if (!order) {
      throw askForOrder(orders, doubtful, placeOf(dates.indexOf(doubtful)));
    }
  }
  const settled = order;
  return dates.map(date => date[settled]);
};
