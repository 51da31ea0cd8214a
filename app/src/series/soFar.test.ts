import { monthsFrom } from '@monthcast/domain';
import { v4 as uuid } from 'uuid';
import { lastActualOf, valueAt } from '../records/column';
import { needsClosing } from './closing';
import { newDoc, setValues } from './edits';
import { inputKeyOf } from './forecastInput';
import { enterValues, headingFor } from './pace';
import {
  confirmActual,
  makeSoFar,
  makeWhole,
  setActuals,
  setSoFar,
  soFarOf,
  soFarsOf,
} from './soFar';

const OCT = '2027-10';
const at = time => new Date(time).getTime();
const ON_THE_14TH = at('2027-10-14T09:00');
const SALES = [33_000, 35_000, 34_000, 36_000, 38_000, 35_200];

/** Six months to September. */
const seriesOf = (values = SALES, name = 'Sales') =>
  setActuals(
    monthsFrom('2027-04', 6).map((month, step) => ({
      month,
      value: values[step],
    })),
  )(
    newDoc(
      { id: uuid(), name, unit: '', startMonth: '2027-04', technique: 'auto' },
      1,
    ),
    at('2027-10-01T09:00'),
  );

const type = (doc, value, visit = {}) =>
  enterValues([{ month: OCT, value }], {
    today: { month: OCT, day: 14 },
    forecast: 37_500,
    months: new Set([OCT]),
    ...visit,
  })(doc, ON_THE_14TH);

const kindIn = doc => ({
  actual: valueAt(doc.observations, OCT),
  soFar: soFarOf(doc, OCT)?.value ?? null,
});

test.each([
  ['near the elapsed share', 17_800, {}, 'soFar'],
  ['near the whole forecast', 28_000, {}, 'actual'],
  ['without a forecast', 17_800, { forecast: undefined }, 'actual'],
  [
    'after last month’s',
    17_800,
    { months: new Set(['2027-09', OCT]) },
    'soFar',
  ],
  [
    'with several others',
    17_800,
    { months: new Set(monthsFrom('2027-08', 3)) },
    'actual',
  ],
  ['on the last day', 17_800, { today: { month: OCT, day: 31 } }, 'actual'],
  [
    'after the month',
    17_800,
    { today: { month: '2027-11', day: 2 } },
    'actual',
  ],
])('a value typed %s', (_how, value, visit, kind) => {
  expect(kindIn(type(seriesOf(), value, visit))).toEqual({
    actual: null,
    soFar: null,
    [kind]: value,
  });
});

test('an edit keeps the kind of figure, and clearing removes either', () => {
  const soFar = type(seriesOf(), 17_800);
  const whole = type(seriesOf(), 36_000);
  expect(kindIn(type(soFar, 37_000))).toEqual({ actual: null, soFar: 37_000 });
  expect(kindIn(type(whole, 100))).toEqual({ actual: 100, soFar: null });
  expect(kindIn(type(soFar, null))).toEqual({ actual: null, soFar: null });
});

test('the month so far reaches no forecast, and switching there and back loses nothing', () => {
  const doc = seriesOf();
  const soFar = type(doc, 17_800);
  const whole = makeWhole(OCT)(soFar, ON_THE_14TH + 1);
  const again = makeSoFar({ month: OCT, day: 20 })(
    whole,
    at('2027-10-20T09:00'),
  );
  expect(inputKeyOf(soFar)).toBe(inputKeyOf(doc));
  expect(kindIn(whole)).toEqual({ actual: 17_800, soFar: null });
  expect(soFarsOf(again)).toEqual([{ month: OCT, value: 17_800, day: 14 }]);
  expect(lastActualOf(again.observations).month).toBe('2027-09');
});

test('an actual from anywhere replaces it, and next month’s leaves it alone', () => {
  const soFar = type(seriesOf(), 17_800);
  const synced = setValues('observations', [{ month: OCT, value: 5 }])(
    soFar,
    9,
  );
  const next = setSoFar({ month: '2027-11', day: 3, value: 7 })(soFar, 9);
  expect(soFarsOf(synced)).toEqual([]);
  expect(soFarsOf(next).map(({ value }) => value)).toEqual([17_800, 7]);
});

test('closing asks for a figure so far, and for a whole month until it is confirmed', () => {
  const whole = type(seriesOf(), 36_000);
  const confirmed = confirmActual(OCT)(whole, at('2027-11-01T00:05'));
  expect(
    [type(seriesOf(), 17_800), whole, confirmed].map(doc =>
      needsClosing(doc, OCT, null),
    ),
  ).toEqual([true, true, false]);
  expect(kindIn(confirmed).actual).toBe(36_000);
  expect(needsClosing(whole, '2027-09', null)).toBe(false);
});

describe('heading for', () => {
  const heading = (doc, day, value = 17_800) =>
    headingFor(doc, { month: OCT, day, value }, 37_500);

  test('moves from the forecast’s rate to the month’s own', () => {
    const own = (17_800 * 31) / 14;
    const rate = (14 * own + 17 * 37_500) / 31;
    expect(heading(seriesOf(), 14)).toBeCloseTo(17_800 + (17 / 31) * rate);
    expect(heading(seriesOf(), 10, (37_500 * 10) / 31)).toBeCloseTo(37_500);
    expect(heading(seriesOf(), 31)).toBe(17_800);
  });

  test.each([
    ['before the 5th', seriesOf(), 4],
    ['for a level', seriesOf(SALES, 'Subscribers'), 14],
    ['for a fixed bill', seriesOf([44, 44, 44, 46, 46, 46]), 14],
    ['for an intermittent series', seriesOf([0, 3, 0, 8, 0, 5]), 14],
  ])('is hidden %s', (_when, doc, day) => {
    expect(heading(doc, day)).toBeNull();
  });
});
