import {
  LIMITS,
  eventSchema,
  monthSchema,
  roleSchema,
  seriesSchema,
} from '@monthcast/domain';
import { z } from 'zod';
import { Mark, type MonthColumn, type SeriesDoc } from '../../types/seriesDoc';
import { versionedFormat } from './format';

// One check for a whole array: a schema call per month would dominate start-up.
const arrayOf = <Item>(isItem: (item: unknown) => boolean) =>
  z.custom<Item[]>(items => Array.isArray(items) && items.every(isItem));

const isValue = (item: unknown): boolean =>
  item === null ||
  (typeof item === 'number' && item >= 0 && item <= LIMITS.value);

/** `[start, values, each stamp less the one before, a digit per mark]` */
const packColumn = ({ start, values, stamps, marks }: MonthColumn) => [
  start,
  values,
  stamps.map((stamp, at) => (at === 0 ? stamp : stamp - stamps[at - 1])),
  marks.join(''),
];

const columnSchema = z
  .tuple([
    monthSchema,
    arrayOf<number | null>(isValue),
    arrayOf<number>(Number.isSafeInteger),
    z.string().regex(/^[012]*$/),
  ])
  .refine(
    ([, values, steps, digits]) =>
      steps.length === values.length && digits.length === values.length,
  )
  .transform(([start, values, steps, digits]): MonthColumn => {
    let stamp = 0;
    return {
      start,
      values,
      stamps: steps.map(step => (stamp += step)),
      marks: steps.map((_, at) => Number(digits[at]) as Mark),
    };
  });

export const docSchema = z.object({
  series: seriesSchema,
  seriesMark: z.enum(Mark),
  observations: columnSchema,
  overrides: columnSchema,
  events: z.array(eventSchema.extend({ mark: z.enum(Mark) })),
  link: z
    .object({
      accountId: z.string(),
      role: roleSchema,
      shared: z.boolean(),
      readOnly: z.boolean(),
    })
    .nullable(),
});

export const packDoc = (doc: SeriesDoc) => ({
  ...doc,
  observations: packColumn(doc.observations),
  overrides: packColumn(doc.overrides),
});

export const seriesFormat = versionedFormat<SeriesDoc>(1, docSchema, packDoc);
