import { runToEnd } from '@monthcast/domain';
import { requestFor } from '../../../../test/support/forecasts';
import { repeated } from '../../../../test/support/histories';
import { explainSteps } from '..';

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

it('weighs a peak the same wherever it falls among the held-out months', () => {
  const smaMaes = [6, 8, 11].map(peak => {
    const year = repeated([100], 12).with(peak, 220);
    return trialOf(repeated(year, 24)).finalists[0].mae;
  });
  // A twelve-month window forecasts 110: it misses 11 months by 10 and one by 110.
  expect(smaMaes).toEqual(repeated([expect.closeTo(220 / 12)], 3));
});

it('passes over a trend that misses by least but would run on to zero', () => {
  const launch = [9400, 3100, 1650, 1080, 830, 710, 640, 590, 560];
  const { family, finalists } = trialOf(launch);
  const [sma, holt] = finalists;
  expect(holt.mae).toBeLessThan(sma.mae);
  expect([family, sma.strayed, holt.strayed]).toEqual(['sma', false, true]);
});
