import { z } from 'zod';
import { LIMITS } from './limits';
import { isMonth, type Month } from './month';
import { EVENT_KINDS, TECHNIQUES } from './settings';
import { isPlainText } from './text';

export const plainText = (maxLength: number) =>
  z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(isPlainText, 'Control characters are not allowed.');

const smoothing = z.number().min(LIMITS.minSmoothing).max(LIMITS.maxSmoothing);

export const idSchema = z.uuid().lowercase();

export const monthSchema = z.custom<Month>(
  isMonth,
  'Expected a month from 1900-01 to 2199-12, as YYYY-MM.',
);

/** Milliseconds since 1970. The later stamp wins a conflict. */
export const stampSchema = z.int().min(0);

export const valueSchema = z.number().min(0).max(LIMITS.value);

export const seriesSchema = z.object({
  id: idSchema,
  ownerId: z.string().nullable(),
  name: plainText(LIMITS.nameLength).min(1, 'Enter a name.'),
  unit: plainText(LIMITS.unitLength),
  startMonth: monthSchema,
  technique: z.enum(TECHNIQUES),
  smaWindow: z.int().min(LIMITS.minSmaWindow).max(LIMITS.maxSmaWindow),
  alpha: smoothing,
  beta: smoothing,
  gamma: smoothing,
  seasonal: z.boolean(),
  outlierCorrection: z.boolean(),
  horizon: z.int().min(1).max(LIMITS.horizon),
  shareCode: z.string().nullable(),
  updatedAt: stampSchema,
  deleted: z.boolean(),
});
export type Series = z.infer<typeof seriesSchema>;

export const eventSchema = z.object({
  id: idSchema,
  seriesId: idSchema,
  month: monthSchema,
  kind: z.enum(EVENT_KINDS),
  label: plainText(LIMITS.labelLength),
  upliftPct: z
    .number()
    .min(LIMITS.minUpliftPct)
    .max(LIMITS.maxUpliftPct)
    .nullable(),
  updatedAt: stampSchema,
  deleted: z.boolean(),
});
export type SeriesEvent = z.infer<typeof eventSchema>;

export const roleSchema = z.enum(['owner', 'editor']);
export type Role = z.infer<typeof roleSchema>;
