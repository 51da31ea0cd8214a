import { monthsFrom, runToEnd } from '@monthcast/domain';
import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import { forecastSteps } from '../../forecast';
import { changeSeries, inTurn, newDoc, setValues } from '../edits';
import { requestOf } from '../forecastInput';
import { planOf } from '../plan';
import { changePlanning } from '../planning';
import { monthlyTargetsOf } from './targets';
import { timelineOf } from './timeline';
import { guessTotalRule } from './totalRule';
import { wordCaveats, wordChange, wordOutlook, wordStanding } from './wording';
import { leadingYearOf, yearHolding, yearIn, yearsOffered } from './year';

const entriesFrom = (start, values) =>
  monthsFrom(start, values.length).map((month, at) => ({
    month,
    value: values[at],
  }));

const seriesOf = (start, values, edits = [], name = 'Sales') =>
  inTurn([setValues('observations', entriesFrom(start, values)), ...edits])(
    newDoc(
      { id: uuid(), name, unit: '', startMonth: start, technique: 'sma' },
      1,
    ),
    2,
  );

const timelineFor = doc =>
  timelineOf(doc, runToEnd(forecastSteps(requestOf(doc))));

const yearOfSeries = (first, ...series) => {
  const timeline = timelineFor(seriesOf(...series));
  const year = yearIn(timeline, first);
  return {
    ...year,
    outlook: year.total && wordOutlook(timeline, year, year.total),
    versus: year.change && wordChange(year.change, first),
    standing: year.target && wordStanding(timeline, year.target),
    caveats: wordCaveats(year, '2027-10', true),
  };
};

/** January 2026 to September 2027. The last three months average 110. */
const VALUES = [
  ...[100, 104, 96, 100, 103, 97, 100, 102, 98, 100, 105, 95],
  ...[110, 114, 106, 110, 113, 107, 108, 112, 110],
];
const without = (...ats) =>
  VALUES.map((value, at) => (ats.includes(at) ? null : value));
const targets = values => setValues('targets', entriesFrom('2027-01', values));
const evenTarget = total => targets(range(12).map(() => total / 12));

test('a year is its actuals and the final values of its other months, whatever the horizon', () => {
  const year = yearOfSeries('2027-01', '2026-01', VALUES, [
    changeSeries({ horizon: 1 }),
    setValues('overrides', entriesFrom('2027-09', [999, null, null, 200])),
  ]);
  expect([year.toDate.value, year.total.value]).toEqual([990, 990 + 420]);
  expect(year.total.range.low).toBeGreaterThan(990 + 200);
  expect([year.outlook, year.versus, year.caveats]).toEqual([
    '2027 is heading for',
    '+17.5% vs 2026',
    '',
  ]);
});

test('the range of a year of forecasts is that of the Forecast screen’s total', () => {
  const doc = seriesOf('2026-01', VALUES);
  const forecast = runToEnd(forecastSteps(requestOf(doc)));
  const { low, high } = yearIn(timelineFor(doc), '2027-10').total.range;
  const { totalRange } = planOf(doc, forecast, 12);
  expect([low, high]).toEqual([
    expect.closeTo(totalRange.low),
    expect.closeTo(totalRange.high),
  ]);
});

test('a past year has no range, and a financial year runs across New Year', () => {
  const year = yearOfSeries(yearHolding('2027-03', 4), '2026-01', VALUES);
  expect(year.total).toMatchObject({ value: 900 + 330, range: null });
  expect([year.outlook, year.versus]).toEqual([
    '2026/27 came to',
    '+10% vs Jan–Mar 2026',
  ]);
});

test('a missing month is named, and neither year counts it', () => {
  const year = yearOfSeries('2027-01', '2026-01', without(14));
  expect(year.total.value).toBe(1320 - 106);
  expect(year.change.before.value).toBe(1200 - 96);
  expect([year.outlook, year.caveats]).toEqual([
    '2027, without March, is heading for',
    'Mar 2027 is missing, and not counted.',
  ]);
  const gapLastYear = yearOfSeries('2027-01', '2026-01', without(2));
  expect(gapLastYear.change.pct).toBeCloseTo((1214 / 1104 - 1) * 100);
  expect(gapLastYear.versus).toMatch(/vs 11 months of Jan–Dec 2026$/);
});

test('months before the series, unclosed months and those past the engine are named', () => {
  expect(yearOfSeries('2027-01', '2027-05', [5, 5, 5])).toMatchObject({
    outlook: 'May–Dec 2027 is heading for',
    total: { value: 40 },
    caveats:
      'There are no values for Jan–Apr 2027. There is no actual yet for Aug–Sep 2027, so what was expected counts.',
  });
  const late = yearOfSeries('2029-01', '2026-01', VALUES);
  expect(late.outlook).toBe('Jan–Sep 2029 is heading for');
  expect(late.caveats).toMatch(/^Oct–Dec 2029 can’t be counted/);
  expect(late.versus).toMatch(/as expected$/);
});

test.each([
  ['last', 110, 95, '2027 is heading to close at'],
  ['average', 110, 100, '2027 is heading for an average of'],
])('a year as its %s value', (totalRule, value, before, outlook) => {
  const year = yearOfSeries('2027-01', '2026-01', VALUES, [
    changePlanning({ totalRule }),
  ]);
  expect(year).toMatchObject({
    outlook,
    total: { value },
    change: { before: { value: before } },
  });
  expect(year.total.range.high).toBeLessThan(130);
});

test.each([
  ['Paid subscribers', '', 'last'],
  ['MRR (USD)', 'USD', 'last'],
  ['Bank balance', '', 'last'],
  ['Average order', 'USD', 'average'],
  ['Margin', '%', 'average'],
  ['Churn rate', '', 'average'],
  ['New subscribers', '', 'sum'],
  ['Subscriber revenue', 'USD', 'sum'],
  ['Sales to members', 'USD', 'sum'],
  ['Chicken stock', 'litres', 'sum'],
  ['Business rates', 'GBP', 'sum'],
  ['Rice', 'kg', 'sum'],
])('“%s” in “%s” starts as its %s', (name, unit, rule) => {
  expect(guessTotalRule(name, unit)).toBe(rule);
});

test('without a forecast, overrides are the year', () => {
  const plan = setValues('overrides', entriesFrom('2027-11', [15, 25, 30]));
  expect(yearOfSeries('2027-01', '2027-10', [4], [plan])).toMatchObject({
    outlook: 'Oct–Dec 2027 is heading for',
    total: { value: 44, range: null },
  });
});

test('the years on offer run from the first actual to next year, and an old series leads with its last', () => {
  const timeline = timelineFor(seriesOf('2021-11', [1, 2, 3]));
  expect(yearsOffered(timeline, '2024-04')).toEqual([
    '2025-04',
    '2024-04',
    '2023-04',
    '2022-04',
    '2021-04',
  ]);
  expect(leadingYearOf(timeline, '2027-01')).toBe('2022-01');
});

describe('a target', () => {
  test.each([
    [1200, 'Likely to be reached: the forecast is 120 over target'],
    [1323, 'Could go either way: the forecast is 3 under target'],
    [1440, 'Unlikely to be reached: it takes 40 a month over the forecast'],
  ])('of %d against 1,320 reads “%s”', (total, standing) => {
    expect(
      yearOfSeries('2027-01', '2026-01', VALUES, [evenTarget(total)]).standing,
    ).toBe(standing);
  });

  test('gets only its gap without a range, over the months that have both', () => {
    expect(
      yearOfSeries('2027-01', '2027-07', [10, 10, 10], [evenTarget(144)])
        .standing,
    ).toBe('12 under target for Jul–Dec 2027');
  });

  test('is last year plus a percentage, or the forecast, month by month', () => {
    const valuesOf = choice =>
      monthlyTargetsOf(
        timelineFor(seriesOf('2026-01', VALUES)),
        monthsFrom('2027-01', 12),
        choice,
      ).map(({ value }) => value);
    expect(valuesOf({ mode: 'lastYear', percent: 10 }).slice(0, 3)).toEqual([
      110, 114.4, 105.6,
    ]);
    expect(valuesOf({ mode: 'forecast' })).toEqual([
      ...VALUES.slice(12),
      ...[110, 110, 110],
    ]);
    expect(valuesOf({ mode: 'figure', figure: 2640 }).slice(0, 3)).toEqual([
      220, 228, 212,
    ]);
  });

  test('comes back as the figure that was typed, whatever the history', () => {
    const value = fc.option(fc.oneof(fc.constant(0), fc.nat(1e6)), { freq: 8 });
    fc.assert(
      fc.property(
        fc.array(value, { maxLength: 30 }),
        fc.constantFrom('2024-01', '2026-03', '2027-06', '2028-02'),
        fc.constantFrom('sum', 'last', 'average'),
        fc.nat(1e9).map(cents => cents / 100),
        (values, start, totalRule, figure) => {
          const doc = seriesOf(start, values, [changePlanning({ totalRule })]);
          const months = monthsFrom('2027-01', 12);
          const entries = monthlyTargetsOf(timelineFor(doc), months, {
            mode: 'figure',
            figure,
          });
          const spread = entries.flatMap(entry => entry.value ?? []);
          const back = {
            sum: sum(spread),
            last: entries[11].value,
            average: sum(spread) / spread.length,
          };
          expect(Math.min(...spread)).toBeGreaterThanOrEqual(0);
          expect(back[totalRule]).toBeCloseTo(figure, 6);
        },
      ),
      { seed: 1, numRuns: 400 },
    );
  });
});
