import { TECHNIQUES } from '@monthcast/domain';
import fc from 'fast-check';
import { seededRandom } from '../../../../dev/seededRandom';
import {
  forecastFor,
  monthAt,
  planFor,
} from '../../../../test/support/forecasts';
import {
  repeated,
  totalOf,
  withNoise,
} from '../../../../test/support/histories';
import {
  FLAT_YEAR,
  LAWN_YEARS,
  YEARS,
} from '../../../../test/support/patterns';
import { MIN_RANGE_ACTUALS } from '..';
import { rangeOf } from './range';

const NOISY = withNoise(repeated(FLAT_YEAR, 30), 0.2);

const widthOf = ({ low, high }) => high - low;

describe.each(TECHNIQUES)('under %s', technique => {
  const plan = (values, request) =>
    planFor(forecastFor(values, { technique }), request);

  it('starts at the minimum history, which counts actuals', () => {
    const enough = NOISY.slice(0, MIN_RANGE_ACTUALS);
    expect(plan(enough).totalRange).not.toBeNull();
    const { rows, totalRange } = plan(
      enough.map((value, at) => (at === 2 ? null : value)),
    );
    expect([totalRange, rows[0].range]).toEqual([null, null]);
  });

  it('holds the forecast and stays above 0 at any horizon', () => {
    const histories = fc.array(fc.constantFrom(0, 0, 0.001, 3, 70, 1e15), {
      minLength: MIN_RANGE_ACTUALS,
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(
        histories,
        fc.integer({ min: 1, max: 24 }),
        (values, horizon) => {
          const { rows, total, totalRange } = plan(values, { horizon });
          const broken = [...rows, { final: total, range: totalRange }].filter(
            ({ final, range }) =>
              !(range.low >= 0 && range.low <= final && final <= range.high),
          );
          expect(broken).toEqual([]);
        },
      ),
      { seed: 4, numRuns: 100 },
    );
  });

  it('widens with distance, and is narrower for the total than its months add up to', () => {
    const { rows, totalRange } = plan(NOISY, { horizon: 24 });
    const widths = rows.map(row => widthOf(row.range));
    expect(widths[12]).toBeGreaterThan(widths[0]);
    expect(widthOf(totalRange)).toBeLessThan(0.8 * totalOf(widths));
    expect(widthOf(totalRange)).toBeGreaterThan(Math.hypot(...widths));
  });
});

describe.each(['auto', 'blend'])('with a season under %s', technique => {
  const plan = values => planFor(forecastFor(values, { technique }));

  it.each([[YEARS.retail], [LAWN_YEARS.fiveIdle]])(
    'has no width for the exact pattern %j',
    year => {
      expect(widthOf(plan(repeated(year, 36)).totalRange)).toBe(0);
    },
  );

  it('is far narrower in an idle January than in July', () => {
    const { rows } = plan(withNoise(repeated(LAWN_YEARS.fiveIdle, 36), 0.15));
    expect(rows[0].range.low).toBe(0);
    expect(rows[0].range.high).toBeLessThan(widthOf(rows[6].range) / 2);
  });
});

it('runs from no sale to an ordinary sale for a slow seller', () => {
  const values = repeated([0, 4, 0, 0, 6, 0, 0], 22);
  const { range } = planFor(forecastFor(values, { technique: 'blend' }))
    .rows[0];
  expect(range.low).toBe(0);
  expect(range.high).toBeGreaterThan(4);
  expect(range.high).toBeLessThan(15);
});

it('is widened a little by an outlier, and not by a tagged promotion', () => {
  const spiked = NOISY.map((value, at) => (at === 20 ? 100 * value : value));
  const events = [{ month: monthAt(20), kind: 'pastPromo', upliftPct: null }];
  const width = (values, options) =>
    widthOf(
      planFor(forecastFor(values, { technique: 'sma', ...options })).rows[0]
        .range,
    );
  expect(width(spiked, { events }) / width(NOISY)).toBeCloseTo(1, 0.7);
  expect(width(spiked)).toBeGreaterThan(width(spiked, { events }));
  expect(width(spiked)).toBeLessThan(1.5 * width(NOISY));
});

describe('in a plan', () => {
  const forecast = forecastFor(NOISY);
  const plain = planFor(forecast);

  it('is the same for a one-month total as for that month', () => {
    expect(planFor(forecast, { horizon: 1 }).totalRange).toEqual(
      plain.rows[0].range,
    );
  });

  it.each([50, -100])('follows an uplift of %d percent', upliftPct => {
    const events = [{ month: monthAt(33), kind: 'futurePromo', upliftPct }];
    const { range } = planFor(forecast, { events }).rows[3];
    expect(range.low).toBeCloseTo(
      plain.rows[3].range.low * (1 + upliftPct / 100),
    );
    expect(range.high).toBeCloseTo(
      plain.rows[3].range.high * (1 + upliftPct / 100),
    );
  });

  it('leaves out an overridden month, a fixed amount in the total', () => {
    const overrideFor = month => (month === monthAt(30) ? 500 : null);
    const { rows, totalRange } = planFor(forecast, { horizon: 2, overrideFor });
    expect(rows[0].range).toBeNull();
    expect(totalRange.low).toBeCloseTo(500 + plain.rows[1].range.low);
    expect(totalRange.high).toBeCloseTo(500 + plain.rows[1].range.high);
  });

  it('has none for a total of overrides alone', () => {
    expect(planFor(forecast, { overrideFor: () => 0 }).totalRange).toBeNull();
  });
});

it('holds 80% of the totals simulated from its own four errors', () => {
  const random = seededRandom(5);
  // A normal draw whose 80% half-width is `width`.
  const draw = width =>
    (width / 1.2816) *
    Math.sqrt(-2 * Math.log(random())) *
    Math.cos(2 * Math.PI * random());
  const months = YEARS.summer.map(generated => ({
    generated,
    final: generated,
    upliftPct: null,
    override: null,
  }));
  const { low, high } = rangeOf(
    {
      noise: 0.6,
      shift: 0.2,
      walk: 0.1,
      slope: 0.03,
      quietBelow: 0,
      quietFactor: 1,
    },
    months,
  );
  const totals = Array.from({ length: 4000 }, () => {
    const slope = draw(0.03);
    let shift = draw(0.2);
    return totalOf(
      YEARS.summer.map(value => {
        shift += draw(0.1) + slope;
        return (Math.sqrt(value) + shift + draw(0.6)) ** 2;
      }),
    );
  });
  const held = totals.filter(total => low <= total && total <= high);
  expect(Math.abs(held.length / totals.length - 0.8)).toBeLessThan(0.02);
});
