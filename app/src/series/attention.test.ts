import { needsClosing, reasonsOf, surpriseOf } from './attention';

const docOf = (values, link = null) => ({
  observations: { start: '2024-01', values, stamps: [] },
  monthsSoFar: [],
  link,
});

const cachedOf = (review, forecast = {}) => ({
  forecast: { status: 'ready', outliers: [], baselines: [], ...forecast },
  review: {
    month: '2024-03',
    actual: 30,
    expected: 10,
    range: { low: 8, high: 12 },
    missRun: 1,
    ...review,
  },
});

const kindsOf = cached =>
  reasonsOf(docOf([10, 10, 30]), cached, '2024-03').map(reason => reason.kind);

test('a series lacks a month only if it began earlier and can be typed in', () => {
  expect(needsClosing(docOf([1, 2]), '2024-03')).toBe(true);
  expect(needsClosing(docOf([1, 2, null, 4]), '2024-03')).toBe(true);
  expect(needsClosing(docOf([1, 2, 0]), '2024-03')).toBe(false);
  expect(needsClosing(docOf([null]), '2024-03')).toBe(false);
  expect(needsClosing(docOf([1]), '2023-12')).toBe(false);
  expect(needsClosing(docOf([1], { readOnly: true }), '2024-03')).toBe(false);
});

test('a surprising month is named once, and not at all if an event explains it', () => {
  expect(kindsOf(cachedOf())).toEqual(['outsideRange']);
  expect(kindsOf(cachedOf({}, { outliers: [{ month: '2024-03' }] }))).toEqual([
    'outlier',
  ]);
  expect(kindsOf(cachedOf({}, { baselines: [{ month: '2024-03' }] }))).toEqual(
    [],
  );
});

test('four misses on one side are a run', () => {
  expect(kindsOf(cachedOf({ range: null, missRun: 3 }))).toEqual([]);
  expect(kindsOf(cachedOf({ range: null, missRun: -4 }))).toEqual(['missRun']);
});

test('a review of a value that has since changed is not used', () => {
  expect(kindsOf(cachedOf({ actual: 31 }))).toEqual([]);
});

test('only a value far outside its range is queried', () => {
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
