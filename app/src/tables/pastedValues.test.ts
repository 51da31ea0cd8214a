import { refusedFor } from '../../../test/support/tables';
import { readPastedValues } from './pastedValues';

test.each([
  [
    'a column, with its gaps',
    '\r\n10\r\n\r\n0\r\n$ 1,200.50 \r\n',
    [null, 10, null, 0, 1200.5],
  ],
  ['a row', '10\t\t12\n', [10, null, 12]],
  ['a column under its heading', 'Sales 2024\n10\n11', [10, 11]],
  ['a single figure', '12,5', [12.5]],
])('reads %s', (_, text, values) => {
  expect(readPastedValues(text, '.')).toEqual({ status: 'found', values });
});

test("takes the device's decimal mark only where the figures do not show one", () => {
  expect(readPastedValues('1.234', '.').values).toEqual([1.234]);
  expect(readPastedValues('1.234', ',').values).toEqual([1234]);
  expect(readPastedValues('1.234\n2.5', ',').values).toEqual([1.234, 2.5]);
});

test.each([
  ['a word', '10\nclosed\n12', 'notANumber', /^Value 2, “closed”/],
  ['a negative', '10\n(4)', 'negativeMonth', /^Value 2/],
  ['a huge figure', '1e16', 'valueTooLarge', /^Value 1/],
  ['two columns', 'Jan\t1\nFeb\t2', 'brokenRow', /Import/],
  ['over 1,200 months', '1\n'.repeat(1201), 'tooManyMonths', /1,200/],
  ['nothing', ' \n', 'empty', /no figures/],
])('refuses %s', (_, text, code, words) => {
  expect(readPastedValues(text, '.')).toEqual(refusedFor(code, words));
});
