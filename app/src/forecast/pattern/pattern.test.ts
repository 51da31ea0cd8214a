import { TECHNIQUES } from '@monthcast/domain';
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

const factorsOf = year => year.map(value => (12 * value) / totalOf(year));
const nextYear = (values, options) =>
  forecastFor(values, options).generated.slice(0, 12);
const missOf = (forecast, year) =>
  totalOf(year.map((value, at) => Math.abs(value - forecast[at]))) /
  totalOf(year);

describe('its own pattern', () => {
  const own = { pattern: 'own' };

  describe.each(TECHNIQUES)('under %s', technique => {
    it.each([
      [3, 9],
      [3, 12],
      [3, 16],
      [2, 7],
      [6, 14],
    ])(
      'puts a bill of every %i months in its months, from %i',
      (cycle, months) => {
        const bills = repeated(
          [5500, ...repeated([0], cycle - 1)],
          months + 12,
        );
        const { rows } = planFor(
          forecastFor(bills.slice(0, months), { ...own, technique }),
        );
        rows.forEach(({ final, range }, step) => {
          expect(final).toBeCloseTo(bills[months + step], -1);
          expect(range.high - range.low).toBeLessThan(100);
        });
      },
    );
  });

  it('finds a quarterly bill above a small monthly one', () => {
    const bills = repeated([100, 100, 5500], 12);
    expect(missOf(nextYear(withNoise(bills, 0.1), own), bills)).toBeLessThan(
      0.1,
    );
  });

  it.each(Object.entries({ ...YEARS, ...LAWN_YEARS }))(
    'repeats a noisy %s year from 18 months',
    (_, year) => {
      const months = repeated(year, 36).slice(6);
      const forecast = nextYear(withNoise(months.slice(0, 18), 0.03), own);
      expect(missOf(forecast, months.slice(18))).toBeLessThan(0.06);
    },
  );

  it('keeps a first idle season at exactly 0', () => {
    const year = LAWN_YEARS.fiveIdle;
    expect(nextYear(year, own).map(Math.sign)).toEqual(year.map(Math.sign));
  });

  it('expects a peak that ends the first year to return, and not to last', () => {
    const year = [96, 84, 92, 95, 101, 104, 102, 99, 103, 110, 128, 198];
    const forecast = nextYear(year, own);
    expect(Math.max(...forecast.slice(0, 10))).toBeLessThan(125);
    expect(forecast[11]).toBeGreaterThan(160);
  });

  it('takes in a peak or a closed month seen once, and still corrects a tenfold slip', () => {
    const flagged = factor => {
      const values = withNoise(repeated(FLAT_YEAR, 15), 0.03);
      values[7] *= factor;
      return forecastFor(values, own).outliers.map(({ month }) => month);
    };
    expect([flagged(0), flagged(2), flagged(10)]).toEqual([
      [],
      [],
      [monthAt(7)],
    ]);
  });

  it('is far shallower than the noise that it was found in', () => {
    const depths = [1, 2, 3, 4, 5, 6, 7, 8].map(seed => {
      const values = withNoise(repeated(FLAT_YEAR, 20), 0.4, seed);
      return missOf(forecastFor(values, own).factors, repeated([1], 12));
    });
    // Such noise moves the average month by 20%.
    expect(totalOf(depths) / depths.length).toBeLessThan(0.07);
  });

  it('does not take a straight line for a season', () => {
    const line = Array.from({ length: 26 }, (_, at) => 100 + 10 * at);
    expect(
      missOf(nextYear(line.slice(0, 14), own), line.slice(14)),
    ).toBeLessThan(0.02);
  });

  it('reports errors that a pattern made from the same months cannot flatter', () => {
    const values = withNoise(FLAT_YEAR, 0.3);
    const maeWith = pattern =>
      forecastFor(values, { technique: 'blend', pattern }).fit.mae;
    expect(maeWith('own')).toBeGreaterThan(0.8 * maeWith(undefined));
  });
});

describe.each(TECHNIQUES)('a borrowed pattern under %s', technique => {
  const borrowing = (year, start = '2023-01') => ({
    technique,
    start,
    pattern: factorsOf(year),
  });

  it('stays on its calendar months from three months, past step 12 too', () => {
    const { generated, fit, outliers } = forecastFor(
      YEARS.retail.slice(9).map(value => 3 * value),
      borrowing(YEARS.retail, '2023-10'),
    );
    expect(generated).toEqual(
      repeated(YEARS.retail, 24).map(value => expect.closeTo(3 * value)),
    );
    expect([fit.seasonal, outliers]).toEqual([false, []]);
  });

  it('takes no level from idle months', () => {
    const year = LAWN_YEARS.fiveIdle;
    const values = [195, 145, 75, 0, 0];
    expect(nextYear(values, borrowing(year, '2023-08'))).toEqual(
      year.map(value => expect.closeTo(value)),
    );
  });

  it('judges outliers and lifts against the pattern', () => {
    const values = withNoise(repeated(YEARS.retail, 14), 0.02);
    values[4] *= 10;
    values[11] *= 1.5;
    const { outliers, liftPct } = forecastFor(values, {
      ...borrowing(YEARS.retail),
      events: [{ month: monthAt(11), kind: 'pastPromo', upliftPct: null }],
    });
    expect(outliers).toEqual([
      { month: monthAt(4), corrected: expect.closeTo(99, -1) },
    ]);
    expect(liftPct).toBeCloseTo(50, -1);
  });

  it('replaces the season of a long history, and is not applied twice', () => {
    const forecast = forecastFor(
      repeated(YEARS.summer, 36),
      borrowing(YEARS.summer),
    );
    expect(forecast.fit.seasonal).toBe(false);
    expect(missOf(forecast.generated, YEARS.summer)).toBeCloseTo(0);
  });
});
