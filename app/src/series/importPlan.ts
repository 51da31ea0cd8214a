import { addMonths, monthsBetween, type Month } from '@monthcast/domain';
import type { MonthlyValues } from '../tables';
import type { MonthColumn, SeriesDoc } from '../types/seriesDoc';
import { canEdit } from './rights';

export interface Incoming extends MonthlyValues {
  name: string;
  unit: string;
}

export interface PlannedImport {
  incoming: Incoming;
  /** The series of the same name that it updates, if there is one. */
  target: SeriesDoc | null;
  newCount: number;
  changedCount: number;
}

export interface Difference {
  month: Month;
  value: number;
  before: number | null;
}

/** Calls back for each month that would change. An empty cell erases nothing. */
const eachDifference = (
  { start, values }: MonthlyValues,
  stored: MonthColumn | undefined,
  visit: (before: number | null, value: number, at: number) => void,
): void => {
  const offset = stored ? monthsBetween(stored.start, start) : 0;
  values.forEach((value, at) => {
    const before = stored?.values[at + offset] ?? null;
    if (value !== null && value !== before) {
      visit(before, value, at);
    }
  });
};

export const differencesOf = (
  incoming: MonthlyValues,
  stored?: MonthColumn,
): Difference[] => {
  const differences: Difference[] = [];
  eachDifference(incoming, stored, (before, value, at) =>
    differences.push({
      month: addMonths(incoming.start, at),
      value,
      before,
    }),
  );
  return differences;
};

const planInto = (
  incoming: Incoming,
  target: SeriesDoc | null,
): PlannedImport => {
  const plan = { incoming, target, newCount: 0, changedCount: 0 };
  eachDifference(incoming, target?.observations, before =>
    before === null ? plan.newCount++ : plan.changedCount++,
  );
  return plan;
};

/**
 * Gives the function that plans one series of a table which holds these names.
 * A name matches in any letter case, unless the table also has it as spelled.
 * Of namesakes, the one whose unit and then whose values agree best is taken.
 */
export const importPlanner = (
  docs: readonly SeriesDoc[],
  names: readonly string[],
) => {
  const spelled = new Set(names);
  const spellings = new Map(names.map(name => [name.toLowerCase(), name]));
  const namesakes = new Map<string | undefined, SeriesDoc[]>();
  for (const doc of docs.filter(canEdit)) {
    const { name } = doc.series;
    const key = spelled.has(name) ? name : spellings.get(name.toLowerCase());
    namesakes.set(key, key ? [...(namesakes.get(key) ?? []), doc] : []);
  }

  return (incoming: Incoming): PlannedImport => {
    const otherUnit = ({ target }: PlannedImport) =>
      Number(target?.series.unit !== incoming.unit);
    const plans = (namesakes.get(incoming.name) ?? [null]).map(doc =>
      planInto(incoming, doc),
    );
    return plans.sort(
      (one, other) =>
        otherUnit(one) - otherUnit(other) ||
        one.changedCount - other.changedCount ||
        one.newCount - other.newCount,
    )[0];
  };
};
