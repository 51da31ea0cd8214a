import { read } from '../../../../test/support/tables';

const table = (...cells) =>
  cells.map((cell, at) => `2024-0${at + 1}\t${cell}`).join('\n');

const valuesOf = (text, ...changes) => read(text, ...changes).series[0].values;

test('asks about a mark that could set off thousands or decimals', () => {
  const doubtful = table('1.234', '2.345');
  const { message, remedies } = read(doubtful);
  expect(message).toMatch(/^Row 1: “1.234”.*decimal mark/);
  expect(remedies.map(({ changes }) => valuesOf(doubtful, changes))).toEqual([
    [1234, 2345],
    [1.234, 2.345],
  ]);
});

test('still asks when a whole number stands beside it', () => {
  expect(read(table('1,204', '812')).status).toBe('ask');
});

test.each([
  ['a shorter fraction', ['1.234', '2.5'], [1.234, 2.5]],
  ['the other mark', ['1.234', '2,5'], [1234, 2.5]],
  ['two groups', ['1,234', '1,000,000'], [1234, 1_000_000]],
  ['another column', ['1.234\t9,50', '2.345\t9,50'], [1234, 2345]],
  ['a trailing zero beside a whole number', ['1.200', '812'], [1200, 812]],
  ['a dollar sign', ['$1,234', '$2,345'], [1234, 2345]],
])('lets %s settle the mark', (_, cells, values) => {
  expect(valuesOf(table(...cells))).toEqual(values);
});

test('asks when the other columns disagree', () => {
  expect(read(table('1.234\t9,5\t9.5', '2.345\t9,5\t9.5')).status).toBe('ask');
});

test('asks when one stray cell contradicts the rest of the table', () => {
  expect(read(table('804.0\t9,50', '1.046\t9,50', '1.272\t9,50')).status).toBe(
    'ask',
  );
});

test('takes three decimals as such only in a file that a program wrote', () => {
  expect(valuesOf('2024-01-01,1.091\n2024-02-01,1.079')).toEqual([
    1.091, 1.079,
  ]);
  expect(read('Jan 24,1.091\nFeb 24,1.079').status).toBe('ask');
});
