import { runToEnd } from '@monthcast/domain';
import { trialSteps } from './trial';

const trialOf = values =>
  runToEnd(
    trialSteps({
      values,
      noSeasonReason: values.length < 24 ? 'tooFewMonths' : null,
    }),
  );

it.each([
  [3, 1],
  [7, 1],
  [8, 2],
  [23, 5],
  [24, 6],
  [600, 6],
])('of %i months, holds out %i', (months, heldOutMonths) => {
  expect(trialOf(new Array(months).fill(1))).toMatchObject({ heldOutMonths });
});

it('lets no candidate see a held-out month, even to start from', () => {
  const values = [...new Array(18).fill(100), ...new Array(6).fill(130)];
  // Seven origins make 63 forecasts, and the 42 of held-out months miss by 30.
  expect(trialOf(values).heldOutMae).toEqual({
    sma: 20,
    holt: 20,
    seasonal: 20,
  });
});
