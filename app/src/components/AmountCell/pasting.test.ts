import { isPaste, mayBeSeveralCells, mayBeSeveralFigures } from './pasting';

test.each([
  ['', '4', false],
  ['4700', '3', false],
  ['12500', '12 500', false],
  ['1 234', '1 2345', false],
  ['4700', '400', false],
  ['4700', '', false],
  ['', '30', true],
  ['4700', '  30', true],
  ['4700', '4700 5', true],
  ['4700', '30', true],
  ['1200', ' 200', true],
  ['30', ' 30', true],
  ['1 234', '1 234 1 234', true],
])('from %j to %j is a paste: %j', (before, after, pasted) => {
  expect(isPaste(before, after)).toBe(pasted);
});

test.each([
  ['30\n', false, false],
  ['1\u00A0234', false, false],
  ['  30', true, false],
  [' $ 1,200.00 ', true, false],
  ['10\n20', true, true],
  ['10 € 20 €', true, true],
  ['10;20', true, true],
])('%j may be several cells: %j, and figures: %j', (text, cells, figures) => {
  expect(mayBeSeveralCells(text)).toBe(cells);
  expect(mayBeSeveralFigures(text)).toBe(figures);
});
