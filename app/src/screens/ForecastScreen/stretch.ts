import { LIMITS, monthSchema } from '@monthcast/domain';
import { z } from 'zod';
import type { PlanRow } from '../../forecast';
import type { MonthValue } from '../../types/records';
import { countOf, roundEstimate } from '../../utils/formatNumber';
import { typedPercentSchema, typedValueSchema } from '../../utils/parseTyped';

/** Each mode has a field of its own, and checks only that one. */
const fields = z.object({
  from: monthSchema,
  to: monthSchema,
  percent: z.string(),
  value: z.string(),
});

export const stretchSchema = z.discriminatedUnion('mode', [
  fields.extend({
    mode: z.literal('percent'),
    percent: typedPercentSchema.pipe(z.number('Enter a percentage.')),
  }),
  fields.extend({
    mode: z.literal('value'),
    value: typedValueSchema.pipe(z.number('Enter a value.')),
  }),
  fields.extend({ mode: z.literal('clear') }),
]);

export type Stretch = z.output<typeof stretchSchema>;

const overrideFor = (row: PlanRow, stretch: Stretch): number | null => {
  switch (stretch.mode) {
    case 'percent':
      return Math.min(
        LIMITS.value,
        roundEstimate(row.final * (1 + stretch.percent / 100)),
      );
    case 'value':
      return stretch.value;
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

/** What a stretch did, given how many months it changed. */
export const outcomeOf = ({ mode }: Stretch, count: number): string => {
  if (mode === 'clear') {
    return count === 0
      ? 'There were no overrides to clear'
      : `${countOf(count, 'override')} cleared`;
  }
  return count === 0
    ? 'Nothing changed'
    : `${countOf(count, 'month')} adjusted`;
};
