import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';
import {
  outline,
  readFile,
  refusedFor,
  SAMPLES,
} from '../../../../test/support/tables';

const MONTHS =
  'jan feb mar|mrz apr may|mai jun jul aug sep oct|okt nov dec|dez'.split(' ');

const dateCell = (year, month, day = 1, z = 'mmm\\-yy') => ({
  t: 'n',
  v: Date.UTC(year, month - 1, day) / 86_400_000 + 25_569,
  z,
});

/** The cell that a spreadsheet makes of typed text. */
const typed = (padded, isGerman) => {
  const text = padded.trim();
  const iso = /^(\d{4})-(\d\d)(?:-(\d\d))?$/.exec(text);
  const american = /^(\d\d)\/(\d\d)\/(\d{4})$/.exec(text);
  const [, name, year] =
    /^([a-z]{3})[a-z]*[ -](?:20)?(\d\d)$/i.exec(text) ?? [];
  if (iso || american) {
    return iso
      ? dateCell(iso[1], iso[2], iso[3], 'yyyy-mm-dd')
      : dateCell(american[3], american[1], american[2], 'm/d/yy');
  }
  if (name) {
    return dateCell(
      `20${year}`,
      1 + MONTHS.findIndex(names => names.includes(name.toLowerCase())),
    );
  }
  const digits = (isGerman ? text.replace(/\./g, '').replace(',', '.') : text)
    .replace(/[$€, ]/g, '')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^-$/, '0');
  return /^-?\d+(\.\d+)?$/.test(digits)
    ? {
        t: 'n',
        v: Number(digits),
        z: /^0\d/.test(digits) ? '000000' : 'General',
      }
    : text || null;
};

const workbook = (sheets, { bookType = 'xlsx', ...settings } = {}) => {
  const book = { ...utils.book_new(), Workbook: settings };
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return new Uint8Array(write(book, { type: 'array', bookType }));
};

const readBook = (sheets, settings) =>
  readFile('Book.xlsx', workbook(sheets, settings));

const salesOf = (year, ...values) => [
  ['Month', 'Sales'],
  ...values.map((value, at) => [dateCell(year, 11 + at), value]),
];

test.each(SAMPLES)(
  'reads $file as a workbook with real dates',
  async ({ file, bytes, rows, delimiter }) => {
    const gistOf = async content => {
      const reading = await readFile(file, content, {
        dateOrder: 'monthFirst',
      });
      return (
        reading.series?.map(({ name, kind, start, values }) => ({
          name,
          kind,
          start,
          values,
        })) ?? reading.code
      );
    };
    const cells = rows.map(row =>
      row.map(text => typed(text, delimiter === ';')),
    );
    expect(await gistOf(workbook({ Sheet1: cells }))).toEqual(
      await gistOf(bytes),
    );
  },
);

test('keeps the first and last second of a month in that month', async () => {
  const midnight = dateCell(2025, 2, 1, 'yyyy-mm-dd hh:mm');
  const reading = await readBook({
    Sheet1: [
      ['Date', 'Time', 'Sales'],
      [
        { ...midnight, v: midnight.v - 1 / 86_400 },
        { t: 'n', v: 0.99, z: 'h:mm' },
        1,
      ],
      [midnight, { t: 'n', v: 0, z: 'h:mm' }, 2],
    ],
  });
  expect(outline(reading)).toEqual(['Sales: 2025-01 1,2']);
});

test('undoes a spreadsheet that took Nov-24 for the 24th of November', async () => {
  const sheetOf = (...dates) => ({
    Sheet1: [
      ['Month', 'Sales'],
      ...dates.map(([month, day]) => [
        dateCell(2026, month, day, 'd-mmm'),
        month,
      ]),
    ],
  });
  expect(outline(await readBook(sheetOf([11, 24], [12, 24], [1, 25])))).toEqual(
    ['Sales: 2024-11 11,12,1'],
  );
  expect(outline(await readBook(sheetOf([1, 24], [2, 25], [3, 24])))).toEqual([
    'Sales: 2026-01 1,2,3',
  ]);
});

test('counts days from 1904 where the workbook does', async () => {
  const rows = salesOf(2024, 1, 2);
  rows.slice(1).forEach(([date]) => (date.v -= 1462));
  const reading = await readBook(
    { Sheet1: rows },
    { WBProps: { date1904: true } },
  );
  expect(outline(reading)).toEqual(['Sales: 2024-11 1,2']);
});

test('takes a number as stored, and its unit from its format', async () => {
  const reading = await readBook({
    Sheet1: [
      ['Month', 'Sales', 'Share', 'Weight'],
      [
        dateCell(2025, 1),
        { t: 'n', v: 1234.567, z: '#,##0\\ [$€-407]' },
        { t: 'n', v: 0.07, z: '0%' },
        1.234,
      ],
    ],
  });
  expect(outline(reading)).toEqual([
    'Sales [€]: 2025-01 1234.567',
    'Share [%]: 2025-01 7',
    'Weight: 2025-01 1.234',
  ]);
});

test('does not take an error cell for its code number', async () => {
  const reading = await readBook({
    Sheet1: salesOf(2024, 1, { t: 'e', v: 7 }, 3),
  });
  expect(reading).toEqual(refusedFor('notANumber', /^Row 3/));
});

test('joins a sheet for each year', async () => {
  const reading = await readBook({
    'Sales 2024': [
      ['Item', 'Oct', 'Nov', 'Dec'],
      ['Tea', 1, 2, 3],
    ],
    'Sales 2025': [
      ['Item', 'Jan', 'Feb', 'Mar'],
      ['Tea', 4, 5, 6],
    ],
  });
  expect(outline(reading)).toEqual(['Tea: 2024-10 1,2,3,4,5,6']);
});

test('names series after their sheets, skips hidden ones and notes the rest', async () => {
  const reading = await readBook(
    {
      About: [['Read me first']],
      North: salesOf(2024, 1, 2),
      South: salesOf(2025, 3, 4),
      Old: salesOf(2020, 9, 9),
    },
    { Sheets: [{}, {}, {}, { Hidden: 1 }] },
  );
  expect(outline(reading)).toEqual([
    'North - Sales: 2024-11 1,2',
    'South - Sales: 2025-11 3,4',
  ]);
  expect(reading.notes).toEqual([expect.stringContaining('“About”')]);
});

test.each(['xls', 'ods'])('reads an .%s workbook too', async bookType => {
  const reading = await readBook({ Sheet1: salesOf(2024, 1, 2) }, { bookType });
  expect(outline(reading)).toEqual(['Sales: 2024-11 1,2']);
});

test('refuses a workbook that was cut short', async () => {
  const bytes = workbook({ Sheet1: salesOf(2024, 1, 2) });
  expect(await readFile('Book.xlsx', bytes.slice(0, 900))).toEqual(
    refusedFor('unreadableFile', /damaged/),
  );
});

test('refuses an archive that would unpack to over 60 MB', async () => {
  const sheet = new Uint8Array(60 * 1024 * 1024 + 1);
  const bytes = zipSync({ 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
  expect(await readFile('Book.xlsx', bytes)).toEqual(
    refusedFor('fileTooLarge', /60 MB/),
  );
});
