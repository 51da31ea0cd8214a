import {
  DEFAULT_HORIZON,
  DEFAULT_SETTINGS,
  eventSchema,
  LIMITS,
  monthSchema,
  seriesSchema,
  valueSchema,
  runToEnd,
} from '@monthcast/domain';
import { z } from 'zod';
import {
  forecastSteps,
  lentFactorSteps,
  MIN_ACTUALS,
  MIN_LENDER_ACTUALS,
  planForecast,
} from '../../app/src/forecast';

const historySchema = z.object({
  start: monthSchema,
  values: z.array(valueSchema.nullable()).max(LIMITS.monthsPerSeries),
});

const requestSchema = seriesSchema
  .pick({
    technique: true,
    smaWindow: true,
    alpha: true,
    beta: true,
    gamma: true,
    seasonal: true,
    outlierCorrection: true,
  })
  .partial()
  .extend({
    ...historySchema.shape,
    pattern: z
      .union(
        [z.literal('own'), historySchema],
        'Expected "own", or the "start" and "values" to borrow from',
      )
      .nullish(),
    horizon: seriesSchema.shape.horizon.default(DEFAULT_HORIZON),
    events: z
      .array(
        eventSchema
          .pick({ month: true, kind: true })
          .extend({ upliftPct: eventSchema.shape.upliftPct.default(null) }),
      )
      .max(LIMITS.eventsPerSeries)
      .default([]),
  });

const identifiedSchema = z.object({ id: z.unknown() });

const patternOf = (asked: 'own' | z.infer<typeof historySchema>) =>
  asked === 'own'
    ? asked
    : runToEnd(
        lentFactorSteps({ ...asked, settings: DEFAULT_SETTINGS, events: [] }),
      );

const forecastFor = (request: z.infer<typeof requestSchema>) => {
  const { start, values, horizon, events, pattern: asked, ...chosen } = request;
  const pattern = asked ? patternOf(asked) : undefined;
  if (pattern === null) {
    return {
      error: `pattern: Need at least ${MIN_LENDER_ACTUALS} months to borrow from`,
    };
  }
  const settings = { ...DEFAULT_SETTINGS, ...chosen };
  const forecast = runToEnd(
    forecastSteps({ start, values, settings, events, pattern }),
  );
  if (forecast.status === 'tooFewMonths') {
    return { error: `Need at least ${MIN_ACTUALS} months` };
  }
  const { rows, totalRange } = planForecast(forecast, {
    horizon,
    events,
    overrideFor: () => null,
  });
  return {
    technique: forecast.fit.technique,
    seasonal: forecast.fit.seasonal,
    forecast: rows.map(row => row.final),
    outliers: forecast.outliers.map(outlier => outlier.month),
    liftPct: forecast.liftPct,
    lo80: totalRange && rows.map(row => row.range?.low),
    hi80: totalRange && rows.map(row => row.range?.high),
    total80: totalRange && [totalRange.low, totalRange.high],
  };
};

const describeIssue = ({ path, message }: z.core.$ZodIssue) =>
  path.length > 0 ? `${path.join('.')}: ${message}` : message;

/** One line's forecast, or an `error` that says what is wrong with the line. */
export const answerTo = (line: string) => {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    return { id: null, error: `Not JSON: ${(error as Error).message}` };
  }
  const id = identifiedSchema.safeParse(json).data?.id ?? null;
  const request = requestSchema.safeParse(json);
  return request.success
    ? { id, ...forecastFor(request.data) }
    : { id, error: request.error.issues.map(describeIssue).join('; ') };
};
