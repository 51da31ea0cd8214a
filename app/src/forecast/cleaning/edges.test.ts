import { seededRandom } from '../../../../dev/seededRandom';
import { forecastFor, monthAt } from '../../../../test/support/forecasts';
import { FLAT_YEAR } from '../../../../test/support/patterns';
import { meanOf } from '../numbers';

const LAWN = [0, 0, 0, 18, 32, 41, 43, 39, 29, 15, 0, 0];

const yearly = year => month => year[month % 12];
const once = months => month => months[Math.min(month, months.length - 1)];

const SHAPES = Object.entries({
  'lawn care': yearly(LAWN),
  'a ski shop': yearly([100, 90, 60, 25, 0, 0, 0, 0, 0, 15, 50, 95]),
  'ice cream': yearly([10, 12, 20, 38, 62, 88, 100, 94, 60, 32, 15, 11]),
  heating: yearly([220, 195, 150, 95, 55, 35, 30, 30, 42, 85, 145, 200]),
  'a school year': yearly([95, 100, 100, 96, 85, 45, 0, 0, 60, 95, 100, 97]),
  'a launch': once([0, 0, 0, 0, 0, 0, 2, 6, 18, 41, 69, 87, 96, 100]),
  'a decline': once([...FLAT_YEAR, 97, 92, 84, 70, 50, 30, 16, 7, 3, 0]),
});

/** What is on screen after each month typed, from every starting month. */
const historiesOf = (shape, noise) => {
  const random = seededRandom(12);
  return FLAT_YEAR.flatMap((_, first) => {
    const values = Array.from(
      { length: 36 },
      (__, month) => shape(first + month) * (1 + noise * (2 * random() - 1)),
    );
    return values.map((__, last) => values.slice(0, last + 1)).slice(2);
  });
};

const outliersOf = values => forecastFor(values, { technique: 'sma' }).outliers;
const flaggedIn = values => outliersOf(values).map(({ month }) => month);

it('corrects nothing in a first year of lawn care', () => {
  expect(forecastFor(LAWN).outliers).toEqual([]);
});

describe.each(SHAPES)('%s, typed month by month', (_, shape) => {
  it('is never flagged without noise', () => {
    expect(
      historiesOf(shape, 0)
        .filter(values => flaggedIn(values).length > 0)
        .map(String),
    ).toEqual([]);
  });

  it('has fewer flags than chance puts beyond 3 MAD, with 5% noise', () => {
    const histories = historiesOf(shape, 0.05);
    expect(
      histories.flatMap(outliersOf).length / histories.flat().length,
    ).toBeLessThan(0.0027);
  });
});

it.each([
  [10, 0.95],
  [0.1, 0.9],
])('finds a month of those shapes multiplied by %d', (factor, share) => {
  const random = seededRandom(10);
  const found = SHAPES.flatMap(([, shape]) => historiesOf(shape, 0.03)).flatMap(
    values => {
      const sold = [...values.keys()].filter(month => values[month] > 0);
      if (sold.length < 3) {
        return [];
      }
      const position = sold[Math.floor(random() * sold.length)];
      const planted = values.with(position, values[position] * factor);
      return [Number(flaggedIn(planted).includes(monthAt(position)))];
    },
  );
  expect(meanOf(found)).toBeGreaterThan(share);
});

it.each([10, 0.1])(
  'finds each month of a first lawn-care year multiplied by %d, and no other',
  factor => {
    for (let month = 3; month <= 9; month++) {
      expect(flaggedIn(LAWN.with(month, LAWN[month] * factor))).toEqual([
        monthAt(month),
      ]);
    }
  },
);

it('fits a shoulder below the month beside it, not at the peak', () => {
  const [{ corrected }] = outliersOf(LAWN.with(9, 150));
  expect(corrected).toBeGreaterThan(15);
  expect(corrected).toBeLessThan(LAWN[8]);
});

it('waits a month to flag a rise that may start a ramp, under two years', () => {
  expect(flaggedIn([...FLAT_YEAR, 160])).toEqual([]);
  expect(flaggedIn([...FLAT_YEAR, 160, 100])).toEqual(['2024-01']);
  expect(flaggedIn([...FLAT_YEAR, ...FLAT_YEAR, 160])).toEqual(['2025-01']);
});

it('finds a drop to a tenth in the shortest history', () => {
  expect(outliersOf([100, 10, 104])).toEqual([
    { month: '2023-02', corrected: 102 },
  ]);
});

it('leaves two sales standing, however far apart three are', () => {
  expect(flaggedIn([1, 10000, 100])).toHaveLength(1);
});
