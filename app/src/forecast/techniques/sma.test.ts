import { forecastFor } from '../../../../test/support/forecasts';

const smaOf = (values, smaWindow) =>
  forecastFor(values, { technique: 'sma', smaWindow });

it('forecasts every month as the mean of the last window', () => {
  const { generated, fit } = smaOf([10, 20, 30, 40, 50], 3);
  expect(generated).toEqual(new Array(24).fill(40));
  expect(fit).toMatchObject({ smaWindow: 3, mae: 20, mape: 45, alpha: null });
});

it('averages all there is when the window is longer than the history', () => {
  const { generated, fit } = smaOf([10, 20, 30], 12);
  expect([generated[0], fit.mae]).toEqual([20, 15]);
});

it('averages corrected actuals', () => {
  expect(smaOf([50, 50, 50, 50, 500, 50], 3).generated[0]).toBe(50);
});
