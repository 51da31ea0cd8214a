import { runToEnd } from '@monthcast/domain';
import { requestFor } from '../../../../test/support/forecasts';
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
import { lentFactorSteps, patternOfferSteps } from './offer';

const lent = (values, options) =>
  runToEnd(lentFactorSteps(requestFor(values, options)));
const LENDERS = Object.entries(YEARS).map(([id, year]) => ({
  id,
  factors: lent(repeated(year, 36)),
}));
const offerFor = (values, lenders = [], options = {}) =>
  runToEnd(patternOfferSteps(requestFor(values, options), lenders));

it('lends factors from January on, wherever the history starts', () => {
  const values = repeated(YEARS.retail, 50).slice(5);
  expect(lent(values, { start: '2023-06' })).toEqual(
    YEARS.retail.map(value =>
      expect.closeTo((12 * value) / totalOf(YEARS.retail), 1),
    ),
  );
});

it('lends nothing from under a year, and no season from zeros', () => {
  expect(lent(YEARS.retail.slice(1))).toBeNull();
  expect(lent(repeated([0], 12))).toEqual(repeated([1], 12));
});

it.each([
  ['three quarterly bills', repeated([0, 0, 5500], 9)],
  ['one whole selling season', LAWN_YEARS.fiveIdle],
  ['a summer that has come again', withNoise(repeated(YEARS.summer, 19), 0.05)],
])('offers its own pattern to %s', (_, values) => {
  expect(offerFor(values)).toEqual({ lender: null });
});

it('offers the lender whose pattern the months follow', () => {
  const values = withNoise(YEARS.summer.slice(2, 10), 0.03);
  expect(offerFor(values, LENDERS, { start: '2023-03' }).lender.id).toBe(
    'summer',
  );
});

it.each([
  ['a fixed bill', repeated([4200], 18)],
  ['a straight line', Array.from({ length: 18 }, (_, at) => 100 + 10 * at)],
  ['two sales a quarter apart', repeated([0, 0, 5], 7)],
  ['a launch', [9400, 3100, 1650, 1080, 830, 710, 640, 590, 560]],
  ['a series that can find its own season', repeated(YEARS.summer, 24)],
])('offers nothing to %s', (_, values) => {
  expect(offerFor(values, LENDERS)).toBeNull();
});

it('offers nothing to a series that has a pattern', () => {
  expect(
    offerFor(repeated(YEARS.summer, 19), LENDERS, { pattern: 'own' }),
  ).toBeNull();
});

it('seldom offers one to noise', () => {
  const offers = Array.from({ length: 200 }, (_, seed) =>
    offerFor(
      withNoise(repeated(FLAT_YEAR, 4 + (seed % 20)), 0.3, seed + 1),
      LENDERS,
    ),
  );
  expect(offers.filter(Boolean).length).toBeLessThan(10);
});
