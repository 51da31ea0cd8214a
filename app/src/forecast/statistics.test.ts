import { statisticsOf } from './statistics';

it('counts zeros as actuals and skips empty months', () => {
  expect(statisticsOf([0, null, 3, 6])).toEqual({
    actualCount: 3,
    zeroCount: 1,
    mean: 3,
    standardDeviation: 3,
  });
});

it('has no deviation for one actual, and no mean for none', () => {
  expect(statisticsOf([4])).toMatchObject({ mean: 4, standardDeviation: null });
  expect(statisticsOf([null])).toMatchObject({ actualCount: 0, mean: null });
});
