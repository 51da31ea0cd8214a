import { runToEnd } from '@monthcast/domain';
import { problemOf } from '../halt';
import { splitText } from './delimited';

/** The cells of each row, or the refusal. */
const split = text => {
  try {
    return runToEnd(splitText(text)).rows.map(({ cells }) => cells);
  } catch (error) {
    return problemOf(error).message;
  }
};

const START = 'Month,Sales\n2024-01,5\n';

test.each(['a', '1,', '1\t', '"a",', ' "a", ', '"', '1 ', ' ', 'Jan 2024 '])(
  'refuses 4 MB of %j on one line',
  piece => {
    const line = piece.repeat(4_000_000 / piece.length);
    expect(split(line)).toMatch(/^Row 1 is too long.*line of its own/);
    expect(split(`${START}${line}\n${START}`)).toMatch(/^Row 3 is too long/);
  },
);

test('takes a row of 5,000 columns, and refuses a wider one', () => {
  expect(split(`${START}${'1,'.repeat(4999)}1`)[2]).toHaveLength(5000);
  expect(split(`${START}${'1,'.repeat(5000)}1`)).toMatch(
    'Row 3 is 5,001 columns wide, and the limit is 5,000. Delete',
  );
});

test('drops the empty cells that pad a row past the limit', () => {
  expect(split(START.replace(/\n/g, `${','.repeat(16_382)}\n`))).toEqual([
    ['Month', 'Sales'],
    ['2024-01', '5'],
  ]);
});

test('refuses a quotation mark that stays open for megabytes', () => {
  const rows = '2024-03,7\n'.repeat(400_000);
  expect(split(`${START}2024-02,"6\n${rows}2024-04,8"`)).toMatch(
    /^Row 3: a cell opens with a quotation mark/,
  );
});

test('takes long quoted cells of many lines', () => {
  const note = 'A line\n'.repeat(30_000).trim();
  const rows = split(START + `2024-02,"${note}"\n`.repeat(4));
  expect(rows.slice(2)).toEqual(Array(4).fill(['2024-02', note]));
});

test('refuses too many cells or rows', () => {
  expect(split(START + `1${','.repeat(4000)}\n`.repeat(2500))).toMatch(
    'limit of 10,000,000 cells',
  );
  expect(split(START + '1\n'.repeat(1_100_000))).toMatch(
    'limit of 1,100,000 rows',
  );
});
