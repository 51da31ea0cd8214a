import { z } from 'zod';
import { LIMITS } from './limits';
import { TOTAL_RULES } from './planningRecords';
import {
  idSchema,
  monthSchema,
  plainText,
  stampSchema,
  valueSchema,
} from './records';

const childSchema = z.object({
  id: idSchema,
  seriesId: idSchema,
  updatedAt: stampSchema,
  deleted: z.boolean(),
});

/** A forecast may pass the limit of a typed value. */
const estimate = z.number().min(0);

/** What stood for a month when it first got its actual. */
export const savedForecastSchema = childSchema.extend({
  month: monthSchema,
  /** Null for a plan that was typed before there was a forecast. */
  generated: estimate.nullable(),
  upliftPct: z.number().nullable(),
  overridden: z.boolean(),
  final: estimate,
  /** Of the forecast, even where an override replaced it. */
  range: z.object({ low: estimate, high: estimate }).nullable(),
  /** What the year that starts in `first` was heading for. */
  outlook: z
    .object({ first: monthSchema, rule: z.enum(TOTAL_RULES), value: estimate })
    .nullable(),
});
export type SavedForecast = z.infer<typeof savedForecastSchema>;

/** A month that someone has looked at. It holds while the month has this value. */
export const reviewSchema = childSchema.extend({
  month: monthSchema,
  value: valueSchema.nullable(),
  /** It is not to be corrected as an outlier. */
  asEntered: z.boolean(),
});

/** Makes the event that has this id repeat every year. */
export const eventRepeatSchema = childSchema;

export const overrideNoteSchema = childSchema.extend({
  month: monthSchema,
  text: plainText(LIMITS.labelLength),
});
