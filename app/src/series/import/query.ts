import { LIMITS, monthsBetween } from '@monthcast/domain';
import type { Forecast, PlanRow } from '../../forecast';
import { planOf } from '../plan';
import { surpriseOf, type Side } from '../review/surprise';
import type { PlannedImport } from './plan';

export interface Query {
  expected: PlanRow;
  side: Side;
}

/** The latest month that would come in far outside its likely range. */
export const queryOf = (
  { incoming: { start, values }, target }: PlannedImport,
  forecast: Forecast | undefined,
): Query | null => {
  const plan =
    target && values.length > 0
      ? planOf(target, forecast, LIMITS.horizon)
      : null;
  const queries = plan?.rows.flatMap(expected => {
    const value = values[monthsBetween(start, expected.month)] ?? null;
    const side = value !== null && surpriseOf(value, expected);
    return side ? { expected, side } : [];
  });
  return queries?.at(-1) ?? null;
};
