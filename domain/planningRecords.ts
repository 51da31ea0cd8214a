import { mean } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from './limits';
import {
  idSchema,
  monthSchema,
  seriesSchema,
  stampSchema,
  valueSchema,
} from './records';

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

/** How months make a year or a quarter: `last` suits a level, such as subscribers. */
export const TOTAL_RULES = ['sum', 'last', 'average'] as const;
export type TotalRule = (typeof TOTAL_RULES)[number];

/** The settings of a series that its Series record has no field for. */
export const planningSettingsSchema = z.object({
  id: idSchema,
  seriesId: idSchema,
  /**
   * Null until one is chosen, and `none` once it is removed. It is one field, so
   * that no merge pairs one source's name with another's factors.
   */
  pattern: yearlyPatternSchema.nullable(),
  /** Null until one is chosen. */
  totalRule: z.enum(TOTAL_RULES).nullable().default(null),
  /** The first month of each new level. */
  newNormals: z.array(monthSchema).max(LIMITS.newNormalsPerSeries).default([]),
  /** Null unless it is discontinued. */
  lastMonthOnSale: monthSchema.nullable().default(null),
  updatedAt: stampSchema,
  deleted: z.boolean(),
});

export type PlanningSettings = Omit<
  z.infer<typeof planningSettingsSchema>,
  'id' | 'seriesId' | 'updatedAt' | 'deleted'
>;

/** What holds for a series that has no such record. */
export const DEFAULT_PLANNING: PlanningSettings = {
  pattern: null,
  totalRule: null,
  newNormals: [],
  lastMonthOnSale: null,
};

/** What a month had come to by one of its days. It is not an actual. */
export const monthSoFarSchema = z.object({
  id: idSchema,
  seriesId: idSchema,
  month: monthSchema,
  /** One field, so that no merge pairs one device's value with another's day. */
  soFar: z.object({ value: valueSchema, day: z.int().min(1).max(31) }),
  updatedAt: stampSchema,
  deleted: z.boolean(),
});

/** The choices that hold for all of an account's series. */
export const accountSettingsSchema = z.object({
  id: idSchema,
  /** What the home screen leads with. It need not exist. */
  pinnedId: idSchema.nullable(),
  /** The year's first month, where 1 is January. */
  yearStart: z.int().min(1).max(12),
  updatedAt: stampSchema,
  deleted: z.boolean(),
});

export type AccountSettings = Omit<
  z.infer<typeof accountSettingsSchema>,
  'id' | 'updatedAt' | 'deleted'
>;

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  pinnedId: null,
  yearStart: 1,
};
