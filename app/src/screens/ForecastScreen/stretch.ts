import { LIMITS, monthSchema } from '@monthcast/domain';
import { z } from 'zod';
import type { PlanRow } from '../../forecast';
import type { MonthValue } from '../../types/records';
import { roundEstimate } from '../../utils/formatNumber';
import { typedPercentSchema, typedValueSchema } from '../../utils/parseTyped';

const months = z.object({ from: monthSchema, to: monthSchema });

export const stretchSchema = z.discriminatedUnion('mode', [
  months.extend({
    mode: z.literal('percent'),
    amount: typedPercentSchema.pipe(z.number('Enter a percentage.')),
  }),
  months.extend({
    mode: z.literal('value'),
    amount: typedValueSchema.pipe(z.number('Enter a value.')),
  }),
  months.extend({ mode: z.literal('clear'), amount: z.string() }),
]);

export type Stretch = z.output<typeof stretchSchema>;

const overrideFor = (row: PlanRow, stretch: Stretch): number | null => {
  switch (stretch.mode) {
    case 'percent':
      return Math.min(
        LIMITS.value,
        roundEstimate(row.final * (1 + stretch.amount / 100)),
      );
    case 'value':
      return stretch.amount;
    case 'clear':
      return null;
  }
};

/** A percentage applies to the final values, so it adds to uplifts and overrides. */
export const overridesOf = (
  rows: readonly PlanRow[],
  stretch: Stretch,
): MonthValue[] => {
  const [from, to] = [stretch.from, stretch.to].sort();
  return rows
    .filter(({ month }) => month >= from && month <= to)
    .filter(row => overrideFor(row, stretch) !== row.override)
    .map(row => ({ month: row.month, value: overrideFor(row, stretch) }));
};
