import { monthRecordAt, valueAt } from '../records/column';
import { tallyOf } from '../records/marks';
import { Mark } from '../types/records';
import { addEvent, changeSeries, newDoc, setValues } from './edits';

const blank = newDoc(
  {
    id: 'id',
    name: 'Sales',
    unit: '',
    startMonth: '2024-01',
    technique: 'auto',
  },
  1000,
);
const type = (month, value) => setValues('observations', [{ month, value }]);

test('fills the gap before a later month with missing cells that are not pending', () => {
  const doc = type('2024-04', 0)(type('2024-01', 5)(blank, 2000), 3000);
  expect(doc.observations.values).toEqual([5, null, null, 0]);
  expect(doc.observations.marks).toEqual([
    Mark.pending,
    Mark.synced,
    Mark.synced,
    Mark.pending,
  ]);
});

test('adds an earlier month without changing the series record', () => {
  const doc = type('2023-11', 3)(type('2024-01', 5)(blank, 2000), 3000);
  expect(doc.observations).toMatchObject({
    start: '2023-11',
    values: [3, null, 5],
  });
  expect(doc.series).toBe(blank.series);
  expect(tallyOf(doc).pending).toBe(3);
});

test('stamps nothing when nothing changes', () => {
  const doc = type('2024-01', 5)(blank, 2000);
  for (const edit of [
    type('2024-01', 5),
    type('2024-09', null),
    changeSeries({ name: 'Sales' }),
  ]) {
    expect(edit(doc, 3000)).toBe(doc);
  }
});

test('beats the value that it replaces on a clock that went back', () => {
  const doc = type('2024-01', 6)(type('2024-01', 5)(blank, 9000), 10);
  expect(monthRecordAt(doc.observations, '2024-01').updatedAt).toBe(9001);
});

test('refuses what is past a limit', () => {
  const doc = type('2024-01', 5)(blank, 2000);
  expect(type('2123-12', 1)(doc, 3000).observations.values).toHaveLength(1200);
  expect(() => type('2124-01', 1)(doc, 3000)).toThrow('at most 100 years');
  expect(() => type('2200-01', 1)(blank, 3000)).toThrow('1900 to 2199');

  const withEvent = edited => addEvent('2024-01', 'special', '')(edited, 3000);
  const full = Array.from({ length: 500 }).reduce(withEvent, doc);
  expect(() => withEvent(full)).toThrow('at most 500 events');
});

test('counts a series’ length from its values, not from months that were cleared', () => {
  const doc = [type('1927-01', 1), type('1927-01', null)].reduce(
    (edited, edit) => edit(edited, 3000),
    type('2026-12', 5)(blank, 2000),
  );
  expect(valueAt(type('2027-01', 6)(doc, 4000).observations, '2027-01')).toBe(
    6,
  );
});
