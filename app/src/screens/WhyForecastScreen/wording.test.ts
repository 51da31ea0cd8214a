import { runToEnd } from '@monthcast/domain';
import { requestFor } from '../../../../test/support/forecasts';
import { repeated } from '../../../../test/support/histories';
import { LAWN_YEARS, YEARS } from '../../../../test/support/patterns';
import { explainSteps } from '../../forecast';
import { whyTextsOf } from './wording';

const SMA = { technique: 'sma', smaWindow: 12 };

const textsOf = (values, options, adjusted = false) => {
  const request = requestFor(values, options);
  return whyTextsOf(runToEnd(explainSteps(request)), request, adjusted);
};

it('says that 23 seasonal months are too few, and what can be done', () => {
  const { flat, season } = textsOf(repeated(YEARS.wave, 23), {
    technique: 'hw',
    alpha: 0.01,
    beta: 0.01,
  });
  expect(flat).toContain(
    'needs 24 months with a value, and this series has 23',
  );
  expect(season).toContain('Tuning can give it a yearly pattern');
});

it.each([
  ['1 unbroken run', LAWN_YEARS.fiveIdle],
  ['4 scattered months', repeated([0, 5, 0], 12)],
])('tells %s among zeros', (spread, values) => {
  expect(textsOf(values, SMA).flat).toContain(`activity comes in ${spread}.`);
});

it('names a gap, but not the empty months at either end', () => {
  expect(textsOf([null, 5, null, 6, 7, null]).corrections).toBe(
    'Mar 2023 has no value, so it is filled in from the values on either side.',
  );
});

it('shows a trend that has died away as 0', () => {
  const values = [...repeated([100], 8), ...repeated([150], 15)];
  expect(
    textsOf(values, { technique: 'hw', alpha: 0.9, beta: 0.6 }).trend,
  ).toBe('0');
});

it('does not call the final values flat when some are adjusted', () => {
  expect(textsOf([5, 6, 7], SMA, true).flat).toMatch(
    /^Before uplifts and overrides, this forecast is flat/,
  );
});

it('gives a moving average the season of its yearly pattern', () => {
  const pattern = YEARS.wave.map(value => value / 100);
  expect(textsOf(YEARS.wave.slice(0, 5), { ...SMA, pattern })).toMatchObject({
    flat: null,
    level: '100',
    effects: YEARS.wave.map(value => value - 100),
    season: 'This is the series’ yearly pattern, borrowed.',
  });
});
