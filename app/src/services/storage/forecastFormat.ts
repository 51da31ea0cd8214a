import { monthSchema, TECHNIQUES } from '@monthcast/domain';
import { z } from 'zod';
import type { CachedForecast } from '../../types/cachedForecast';
import { versionedFormat } from './format';

const optionalNumber = z.number().nullable();

const corrections = z.array(
  z.object({ month: monthSchema, corrected: z.number() }),
);

const forecastSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('tooFewMonths') }),
  z.object({
    status: z.literal('ready'),
    firstMonth: monthSchema,
    generated: z.array(z.number()),
    fit: z.object({
      technique: z.enum(TECHNIQUES).exclude(['auto']),
      seasonal: z.boolean(),
      smaWindow: optionalNumber,
      alpha: optionalNumber,
      beta: optionalNumber,
      gamma: optionalNumber,
      mae: z.number(),
      mape: optionalNumber,
      exact: z.boolean(),
    }),
    outliers: corrections,
    baselines: corrections,
    liftPct: optionalNumber,
    yearlyLifts: z.array(
      z.object({
        monthNumber: z.number(),
        factor: z.number(),
        extra: z.number(),
      }),
    ),
    levelChanges: z.array(z.object({ month: monthSchema, factor: z.number() })),
    factors: z.array(z.number()).nullable(),
    spread: z
      .object({
        noise: z.number(),
        shift: z.number(),
        walk: z.number(),
        slope: z.number(),
        quietBelow: z.number(),
        quietFactor: z.number(),
      })
      .nullable(),
    misses: z.array(z.number()),
  }),
]);

const reviewSchema = z.object({
  month: monthSchema,
  actual: z.number(),
  expected: z.number(),
  range: z.object({ low: z.number(), high: z.number() }).nullable(),
});

export const forecastFormat = versionedFormat<CachedForecast>(
  z.object({
    seriesId: z.string(),
    inputKey: z.string(),
    computedAt: z.number(),
    forecast: forecastSchema,
    review: reviewSchema.nullish(),
  }),
);
