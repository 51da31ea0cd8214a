import {
  addMonths,
  monthsBetween,
  type Day,
  type Month,
} from '@monthcast/domain';
import { withoutFloatError, type MonthlyValues } from '../../tables';
import type { SeriesDoc } from '../../types/seriesDoc';
import { soFarOf, type SoFar } from '../soFar';

/**
 * What a file's value does to a month. Where none is stored, `replace` and `add`
 * take it. Only the current month can come in as `soFar`.
 */
export type MonthAction = 'skip' | 'replace' | 'add' | 'soFar';

export interface MonthRules {
  /** For a whole month that is stored with another value. */
  differing: MonthAction;
  /** For one that is stored with this very value. */
  same: MonthAction;
  /** For the current month, and each that the file holds only in part. */
  parts: ReadonlyMap<Month, MonthAction>;
  /** For the months after the current one, which are plans. */
  later: MonthAction;
  /** The current month, and the day of it that the file runs to. */
  runsTo: Day;
}

export interface MonthEffect {
  /** What to store. Null leaves a month as it is. */
  values: (number | null)[];
  /** What to store as the current month so far. */
  soFar: SoFar | null;
  newCount: number;
  changedCount: number;
  /** Whole months that are stored with another value, be they kept or not. */
  differingCount: number;
  /** Months that are stored with this very value. */
  sameCount: number;
  /** Parts of months and later ones that stay out. */
  skippedCount: number;
}

export const effectOf = (
  { start, values }: MonthlyValues,
  target: SeriesDoc | null,
  { differing, same, parts, later, runsTo }: MonthRules,
): MonthEffect => {
  const stored = target?.observations;
  const offset = stored ? monthsBetween(stored.start, start) : 0;
  const currentAt = monthsBetween(start, runsTo.month);
  const partActions: (MonthAction | undefined)[] = [];
  parts.forEach(
    (action, month) => (partActions[monthsBetween(start, month)] = action),
  );
  const effect: MonthEffect = {
    values: [],
    soFar: null,
    newCount: 0,
    changedCount: 0,
    differingCount: 0,
    sameCount: 0,
    skippedCount: 0,
  };
  const soFarAt = (at: number) =>
    target ? soFarOf(target, addMonths(start, at)) : undefined;

  /** An older file does not turn the month back. */
  const takeSoFar = (value: number, action: MonthAction) => {
    const held = soFarAt(currentAt);
    if (action === 'add') {
      effect.soFar = {
        month: runsTo.month,
        day: Math.max(runsTo.day, held?.day ?? 0),
        value: withoutFloatError((held?.value ?? 0) + value),
      };
    } else if (held?.value === value) {
      effect.sameCount++;
    } else if (held && held.day > runsTo.day) {
      effect.skippedCount++;
    } else {
      effect.soFar = { ...runsTo, value };
    }
  };

  effect.values = values.map((value, at) => {
    if (value === null) {
      return null;
    }
    const before = stored?.values[at + offset] ?? null;
    let action = partActions[at] ?? (at > currentAt ? later : null);
    if (
      at === currentAt &&
      before === null &&
      (action === 'soFar' || action === 'add')
    ) {
      takeSoFar(value, action);
      return null;
    }
    // A stored actual stays one.
    if (action === 'skip' || action === 'soFar') {
      effect.skippedCount += Number(value !== before);
      return null;
    }
    if (!action && before !== null) {
      effect[value === before ? 'sameCount' : 'differingCount']++;
      action = value === before ? same : differing;
    }
    const after =
      action === 'add'
        ? withoutFloatError((before ?? soFarAt(at)?.value ?? 0) + value)
        : value;
    if (action === 'skip' || after === before) {
      return null;
    }
    effect[before === null ? 'newCount' : 'changedCount']++;
    return after;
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
