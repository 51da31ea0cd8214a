import { runToEnd } from '@monthcast/domain';
import { forecastFor, requestFor } from '../../../../test/support/forecasts';
import {
  FLAT_YEAR,
  LAWN_YEARS,
  YEARS,
} from '../../../../test/support/patterns';
import {
  repeated,
  totalOf,
  withNoise,
} from '../../../../test/support/histories';
import { explainSteps } from '..';

const blend = (values, options = {}) =>
  forecastFor(values, { technique: 'blend', ...options });

const nextYear = (values, options) =>
  blend(values, options).generated.slice(0, 12);

const expectNear = (values, expected, share) =>
  expect(
    expected.filter(
      (value, at) => !(Math.abs(values[at] - value) <= share * value),
    ),
  ).toEqual([]);

describe('the season', () => {
  it.each(Object.entries({ ...YEARS, ...LAWN_YEARS }))(
    'repeats an exact %s year',
    (_, year) => {
      const { generated, fit } = blend(repeated(year, 24));
      expectNear(generated, [...year, ...year], 1e-9);
      expect(fit).toMatchObject({ seasonal: true, exact: true });
    },
  );

  it.each([
    ['under 24 actuals', repeated(YEARS.summer, 19), {}],
    ['when it is turned off', repeated(YEARS.summer, 43), { seasonal: false }],
  ])('gives way to the mean of the year %s', (_, values, options) => {
    expect(blend(values, options).fit.seasonal).toBe(false);
    const mean = totalOf(YEARS.summer) / 12;
    expectNear(nextYear(values, options), repeated([mean], 12), 0.01);
  });

  it('does not count a gap toward the 24 actuals', () => {
    const values = repeated(YEARS.summer, 24);
    values[5] = null;
    expect(blend(values).fit.seasonal).toBe(false);
  });

  it('is seldom found in noise', () => {
    const found = Array.from(
      { length: 100 },
      (_, seed) =>
        blend(withNoise(repeated(FLAT_YEAR, 36), 0.3, seed + 1)).fit.seasonal,
    );
    expect(found.filter(Boolean).length).toBeLessThan(25);
  });

  it('keeps idle months at exactly 0 in noisy years', () => {
    const year = LAWN_YEARS.fiveIdle;
    expectNear(nextYear(withNoise(repeated(year, 36), 0.1)), year, 0.15);
  });

  it('is found behind the zeros before a seasonal business opened', () => {
    const year = LAWN_YEARS.fiveIdle;
    expectNear(
      nextYear([...repeated([0], 8), ...repeated(year, 24)]),
      year,
      0.01,
    );
  });

  it.each([0.01, 1, 8])(
    'keeps its level when a month of %d sells in full at last',
    low => {
      const values = withNoise(repeated(FLAT_YEAR, 37), 0.1)
        .with(1, low)
        .with(13, low);
      expect(Math.max(...nextYear(values))).toBeLessThan(125);
    },
  );

  it('keeps its shape through a step to a new level', () => {
    const values = withNoise(repeated(YEARS.wave, 36), 0.02).map(
      (value, month) => (month < 30 ? value : 2 * value),
    );
    expectNear(
      nextYear(values),
      YEARS.wave.map(value => 2 * value),
      0.1,
    );
  });
});

describe('the trend', () => {
  it.each([5, -5])('continues an exact line of slope %d', slope => {
    const line = Array.from({ length: 42 }, (_, month) => 300 + slope * month);
    expectNear(nextYear(line.slice(0, 30)), line.slice(30), 1e-6);
  });

  it('does not run three months that line up by chance on to zero', () => {
    expect(nextYear([105, 95, 86])[11]).toBeGreaterThan(75);
  });

  it('takes no line from two months and a corrected one between them', () => {
    const events = [{ month: '2023-02', kind: 'special', upliftPct: null }];
    expect(Math.max(...nextYear([100, 39, 347], { events }))).toBeLessThan(347);
  });

  it('lets a fading product settle, neither dead nor reviving', () => {
    const year = nextYear([900, 610, 420, 300, 210, 150, 110, 80]);
    expect(year[11]).toBeGreaterThan(1);
    expect(year[11]).toBeLessThan(year[0]);
  });

  it('does not compound a launch that has doubled each month', () => {
    const { generated } = blend([1, 2, 4, 8, 16, 32], {
      outlierCorrection: false,
    });
    expect(generated[23]).toBeGreaterThan(32);
    expect(generated[23]).toBeLessThan(32 + 24 * 16);
  });
});

describe('a slow seller', () => {
  const sales = repeated([5, 0, 0, 5, 5, 0, 0], 36);

  it('is forecast at about its rate of sale, whatever sold last month', () => {
    const rate = totalOf(sales) / sales.length;
    const firstMonths = [0, 5].map(last => nextYear([...sales, last])[0]);
    expectNear(firstMonths, [rate, rate], 0.5);
  });

  it('is told from an uneven seller that has stopped', () => {
    const uneven = withNoise(repeated(FLAT_YEAR, 12), 0.6);
    expect(
      Math.max(...nextYear([...uneven, ...repeated([0], 6)])),
    ).toBeLessThan(10);
  });

  it('goes on fading once its sales have thinned out', () => {
    const year = nextYear([...sales, 0, 0, 0, 0, 5, 0, 0, 0, 0, 0]);
    expect(year[11]).toBeGreaterThan(0);
    expect(year[11]).toBeLessThan(0.8 * year[0]);
  });
});

it('reports errors that a season learnt from the same months cannot flatter', () => {
  const pattern = repeated(YEARS.summer, 24);
  const values = withNoise(pattern, 0.1);
  const noise = totalOf(
    values.map((value, at) => Math.abs(value - pattern[at])),
  );
  expect(blend(values, { outlierCorrection: false }).fit.mae).toBeGreaterThan(
    noise / 24,
  );
});

it('explains itself by a level, a trend and twelve effects', () => {
  const request = requestFor(repeated(YEARS.wave, 29), { technique: 'blend' });
  const { level, trendPerYear, seasonalEffects } = runToEnd(
    explainSteps(request),
  );
  expect(trendPerYear).toBeCloseTo(0);
  expectNear(
    seasonalEffects.map(effect => level + effect),
    YEARS.wave,
    1e-9,
  );
});
