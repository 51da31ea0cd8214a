import { dayOf, daysBetween, monthOf, type Stamp } from '../cells/stamp';
import { refuse, type Halt } from '../halt';
import { countOf } from '../lists';
import type { Place } from '../types';
import { spellDate, spellMonth } from '../wording';

export const refuseCadence = (cadence: string, evidence: string): Halt =>
  refuse(
    'notMonthly',
    `This is ${cadence} data: ${evidence}. Forecasts need a figure for each month, so export it by month or by day.`,
  );

export const refuseRepeat = (stamp: Stamp, first: Place, again: Place): Halt =>
  refuse(
    'duplicateMonth',
    `Row ${again.row}: ${spellMonth(monthOf(stamp))} appears twice${first.row === again.row ? '' : `, here and in row ${first.row}`}. Remove one, or correct its date.`,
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

/** Where sums of regular rows will be uneven through no fault of the sales. */
const notesOnDays = (days: Stamp[]): string[] => {
  const gaps = days.slice(1).map((day, at) => daysBetween(days[at], day));
  const step = [1, 7].find(
    length => countOf(gaps, gap => gap === length) > 3 + gaps.length * 0.7,
  );
  if (!step) {
    return [];
  }
  const first = days[0];
  const last = days[days.length - 1];
  const partMonth = (verb: string, day: Stamp) =>
    `The dates ${verb} on ${spellDate(day)}, so that month may be incomplete.`;
  return [
    step === 7 &&
      'Each week counts in the month of its date, so some months hold five weeks and others four.',
    dayOf(first) > step + 3 && partMonth('start', first),
    dayOf(last) < 27 - step && partMonth('end', last),
  ].filter(note => note !== false);
};

export interface Cadence {
  /** Each date stands for its whole month, and not for a day in it. */
  monthly: boolean;
  notes: string[];
}

export const cadenceOf = (stamps: readonly Stamp[]): Cadence => {
  const days = [...new Set(stamps)].sort((a, b) => a - b);
  const months = [...new Set(days.map(monthOf))];
  if (months.length < days.length) {
    return { monthly: false, notes: notesOnDays(days) };
  }
  const onOneDay =
    days.every(day => dayOf(day) <= 1 || dayOf(day) >= 28) ||
    days.every(day => dayOf(day) === dayOf(days[0]));
  // Three sales may fall a quarter apart by chance; five bills do not.
  if (onOneDay || months.length >= 5) {
    checkNotCoarse(months);
  }
  const span = months[months.length - 1] - months[0] + 1;
  return { monthly: onOneDay || months.length === span, notes: [] };
};
