import { addMonths, runToEnd } from '@monthcast/domain';
import { range, sumBy } from 'es-toolkit';
import { forecastFor } from '../../../../test/support/forecasts';
import { withNoise } from '../../../../test/support/histories';
import { planForecast } from '../plan/plan';
import { groupMemberOf } from './member';
import { groupRangeOf } from './range';
import { groupSumSteps } from './sum';

const noisy = (seed, level = 1000) =>
  withNoise(new Array(48).fill(level), 0.2, seed);

const forecastOf = values => {
  const forecast = forecastFor(values);
  const { rows } = planForecast(forecast, {
    horizon: 24,
    events: [],
    overrideFor: () => null,
  });
  const coming = rows.map(row => ({ value: row.final, range: row.range }));
  const first = addMonths('2027-01', -values.length);
  return {
    rows,
    member: groupMemberOf({ first, actuals: values, coming }, forecast),
  };
};

const nextRangeOf = (...terms) => {
  const sum = runToEnd(
    groupSumSteps(
      terms.map(([values, factor]) => ({
        member: forecastOf(values).member,
        factor,
      })),
    ),
  );
  return groupRangeOf(sum, [sum.months[sum.next - sum.first]]);
};

const widthOf = (...terms) => {
  const { low, high } = nextRangeOf(...terms);
  return high - low;
};

test('a group of one has that series’ range, turned over if it is subtracted', () => {
  const { low, high } = forecastOf(noisy(1)).rows[0].range;
  const near = value => expect.closeTo(value, -1);

  expect(nextRangeOf([noisy(1), 1])).toEqual({
    low: near(low),
    high: near(high),
  });
  expect(nextRangeOf([noisy(1), -2])).toEqual({
    low: near(-2 * high),
    high: near(-2 * low),
  });
});

test('misses that are alike add up in a sum and cancel in a difference', () => {
  const one = widthOf([noisy(1), 1]);

  expect(widthOf([noisy(1), 1], [noisy(1, 900), 1]) / one).toBeCloseTo(1.9, 1);
  expect(widthOf([noisy(1), 1], [noisy(1, 900), -1]) / one).toBeCloseTo(0.1, 1);
});

test('unrelated misses partly cancel', () => {
  const terms = range(1, 10).map(seed => [noisy(seed), 1]);
  const share = widthOf(...terms) / sumBy(terms, term => widthOf(term));

  expect(share).toBeGreaterThan(0.28);
  expect(share).toBeLessThan(0.5);
});

test('a small member without a range is let pass, and a large one takes the range away', () => {
  expect(nextRangeOf([noisy(1), 1], [[50, 60, 40], 1])).not.toBeNull();
  expect(nextRangeOf([noisy(1), 1], [[500, 600, 400], 1])).toBeNull();
});
