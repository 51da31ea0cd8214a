import { hasUnfinishedMonths, valuesToImport } from './monthlyValues';

const toApril = { start: '2025-01', values: [1, null, 3, 4] };

test('leaves out the current month, later ones, and the gap before them', () => {
  expect(valuesToImport(toApril, '2025-03')).toEqual({
    start: '2025-01',
    values: [1],
  });
});

test('keeps them when asked to', () => {
  expect(valuesToImport(toApril, '2025-03', true)).toEqual(toApril);
});

test('leaves nothing of a series that has no finished month', () => {
  expect(valuesToImport(toApril, '2024-11')).toBeNull();
});

test('says whether there is an unfinished month to ask for', () => {
  expect(hasUnfinishedMonths(toApril, '2025-04')).toBe(true);
  expect(hasUnfinishedMonths(toApril, '2025-05')).toBe(false);
});
