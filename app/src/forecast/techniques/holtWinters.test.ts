import table from '../../../../test/fixtures/holtWinters.json';
import { forecastFor } from '../../../../test/support/forecasts';
import { YEARS } from '../../../../test/support/patterns';
import { fitHoltWinters } from './holtWinters';

// The engine did not produce this table; its `origin` says what did.
const { values, alpha, beta, gamma } = table;
const closeTo = numbers => numbers.map(number => expect.closeTo(number, 5));

describe.each([
  ['with', true, table.seasonal],
  ['without', false, table.nonSeasonal],
])('Holt-Winters %s a season', (_, seasonal, worked) => {
  it('matches the worked one-month-ahead values', () => {
    const { fitted } = fitHoltWinters(values, seasonal, { alpha, beta, gamma });
    expect(fitted).toEqual(closeTo(worked.fitted));
  });

  it('matches the worked 24-month forecast, MAE and MAPE', () => {
    const { generated, fit } = forecastFor(values, {
      technique: 'hw',
      alpha,
      beta,
      gamma,
      seasonal,
      outlierCorrection: false,
    });
    expect(generated).toEqual(closeTo(worked.generated));
    expect([fit.mae, fit.mape]).toEqual(closeTo([worked.mae, worked.mape]));
    expect(fit).toMatchObject({ gamma: seasonal ? gamma : null, exact: false });
  });
});

it('takes a season from 24 actuals, however many months they span', () => {
  const twoYears = values.slice(0, 24);
  const fitOf = history => forecastFor(history, { technique: 'hw' }).fit;
  expect(fitOf(twoYears).seasonal).toBe(true);
  expect(fitOf(twoYears.with(5, null)).seasonal).toBe(false);
});

it('clips a falling forecast at zero', () => {
  const { generated } = forecastFor([80, 70, 60, 50, 40, 30], {
    technique: 'hw',
    alpha: 0.9,
    beta: 0.9,
  });
  expect(generated[0]).toBeCloseTo(20, 0);
  expect(new Set(generated.slice(3))).toEqual(new Set([0]));
});

it('says when it fits exactly, so that the sliders change nothing', () => {
  const repeated = [...YEARS.retail, ...YEARS.retail];
  const forecast = forecastFor(repeated, { technique: 'hw', alpha: 0.9 });
  expect(forecast.fit.exact).toBe(true);
  expect(forecast.generated).toEqual(closeTo(repeated));
});
