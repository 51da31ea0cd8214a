import { TECHNIQUES, runToEnd } from '@monthcast/domain';
import { forecastFor, requestFor } from '../../../test/support/forecasts';
import { forecastSteps } from '.';

const SMA_2 = { technique: 'sma', smaWindow: 2, outlierCorrection: false };

it.each([[[]], [[5, 6]], [[5, null, null, 6]], [[null, null, null]]])(
  'makes no forecast from %j',
  values => {
    expect(runToEnd(forecastSteps(requestFor(values)))).toEqual({
      status: 'tooFewMonths',
    });
  },
);

it('counts zeros as actuals, and then has no MAPE', () => {
  expect(forecastFor([0, 0, 0]).fit).toMatchObject({ mae: 0, mape: null });
});

it('leaves zero actuals out of MAPE but not of MAE', () => {
  expect(forecastFor([10, 10, 0, 10], SMA_2).fit).toMatchObject({
    mae: 7.5,
    mape: 50,
  });
});

it('starts the month after the last actual', () => {
  expect(forecastFor([null, 1, 2, 3, null, null]).firstMonth).toBe('2023-05');
});

it('interpolates a gap, and keeps a zero', () => {
  expect(forecastFor([10, 10, null, null, 40], SMA_2).generated[0]).toBe(35);
  expect(forecastFor([10, 10, 0, 0, 40], SMA_2).generated[0]).toBe(20);
});

it('forecasts exactly 0 once a decline has all but reached it', () => {
  const values = [400, 300, 200, ...new Array(11).fill(0)];
  const { generated } = forecastFor(values, {
    technique: 'hw',
    alpha: 0.9,
    beta: 0.9,
  });
  expect(new Set(generated)).toEqual(new Set([0]));
});

it('keeps a spike out of the gap beside it', () => {
  const values = [10, 10, 10, 10, 100, null, 10];
  expect(forecastFor(values, { technique: 'sma' }).generated[0]).toBe(10);
});

it.each(TECHNIQUES)('can run two %s forecasts in turns', technique => {
  const histories = [7, 11].map(cycle =>
    Array.from({ length: 200 }, (_, month) => 50 + (month % cycle)),
  );
  const [paused, other] = histories.map(values =>
    requestFor(Object.freeze(values), { technique }),
  );
  const steps = forecastSteps(paused);
  const otherSteps = forecastSteps(other);
  let step = steps.next();
  expect(step.done).toBe(false);
  while (!step.done) {
    otherSteps.next();
    step = steps.next();
  }
  expect(step.value).toEqual(runToEnd(forecastSteps(paused)));
});
