import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { answerTo } from './engineAnswer';

const VALUES = [100, 104, 97, 102, 990, 100, 103, 96, 101, 98, 104, 100];
const line = (fields = {}) =>
  JSON.stringify({ id: 'a', start: '2023-01', values: VALUES, ...fields });

const runEngine = (input, timeZone = 'UTC') =>
  execFileSync(
    process.execPath,
    ['--import=tsx', join(__dirname, 'engine.ts')],
    {
      input,
      encoding: 'utf8',
      env: { ...process.env, TZ: timeZone },
    },
  )
    .trim()
    .split('\n')
    .map(answer => JSON.parse(answer));

it('answers with the defaults of a new series, ignoring unknown keys', () => {
  const pair = [expect.any(Number), expect.any(Number)];
  expect(answerTo(line({ horizon: 2, why: 'a note' }))).toEqual({
    id: 'a',
    technique: expect.stringMatching(/^(sma|hw)$/),
    seasonal: false,
    forecast: [expect.closeTo(100, -1), expect.closeTo(100, -1)],
    outliers: ['2023-05'],
    liftPct: null,
    lo80: pair,
    hi80: pair,
    total80: pair,
  });
});

it('applies settings and events', () => {
  const events = [
    { month: '2023-02', kind: 'pastPromo' },
    { month: '2023-06', kind: 'futurePromo' },
  ];
  const values = [10, 15, 10, 10];
  expect(
    answerTo(line({ values, events, horizon: 2, technique: 'hw' })),
  ).toMatchObject({
    technique: 'hw',
    forecast: [10, 15],
    liftPct: 50,
    total80: null,
  });
});

it.each([
  ['own', [0, 0, 60, 0, 0, 60, 0, 0, 60]],
  [
    { start: '2020-03', values: [9, 0, 0, 9, 0, 0, 9, 0, 0, 9, 0, 0] },
    [0, 0, 60],
  ],
])('applies the pattern %j', (pattern, values) => {
  expect(answerTo(line({ pattern, values, horizon: 3 })).forecast).toEqual([
    0,
    0,
    expect.closeTo(60),
  ]);
});

it.each([
  [{ pattern: 'mine' }, /^pattern: Expected "own"/],
  [
    { pattern: { start: '2020-01', values: [1, 2, 3] } },
    /^pattern: Need at least 12/,
  ],
  [{ start: '2023-13' }, /^start: /],
  [{ values: [1, -2, 3] }, /^values\.1: /],
  [{ horizon: 25 }, /^horizon: /],
  [{ technique: 'arima' }, /^technique: /],
  [{ values: [1, 2] }, /^Need at least 3 months$/],
])('says what is wrong with %j', (fields, message) => {
  expect(answerTo(line(fields))).toEqual({
    id: 'a',
    error: expect.stringMatching(message),
  });
});

it('answers the lines after a bad one', () => {
  expect(runEngine(`\n{oops\r\nnull\n${line()}`)).toMatchObject([
    { line: 2, error: expect.stringMatching(/^Not JSON/) },
    { line: 3, error: expect.stringMatching(/expected object/) },
    { id: 'a', outliers: ['2023-05'] },
  ]);
});

it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'keeps its months in %s',
  timeZone => {
    const events = [{ month: '2024-01', kind: 'special', upliftPct: -100 }];
    expect(runEngine(line({ events, horizon: 1 }), timeZone)).toMatchObject([
      { outliers: ['2023-05'], forecast: [0] },
    ]);
  },
);

it('answers for a group with the sum of its members, times their factors', () => {
  const costs = {
    start: '2023-07',
    values: [30, 30, 30, 30, 30, 30],
    factor: -2,
  };
  const members = [{ start: '2023-01', values: VALUES }, costs];
  const sales = answerTo(line({ horizon: 2, technique: 'sma' }));
  const less = values => values.map(value => expect.closeTo(value - 60, 0));

  expect(
    answerTo(JSON.stringify({ members, horizon: 2, technique: 'sma' })),
  ).toEqual({
    id: null,
    firstMonth: '2024-01',
    forecast: less(sales.forecast),
    lo80: less(sales.lo80),
    hi80: less(sales.hi80),
    total80: sales.total80.map(value => expect.closeTo(value - 120, 0)),
  });
  expect(
    answerTo(JSON.stringify({ members: [costs, { ...costs, values: [1] }] }))
      .error,
  ).toBe('members.1: Need at least 3 months');
});
