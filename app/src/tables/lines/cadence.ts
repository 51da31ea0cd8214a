import { cadenceOfHeading } from '../cells/headings';
import {
  dayOf,
  daysBetween,
  monthOf,
  type PackedDate,
} from '../cells/packedDate';
import { refuse, type Halt } from '../halt';
import { countOf } from '../lists';
import type { Line } from '../series/line';
import type { Place } from '../types';
import { quote, spellDate, spellMonth } from '../wording';

export const refuseCadence = (cadence: string, evidence: string): Halt =>
  refuse(
    'notMonthly',
    `This is ${cadence} data: ${evidence}. Forecasts need a figure for each month, so export it by month or by day.`,
  );

export const refuseRepeat = (
  date: PackedDate,
  first: Place,
  again: Place,
): Halt =>
  refuse(
    'duplicateMonth',
    `Row ${again.row}: ${spellMonth(monthOf(date))} appears twice${first.row === again.row ? '' : `, here and in row ${first.row}`}. Remove one, or correct its date.`,
  );

const COARSE_CADENCES = [
  { months: 12, name: 'yearly' },
  { months: 6, name: 'half-yearly' },
  { months: 3, name: 'quarterly' },
];

const checkNotCoarse = (months: number[]): void => {
  const coarse = COARSE_CADENCES.find(cadence =>
    months.every(month => (month - months[0]) % cadence.months === 0),
  );
  if (coarse && months.length >= 3) {
    const examples = months.slice(0, 3).map(spellMonth).join(', ');
    throw refuseCadence(coarse.name, `its dates go ${examples}`);
  }
};

/** Warns where the calendar makes sums uneven: part months, five-week months. */
const notesOnDays = (days: PackedDate[]): string[] => {
  const gaps = days.slice(1).map((day, at) => daysBetween(days[at], day));
  const step = [1, 7].find(
    length =>
      countOf(gaps, gap => gap === length) > Math.max(3, gaps.length * 0.7),
  );
  if (!step) {
    return [];
  }
  const first = days[0];
  const last = days[days.length - 1];
  const partMonth = (verb: string, day: PackedDate) =>
    `The dates ${verb} on ${spellDate(day)}, so that month may be incomplete.`;
  return [
    step === 7 &&
      'Each week counts in the month of its date, so some months hold five weeks and others four.',
    dayOf(first) > step + 3 && partMonth('start', first),
    dayOf(last) < 27 - step && partMonth('end', last),
  ].filter(note => note !== false);
};

const LONGEST_USUAL_GAP = 36;

/** A mistyped year shows as a long stretch of nothing. */
const notesOnGaps = (months: number[]): string[] =>
  months.flatMap((month, at) =>
    month - months[at - 1] > LONGEST_USUAL_GAP
      ? `Nothing is dated between ${spellMonth(months[at - 1])} and ${spellMonth(month)}. Check those two years.`
      : [],
  );

/** The first or last (working) day of each month, or always the same day. */
const standForMonths = (days: number[]): boolean =>
  days.every(day => day <= 1 || day >= 28) ||
  (days.length >= 3 &&
    (days.every(day => day <= 4) ||
      days.every(day => day >= 26) ||
      days.every(day => day === days[0])));

interface Cadence {
  /** Each date stands for its whole month, and not for a day in it. */
  monthly: boolean;
  datesRepeat: boolean;
  notes: string[];
}

export const cadenceOf = (
  dates: readonly PackedDate[],
  heading = '',
): Cadence => {
  const distinct = [...new Set(dates)].sort((a, b) => a - b);
  const months = [...new Set(distinct.map(monthOf))];
  const notes = notesOnGaps(months);
  const datesRepeat = distinct.length < dates.length;
  if (months.length < distinct.length) {
    return {
      monthly: false,
      datesRepeat,
      notes: [...notes, ...notesOnDays(distinct)],
    };
  }
  // Under "Week" or "Quarter", 2024-03 is not March.
  const named = cadenceOfHeading(heading);
  if (named && !distinct.some(dayOf)) {
    throw refuseCadence(named, `its dates are headed ${quote(heading)}`);
  }
  const areMonths = standForMonths(distinct.map(dayOf));
  // Three sales may fall a quarter apart by chance; five bills do not.
  if (areMonths || months.length >= 5) {
    checkNotCoarse(months);
  }
  return { monthly: areMonths, datesRepeat, notes };
};

/** A table that lists every month may still fill in only every third. */
export const checkFilledMonths = (lines: readonly Line[]): void => {
  const filled = new Set<number>();
  const phases = new Set<number>();
  for (const { dates, figures, summed } of lines) {
    if (summed) {
      return;
    }
    figures.values.forEach((value, at) => {
      if (!Number.isNaN(value)) {
        filled.add(monthOf(dates[at]));
        phases.add(monthOf(dates[at]) % 3);
      }
    });
    if (phases.size > 1) {
      return;
    }
  }
  if (filled.size > 3) {
    checkNotCoarse([...filled].sort((a, b) => a - b));
  }
};
