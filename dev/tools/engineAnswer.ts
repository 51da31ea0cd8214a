import {
  DEFAULT_HORIZON,
  DEFAULT_SETTINGS,
  eventSchema,
  groupMemberSchema,
  indexToMonth,
  LIMITS,
  monthSchema,
  runToEnd,
  seriesSchema,
  valueSchema,
} from '@monthcast/domain';
import { z } from 'zod';
import {
  forecastSteps,
  groupMemberOf,
  groupRangeOf,
  groupSumSteps,
  lentFactorSteps,
  MIN_ACTUALS,
  MIN_LENDER_ACTUALS,
  planForecast,
} from '../../app/src/forecast';
import type { GroupPart } from '../../app/src/forecast/group/types';
import { trimmed } from '../../app/src/tables';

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

const groupRequestSchema = requestSchema
  .pick({ horizon: true, technique: true })
  .extend({
    members: z
      .array(
        historySchema.extend({
          factor: groupMemberSchema.shape.factor.default(1),
        }),
      )
      .min(1)
      .max(LIMITS.series),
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

const groupForecastFor = ({
  members,
  horizon,
  ...chosen
}: z.infer<typeof groupRequestSchema>) => {
  const settings = { ...DEFAULT_SETTINGS, ...chosen };
  const parts: GroupPart[] = [];
  for (const [at, { factor, ...history }] of members.entries()) {
    const forecast = runToEnd(
      forecastSteps({ ...history, settings, events: [] }),
    );
    const actuals = trimmed(history);
    if (forecast.status === 'tooFewMonths' || !actuals) {
      return { error: `members.${at}: Need at least ${MIN_ACTUALS} months` };
    }
    const { rows } = planForecast(forecast, {
      horizon: LIMITS.horizon,
      events: [],
      overrideFor: () => null,
    });
    const coming = rows.map(({ final, range }) => ({ value: final, range }));
    const member = groupMemberOf(
      { first: actuals.start, actuals: actuals.values, coming },
      forecast,
    );
    parts.push({ member, factor });
  }
  const sum = runToEnd(groupSumSteps(parts));
  const months = sum.months.slice(sum.next - sum.first).slice(0, horizon);
  const lacking = months.findIndex(({ unknownCount }) => unknownCount > 0);
  if (lacking >= 0) {
    return {
      error: `members: One has no value or forecast for ${indexToMonth(sum.next + lacking)}`,
    };
  }
  const total = groupRangeOf(sum, months);
  const ranges = months.map(month => groupRangeOf(sum, [month]));
  return {
    firstMonth: indexToMonth(sum.next),
    forecast: months.map(({ value }) => value),
    lo80: total && ranges.map(range => range?.low ?? null),
    hi80: total && ranges.map(range => range?.high ?? null),
    total80: total && [total.low, total.high],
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
  const answer = <Request>(
    schema: z.ZodType<Request>,
    answerOf: (request: Request) => object,
  ) => {
    const request = schema.safeParse(json);
    return request.success
      ? { id, ...answerOf(request.data) }
      : { id, error: request.error.issues.map(describeIssue).join('; ') };
  };
  return 'members' in Object(json)
    ? answer(groupRequestSchema, groupForecastFor)
    : answer(requestSchema, forecastFor);
};
