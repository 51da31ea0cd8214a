import {
  changed,
  outcomeOf,
  outline,
  read,
  readingOf,
  seriesIn,
  splitBy,
} from '../../../test/support/tables';
import { knownLayoutOf, withColumn, withRole } from '.';

const remedied = (table, label) =>
  seriesIn(
    table,
    read(table).remedies.find(remedy => remedy.label === label).changes,
  );

describe('a table that cannot be guessed', () => {
  test('is read once its column of dates is named', () => {
    const table = 'Kapan,Jumlah\n45300,4\n45320,5\n45340,6';
    expect(read(table).code).toBe('noDates');
    expect(
      seriesIn(table, mapping => withRole(mapping, 'kapan', 'date')),
    ).toEqual(['Jumlah: 2024-01 9,6']);
  });

  test.each([
    ['Item,Jan,Feb,Mar\nTea,1,2,3', 'Tea: 2023-01 1,2,3'],
    ['When,Tea\nJan 5,1\nJan 19,2\nFeb 2,3', 'Tea: 2023-01 3,3'],
  ])('is read once it has a year', (table, series) => {
    expect(seriesIn(table, { year: 2023 })).toEqual([series]);
  });

  test.each([
    ['Take the date above', '2025-01-02,1\n,2\n2025-02-27,4', '2025-01 3,4'],
    [
      'Leave out what has no date',
      '2025-01-02,1\nsoon,2\n2025-02-27,4',
      '2025-01 1,4',
    ],
    ['Add them up', 'Jan 24,1\nFeb 24,2\nFeb 24,3', '2024-01 1,5'],
    ['Leave out such rows', 'Jan 24,950\nFeb 24,1,200', '2024-01 950'],
    [
      'Count positive amounts only',
      '2025-01-02,1\n2025-01-09,1\n2025-01-15,1\n2025-01-30,-9\n2025-02-27,50',
      '2025-01 3,50',
    ],
  ])('offers “%s”', (label, rows, values) => {
    expect(remedied(`Date,Tea\n${rows}`, label)).toEqual([`Tea: ${values}`]);
  });
});

test('adds up a sheet’s rows by another column, without its total, and goes back', () => {
  const sheet = `
    Item,Family,Jan 24,Feb 24,Mar 24
    Tea,Drinks,1,,3
    Cola,Drinks,4,5,6
    Bun,Food,7,8,9
    Total,,12,13,18`;
  expect(read(sheet).series[0].group).toBe('Drinks');
  expect(seriesIn(sheet, splitBy('Family'))).toEqual([
    'Drinks: 2024-01 5,5,9',
    'Food: 2024-01 7,8,9',
  ]);
  expect(seriesIn(sheet, splitBy('Family'), splitBy('Item'))).toEqual(
    seriesIn(sheet),
  );
});

test('accounts for every row', () => {
  const { leftOut } = read(`
    Takings
    Date,Status,Amount
    2025-01-02,Paid,1
    2025-01-09,Paid,2
    ,,3
    2025-02-03,Failed,4
    2025-02-27,Paid,
    Checked by,Ann,9`);
  expect(
    leftOut.map(({ reason, examples }) => [reason, examples[0].row]),
  ).toEqual([
    ['heading', 1],
    ['total', 5],
    ['status', 6],
    ['noFigure', 7],
    ['undated', 8],
  ]);
});

describe('the next file of a layout', () => {
  /** Reads `next` after `first` was imported with these changes. */
  const readAfter = (first, changes, next) => {
    const [{ table, mapping }] = changes.reduce(
      changed,
      readingOf(first),
    ).tables;
    const known = JSON.parse(JSON.stringify(knownLayoutOf(table, mapping)));
    return outcomeOf(readingOf(next, [known]));
  };

  test('keeps the order of day and month, unless its dates prove another', () => {
    const after = next =>
      outline(readAfter('Date,Tea\n13/01/2025,1', [], `Date,Tea\n${next}`));
    expect(after('03/02/2025,2\n04/02/2025,3')).toEqual(['Tea: 2025-02 5']);
    expect(after('03/02/2025,2\n03/22/2025,3')).toEqual(['Tea: 2025-03 5']);
  });

  test('keeps the row of headings that the user chose', () => {
    const table = month => `When,Tea,Jam\nMonth,T-1,J-1\n${month} 24,1,2`;
    expect(seriesIn(table('Jan'))).toEqual([
      'T-1: 2024-01 1',
      'J-1: 2024-01 2',
    ]);
    expect(
      outline(readAfter(table('Jan'), [{ headerRow: 1 }], table('Feb'))),
    ).toEqual(['Tea: 2024-02 1', 'Jam: 2024-02 2']);
  });

  test('keeps a status that the user counted, and leaves out one that is new', () => {
    const counted = mapping =>
      withColumn(mapping, 'status', { treatments: [['refunded', 'count']] });
    expect(
      outline(
        readAfter(
          'Date,Status,Amount\n2025-01-02,Paid,1\n2025-01-30,Refunded,2',
          [counted],
          'Date,Status,Amount\n2025-02-02,Paid,1\n2025-02-12,Failed,4\n2025-02-27,Refunded,2',
        ),
      ),
    ).toEqual(['Amount: 2025-02 3']);
  });

  test('takes a column that was empty or is new, and not one that was left out', () => {
    expect(
      outline(
        readAfter(
          'Month,Shop,Stall,Web\nJan 24,1,2,n/a',
          [mapping => withRole(mapping, 'stall', 'ignored')],
          'Month,Shop,Stall,Web,App\nFeb 24,3,4,5,6',
        ),
      ),
    ).toEqual(['Shop: 2024-02 3', 'Web: 2024-02 5', 'App: 2024-02 6']);
  });

  test('asks again for a year, and about a faulty row', () => {
    const yearless = 'Item,Jan,Feb,Mar\nTea,1,2,3';
    expect(readAfter(yearless, [{ year: 2023 }], yearless).code).toBe('noYear');
    const faulty = 'Date,Tea\n2025-01-02,1\nsoon,2\n2025-02-27,4';
    expect(readAfter(faulty, [{ skips: ['undated'] }], faulty).code).toBe(
      'badDate',
    );
  });

  test('is not a table that only shares its column of dates', () => {
    expect(
      readAfter('Month,Sales\nJan 24,1', [], 'Month,Costs\nJan 24,1').known,
    ).toBeNull();
  });
});
