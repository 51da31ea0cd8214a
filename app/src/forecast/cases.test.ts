import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { forecastFor, planFor } from '../../../test/support/forecasts';

// Invented series. Their bounds are model-labelled judgements of what a shop
// owner would accept.
const CASES = ['forecasts.jsonl', 'everyday.jsonl']
  .map(name => join(__dirname, '../../../test/fixtures', name))
  .flatMap(path => readFileSync(path, 'utf8').trim().split('\n'))
  .map(line => JSON.parse(line));

const expectWithin = (value, { min, max }) => {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
};

const CHECKS = {
  outliers: (months, { flagged }) => expect(flagged).toEqual(months),
  notOutliers: (months, { flagged }) =>
    expect(flagged.filter(month => months.includes(month))).toEqual([]),
  seasonal: (seasonal, { fit }) => expect(fit.seasonal).toBe(seasonal),
  total: (bounds, { total }) => expectWithin(total, bounds),
  liftPct: (bounds, { liftPct }) => expectWithin(liftPct, bounds),
  forecast: (spans, { rows }) => {
    for (const { steps, ...bounds } of spans) {
      for (let step = steps[0]; step <= steps[1]; step++) {
        expectWithin(rows[step - 1].final, bounds);
      }
    }
  },
};

describe.each(['auto', 'blend'])('%s', technique => {
  const cases = CASES.filter(({ only = technique }) => only === technique);

  it.each(cases)('handles $id', ({ start, values, horizon, ...rest }) => {
    const events = rest.events ?? [];
    const forecast = forecastFor(values, { start, events, technique });
    const result = {
      ...forecast,
      ...planFor(forecast, { horizon, events }),
      flagged: forecast.outliers.map(outlier => outlier.month),
    };
    expect.hasAssertions();
    for (const [key, expected] of Object.entries(rest.expect)) {
      CHECKS[key](expected, result);
    }
  });
});
