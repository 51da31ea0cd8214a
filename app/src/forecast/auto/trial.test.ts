import { runToEnd } from '@monthcast/domain';
import { requestFor } from '../../../../test/support/forecasts';
import { repeated } from '../../../../test/support/histories';
import { emptyTrace } from '../techniques/trace';
import { explainSteps } from '..';
import { maeOf } from './objective';

const trialOf = values => runToEnd(explainSteps(requestFor(values))).auto;

it.each([
  [3, 1, 2],
  [7, 1, 6],
  [8, 2, 7],
  [23, 5, 16],
  [24, 6, 12],
  [600, 6, 17],
])(
  'of %i months, holds out %i and scores %i',
  (months, heldOutMonths, scoredMonths) => {
    expect(trialOf(repeated([1], months))).toMatchObject({
      heldOutMonths,
      scoredMonths,
    });
  },
);

it('lets no scored forecast see a held-out month, even to start from', () => {
  const { finalists } = trialOf([
    ...repeated([100], 18),
    ...repeated([130], 6),
  ]);
  // Of the twelve scored months, the six held out are missed by 30.
  expect(finalists.map(({ mae }) => mae)).toEqual([15, 15, 15]);
});

it.each([12, 17, 23])('weighs month %i like any other', peak => {
  const values = repeated([0], 24).with(peak, 120);
  const trial = { values, seen: 18, firstOrigin: 12 };
  expect(maeOf(trial, emptyTrace(24, false))).toBeCloseTo(120 / 12);
});

it('passes over a trend that misses by least but would run on to zero', () => {
  const launch = [9400, 3100, 1650, 1080, 830, 710, 640, 590, 560];
  const { family, finalists } = trialOf(launch);
  const [sma, holt] = finalists;
  expect(holt.mae).toBeLessThan(sma.mae);
  expect([family, sma.strayed, holt.strayed]).toEqual(['sma', false, true]);
});
