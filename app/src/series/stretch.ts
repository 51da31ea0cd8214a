import {
  monthsBetween,
  monthSchema,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { z } from 'zod';
import { typedAmountSchema, typedPercentSchema } from '../utils/parseTyped';

/** Each mode has a field of its own, and checks only that one. */
const fields = z.object({
  from: monthSchema,
  to: monthSchema,
  percent: z.string(),
  value: z.string(),
});

/** A change to the final values of months in a row. */
export const stretchSchemaOf = (signed: boolean) =>
  z.discriminatedUnion('mode', [
    fields.extend({
      mode: z.literal('percent'),
      percent: typedPercentSchema.pipe(z.number('Enter a percentage.')),
    }),
    fields.extend({
      mode: z.literal('value'),
      value: typedAmountSchema(signed).pipe(z.number('Enter a value.')),
    }),
    fields.extend({ mode: z.literal('clear') }),
  ]);

export type Stretch = z.output<ReturnType<typeof stretchSchemaOf>>;

export const monthsOfStretch = ({
  from,
  to,
}: Pick<Stretch, 'from' | 'to'>): Month[] =>
  monthsFrom(from < to ? from : to, Math.abs(monthsBetween(from, to)) + 1);
