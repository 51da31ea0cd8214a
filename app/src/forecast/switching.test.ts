import { forecastFor, requestFor } from '../../../test/support/forecasts';
import { repeated, withNoise } from '../../../test/support/histories';
import { FLAT_YEAR, GROWTH, YEARS } from '../../../test/support/patterns';
import { settingsOnSwitch } from '.';

const SHOP = withNoise(repeated(YEARS.retail, 36), 0.05);

/** The options after switching to each technique in turn. */
const after = (values, techniques, options = {}) =>
  techniques.reduce(
    (current, technique) => ({
      ...current,
      ...settingsOnSwitch(
        requestFor(values, current),
        technique,
        forecastFor(values, current).fit,
      ),
    }),
    options,
  );

it.each([
  ['growth', GROWTH, {}],
  ['a season', SHOP, {}],
  ['a season that is turned off', SHOP, { seasonal: false }],
  ['noise', withNoise(repeated(FLAT_YEAR, 30), 0.2), {}],
  ['a young series', SHOP.slice(0, 15), {}],
  ['a yearly pattern', SHOP, { pattern: 'own' }],
])(
  'takes over from Auto with the same forecast of %s',
  (_, values, options) => {
    const { fit, generated } = forecastFor(values, options);
    expect(
      forecastFor(values, after(values, [fit.technique], options)).generated,
    ).toEqual(generated);
  },
);

it('keeps out a season that Auto rejected, also by way of SMA', () => {
  expect(after(GROWTH, ['hw']).seasonal).toBe(false);
  expect(after(GROWTH, ['sma', 'hw'])).toEqual(after(GROWTH, ['hw']));
});

it.each([
  ['under 24 months', GROWTH.slice(1), {}],
  ['with a yearly pattern', GROWTH, { pattern: 'own' }],
])(
  'leaves Seasonal on %s, where Auto could not try it',
  (_, values, options) => {
    expect(after(values, ['hw'], options).seasonal).toBe(true);
  },
);

it.each(['auto', 'blend'])('lets %s look for a season again', technique => {
  expect(after(GROWTH, ['hw', technique]).seasonal).toBe(true);
});

it('leaves Seasonal off between Auto and Blend', () => {
  expect(after(SHOP, ['blend', 'auto'], { seasonal: false }).seasonal).toBe(
    false,
  );
});
