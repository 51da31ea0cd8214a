import { z } from 'zod';
import { LIMITS } from './limits';
import { planningSettingsSchema } from './planningRecords';
import { idSchema, monthSchema, seriesSchema, stampSchema } from './records';

const accountRecordSchema = z.object({
  id: idSchema,
  updatedAt: stampSchema,
  deleted: z.boolean(),
});

/** A group may subtract, so its figures may be negative. */
const signedValueSchema = z.number().min(-LIMITS.value).max(LIMITS.value);

/** The sum of its members, each times a factor. */
export const groupSchema = accountRecordSchema.extend({
  name: seriesSchema.shape.name,
  unit: seriesSchema.shape.unit,
  totalRule: planningSettingsSchema.shape.totalRule,
});

/** A record of its own, so that members added on two devices both stay. */
export const groupMemberSchema = accountRecordSchema.extend({
  groupId: idSchema,
  /** A series or another group. It need not exist, since Undo may bring it back. */
  memberId: idSchema,
  factor: signedValueSchema,
});

export const groupTargetSchema = accountRecordSchema.extend({
  groupId: idSchema,
  month: monthSchema,
  value: signedValueSchema,
});
