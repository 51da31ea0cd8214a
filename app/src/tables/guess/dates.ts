import type { Steps } from '@monthcast/domain';
import { doubtfulDateOf, lacksYears } from '../apply/dateLine';
import { headingPeriodsOf } from '../apply/dating';
import { readYearCell } from '../apply/years';
import { isFigure } from '../cells/amount';
import { loneTexts, textOf, type Cell } from '../cells/cell';
import {
  cadenceOfHeading,
  isDateHeading,
  isDayHeading,
  isFiscalHeading,
  isItemHeading,
  isSideDateHeading,
  isSummary,
  isYearHeading,
} from '../cells/headings';
import { dayOf, daysBetween } from '../cells/packedDate';
import { readPeriod, type Period } from '../cells/period';
import { wordsOf } from '../cells/words';
import { findYear, isYear } from '../cells/year';
import { columnsAs } from '../columns/mapped';
import { once } from '../columns/once';
import {
  isDate,
  periodReaderFor,
  periodsOf,
  type Periods,
} from '../columns/periods';
import { sampleOf } from '../columns/sample';
import {
  contextOf,
  isPlainColumn,
  type Column,
  type Table,
} from '../layout/table';
import { bestOf, countOf, upTo } from '../lists';
import { withRoleFor, type Mapping, type Role } from '../mapping';

const plainColumnsOf = ({ columns }: Table): Column[] =>
  columns.filter(isPlainColumn);

interface DateColumn {
  column: Column;
  sample: Cell[];
  periods: Period[];
}

export const dateColumnsOf = once(function* (
  table: Table,
): Steps<DateColumn[]> {
  const found: DateColumn[] = [];
  for (const column of plainColumnsOf(table)) {
    const sample = sampleOf(column);
    const read = periodReaderFor(sample, column.heading);
    const periods = sample.flatMap(cell => read(cell) ?? []);
    if (
      periods.length * 3 > sample.length ||
      column.position === table.blocks[0].datePosition
    ) {
      found.push({ column, sample, periods });
    }
    yield 0;
  }
  return found;
});

const COUNTED_ROWS = 5000;

/** The fullest column of dates, where a due or shipping date comes last. */
const chooseDates = (columns: readonly DateColumn[]): Column | undefined => {
  const fills = columns.map(({ column: { cellCount, cellAt } }) =>
    columns.length > 1
      ? countOf(upTo(Math.min(cellCount, COUNTED_ROWS)), cellAt)
      : 1,
  );
  return bestOf(columns, found => {
    const { column, sample, periods } = found;
    const fill = fills[columns.indexOf(found)];
    return [
      fill * periods.length >= Math.max(...fills) * sample.length * 0.8,
      new Set(periods).size > 1,
      !isSideDateHeading(column.heading),
      periods.some(isDate),
      !sample.some(isFigure),
      fill,
      isDateHeading(column.heading),
      periods.some(
        one => isDate(one) && dayOf(one.dayFirst || one.monthFirst) > 1,
      ),
      !wordsOf(column.heading).includes(' '),
    ];
  })?.column;
};

/** A table without dates may be one month's, by its title or name. */
const namedMonthsOf = (table: Table): Column | undefined => {
  const months = contextOf(table, 'Month');
  const hasPeriods =
    table.across ||
    table.columns.some(
      ({ heading }) =>
        cadenceOfHeading(heading) || isYearHeading(heading) || isYear(heading),
    );
  return !hasPeriods && sampleOf(months).length > 0 ? months : undefined;
};

/** Whether each date stands alone above its rows, and none beside a figure. */
const hasDatedSections = ({ blocks, rows }: Table): boolean =>
  blocks[0].datePosition === undefined &&
  loneTexts(rows.slice(0, 3)).some(text => readPeriod(text));

const findYears = (
  table: Table,
  dates: Column | undefined,
): Column | undefined =>
  bestOf(
    plainColumnsOf(table).filter(column => {
      const texts = sampleOf(column)
        .map(textOf)
        .filter(text => !isSummary(text));
      const holds = (test: (text: string) => unknown) =>
        column !== dates && countOf(texts, test) > texts.length * 0.6;
      if (isYearHeading(column.heading)) {
        return holds(readYearCell);
      }
      return dates
        ? column.position === dates.position - 1 && holds(isYear)
        : !isItemHeading(column.heading) &&
            !isSummary(column.heading) &&
            holds(findYear);
    }),
    ({ heading }) => [!isFiscalHeading(heading)],
  );

/** Whether each row covers about a month, and the next starts as it ends. */
function* endsMonths(starts: Column, ends: Column): Steps<boolean> {
  const { ofCell, dates, orders } = yield* periodsOf(starts);
  const read = periodReaderFor(sampleOf(ends), 'Date');
  const first = dates.slice(0, 24);
  const last = first.map(date => read(ends.cellAt(ofCell.indexOf(date))));
  const isCalledEnd = /(?:^| )(?:end|to|bis|fin)(?: |$)/.test(
    wordsOf(ends.heading),
  );
  return orders.some(order => {
    const spans = first
      .map((date, at) => [
        date[order],
        isDate(last[at]) ? last[at][order] : NaN,
      ])
      .sort(([a], [b]) => a - b);
    const joins = ([, to]: number[], at: number) =>
      [0, 1].includes(daysBetween(to, spans[at + 1]?.[0]));
    return (
      spans.every(([from, to]) => Math.abs(daysBetween(from, to) - 31) <= 5) &&
      (isCalledEnd || countOf(spans, joins) >= Math.max(2, spans.length - 1)) &&
      spans.every(([from], at) => !(daysBetween(spans[at - 1]?.[0], from) < 26))
    );
  });
}

/** Gives their roles to the columns that date the rows. */
export function* guessDates(table: Table, mapping: Mapping): Steps<Mapping> {
  const candidates =
    table.across || hasDatedSections(table) ? [] : yield* dateColumnsOf(table);
  const dates =
    columnsAs(table, mapping, 'date')[0]?.column ??
    chooseDates(candidates) ??
    namedMonthsOf(table);
  const roles: [Role, Column | undefined][] = [['date', dates]];
  const periods = dates ? yield* periodsOf(dates) : headingPeriodsOf(table);
  const hasYearHeadings = table.blocks[0].headings.some(
    ({ slots }) => slots[0].year,
  );

  if (lacksYears(periods)) {
    const days = plainColumnsOf(table).find(
      column => dates && column !== dates && isDayHeading(column.heading),
    );
    roles.push(
      ['day', days],
      ['year', hasYearHeadings ? undefined : findYears(table, dates)],
    );
  } else {
    for (const { column } of candidates) {
      if (dates && column !== dates && (yield* endsMonths(dates, column))) {
        roles.push(['endDate', column]);
      }
    }
  }
  return roles.reduce(
    (others, [role, column]) =>
      withRoleFor(others, role, column ? [column.id] : []),
    mapping,
  );
}

/** The dates as written, of the rows or else of the headings. */
export function* writtenDatesOf(
  table: Table,
  mapping: Mapping,
): Steps<Periods> {
  const [dates] = columnsAs(table, mapping, 'date');
  return dates ? yield* periodsOf(dates.column) : headingPeriodsOf(table);
}

/**
 * The order that the table's dates prove, or else the mapping's own, or else
 * the one that makes every date the first of a month.
 */
export function* settleDateOrder(
  table: Table,
  mapping: Mapping,
): Steps<Mapping> {
  const periods = yield* writtenDatesOf(table, mapping);
  const { dates } = periods;
  let { orders } = periods;
  if (doubtfulDateOf(periods)) {
    for (const { column } of yield* dateColumnsOf(table)) {
      const others = (yield* periodsOf(column)).dates;
      const fitting = orders.filter(order => others.every(date => date[order]));
      orders = fitting.length > 0 ? fitting : orders;
    }
  }
  const ofFirsts = orders.filter(
    order => dates.length > 1 && dates.every(date => dayOf(date[order]) === 1),
  );
  const only = (some: typeof orders) => (some.length === 1 ? some[0] : null);
  return {
    ...mapping,
    dateOrder: only(orders) ?? mapping.dateOrder ?? only(ofFirsts),
  };
}
