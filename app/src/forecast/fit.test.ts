import { forecastFor } from '../../../test/support/forecasts';
import { repeated } from '../../../test/support/histories';
import { YEARS } from '../../../test/support/patterns';

it('does not call a fit exact that one window meets by chance', () => {
  const { fit } = forecastFor([100, 120, 110], {
    technique: 'sma',
    smaWindow: 2,
  });
  expect(fit).toMatchObject({ mae: 0, exact: false });
});

it.each([
  ['sma', [7, 7, null, 7]],
  ['hw', [7, 7, null, 7]],
  ['hw', repeated(YEARS.retail, 30)],
])(
  'calls %s exact on %j, where no slider moves the forecast',
  (technique, values) => {
    const [low, high] = [
      { smaWindow: 2, alpha: 0.01, beta: 0.01, gamma: 0.01 },
      { smaWindow: 12, alpha: 0.99, beta: 0.99, gamma: 0.99 },
    ].map(sliders => forecastFor(values, { technique, ...sliders }));
    expect([low.fit.exact, high.fit.exact]).toEqual([true, true]);
    expect(low.generated).toEqual(
      high.generated.map(value => expect.closeTo(value)),
    );
  },
);
