import {
  formatBrief,
  formatChange,
  formatEstimate,
  formatExact,
  roundingFor,
} from './formatNumber';

test.each([
  [16 * 1.2, '19.2'],
  [0.0012345, '0.00123'],
  [1e-15, '0'],
  [999.994, '999.99'],
  [15176.4, '15,176'],
  [1e12, '1,000,000,000,000'],
])('a table shows the estimate %d as %s', (value, text) => {
  expect(formatEstimate(value)).toBe(text);
});

test('a typed value keeps every digit in its cell, and is shortened only where room is short', () => {
  expect(formatExact(123456789.125)).toBe('123,456,789.125');
  expect([1234.5, 999_990_000].map(formatBrief)).toEqual(['1,234.5', '1B']);
});

test('a change has a sign unless it reads as none', () => {
  expect([7.94, -12, -0.001].map(formatChange)).toEqual([
    '+7.9%',
    '−12%',
    '0%',
  ]);
});

test.each([
  [2.1e-8, [100, null, 150], 0],
  [-0.001, [100, 0], 0],
  [0.126, [100], 0.13],
  [0.08333, [0, 0, 0, 1], 0.083],
  [2.1e-8, [1e-6, 2e-6], 2e-8],
  [0, [0, null], 0],
])('the estimate %d from %j is rounded to %d', (estimate, values, rounded) => {
  expect(roundingFor(values)(estimate)).toBe(rounded);
});
