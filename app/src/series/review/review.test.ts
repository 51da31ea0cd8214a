import { addMonths } from '@monthcast/domain';
import { range } from 'es-toolkit';
import {
  closed,
  docWith,
  forecastOf,
  JAN,
  timeIn,
} from '../../../../test/support/reviews';
import { seriesFormat } from '../../services/storage/docFormats';
import { needsClosing } from '../closing';
import { addEvent } from '../edits';
import { inputKeyOf } from '../forecastInput';
import { setOverrides } from '../overrides';
import { planOf } from '../plan';
import { makeSoFar, setActuals } from '../soFar';
import { markReviewed } from './marks';
import { queueOf } from './queue';
import { savedRecordOf } from './record';
import { resultOf } from './result';
import { savedForecastOf, savingForecasts } from './saved';
import { surpriseOf } from './surprise';
import { wordHelped, wordOverrideEffect } from './wording';

const [FEB, MAR, APR] = [1, 2, 3].map(step => addMonths(JAN, step));
const steady = (size, options = {}) =>
  docWith(
    range(30).map(at => size * (1 + 0.03 * Math.sin(at * 2.4))),
    options,
  );
const overridden = (doc, month, value) =>
  setOverrides([{ month, value }])(doc, timeIn(JAN));
const cachedOf = doc => ({
  inputKey: inputKeyOf(doc),
  forecast: forecastOf(doc),
});
const queued = (docs, month = JAN) =>
  queueOf(
    docs.map(doc => resultOf(doc, cachedOf(doc), month)),
    null,
  ).map(({ doc, reason }) => `${doc.series.name} ${reason.kind}`);

describe('saved forecasts', () => {
  test('keep the plan, the forecast under it and the year’s outlook', () => {
    const doc = overridden(docWith(range(24).map(() => 100)), JAN, 140);

    expect(closed(doc, JAN, 110).savedForecasts).toMatchObject([
      {
        month: JAN,
        generated: 100,
        overridden: true,
        final: 140,
        outlook: { first: JAN, rule: 'sum', value: 1240 },
      },
    ]);
  });

  test('are those that stood before the visit, for each of its months', () => {
    const doc = closed(
      docWith([10, 10, 10], { technique: 'sma' }),
      JAN,
      14,
      16,
    );
    expect(doc.savedForecasts.map(({ final }) => final)).toEqual([10, 10]);
  });

  test('are not made for history, for a gap, or for a month still to come', () => {
    const behind = docWith([10, null, 10, 10, null, null]);
    const standing = {
      doc: behind,
      forecastOf: () => forecastOf(behind),
      thisMonth: JAN,
      yearStart: 1,
    };
    const entries = ['2026-08', '2026-11', '2026-12', FEB].map(month => ({
      month,
      value: 9,
    }));

    expect(
      savingForecasts(setActuals(entries), standing)(behind, timeIn(JAN))
        .savedForecasts,
    ).toEqual([]);
  });

  test('outlast a changed, cleared and retyped actual', () => {
    const first = closed(steady(100), JAN, 110);
    const cleared = closed(closed(first, JAN, 500), JAN, null);

    expect(closed(overridden(cleared, JAN, 7), JAN, 8).savedForecasts).toEqual(
      first.savedForecasts,
    );
  });

  test('go when this month’s actual turns out to be the month so far', () => {
    const doc = steady(100);
    const standing = {
      doc,
      forecastOf: () => forecastOf(doc),
      thisMonth: JAN,
      yearStart: 1,
    };
    const whole = savingForecasts(
      setActuals([{ month: JAN, value: 80 }]),
      standing,
    )(doc, timeIn(JAN));
    const soFar = savingForecasts(makeSoFar({ month: JAN, day: 15 }), standing)(
      whole,
      timeIn(JAN),
    );

    expect(
      [whole, soFar].map(one => Boolean(savedForecastOf(one, JAN))),
    ).toEqual([true, false]);
  });

  test('keep a launch’s plan, which has no forecast under it', () => {
    expect(
      closed(overridden(docWith([]), JAN, 40), JAN, 25).savedForecasts,
    ).toMatchObject([{ generated: null, final: 40, range: null }]);
  });

  test('are stored and read back whole', () => {
    const doc = closed(
      closed(overridden(steady(100), FEB, 150), JAN, 110),
      FEB,
      90,
    );
    expect(seriesFormat.decode(seriesFormat.encode(doc))).toEqual({
      ok: true,
      value: doc,
    });
  });
});

test('a record weighs members by size, and says whether overrides helped', () => {
  const flat = size => docWith(range(24).map(() => size));
  const large = closed(overridden(flat(1000), JAN, 1200), JAN, 1150);
  const small = closed(overridden(flat(10), JAN, 40), JAN, 20);

  const record = savedRecordOf([
    { doc: large, factor: 1 },
    { doc: small, factor: -2 },
  ]);

  expect(record.missPct).toBeCloseTo((100 * (50 + 2 * 20)) / (1150 + 2 * 20));
  expect(record.lean).toBe('high');
  expect(record.months).toMatchObject([
    { actual: 1110, final: 1120, unadjusted: 980 },
  ]);
  expect(wordHelped(record.overrides)).toBe('Overrides helped 1 time in 2');
  expect(wordOverrideEffect(record.overrides, '')).toBe(
    'They cut those months’ average miss from 14.3% to 7.6%',
  );
});

describe('the queue', () => {
  const item = (name, size, actual, unit = 'units') =>
    closed(steady(size, { name, unit }), JAN, actual);

  test('goes by amount, leaves out what is small or ordinary, and ends with what is missing', () => {
    expect(
      queued([
        steady(300, { name: 'Absent' }),
        item('Tiny', 0.9, 0),
        item('Usual', 500, 505),
        item('Half', 100, 50),
        item('Large', 489, 394),
      ]),
    ).toEqual(['Large outlier', 'Half outlier', 'Absent missing']);
  });

  test('weighs a miss in another unit by its share', () => {
    const names = queued([
      item('Sales', 40_000, 33_000, 'USD'),
      item('Visits', 50, 30),
    ]);
    expect(names.map(name => name.split(' ')[0])).toEqual(['Visits', 'Sales']);
  });

  test('holds a plan that was far off, though the forecast was right', () => {
    expect(
      queued([closed(overridden(steady(11_000), JAN, 14_000), JAN, 11_069)]),
    ).toEqual(['Sales far']);
  });

  test('drops a month that is reviewed or tagged, until its value changes', () => {
    const odd = item('Odd', 100, 140);
    for (const answer of [
      markReviewed([JAN]),
      addEvent(JAN, 'special', 'Fair'),
    ]) {
      const seen = answer(odd, timeIn(FEB));
      expect(queued([seen])).toEqual([]);
      expect(
        queued([setActuals([{ month: JAN, value: 141 }])(seen, timeIn(MAR))]),
      ).toHaveLength(1);
    }
  });

  test('holds a slip in a month whose promotion was planned', () => {
    const planned = addEvent(
      JAN,
      'futurePromo',
      'Sale',
    )(steady(100), timeIn(JAN));
    expect(queued([closed(planned, JAN, 1000)])).toEqual(['Sales far']);
  });

  test('holds a third month in a row just outside its range', () => {
    let doc = steady(100, { technique: 'sma' });
    const seen = [JAN, FEB, MAR].map(month => {
      const [{ range: likely }] = planOf(doc, forecastOf(doc), 1).rows;
      doc = closed(doc, month, likely.high + 3);
      return queued([doc], month);
    });
    expect(seen).toEqual([[], [], ['Sales run']]);
    expect(queued([doc], APR)).toEqual(['Sales missing']);
  });
});

test('a series lacks a month only if it began earlier and can be typed in', () => {
  const DEC = '2026-12';
  expect(needsClosing(docWith([1, 2, null]), DEC, null)).toBe(true);
  expect(needsClosing(docWith([1, null, 4]), '2026-11', null)).toBe(true);
  expect(needsClosing(docWith([1, 2, 0]), DEC, null)).toBe(false);
  expect(needsClosing(docWith([null]), DEC, null)).toBe(false);
  expect(needsClosing(docWith([1]), '2026-11', null)).toBe(false);
  expect(
    needsClosing(
      { ...docWith([1, null]), link: { readOnly: true } },
      DEC,
      null,
    ),
  ).toBe(false);
});

test('only a value far outside its range is a surprise', () => {
  const row = { final: 100, range: { low: 80, high: 120 } };
  expect([59, 61, 139, 141].map(value => surpriseOf(value, row))).toEqual([
    'below',
    null,
    null,
    'above',
  ]);
  expect(
    surpriseOf(105, { final: 100, range: { low: 100, high: 100 } }),
  ).toBeNull();
  expect(surpriseOf(1000, { final: 100, range: null })).toBe('above');
});
