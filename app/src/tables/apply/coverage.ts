import { indexToMonth } from '@monthcast/domain';
import { quantile, range } from 'd3-array';
import {
  dayOf,
  daysBetween,
  monthOf,
  wholeMonth,
  type PackedDate,
} from '../cells/packedDate';
import { countOf, groupBy } from '../lists';
import type { ListMonth } from '../types';
import { spellMonth } from '../wording';

/** The months for which a table speaks, by their index. */
export interface Coverage {
  first: number;
  last: number;
  /** Those between, that lie in none of its files. */
  gaps: number[];
  listMonths: ListMonth[];
  partMonths: ListMonth[];
  startsLate: boolean;
  notes: string[];
}

export const gapsBetween = (days: readonly PackedDate[]): number[] =>
  days.slice(1).map((day, at) => daysBetween(days[at], day));

/** Whether nearly every gap is one of `step` days. */
export const goesBy = (
  step: number,
  gaps: readonly number[],
  fewest = 4,
): boolean =>
  countOf(gaps, gap => gap === step) > Math.max(fewest - 1, gaps.length * 0.7);

/** Rows this many times scarcer than the list's own are strays. */
const STRAY_RATIO = 8;

/** How many months at the front hold only a stray row, such as a late invoice. */
const strayCountOf = (months: readonly PackedDate[][]): number => {
  const distance = (from: number, to: number) =>
    Math.abs(monthOf(months[to][0]) - monthOf(months[from][0]));
  const allDays = months.flat().length;
  let strayDays = 0;
  let count = 0;
  for (let at = 1; at < months.length; at++) {
    strayDays += months[at - 1].length;
    const usualDays = Math.min(
      months[at].length,
      (allDays - strayDays) / (distance(at, months.length - 1) + 1),
    );
    if (
      strayDays * 2 <= usualDays &&
      strayDays * STRAY_RATIO <= usualDays * distance(0, at)
    ) {
      count = at;
    }
  }
  return count;
};

/** A weekend and a holiday may pass without a row. */
const FEWEST_MISSING_DAYS = 3;

const coverageOfDays = (months: PackedDate[][]): Omit<Coverage, 'gaps'> => {
  const from = strayCountOf(months);
  const to = months.length - strayCountOf(months.slice(from).reverse());
  const days = months.slice(from, to).flat();
  const gaps = gapsBetween(days);
  const [first, last] = [days[0], days[days.length - 1]];
  const isFar = (missingDays: number) =>
    missingDays >
    Math.max(FEWEST_MISSING_DAYS, 1.5 * (quantile(gaps, 0.9) ?? 0));
  const nextMonth = wholeMonth(monthOf(last) + 1) + 1;
  const wholeFrom = from + Number(isFar(dayOf(first) - 1));
  const wholeTo = to - Number(isFar(daysBetween(last, nextMonth) - 1));
  const listMonths = months.map(own => ({
    month: indexToMonth(monthOf(own[0])),
    firstDay: dayOf(own[0]),
    lastDay: dayOf(own[own.length - 1]),
    dayCount: own.length,
  }));
  return {
    first: monthOf(first),
    last: monthOf(last),
    listMonths,
    partMonths: listMonths.filter((_, at) => at < wholeFrom || at >= wholeTo),
    startsLate: wholeFrom > from,
    notes: goesBy(7, gaps)
      ? [
          'Each week counts in the month of its date, so some months hold five weeks and others four.',
        ]
      : [],
  };
};

const LONGEST_USUAL_GAP = 36;

/** `dates` are the table's different dates, in order. */
export const coverageOf = (
  dates: PackedDate[],
  ofDays: boolean,
  fileSpans: readonly PackedDate[][],
): Coverage => {
  const byMonth = groupBy(dates, monthOf);
  const months = byMonth.map(([date]) => monthOf(date));
  const coverage =
    ofDays && dates.every(dayOf)
      ? coverageOfDays(byMonth)
      : {
          first: months[0],
          last: months[months.length - 1],
          listMonths: [],
          partMonths: [],
          startsLate: false,
          notes: [],
        };
  // A mistyped year shows as a long stretch of nothing.
  const gapNotes = months.flatMap((month, at) =>
    month - months[at - 1] > LONGEST_USUAL_GAP
      ? `Nothing is dated between ${spellMonth(months[at - 1])} and ${spellMonth(month)}. Check those two years.`
      : [],
  );
  const gaps = range(coverage.first, coverage.last).filter(
    month =>
      !months.includes(month) &&
      !fileSpans.some(
        ([from, to]) => monthOf(from) <= month && month <= monthOf(to),
      ),
  );
  return {
    ...coverage,
    gaps: fileSpans.length > 1 ? gaps : [],
    notes: [...gapNotes, ...coverage.notes],
  };
};
