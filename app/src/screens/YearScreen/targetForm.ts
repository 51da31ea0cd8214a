import type { TotalRule } from '@monthcast/domain';
import { z } from 'zod';
import { typedAmountSchema, typedPercentSchema } from '../../utils/parseTyped';

/** Each mode has a field of its own, and checks only that one. */
const fields = z.object({ figure: z.string(), percent: z.string() });

export const targetSchemaOf = (signed: boolean) =>
  z.discriminatedUnion('mode', [
    fields.extend({
      mode: z.literal('figure'),
      figure: typedAmountSchema(signed).pipe(z.number('Enter a target.')),
    }),
    fields.extend({
      mode: z.literal('lastYear'),
      percent: typedPercentSchema.pipe(z.number('Enter a percentage.')),
    }),
    fields.extend({ mode: z.literal('forecast') }),
  ]);

export const FIGURE_HINTS: Record<TotalRule, string> = {
  sum: 'The year’s total. It is spread over the months in the shape of the year.',
  last: 'Where the year should close. Earlier months follow the shape of the year.',
  average: 'The year’s average. The months follow the shape of the year.',
};
