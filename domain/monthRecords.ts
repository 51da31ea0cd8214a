import { z } from 'zod';
import { monthToIndex, type Month } from './month';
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

// Month indexes end at 26,399, so the two kinds cannot meet.
const OVERRIDE_OFFSET = 0x8000;

// A version 8 uuid: the series' random bits with `offset` added to the second
// group. Hashing instead (version 5) would cost seconds on a large upload.
const deriveId = (seriesId: string, offset: number): string => {
  const sum = (parseInt(seriesId.slice(9, 13), 16) + offset) % 0x10000;
  const group = sum.toString(16).padStart(4, '0');
  return `${seriesId.slice(0, 9)}${group}-8${seriesId.slice(15, 19)}8${seriesId.slice(20)}`;
};

/** The same on every device, so two that enter one month make one record. */
export const observationId = (seriesId: string, month: Month): string =>
  deriveId(seriesId, monthToIndex(month));

export const overrideId = (seriesId: string, month: Month): string =>
  deriveId(seriesId, monthToIndex(month) + OVERRIDE_OFFSET);
