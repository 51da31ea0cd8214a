import { runToEnd } from '@monthcast/domain';
import { v4 as uuid } from 'uuid';
import { monthAt } from '../../../../test/support/forecasts';
import { repeated } from '../../../../test/support/histories';
import { LAWN_YEARS } from '../../../../test/support/patterns';
import { forecastSteps } from '../../forecast';
import { newDoc, putEvent, setValues } from '../../series/edits';
import { requestOf } from '../../series/forecastInput';
import { planOf } from '../../series/plan';
import { effectOf } from './effect';

/** With month 2 tagged, the average lift is 50%. */
const SHOP = [100, 100, 150, 100, 100, 100];

const promo = (at, upliftPct = null) => ({
  id: uuid(),
  month: monthAt(at),
  kind: 'futurePromo',
  label: '',
  upliftPct,
  deleted: false,
});

const effectsOf = (values, events, overrides = []) => {
  const doc = [
    setValues(
      'observations',
      values.map((value, at) => ({ month: monthAt(at), value })),
    ),
    setValues('overrides', overrides),
    ...events.map(putEvent),
  ].reduce(
    (edited, edit) => edit(edited, 1),
    newDoc(
      {
        id: uuid(),
        name: 'Shop',
        unit: '',
        startMonth: monthAt(0),
        technique: 'sma',
      },
      1,
    ),
  );
  const forecast = runToEnd(forecastSteps(requestOf(doc)));
  const tooFewMonths = forecast.status === 'tooFewMonths';
  const latest = {
    ready: tooFewMonths ? null : forecast,
    plan: planOf(doc, forecast, 12),
    tooFewMonths,
  };
  return events.map(event =>
    Object.values(effectOf(event, doc, latest))
      .join(' ')
      .trim(),
  );
};

it('gives each event of a month its part, and names their total', () => {
  expect(effectsOf(SHOP, [promo(2), promo(6), promo(6), promo(6, 20)])).toEqual(
    [
      '+50%',
      '+50% Uses the average past lift. This month’s events come to +80%.',
      'This month already takes the average past lift. Changes nothing until you enter an uplift.',
      '+20% This month’s events come to +80%.',
    ],
  );
});

it.each([
  [
    'No lift to measure: this month would otherwise be 0.',
    repeated(LAWN_YEARS.fiveIdle, 36).with(24, 40),
    [promo(24)],
  ],
  [
    'No lift to measure: every month has an event.',
    [5, 6, 7],
    [promo(0), promo(1), promo(2)],
  ],
  ['There is no forecast under 3 months with a value.', [5, 6], [promo(0)]],
  ['This month has no value.', SHOP.with(1, null), [promo(1)]],
  ['+50% For this month’s 2 events together.', SHOP, [promo(2), promo(2)]],
  ['+20% Beyond the horizon of 12 months.', SHOP, [promo(18, 20)]],
  [
    '+20% This month’s forecast is 0, so only an override can raise it.',
    [0, 0, 0],
    [promo(3, 20)],
  ],
  [
    '+5,000% This month’s events come to +100k%, the most that a month takes.',
    SHOP,
    [promo(6, 5000), promo(6, 5000)],
  ],
])('says “%s”', (text, values, events) => {
  expect(effectsOf(values, events)[0]).toBe(text);
});

it('shows no uplift under an override', () => {
  expect(
    effectsOf(SHOP, [promo(6, 20)], [{ month: monthAt(6), value: 0 }]),
  ).toEqual(['Changes nothing while this month has an override.']);
});
