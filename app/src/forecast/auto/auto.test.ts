import { forecastFor } from '../../../../test/support/forecasts';
import {
  LAWN_YEARS,
  variationsOf,
  YEARS,
} from '../../../../test/support/patterns';
import { meanOf } from '../numbers';

const centred = values => values.map(value => value - meanOf(values));

const correlationOf = (one, other) => {
  const [a, b] = [centred(one), centred(other)];
  const product = a.reduce((sum, value, at) => sum + value * b[at], 0);
  return product / (Math.hypot(...a) * Math.hypot(...b));
};

describe.each([24, 27, 36])('from %i months', months => {
  it.each(Object.entries({ ...YEARS, ...LAWN_YEARS }))(
    'repeats the %s season, exact or noisy, with or without a trend',
    (_, year) => {
      const failures = variationsOf(year, months).filter(
        ({ values, next, noise }) => {
          const { fit, generated } = forecastFor(values);
          const forecast = generated.slice(0, 12);
          return !(
            fit.technique === 'hw' &&
            fit.seasonal &&
            correlationOf(forecast, next) > 0.9 &&
            Math.abs(meanOf(forecast) / meanOf(next) - 1) <
              Math.max(0.08, 2 * noise)
          );
        },
      );
      expect(failures).toEqual([]);
    },
  );
});

it.each([6, 12, 24, 60])('continues a straight line of %i months', months => {
  const line = month => 100 + 10 * month;
  const { fit, generated } = forecastFor(
    Array.from({ length: months }, (_, month) => line(month)),
  );
  expect(fit).toMatchObject({ technique: 'hw', seasonal: false });
  expect(generated[11]).toBeCloseTo(line(months + 11), 0);
});

it('uses no season under 24 actuals, or with Seasonal off', () => {
  const values = [...YEARS.retail, ...YEARS.retail];
  expect(forecastFor(values.slice(1)).fit.seasonal).toBe(false);
  expect(forecastFor(values, { seasonal: false }).fit.seasonal).toBe(false);
});

it('reports parameters that give the same forecast when set by hand', () => {
  for (const { values } of [10, 30].flatMap(months =>
    variationsOf(YEARS.wave, months),
  )) {
    const { fit, generated } = forecastFor(values);
    const chosen = Object.entries(fit).filter(([, value]) => value !== null);
    const byHand = forecastFor(values, Object.fromEntries(chosen));
    expect(byHand.generated).toEqual(generated);
  }
});

it.each([3, 4, 5])('continues a straight line of %i months', months => {
  const values = Array.from({ length: months }, (_, at) => 5000 + 1000 * at);
  const misses = forecastFor(values)
    .generated.slice(0, 12)
    .map((value, step) => Math.abs(value - (5000 + 1000 * (months + step))));
  expect(meanOf(misses)).toBeLessThan(50);
});
