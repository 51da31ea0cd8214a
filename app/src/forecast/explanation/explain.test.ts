import { TECHNIQUES, runToEnd } from '@monthcast/domain';
import { forecastFor, requestFor } from '../../../../test/support/forecasts';
import { FLAT_YEAR, YEARS } from '../../../../test/support/patterns';
import { explainSteps } from '..';
import { meanOf } from '../numbers';

const explain = (values, options) =>
  runToEnd(explainSteps(requestFor(values, options)));
const RETAIL = [...YEARS.retail, ...YEARS.retail, ...YEARS.retail];
const UNEVEN = [100, 104, 97, 102, 99, 100, 103, 96, 101, 98, 104, 100];

it('has nothing to explain under three actuals', () => {
  expect(explain([1, 2])).toBeNull();
});

describe.each(['auto', 'hw', 'blend'])('%s', technique => {
  it.each([
    ['2023-01', RETAIL],
    ['2023-04', RETAIL.slice(3, 31)],
  ])(
    'lists the season from January when the history starts in %s',
    (start, values) => {
      const { level, seasonalEffects, flatReason } = explain(values, {
        start,
        technique,
      });
      expect(seasonalEffects.map(effect => level + effect)).toEqual(
        YEARS.retail.map(value => expect.closeTo(value, 0)),
      );
      expect(meanOf(seasonalEffects)).toBeCloseTo(0);
      expect(flatReason).toBeNull();
    },
  );
});

it('gives the level at the last actual and the trend per year', () => {
  expect(
    explain(FLAT_YEAR.map((value, month) => value + 5 * month)),
  ).toMatchObject({
    level: expect.closeTo(155, 0),
    trendPerYear: expect.closeTo(60, 0),
    seasonalEffects: null,
    auto: { family: 'holt', heldOutMonths: 3, decidedBy: 'lowestError' },
  });
});

it.each(TECHNIQUES)('describes the very forecast that %s makes', technique => {
  const values = RETAIL.with(4, 990);
  const { fit, outliers } = forecastFor(values, { technique });
  const explanation = explain(values, { technique });
  expect(explanation).toMatchObject({ fit, outliers });
  expect(explanation.auto !== null).toBe(technique === 'auto');
});

it('says why no season was allowed', () => {
  expect(explain(RETAIL).noSeasonReason).toBeNull();
  expect(explain(UNEVEN).noSeasonReason).toBe('tooFewMonths');
  expect(explain(RETAIL, { seasonal: false })).toMatchObject({
    noSeasonReason: 'turnedOff',
    auto: { finalists: [{ family: 'sma' }, { family: 'holt' }] },
  });
});

const SLOW = { technique: 'hw', alpha: 0.01, beta: 0.01 };

it.each([
  ['allZero', [0, 0, 0, 0], {}],
  ['constantHistory', FLAT_YEAR, {}],
  ['movingAverage', UNEVEN, { technique: 'sma' }],
  ['fallenToZero', [70, 60, 50, 40, 30, 20, 10, 0], {}],
  ['noTrendOrSeason', UNEVEN, SLOW],
])('gives %s as the reason for a flat forecast', (reason, values, options) => {
  expect(explain(values, options).flatReason).toBe(reason);
});
