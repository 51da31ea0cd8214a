import { addMonths, LIMITS, toPlainText, runToEnd } from '@monthcast/domain';
import fc from 'fast-check';
import { readFile, seriesIn } from '../../../test/support/tables';
import { exportHeaderOf, writeExportRows } from './exportCsv';

const row = fields => ({
  series: 'Tea',
  unit: '',
  month: '2025-01',
  actual: null,
  corrected: null,
  generated: null,
  upliftPct: null,
  override: null,
  final: null,
  rangeLow: null,
  rangeHigh: null,
  events: [],
  ...fields,
});

const write = rows => {
  const parts = [exportHeaderOf(false)];
  runToEnd(writeExportRows(rows.map(row), text => parts.push(text)));
  return parts.join('');
};

/** The history of each series, and a forecast month that must not come back. */
const exportOf = all =>
  write(
    all.flatMap(({ name, unit, start, values }) =>
      [
        ...values.map(actual => ({ actual, corrected: 1.5 })),
        { generated: 7.125, final: 7.125, events: ['Fair, "big"'] },
      ].map((fields, at) => ({
        series: name,
        unit,
        month: addMonths(start, at),
        ...fields,
      })),
    ),
  );

test('writes every column, after the mark by which Excel knows UTF-8', () => {
  expect(
    write([
      { series: 'Café, "fin"', unit: '€', actual: 0, corrected: 12.345678 },
      {
        month: '2025-02',
        generated: 100 / 3,
        upliftPct: -20,
        override: 1.23456,
        final: 1.23456,
        rangeLow: 0.00001234567,
        rangeHigh: 40,
        events: ['Sale', 'Fair'],
      },
    ]).split('\r\n'),
  ).toEqual([
    '\ufeffSeries,Unit,Month,Actual,Corrected,Generated,Uplift %,Override,Final,Range low,Range high,Events',
    '"Café, ""fin""",€,2025-01,0,12.3457,,,,,,,',
    'Tea,,2025-02,,,33.3333,-20,1.23456,1.23456,0.00001235,40,Sale; Fair',
    '',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'keeps %s from running as a formula',
  text => {
    const cells = write([{ series: text, unit: text, events: [text] }]).split(
      /,|\r\n/,
    );
    expect(cells.filter(cell => cell.includes(text))).toEqual(
      Array(3).fill(`"'${text}"`),
    );
  },
);

test('keeps a formula from running where a semicolon starts a cell', () => {
  expect(write([{ series: 'Tea;=1+1;' }])).toContain("Tea;'=1+1;");
});

const plainText = (maxLength, ...awkward) =>
  fc
    .oneof(
      fc.constantFrom(...awkward),
      fc.string({ maxLength }),
      fc.string({ unit: 'binary', maxLength }),
      fc.string({
        unit: fc.constantFrom(...'\'"=-,;| 1\u2028'),
        maxLength,
        size: 'max',
      }),
    )
    .map(text => toPlainText(text.slice(0, maxLength)));

const value = fc.oneof(
  fc.constantFrom(0, 1.234, 0.001, 1e-7, 1e15, 2024, 202401),
  fc.double({ min: 0, max: LIMITS.value, noNaN: true }),
);

const anySeries = fc.record(
  {
    name: plainText(
      LIMITS.nameLength,
      'Total',
      'total',
      'Net Income',
      "'=1+1",
      "'Tis",
      '007',
      '1.234',
      'Jan 2024',
      'Series',
      'e\u0301',
      'é',
      'a  b',
      'a, "b"',
    ).filter(Boolean),
    unit: plainText(LIMITS.unitLength, '', '%', 'usd', '-', '2024-01'),
    start: fc
      .integer({ min: 0, max: 3000 })
      .map(at => addMonths('1900-01', at)),
    values: fc
      .tuple(fc.array(value, { minLength: 1 }), fc.constantFrom(0, 0, 2, 11))
      .map(([values, gap]) =>
        values.flatMap((one, at) => [...Array(at && gap).fill(null), one]),
      ),
  },
  { noNullPrototype: true },
);

test('gives back the same names, units and actuals when imported', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(anySeries, { minLength: 1, selector: ({ name }) => name }),
      async all => {
        const reading = await readFile(
          'Export.csv',
          Buffer.from(exportOf(all)),
        );
        expect(reading.series).toMatchObject(
          all.map(series => ({ ...series, kind: 'main' })),
        );
      },
    ),
    { seed: 5, numRuns: 300 },
  ));

test('keeps two series of one name apart when imported', () => {
  const tea = { name: 'Tea', unit: '', start: '2025-01', values: [1, 2] };
  expect(seriesIn(exportOf([tea, { ...tea, values: [3] }]))).toEqual([
    'Tea: 2025-01 1,2',
    'Tea (2): 2025-01 3',
  ]);
});

test('is read back after a German spreadsheet has saved it', () => {
  expect(
    seriesIn(
      'Series;Unit;Month;Actual;Final\nTotal;kg;Dez 24;1,234;\nTotal;kg;Jan 25;2,5;\nTotal;kg;Feb 25;;3',
    ),
  ).toEqual(['Total [kg]: 2024-12 1.234,2.5']);
});

test('is not mistaken for a sheet that only starts the same way', () => {
  expect(
    seriesIn('Series,Unit,Month,Actual,Budget\nTea,kg,2025-01,1,2'),
  ).toEqual(['Actual [kg]: 2025-01 1', 'Budget [kg]: 2025-01 2']);
});
