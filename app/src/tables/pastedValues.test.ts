import { refusedFor } from '../../../test/support/tables';
import { readPastedValues } from './pastedValues';

const read = (text, options = {}, corrections = {}) =>
  readPastedValues(
    { text, flattened: false, deviceMark: '.', year: 2024, ...options },
    corrections,
  );

/** The values as guessed, and with the first guess changed. */
const bothReadings = (text, options) => {
  const { values, guesses } = read(text, options);
  const [{ id, taken }] = guesses;
  return [values, read(text, options, { [id]: !taken }).values];
};

test.each([
  [
    'a column, with its gaps',
    '\r\n10\r\n\r\n0\r\n$ 1,200.50 \r\n',
    [null, 10, null, 0, 1200.5],
  ],
  ['gaps before one figure', '\n\n30', [null, null, 30]],
  ['a row', '10\t\t12\n', [10, null, 12]],
  ['a row set off by spaces', '10  20 30\n', [10, 20, 30]],
  ['a column with spaced thousands', '1 234 €\n820 910 €', [1234, 820910]],
  ['a single figure', '12,5', [12.5]],
  ['a single padded figure', ' $ 1,200.00 \n', [1200]],
])('reads %s without a guess', (_, text, values) => {
  expect(read(text)).toMatchObject({ status: 'found', values, guesses: [] });
});

test.each([
  ['closed\n0\n820\n2150', [null, 0, 820, 2150], [0, 820, 2150]],
  ['zu\n820\nzu\n900', [null, 820, null, 900], [820, null, 900]],
  ['Sales\n10\n11', [10, 11], [null, 10, 11]],
  ['Sales 2024\n10\n11', [10, 11], undefined],
  ['2026\n0\n0\n820', [0, 0, 820], [2026, 0, 0, 820]],
  ['2020\n2150', [2020, 2150], [2150]],
  ['2000\n3500', [2000, 3500], [3500]],
  ['2024\n2150', [2150], [2024, 2150]],
  ['10\nclosed\n12', [10, null, 12], [10, 0, 12]],
  ['820 910 760', [820, 910, 760], [820910760]],
  ['95 100 105', [95, 100, 105], [95100105]],
  ['1 234', [1234], [1, 234]],
  ['120 000,50 €', [120000.5], [120, 0.5]],
  ['1.234\n1.567', [1.234, 1.567], [1234, 1567]],
])('guesses at %j, and can be corrected', (text, guessed, corrected) => {
  expect(bothReadings(text)).toEqual([guessed, corrected]);
});

test.each([
  [' $1,200.00   $1,300.00 ', [1200, 1300], [null, 1200, null, null, 1300]],
  ['$ 1,200.00  $ 1,300.00 ', [1200, 1300], [1200, null, 1300]],
  ['  30', [null, null, 30], [30]],
  ['10 20  40 ', [10, 20, null, 40], [10, 20, 40]],
  ['1 234 € 1 300 €', [1234, 1300], [1, 234, 1, 300]],
])('guesses where the lines of %j ended', (text, guessed, corrected) => {
  expect(bothReadings(text, { flattened: true })).toEqual([guessed, corrected]);
});

test('asks about each line of a heading', () => {
  const { values, guesses } = read('Sales\n2026\nclosed\n0\n820');
  expect(values).toEqual([null, 0, 820]);
  expect(guesses).toMatchObject([
    { topic: 'heading', example: 'Sales', taken: true },
    { topic: 'heading', example: '2026', taken: true },
    { topic: 'heading', example: 'closed', taken: false },
    { topic: 'wordsAsZero', example: 'closed', taken: false },
  ]);
});

test("takes the device's decimal mark only where the figures do not show one", () => {
  const withComma = { deviceMark: ',' };
  expect(read('1.234').values).toEqual([1.234]);
  expect(read('1.234', withComma).values).toEqual([1234]);
  expect(read('1.234\n2.5', withComma).values).toEqual([1.234, 2.5]);
});

test.each([
  ['a mistyped figure', '10\n1o0\n12', 'notANumber', /^Value 2, “1o0”/],
  ['a negative', '10\n(4)', 'negativeMonth', /^Value 2/],
  ['a minus set off by a space', ' -$ 1,200 ', 'negativeMonth', /^Value 1/],
  ['a huge figure', '1e16', 'valueTooLarge', /^Value 1/],
  ['two columns', 'Jan\t1\nFeb\t2', 'brokenRow', /Import/],
  ['over 1,200 months', '1\n'.repeat(1201), 'tooManyMonths', /1,200/],
  ['words alone', 'Sales\nclosed', 'empty', /no figures/],
  ['nothing', ' \n', 'empty', /no figures/],
])('refuses %s', (_, text, code, words) => {
  expect(read(text)).toEqual(refusedFor(code, words));
  expect(read(text).guesses).toEqual([]);
});
