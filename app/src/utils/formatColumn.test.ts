import fc from 'fast-check';
import {
  columnFormatOf,
  fineDecimalsFor,
  formatRange,
  listFormatOf,
} from './formatColumn';

const shown = (formatOf, values) => values.map(formatOf(values));
const fine = values => columnFormatOf(values, fineDecimalsFor(values));

test.each([
  [
    [397.28, 407.4],
    ['397.28', '407.40'],
  ],
  [
    [36_598.3, 11_106.44],
    ['36,598', '11,106'],
  ],
  [
    [16, 19.2, 0],
    ['16.0', '19.2', '0.0'],
  ],
  [
    [70, 70],
    ['70', '70'],
  ],
  [
    [0.00104, 0.001248],
    ['0.00104', '0.00125'],
  ],
  [
    [3.27, 3.5, 1e6],
    ['3.27', '3.50', '1,000,000.00'],
  ],
  [
    [0, 0],
    ['0', '0'],
  ],
])('a forecast’s column shows %j as %j', (values, texts) => {
  expect(shown(fine, values)).toEqual(texts);
});

test.each([
  [
    [36_598.3, 11_106.44, 165, 0],
    ['36,598', '11,106', '165', '0'],
  ],
  [
    [36_598.3, 12.5],
    ['36,598.3', '12.5'],
  ],
  [
    [1200, 4.35],
    ['1,200.00', '4.35'],
  ],
  [
    [1200, 0.001, 2e12],
    ['1,200', '0.001', '2T'],
  ],
])('a list of several series shows %j as %j', (values, texts) => {
  expect(shown(listFormatOf, values)).toEqual(texts);
});

test('any column has one number of decimals, and rounds no further than they show', () => {
  const value = fc.double({ min: 0.1, max: 1e7, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(value, { minLength: 1 }),
      fc.constantFrom(columnFormatOf, fine, listFormatOf),
      (values, formatOf) => {
        const texts = shown(formatOf, values);
        const counts = texts.map(text => text.split('.')[1]?.length ?? 0);
        expect(new Set(counts).size).toBe(1);
        texts.forEach((text, at) =>
          expect(
            Math.abs(Number(text.replaceAll(',', '')) - values[at]),
          ).toBeLessThanOrEqual(0.5001 * 10 ** -counts[0]),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [99.9999, 100.0001, '100'],
  [0, 12.34, '0–12.3'],
  [95.3, 104.2, '95.3–104.2'],
  [99.6, 131.2, '100–131'],
])('the range from %d to %d reads %s', (low, high, text) => {
  expect(formatRange({ low, high })).toBe(text);
});
