import { addMonths, monthsBetween, type Month } from '@monthcast/domain';
import type { MonthlyValues } from '../tables';
import type { MonthColumn } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';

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
  /** Stored months that stay, as the table may hold only part of them. */
  keptCount: number;
  /** The table's unit is not the target's. */
  unitsClash: boolean;
}

interface PlanOptions {
  /** The months are sums of rows, which may start or stop in mid-month. */
  endsMayBePartial?: boolean;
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

const CURRENCY_SIGNS: Record<string, RegExp> = {
  $: /^(usd|cad|aud|nzd|sgd|hkd|mxn|dollars?)$/,
  '€': /^euro?s?$/,
  '£': /^(gbp|pounds?)$/,
  '¥': /^(jpy|cny)$/,
  '₹': /^inr$/,
};

/** No unit at all agrees with any. */
const unitsAgree = (...units: [string, string]): boolean => {
  const [one, other] = units.map(unit => unit.toLowerCase());
  return (
    one === other ||
    one === '' ||
    other === '' ||
    Object.entries(CURRENCY_SIGNS).some(
      ([sign, names]) =>
        (one === sign && names.test(other)) ||
        (other === sign && names.test(one)),
    )
  );
};

const planInto = (
  offered: Incoming,
  target: SeriesDoc | null,
  { endsMayBePartial }: PlanOptions,
): PlannedImport => {
  const kept: number[] = [];
  if (endsMayBePartial) {
    eachDifference(offered, target?.observations, (before, value, at) => {
      if (
        (at === 0 || at === offered.values.length - 1) &&
        value < (before ?? 0)
      ) {
        kept.push(at);
      }
    });
  }
  const incoming =
    kept.length === 0
      ? offered
      : {
          ...offered,
          values: offered.values.map((value, at) =>
            kept.includes(at) ? null : value,
          ),
        };
  const plan = {
    incoming,
    target,
    newCount: 0,
    changedCount: 0,
    keptCount: kept.length,
    unitsClash: !unitsAgree(offered.unit, target?.series.unit ?? ''),
  };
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
  for (const doc of docs) {
    const { name, unit } = doc.series;
    const key = spelled.has(name)
      ? name
      : (spellings.get(name.toLowerCase()) ??
        spellings.get(`${name} (${unit})`.toLowerCase()));
    namesakes.set(key, key ? [...(namesakes.get(key) ?? []), doc] : []);
  }

  return (incoming: Incoming, options: PlanOptions = {}): PlannedImport => {
    const otherUnit = ({ target }: PlannedImport) =>
      Number(target?.series.unit !== incoming.unit);
    const plans = (namesakes.get(incoming.name) ?? [null]).map(doc =>
      planInto(incoming, doc, options),
    );
    return plans.sort(
      (one, other) =>
        otherUnit(one) - otherUnit(other) ||
        one.changedCount - other.changedCount ||
        one.newCount - other.newCount,
    )[0];
  };
};
