import { monthsFrom } from '@monthcast/domain';
import { valueAt } from '../records/column';
import { addEvent, inTurn, newDoc, setValues } from './edits';
import { endHistoryAt, historyMonthsOf, startHistoryAt } from './history';

const column = (kind, start, values) =>
  setValues(
    kind,
    monthsFrom(start, values.length).map((month, at) => ({
      month,
      value: values[at],
    })),
  );

const seriesFrom = (startMonth, ...edits) =>
  inTurn(edits)(
    newDoc(
      { id: 'id', name: 'Sales', unit: '', startMonth, technique: 'auto' },
      1000,
    ),
    1000,
  );

const historyOf = doc =>
  historyMonthsOf(doc).map(
    month => `${month} ${valueAt(doc.observations, month)}`,
  );

const VALUES = column('observations', '2024-01', [10, 0, null, 40]);

test.each([
  ['2024-03', ['2023-12 10', '2024-01 0', '2024-02 null', '2024-03 40']],
  ['2024-05', ['2024-02 10', '2024-03 0', '2024-04 null', '2024-05 40']],
  ['2020-04', ['2020-01 10', '2020-02 0', '2020-03 null', '2020-04 40']],
])('moves values, zeros and gaps to end in %s', (last, history) => {
  const moved = endHistoryAt(last)(seriesFrom('2024-01', VALUES), 2000);
  expect(historyOf(moved)).toEqual(history);
  expect(moved.series.startMonth).toBe(history[0].slice(0, 7));
});

test('takes the events of its months along, and leaves plans where they are', () => {
  const doc = seriesFrom(
    '2024-01',
    VALUES,
    addEvent('2023-06', 'special', 'Before'),
    addEvent('2024-04', 'pastPromo', 'Within'),
    addEvent('2024-05', 'futurePromo', 'After'),
    column('overrides', '2024-04', [7, 8]),
    column('targets', '2024-04', [5, 6]),
  );
  const moved = startHistoryAt('2023-01')(doc, 2000);
  expect(moved.events.map(event => event.month)).toEqual([
    '2023-06',
    '2023-04',
    '2024-05',
  ]);
  expect(moved.overrides).toBe(doc.overrides);
  expect(moved.targets).toBe(doc.targets);
});

test.each([
  ['empty months at its start', '2023-11', '2022-03 10'],
  ['values added before its start', '2024-03', '2022-01 10'],
])('counts from the first month of a series with %s', (_, start, first) => {
  const moved = startHistoryAt('2022-01')(seriesFrom(start, VALUES), 2000);
  expect(historyOf(moved)[0]).toBe(first);
  expect(moved.series.startMonth).toBe('2022-01');
});

test('moves the longest history that a series can hold', () => {
  const values = Array.from({ length: 1200 }, (_, at) => at);
  const doc = seriesFrom('2024-01', column('observations', '2024-01', values));
  const history = historyOf(endHistoryAt('2023-12')(doc, 2000));
  expect([history[0], history.at(-1)]).toEqual(['1924-01 0', '2023-12 1199']);
});

test('refuses to move a value off the calendar', () => {
  const doc = seriesFrom('2020-01', VALUES);
  expect(() => startHistoryAt('2199-11')(doc, 2000)).toThrow('1900 to 2199');
  expect(endHistoryAt('1900-04')(doc, 2000).series.startMonth).toBe('1900-01');
});
