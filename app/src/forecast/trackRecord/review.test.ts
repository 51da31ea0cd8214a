import { runToEnd, TECHNIQUES } from '@monthcast/domain';
import {
  forecastFor,
  monthAt,
  planFor,
  requestFor,
} from '../../../../test/support/forecasts';
import { repeated, withNoise } from '../../../../test/support/histories';
import { YEARS } from '../../../../test/support/patterns';
import { reviewSteps } from '..';

const SHOP = withNoise(repeated(YEARS.retail, 30), 0.05);

const reviewOf = (values, options) =>
  runToEnd(reviewSteps(requestFor(values, options)));

it.each(TECHNIQUES)(
  'gives what %s showed before the month was typed',
  technique => {
    const events = [{ month: monthAt(32), kind: 'futurePromo', upliftPct: 20 }];
    const shown = planFor(forecastFor(SHOP, { technique, events }), { events })
      .rows[2];
    expect(
      reviewOf([...SHOP, null, null, 900, null], { technique, events }),
    ).toMatchObject({
      month: monthAt(32),
      actual: 900,
      expected: shown.final,
      range: shown.range,
    });
  },
);

it.each([
  ['there are no actuals', [null]],
  ['there was no forecast yet', [5, 6, 7]],
  [
    'the month lay past the longest horizon',
    [5, 6, 7, ...repeated([null], 24), 8],
  ],
])('is null when %s', (_, values) => {
  expect(reviewOf(values)).toBeNull();
});

it('reviews an actual of 0, without a range on a short history', () => {
  expect(reviewOf([6, 6, 6, 0])).toEqual({
    month: monthAt(3),
    actual: 0,
    expected: 6,
    range: null,
  });
});
