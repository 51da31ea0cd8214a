import { forecastFor, monthAt } from '../../../../test/support/forecasts';
import {
  FLAT_YEAR,
  LAWN_YEARS,
  variationsOf,
  YEARS,
} from '../../../../test/support/patterns';

const outliersOf = (values, options = {}) =>
  forecastFor(values, { technique: 'sma', ...options }).outliers;
const flaggedIn = (values, options) =>
  outliersOf(values, options).map(outlier => outlier.month);

/** Every fourth sale multiplied in turn, from a new one in each variation. */
const plantings = (year, months, factor) =>
  variationsOf(year, months).flatMap(({ values }, variation) =>
    [...values.keys()]
      .filter(at => values[at] > 0 && at % 4 === variation % 4)
      .map(position => {
        const original = values[position];
        const planted = values.with(position, original * factor);
        const outlier = outliersOf(planted).find(
          ({ month }) => month === monthAt(position),
        );
        return {
          planted: planted.join(),
          original,
          corrected: outlier?.corrected,
        };
      }),
  );

const notRestored = (planted, share) =>
  planted.filter(
    ({ corrected, original }) => !(Math.abs(corrected / original - 1) < share),
  );

describe.each([10, 0.1])(
  'a month multiplied by %d, at any position',
  factor => {
    it.each([5, 8, 12, 18, 24, 36])(
      'is restored among %i months with no season',
      months => {
        expect(notRestored(plantings(FLAT_YEAR, months, factor), 0.2)).toEqual(
          [],
        );
      },
    );

    it.each(Object.entries({ ...YEARS, ...LAWN_YEARS }))(
      'is restored in the %s season',
      (_, year) => {
        const planted = [24, 36].flatMap(months =>
          plantings(year, months, factor),
        );
        expect(notRestored(planted, 0.5)).toEqual([]);
      },
    );
  },
);

it.each(Object.entries(LAWN_YEARS))(
  'never flags the winter zeros of %s',
  (_, year) => {
    for (const { values } of variationsOf(year, 36)) {
      const flagged = flaggedIn(values);
      expect(
        values.filter(
          (value, at) => value === 0 && flagged.includes(monthAt(at)),
        ),
      ).toEqual([]);
    }
  },
);

it('corrects to the fitted value, which follows a trend to its end', () => {
  expect(
    outliersOf([10, 20, 30, 400, 50, 60, 70, 80, 90, 100, 110, 1200]),
  ).toEqual([
    { month: '2023-04', corrected: 40 },
    { month: '2023-12', corrected: 120 },
  ]);
});

it('finds a spike in the shortest history', () => {
  expect(outliersOf([100, 1000, 104])).toEqual([
    { month: '2023-02', corrected: 102 },
  ]);
});

it('flags beyond 3 MAD, and not within it', () => {
  const values = [100, 104, 97, 102, 99, 100, 103, 96, 101, 98, 104, 100];
  expect(flaggedIn(values.with(5, 108))).toEqual([]);
  expect(flaggedIn(values.with(5, 130))).toEqual(['2023-06']);
});

it('finds a small outlier behind a large one', () => {
  expect(flaggedIn(FLAT_YEAR.with(2, 5000).with(8, 120))).toEqual([
    '2023-03',
    '2023-09',
  ]);
});

it('flags a lone zero among steady sales, but not a zero that lasts', () => {
  expect(flaggedIn(FLAT_YEAR.with(5, 0))).toEqual(['2023-06']);
  expect(flaggedIn(FLAT_YEAR.with(5, 0).with(6, 0))).toEqual([]);
});

it.each([
  ['a new level of two months', [...FLAT_YEAR, 160, 150]],
  ['a high spell of two months', FLAT_YEAR.with(5, 300).with(6, 310)],
  ['high and low months by turns', [99, 201, 100, 199, 101, 200, 100, 202, 99]],
  ['doubling sales', [1, 2, 4, 8, 16, 32, 64, 128]],
  ['a decline to zero', [60, 50, 40, 30, 20, 10, 0]],
  ['small counts with a MAD of 0', [2, 2, 1, 2, 3, 2, 2, 1, 2, 3, 2, 2, 1]],
  ['small orders among zeros', [0, 1, 0, 0, 1, 0, 3, 0, 1, 0, 0, 1, 1]],
])('lets %s stand', (_, values) => {
  expect(flaggedIn(values)).toEqual([]);
});

it('judges an intermittent sale against the other sales', () => {
  expect(outliersOf([0, 4, 0, 0, 6, 0, 60, 0, 0, 6, 0, 7])).toEqual([
    { month: '2023-07', corrected: 6 },
  ]);
});

it('lets a December peak stand when the only other December is flagged', () => {
  const values = [...YEARS.retail, ...YEARS.retail].with(11, 2620);
  expect(flaggedIn(values)).toEqual(['2023-12']);
});

it('finds a slip as large as the yearly peak', () => {
  const year = FLAT_YEAR.with(6, 900);
  expect(flaggedIn([...year, ...year, ...year].with(14, 1000))).toEqual([
    '2024-03',
  ]);
});

it('flags nothing with outlier correction off', () => {
  expect(
    flaggedIn(FLAT_YEAR.with(5, 1000), { outlierCorrection: false }),
  ).toEqual([]);
});
