import {
  addMonths,
  monthsFrom,
  seriesSchema,
  valueSchema,
  isMonth,
} from '@monthcast/domain';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readFileBytes } from '../../../dev/tools/tableReport';
import {
  changed,
  outcomeOf,
  read,
  readFile,
  refusedFor,
  SAMPLES,
} from '../../../test/support/tables';
import {
  GRAINS,
  METHODS,
  openText,
  readTable,
  ROLES,
  withColumn,
  withRole,
} from '.';

const lines = (count, line) =>
  Array.from({ length: count }, (_, at) => line(at)).join('\n');

describe('limits', () => {
  const items = count =>
    `Item,Jan 24,Feb 24,Mar 24\n${lines(count, at => `A${at},1,2,3`)}\nTotal,1,1,1`;
  const months = count => lines(count, at => `${addMonths('1920-01', at)},5`);

  test('takes 10,000 series and no more', () => {
    expect(read(items(10_000)).status).toBe('read');
    expect(read(items(10_001))).toEqual(
      refusedFor('tooManySeries', /10,001.*10,000/),
    );
  });

  test('takes 1,200 months and no more', () => {
    expect(read(months(1200)).series[0].values).toHaveLength(1200);
    expect(read(months(1201))).toEqual(
      refusedFor('tooManyMonths', /January 1920 to January 2020/),
    );
  });

  test('refuses a file over 20 MB', async () => {
    expect(
      await readFile('Big.csv', new Uint8Array(20 * 1024 * 1024 + 1)),
    ).toEqual(refusedFor('fileTooLarge', /20 MB/));
  });
});

test.each([
  ['an empty file', ' \n,,\n', 'empty', /empty/],
  ['a PDF', '%PDF-1.7\n1 0 obj', 'unreadableFile', /CSV/],
])('refuses %s', (_, text, code, words) => {
  expect(read(text)).toEqual(refusedFor(code, words));
});

test('shortens long names without losing the measure or making two alike', () => {
  const long = '🍵'.repeat(40);
  const { series } = read(
    `,Jan 24,,Feb 24,\n,Qty,Net,Qty,Net\n${long}A,1,2,3,4\n${long}B,1,2,3,4`,
  );
  expect(series.map(({ name }) => name)).toEqual([
    `${'🍵'.repeat(26)}… - Qty`,
    `${'🍵'.repeat(26)}… - Net`,
    `${'🍵'.repeat(24)}… - Qty (2)`,
    `${'🍵'.repeat(24)}… - Net (2)`,
  ]);
});

test('reads a long file in many steps, with progress that only rises', () => {
  const sales = lines(
    9000,
    at => `2024-01-${1 + (at % 28)},"Mug, ""tall""\nblue",1`,
  );
  const steps = readTable(openText(`Date,Note,Sold\n${sales}`));
  const progress = [];
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    progress.push(step.value);
  }
  expect(step.value.series[0].values).toEqual([9000]);
  expect(new Set(progress).size).toBeGreaterThan(20);
  expect([0, ...progress, 1]).toEqual(
    [0, ...progress, 1].sort((a, b) => a - b),
  );
});

describe('whatever the input', () => {
  const isStorable = ({ name, unit, start, values }) =>
    seriesSchema.pick({ name: true, unit: true }).safeParse({ name, unit })
      .success &&
    isMonth(start) &&
    isMonth(addMonths(start, values.length - 1)) &&
    values[0] !== null &&
    values.every(value => valueSchema.nullable().safeParse(value).success);

  const isSound = ({ series, message }) =>
    series
      ? series.every(isStorable) &&
        new Set(series.map(({ name }) => name)).size === series.length
      : !/undefined|NaN/.test(message);

  const cell = fc.constantFrom(
    ...'||Month|Date|Year|Day|SKU|Total|Total A|Qty|Price|Currency|Status|Jan|Feb|Dec|Jan 24|Feb 24|Mar 24|2024|2025|1900|2199|FY24|2023/24|Q1|2024-01-31|2024-01-02|01/02/2024|13/02/24|202401|45292|1|2|12|0|-3|1.234|1,5|$-|5%|1e99|n/a|"|A|\u0000'.split(
      '|',
    ),
  );
  /** Any change that a user can make to a mapping. */
  const change = fc.oneof(
    fc
      .tuple(fc.nat(), fc.constantFrom(...ROLES), fc.constantFrom(...METHODS))
      .map(([at, role, method]) => ({ mapping, outline }) => {
        const column = outline.columns[at % outline.columns.length];
        return column.roles.includes(role)
          ? withColumn(withRole(mapping, column.id, role), column.id, {
              method,
            })
          : {};
      }),
    fc.nat().map(
      at =>
        ({ problem }) =>
          problem?.remedies?.[at % 2]?.changes ?? {},
    ),
    fc
      .record(
        {
          headerRow: fc.nat(4),
          across: fc.boolean(),
          grain: fc.constantFrom(...GRAINS),
          year: fc.constant(2024),
        },
        { requiredKeys: [] },
      )
      .map(changes => () => changes),
  );
  const grid = fc
    .integer({ min: 1, max: 6 })
    .chain(width =>
      fc.array(fc.array(cell, { minLength: width - 1, maxLength: width })),
    );
  const damagedSample = fc
    .tuple(
      fc.constantFrom(...SAMPLES),
      fc.array(fc.tuple(fc.nat(), fc.nat(), cell), { maxLength: 6 }),
    )
    .map(([{ rows }, edits]) => {
      const copy = rows.map(row => [...row]);
      edits.forEach(([down, across, text]) => {
        const row = copy[down % copy.length];
        row[across % row.length] = text;
      });
      return copy;
    });
  const saved = table =>
    fc
      .tuple(table, fc.constantFrom(',', ';', '\t'))
      .map(([rows, delimiter]) =>
        Buffer.from(Papa.unparse(rows, { delimiter })),
      );
  const bytes = fc
    .tuple(
      fc.constantFrom(
        [],
        [0xff, 0xfe],
        [0x50, 0x4b, 3, 4],
        [0xd0, 0xcf, 0x11, 0xe0],
      ),
      fc.uint8Array({ maxLength: 200, size: 'max' }),
    )
    .map(([signature, rest]) => Uint8Array.from([...signature, ...rest]));

  test.each([
    ['any bytes', bytes, 200],
    ['a jumble of cells', saved(grid), 1500],
    ['a damaged sample', saved(damagedSample), 300],
  ])('%s ends in storable series or a message', (_, files, numRuns) =>
    fc.assert(
      fc.asyncProperty(
        files,
        fc.array(change, { maxLength: 3 }),
        async (file, changes) => {
          let reading = await readFileBytes('Table.csv', file);
          expect(isSound(outcomeOf(reading))).toBe(true);
          for (const changeOf of reading.tables ? changes : []) {
            reading = changed(
              reading,
              changeOf(reading.tables[reading.mainAt]),
            );
            expect(isSound(outcomeOf(reading))).toBe(true);
          }
        },
      ),
      { seed: 5, numRuns },
    ),
  );
});

describe('the same series, written any way', () => {
  const LOCALES = [
    'en-US',
    'en-GB',
    'de',
    'de-CH',
    'fr',
    'es',
    'it',
    'nl',
    'pt',
    'pl',
    'sv',
    'da',
    'nb',
    'fi',
    'cs',
  ];
  const DATE_STYLES = [
    { month: 'long', year: 'numeric' },
    { month: 'short', year: 'numeric' },
    { month: '2-digit', year: 'numeric' },
    { dateStyle: 'short' },
    { dateStyle: 'medium' },
    { dateStyle: 'long' },
  ];
  const NAMES = ['Tea', 'Jam, plum', 'Crème'];
  const SHAPES = [
    (dates, figures) => [
      ['Month', ...NAMES],
      ...dates.map((date, at) => [date, ...figures.map(line => line[at])]),
    ],
    (dates, figures) => [
      ['Item', ...dates],
      ...figures.map((line, at) => [NAMES[at], ...line]),
    ],
    (dates, figures) => [
      ['Item', 'Month', 'Sold'],
      ...figures.flatMap((line, item) =>
        line.map((figure, at) => [NAMES[item], dates[at], figure]),
      ),
    ],
  ];

  /** The reading for each way of answering whatever is asked. */
  const readingsOf = (text, ...given) => {
    const outcome = read(text, ...given);
    return outcome.status === 'ask'
      ? outcome.remedies.flatMap(({ changes }) =>
          readingsOf(text, ...given, changes),
        )
      : [outcome];
  };

  const writing = fc.record({
    locale: fc.constantFrom(...LOCALES),
    dateStyle: fc.constantFrom(...DATE_STYLES),
    shape: fc.constantFrom(...SHAPES),
    delimiter: fc.constantFrom(',', ';', '\t'),
    isMoney: fc.boolean(),
    start: fc.nat(200).map(at => addMonths('2010-01', at)),
    wholes: fc
      .integer({ min: 3, max: 30 })
      .chain(length =>
        fc.array(
          fc.array(fc.nat(900_000), { minLength: length, maxLength: length }),
          { minLength: 3, maxLength: 3 },
        ),
      ),
  });

  test('is read back, at once or after its questions', () =>
    fc.assert(
      fc.property(
        writing,
        ({ locale, dateStyle, shape, delimiter, isMoney, start, wholes }) => {
          const all = wholes.map(line =>
            line.map(whole => (isMoney ? whole / 100 : whole)),
          );
          const dates = new Intl.DateTimeFormat(locale, {
            ...dateStyle,
            timeZone: 'UTC',
          });
          const numbers = new Intl.NumberFormat(
            locale,
            isMoney ? { style: 'currency', currency: 'EUR' } : {},
          );
          const rows = shape(
            monthsFrom(start, all[0].length).map(month =>
              dates.format(new Date(month)),
            ),
            all.map(line => line.map(value => numbers.format(value))),
          );
          expect(
            readingsOf(Papa.unparse(rows, { delimiter })).map(
              reading => reading.series ?? reading,
            ),
          ).toContainEqual(
            all.map((values, at) =>
              expect.objectContaining({
                name: NAMES[at],
                kind: 'main',
                start,
                values,
              }),
            ),
          );
        },
      ),
      { seed: 5, numRuns: 400 },
    ));
});
