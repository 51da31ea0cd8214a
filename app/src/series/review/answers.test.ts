import {
  addMonths,
  indexToMonth,
  monthsFrom,
  monthToIndex,
  runToEnd,
} from '@monthcast/domain';
import { range, sum } from 'es-toolkit';
import {
  docWith,
  forecastOf,
  JAN,
  timeIn,
} from '../../../../test/support/reviews';
import { groupSumSteps, trackRecordSteps } from '../../forecast';
import { undoChange } from '../../records/undo';
import { needsClosing } from '../closing';
import { addEvent, inTurn, liveEventsOf } from '../edits';
import { inputKeyOf, requestOf } from '../forecastInput';
import { partOf } from '../group/total';
import { planningOf } from '../planning';
import { setActuals } from '../soFar';
import { timelineOf } from '../year/timeline';
import { answerWith } from './answers';
import { isExplained } from './marks';
import { oddRunSteps } from './oddRun';
import { repeatCandidatesOf } from './repeats';

const NOW = timeIn(JAN) + 1000;
const SUMMERY = [60, 65, 90, 130, 170, 200, 195, 185, 130, 90, 70, 60];
const FESTIVE = [96, 98, 101, 99, 102, 104, 101, 97, 100, 103, 101, 262];

const years = (shape, count) =>
  range(12 * count).map(at =>
    Math.round(shape[at % 12] * (1 + 0.02 * Math.sin(at * 2.4))),
  );
const withMonths = (values, changes) => Object.assign([...values], changes);
const answered = (doc, answer, first, count = 1) =>
  answerWith(answer, monthsFrom(first, count))(doc, NOW);
const nextYear = doc => forecastOf(doc).generated.slice(0, 12);
const expectNear = (value, wanted, share = 0.08) =>
  expect(Math.abs(value / wanted - 1)).toBeLessThan(share);

const STOCK_OUT = withMonths(years(SUMMERY, 2), { 18: 31, 19: 22 });

test('a stock-out is guessed as one run from either month, and leaves next summer alone', () => {
  const doc = docWith(withMonths(years(SUMMERY, 3), { 30: 31, 31: 22 }));
  for (const month of ['2026-07', '2026-08']) {
    expect(runToEnd(oddRunSteps({ doc, month }))).toEqual({
      from: '2026-07',
      to: '2026-08',
    });
  }
  expect(runToEnd(oddRunSteps({ doc, month: '2026-03' }))).toEqual({
    from: '2026-03',
    to: '2026-03',
  });

  const young = docWith(STOCK_OUT);
  expect(nextYear(young)[6]).toBeLessThan(150);
  expectNear(nextYear(answered(young, 'closed', '2026-07', 2))[6], 195);
});

describe.each(['auto', 'blend', 'hw', 'sma'])(
  'a yearly peak under %s',
  technique => {
    const doc = docWith(years(FESTIVE, 3), { technique });
    const DECEMBERS = ['2024-12', '2025-12', '2026-12'];
    const tagged = months =>
      inTurn(months.map(month => addEvent(month, 'pastPromo', 'Fair')))(
        doc,
        NOW,
      );

    test.each([0, 1, 2, 3])(
      'counts once, with %d Decembers tagged before',
      count => {
        const repeating = answered(
          tagged(DECEMBERS.slice(3 - count)),
          'yearly',
          '2026-12',
        );
        const forecast = forecastOf(repeating);

        expectNear(forecast.generated[11], 262);
        expectNear(forecast.generated[23], 262, 0.12);
        expectNear(forecast.generated[10], 101);
        expect(forecast.liftPct).toBeNull();
      },
    );

    test('is suggested once two years are tagged, and no longer once it repeats', () => {
      const candidatesOf = one =>
        repeatCandidatesOf(one, forecastOf(one)).map(({ month }) => month);
      const all = tagged(DECEMBERS);

      expectNear(nextYear(all)[11], 101);
      expect(candidatesOf(tagged(['2026-12']))).toEqual([]);
      expect(candidatesOf(all)).toEqual(DECEMBERS);
      expect(candidatesOf(answered(all, 'yearly', '2026-12'))).toEqual([]);
    });
  },
);

test('a yearly event that began last year is expected in full, and a yearly closing as 0', () => {
  const fair = docWith(withMonths(years(SUMMERY, 3), { 28: 340 }));
  expectNear(nextYear(answered(fair, 'yearly', '2026-05'))[4], 340);

  const holiday = docWith(withMonths(years(FESTIVE, 1), { 7: 0, 11: 100 }));
  expect(nextYear(answered(holiday, 'yearly', '2026-08'))[7]).toBe(0);
});

test('a yearly event in a series that is otherwise 0 is expected at its size', () => {
  const trees = docWith(range(18).map(at => (at === 5 || at === 17 ? 500 : 0)));
  expectNear(nextYear(answered(trees, 'yearly', '2026-12'))[11], 500, 0.15);
});

describe('a new normal', () => {
  const values = years(SUMMERY, 3).map((value, at) =>
    at < 34 ? value : value * 0.6,
  );
  const doc = answered(
    docWith(withMonths(values, { 14: 900 })),
    'newNormal',
    '2026-11',
    2,
  );

  test('keeps the season, at the new level', () => {
    nextYear(doc).forEach((value, at) =>
      expectNear(value, 0.6 * SUMMERY[at], 0.1),
    );
  });

  test('shows an earlier correction, and scores a replay, at the level that was typed', () => {
    const [outlier] = forecastOf(doc).outliers;
    expect(outlier.month).toBe('2025-03');
    expectNear(outlier.corrected, 90);
    expect(
      runToEnd(trackRecordSteps(requestOf(doc))).months.map(
        ({ actual }) => actual,
      ),
    ).toEqual(values.slice(-12));
  });

  test('can follow another, and can be 0', () => {
    const twice = values.map((value, at) => (at < 20 ? value / 2 : value));
    const both = answered(
      answered(docWith(twice), 'newNormal', '2025-09'),
      'newNormal',
      '2026-11',
    );
    expectNear(sum(nextYear(both)), 0.6 * sum(SUMMERY));

    const stopped = answered(
      docWith([...years(SUMMERY, 2), 0]),
      'newNormal',
      '2026-12',
    );
    expect(sum(nextYear(stopped))).toBeLessThan(0.01);
  });
});

test('what is discontinued is 0 for good, is not asked for, and holds no group back', () => {
  const doc = answered(
    docWith([...years(SUMMERY, 2).slice(0, 22), 0]),
    'discontinued',
    '2026-12',
  );
  const forecast = forecastOf(doc);
  const other = docWith(range(26).map(() => 10));
  const kept = setActuals([{ month: JAN, value: 10 }])(other, NOW);
  const group = runToEnd(
    groupSumSteps([
      partOf(doc, forecast, 1),
      partOf(kept, forecastOf(kept), 1),
    ]),
  );

  expect(planningOf(doc).lastMonthOnSale).toBe('2026-11');
  expect([sum(forecast.generated), forecast.spread]).toEqual([0, null]);
  expect(timelineOf(doc, forecast).figureAt('2031-01').value).toBe(0);
  expect(needsClosing(doc, JAN, null)).toBe(false);
  expect(indexToMonth(group.next)).toBe(addMonths(JAN, 1));
  expect(group.months[monthToIndex(JAN) - group.first]).toMatchObject({
    value: 10,
    expectedCount: 0,
    unknownCount: 0,
  });
});

test('an outlier is used as entered until its value changes', () => {
  const doc = docWith(withMonths(years(SUMMERY, 3), { 28: 1700 }));
  const outliersOf = one => forecastOf(one).outliers.map(({ month }) => month);
  const kept = answered(doc, 'asEntered', '2026-05');

  expect(outliersOf(answered(doc, 'right', '2026-05'))).toEqual(['2026-05']);
  expect(outliersOf(kept)).toEqual([]);
  expect(outliersOf(answered(kept, 'right', '2026-05'))).toEqual([]);
  expect(
    outliersOf(setActuals([{ month: '2026-05', value: 17_000 }])(kept, NOW)),
  ).toEqual(['2026-05']);
});

test('a second answer replaces the first, and leaves the user’s own events', () => {
  const doc = addEvent(
    '2026-07',
    'special',
    'Road works',
  )(docWith(STOCK_OUT), NOW);
  const labelsOf = one =>
    liveEventsOf(one).map(({ month, label }) => `${month} ${label}`);
  const first = answered(doc, 'closed', '2026-07', 2);

  expect(labelsOf(first)).toEqual([
    '2026-07 Road works',
    '2026-08 Out of stock or closed',
  ]);
  expect(labelsOf(answered(first, 'promotion', '2026-08'))).toEqual([
    '2026-07 Road works',
    '2026-08 Promotion',
  ]);
  expect(labelsOf(answered(first, 'newNormal', '2026-08'))).toEqual([
    '2026-07 Road works',
  ]);
});

test.each([
  'closed',
  'promotion',
  'oneOff',
  'yearly',
  'newNormal',
  'discontinued',
  'right',
  'asEntered',
])('undoing “%s” leaves the forecast as it was, synced or not', answer => {
  const before = docWith(withMonths(years(SUMMERY, 3), { 34: 900 }));
  const after = answered(before, answer, '2026-11');

  expect(isExplained(after, '2026-11')).toBe(true);
  expect(inputKeyOf(after) === inputKeyOf(before)).toBe(answer === 'right');
  for (const synced of [false, true]) {
    const undone = undoChange(after, { before, after, synced, now: NOW + 1 });
    expect(forecastOf(undone)).toEqual(forecastOf(before));
    expect(isExplained(undone, '2026-11')).toBe(false);
  }
});
