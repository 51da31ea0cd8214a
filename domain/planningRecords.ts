import { mean } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, seriesSchema, stampSchema } from './records';

/** Leaves room for rounded factors. */
const MEAN_TOLERANCE = 0.01;

/** A copy, so that all members see one forecast and it outlives its source. */
const borrowedPatternSchema = z.object({
  /** The source's name when the pattern was borrowed. */
  sourceName: seriesSchema.shape.name,
  /** January first. */
  factors: z
    .array(z.number().min(0))
    .length(12)
    .refine(
      factors => Math.abs(mean(factors) - 1) <= MEAN_TOLERANCE,
      'The factors must average 1.',
    ),
});
export type BorrowedPattern = z.infer<typeof borrowedPatternSchema>;

/** `own` is found in the series' months anew at each forecast. */
export const yearlyPatternSchema = z.union([
  z.enum(['none', 'own']),
  borrowedPatternSchema,
]);
export type YearlyPattern = z.infer<typeof yearlyPatternSchema>;

/** The settings of a series that its Series record has no field for. */
export const planningSettingsSchema = z.object({
  id: idSchema,
  seriesId: idSchema,
  /**
   * Null until one is chosen, and `none` once it is removed. It is one field, so
   * that no merge pairs one source's name with another's factors.
   */
  pattern: yearlyPatternSchema.nullable(),
  updatedAt: stampSchema,
  deleted: z.boolean(),
});

export type PlanningSettings = Omit<
  z.infer<typeof planningSettingsSchema>,
  'id' | 'seriesId' | 'updatedAt' | 'deleted'
>;

/** What holds for a series that has no such record. */
export const DEFAULT_PLANNING: PlanningSettings = { pattern: null };
