import Papa from 'papaparse';
import { readFileBytes, reportOf } from '../../../dev/tools/tableReport';
import {
  changed,
  MISREAD_SAMPLES,
  outcomeOf,
  readFile,
  SAMPLES,
  splitBy,
} from '../../../test/support/tables';

const CAUSES = [
  ['quarterly data', /quarterly data/],
  ['negative monthly total', /2025-04.* negative.*\(2,350\.00\).*row 10/],
  ['row 5', /^Row 5: “2024-02-30”.*no such date/],
  ['day-first', /day-first or month-first/],
  ['whether 1.250', /“1\.250”.*decimal mark/],
];
const naming = cause =>
  expect.stringMatching(CAUSES.find(([start]) => cause.startsWith(start))[1]);

const matching = ({ name, start, values }) =>
  expect.objectContaining({
    name: expect.stringContaining(name),
    ...(values && { start, values }),
  });

const EVERY_SAMPLE = [...SAMPLES, ...MISREAD_SAMPLES];

test.each(EVERY_SAMPLE.filter(({ expected }) => !expected.series))(
  'names what stops $file',
  async ({ file, bytes, expected: { ask, refuse } }) => {
    expect(reportOf(await readFileBytes(file, bytes))).toEqual(
      ask ? { ask: naming(ask) } : { refuse: naming(refuse) },
    );
  },
);

test.each(EVERY_SAMPLE.filter(({ expected }) => expected.series))(
  'offers every series of $file, and ticks none that is wrong',
  async ({ file, bytes, expected }) => {
    let reading = await readFileBytes(file, bytes);
    if (expected.orAsk && outcomeOf(reading).status === 'ask') {
      reading = changed(reading, outcomeOf(reading).remedies[0].changes);
    }
    const { series, setAside = [] } = reportOf(reading);
    expect(series.length).toBeGreaterThan(0);
    series.forEach(ticked =>
      expect(expected.series.map(matching)).toContainEqual(ticked),
    );
    expect([...series, ...setAside]).toEqual(
      expect.arrayContaining(expected.series.map(matching)),
    );
    expect(setAside).toEqual(
      expect.arrayContaining((expected.setAside ?? []).map(matching)),
    );
  },
);

test('splits an order among its products by price × quantity', async () => {
  const { file, bytes, expected } = MISREAD_SAMPLES.find(
    sample => sample.expected.revenueByProduct,
  );
  const reading = changed(
    await readFileBytes(file, bytes),
    splitBy('Lineitem name'),
  );
  expect(
    Object.fromEntries(
      reportOf(reading).series.map(({ name, values }) => [name, values]),
    ),
  ).toEqual(expected.revenueByProduct);
});

const save = (rows, config) => Buffer.from(Papa.unparse(rows, config));
const withCells = change => (rows, delimiter) =>
  save(
    rows.map(row => row.map(change)),
    { delimiter },
  );
const withRows = change => (rows, delimiter) =>
  save(change(rows), { delimiter });
const withDates = spell =>
  withCells(cell =>
    cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, (_, ...parts) => spell(...parts)),
  );
const GERMAN_MONTHS =
  'Jan Feb März Apr Mai Juni Juli Aug Sept Okt Nov Dez'.split(' ');

const SAVINGS = {
  'with semicolons': rows => save(rows, { delimiter: ';' }),
  'with tabs': rows => save(rows, { delimiter: '\t' }),
  'with pipes': rows => save(rows, { delimiter: '|' }),
  'with a space after each comma': rows =>
    save(rows, { delimiter: ', ', quotes: true }),
  'with old Mac line ends': (rows, delimiter) =>
    save(rows, { delimiter, newline: '\r' }),
  'as big-endian UTF-16': (rows, delimiter) =>
    Buffer.from(`\ufeff${save(rows, { delimiter })}`, 'utf16le').swap16(),
  'in capitals': withCells(cell => cell.toUpperCase()),
  'in small letters': withCells(cell => cell.toLowerCase()),
  'with day-first dates': withDates(
    (year, month, day) => `${day}/${month}/${year}`,
  ),
  'with German dates': withDates(
    (year, month, day) => `${day}. ${GERMAN_MONTHS[month - 1]} ${year}`,
  ),
  'with timestamps': withDates(
    (year, month, day) => `${year}-${month}-${day}T23:59:00-11:00`,
  ),
  'with dates as plain digits': withDates(
    (year, month, day) => year + month + day,
  ),
  'with empty rows': withRows(rows =>
    rows.flatMap(row => [row, [''], ['', '']]),
  ),
  'under a title': withRows(rows => [
    ['Sales, by month'],
    ['Exported', '2026-01-12'],
    [''],
    ...rows,
  ]),
  'after an empty column': withRows(rows => rows.map(row => ['', ...row])),
};

// The answers to what a new spelling may leave open. They are true of every
// file that asks, and must change nothing in one that does not.
const ANSWERS = { dateOrder: 'dayFirst', decimalMark: '.' };

const gistOf = async (file, bytes) => {
  const reading = await readFile(file, bytes, ANSWERS);
  return (
    reading.series?.map(({ kind, start, values }) => ({
      kind,
      start,
      values,
    })) ?? reading.code
  );
};

describe.each(Object.entries(SAVINGS))('saved %s', (_, saveAgain) => {
  test.each(SAMPLES)(
    '$file reads the same',
    async ({ file, bytes, rows, delimiter }) => {
      expect(await gistOf(file, saveAgain(rows, delimiter))).toEqual(
        await gistOf(file, bytes),
      );
    },
  );
});
