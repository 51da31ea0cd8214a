import { addMonths, monthsBetween, type Month } from '@monthcast/domain';
import { withoutFloatError, type MonthlyValues } from '../../tables';
import type { MonthColumn } from '../../types/records';

/** What a file's value does to a month. Where none is stored, both others take it. */
export type MonthAction = 'skip' | 'replace' | 'add';

export interface MonthRules {
  /** For a whole month that is stored with another value. */
  differing: MonthAction;
  /** For one that is stored with this very value. */
  same: MonthAction;
  /** For each month that the file holds only in part. */
  parts: ReadonlyMap<Month, MonthAction>;
  /** For `thisMonth`, which is not over, and later ones, which are plans. */
  unfinished: MonthAction;
  thisMonth: Month;
}

export interface MonthEffect {
  /** What to store. Null leaves a month as it is. */
  values: (number | null)[];
  newCount: number;
  changedCount: number;
  /** Whole months that are stored with another value, be they kept or not. */
  differingCount: number;
  /** Whole months that are stored with this very value. */
  sameCount: number;
  /** Parts of months and unfinished ones that stay out. */
  skippedCount: number;
}

export const effectOf = (
  { start, values }: MonthlyValues,
  stored: MonthColumn | undefined,
  { differing, same, parts, unfinished, thisMonth }: MonthRules,
): MonthEffect => {
  const offset = stored ? monthsBetween(stored.start, start) : 0;
  const unfinishedAt = monthsBetween(start, thisMonth);
  const partActions: (MonthAction | undefined)[] = [];
  parts.forEach(
    (action, month) => (partActions[monthsBetween(start, month)] = action),
  );
  const effect: MonthEffect = {
    values: [],
    newCount: 0,
    changedCount: 0,
    differingCount: 0,
    sameCount: 0,
    skippedCount: 0,
  };

  effect.values = values.map((value, at) => {
    const before = stored?.values[at + offset] ?? null;
    let action = partActions[at] ?? (at >= unfinishedAt ? unfinished : null);
    effect.skippedCount += Number(
      action === 'skip' && value !== null && value !== before,
    );
    if (!action && value !== null && before !== null) {
      effect[value === before ? 'sameCount' : 'differingCount']++;
      action = value === before ? same : differing;
    }
    if (value === null || action === 'skip') {
      return null;
    }
    const after =
      action === 'add' && before !== null
        ? withoutFloatError(before + value)
        : value;
    if (after !== before) {
      effect[before === null ? 'newCount' : 'changedCount']++;
    }
    return after === before ? null : after;
  });
  return effect;
};

/** The months that have a value, each with it. */
export const entriesOf = ({
  start,
  values,
}: MonthlyValues): { month: Month; value: number }[] =>
  values.flatMap((value, at) =>
    value === null ? [] : { month: addMonths(start, at), value },
  );
