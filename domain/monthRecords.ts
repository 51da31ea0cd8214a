import { z } from 'zod';
import { idSchema, monthSchema, stampSchema, valueSchema } from './records';

const monthRecordSchema = z.object({
  id: idSchema,
  seriesId: idSchema,
  month: monthSchema,
  // A stamp of 0 marks a gap cell, which stays on its device.
  updatedAt: stampSchema.min(1),
  // The app clears a month by writing null. A deleted one reads as null too.
  deleted: z.boolean(),
});

/** `correctedValue` and `isOutlier` are computed on each device. */
export const observationSchema = monthRecordSchema.extend({
  value: valueSchema.nullable(),
});
export type Observation = z.infer<typeof observationSchema>;

export const overrideSchema = monthRecordSchema.extend({
  override: valueSchema.nullable(),
});
export type Override = z.infer<typeof overrideSchema>;

export const targetSchema = monthRecordSchema.extend({
  value: valueSchema.nullable(),
});
