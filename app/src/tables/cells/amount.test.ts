import { readAmount } from './amount';

test.each([
  ['1,234.50', 1234.5, ''],
  ['1.234,50 €', 1234.5, '€'],
  ['1\u202f234,5', 1234.5, ''],
  ["CHF 1'234.50", 1234.5, 'CHF'],
  ['₹12,34,567', 1234567, '₹'],
  ['R$ 12,50', 12.5, 'R$'],
  ['kr.120', 120, 'kr.'],
  ['€ 900,-', 900, '€'],
  ['.5', 0.5, ''],
  ['0,125', 0.125, ''],
  ['1.234E+03', 1234, ''],
  ['12.5%', 12.5, '%'],
  ['300 kWh', 300, 'kWh'],
  ['136.4 p', 136.4, ''],
  ['４５２', 452, ''],
  ['-$18.00', -18, '$'],
  ['$(18.00)', -18, '$'],
  ['18,00-', -18, ''],
  ['−18', -18, ''],
  ['18.00 DR', -18, ''],
  ['$ -', 0, '$'],
])('reads %s', (text, value, unit) => {
  expect(readAmount(text)).toMatchObject({ value, unit, ambiguousMark: null });
});

test.each(['', ':', '.', '--', 'n/a', '#N/A', 'NaN'])(
  'takes “%s” for no value',
  text => {
    expect(readAmount(text)).toBe('empty');
  },
);

test.each([
  '1.2k',
  '3 m',
  '2 bn',
  '10-12',
  '1,2,3',
  '12 34',
  '12²',
  '<5',
  '#DIV/0!',
  'Infinity',
  '0x10',
])('does not guess at %s', text => {
  expect(readAmount(text)).toBe('text');
});
