import {
  outline,
  read,
  refusedFor,
  seriesIn,
} from '../../../../../test/support/tables';

const ORDERS = `
  Order ID,Date Shipped,Sale Date,Item Name,Quantity,Price,Item Total,Zipcode
  501,03/16/25,03/14/25,Ring,1,20,20,10001
  502,03/01/25,02/27/25,Ring,2,20,40,94110
  503,02/05/25,02/03/25,Pin,3,5,15,60601`;

const choicesOf = ({ choices }) =>
  Object.fromEntries(choices.map(({ method, values }) => [method, values]));

test('sums sales by the date of sale, leaving codes out and prices aside', () => {
  const reading = read(ORDERS);
  expect(outline(reading)).toEqual([
    'Quantity: 2025-02 5,1',
    'Price (unitPrice): 2025-02 55,20',
    'Item Total: 2025-02 55,20',
  ]);
  expect(reading.notes).toEqual([
    expect.stringContaining('“Sale Date”'),
    expect.stringContaining('“Order ID”, “Zipcode”'),
  ]);
});

test('splits sales by item on request', () => {
  const [splitBy] = read(ORDERS).splits;
  expect(seriesIn(ORDERS, { splitBy })).toEqual(
    expect.arrayContaining([
      'Ring - Quantity: 2025-02 2,1',
      'Pin - Quantity: 2025-02 3,0',
    ]),
  );
});

test('keeps items apart when each has a row for every day', () => {
  expect(
    seriesIn(`
      unique_id,ds,y
      tea,2024-01-30,1
      tea,2024-01-31,2
      jam,2024-01-30,4
      jam,2024-01-31,8`),
  ).toEqual(['tea: 2024-01 3', 'jam: 2024-01 12']);
});

describe('a bank statement, newest first', () => {
  const statement = () =>
    read(`
      Konto:;DE123;
      Kontostand vom 28.02.2025:;1.200,00 EUR;

      Buchungstag;Wertstellung;Verwendungszweck;Betrag;Saldo
      28.02.2025;01.03.2025;Miete;-800,00;1.200,00
      28.02.2025;28.02.2025;Kunde;500,00;2.000,00
      15.01.2025;16.01.2025;Kunde;1.500,00;1.500,00`).series;

  test('offers money in and money out where the sum goes negative', () => {
    const [amount] = statement();
    expect(amount.reason.message).toMatch(/February 2025.*“-800,00” in row 5/);
    expect(amount.choices[0].leftOut).toEqual(['2025-02']);
    expect(choicesOf(amount)).toMatchObject({
      sum: [1500],
      positives: [1500, 500],
      negatives: [0, 800],
    });
  });

  test('suggests the closing balance, and leaves the last word to the user', () => {
    const [, balance] = statement();
    expect(balance).toMatchObject({
      kind: 'setAside',
      reason: { code: 'level' },
      values: [1500, 1200],
    });
    expect(choicesOf(balance)).toEqual({
      last: [1500, 1200],
      sum: [1500, 3200],
      average: [1500, 1600],
    });
  });
});

test('offers spending without its minus sign', () => {
  expect(
    seriesIn('Date,Amount\n2025-01-03,-4\n2025-01-20,-5\n2025-02-02,-6'),
  ).toEqual(['Amount (allNegative): 2025-01 9,6']);
});

test('suggests the average of a rate', () => {
  expect(
    seriesIn(
      'Date,Visits,Bounce rate,Share\n20240130,5,0.4,10%\n20240131,6,0.5,20%',
    ),
  ).toEqual([
    'Visits: 2024-01 11',
    'Bounce rate (rate): 2024-01 0.45',
    'Share [%] (rate): 2024-01 15',
  ]);
});

test('knows a total that only ever grows for a level', () => {
  const days = Array.from(
    { length: 20 },
    (_, at) => `2024-01-${at + 1},${100 + 3 * at}`,
  );
  expect(seriesIn(['Date,Total installs', ...days].join('\n'))).toEqual([
    'Total installs (level): 2024-01 157',
  ]);
});

test('never adds one currency to another', () => {
  expect([
    ...seriesIn(`
      Created (UTC),Amount,Currency,Converted Amount,Converted Currency
      2025-01-02 10:11:12,20.00,usd,20.00,usd
      2025-01-12 10:11:12,3000,jpy,21.00,usd`),
    ...seriesIn('Date,Paid\n2025-01-02,$5\n2025-01-03,€6'),
  ]).toEqual([
    'Amount - USD [USD]: 2025-01 20',
    'Amount - JPY [JPY]: 2025-01 3000',
    'Converted Amount [USD]: 2025-01 41',
    'Paid [$] (mixedUnits): 2025-01 11',
  ]);
});

test('says that failed payments are counted, and can split them off', () => {
  const payments = 'Date,Status,Amount\n2025-01-02,Paid,5\n2025-01-03,Failed,7';
  expect(read(payments).notes).toEqual([expect.stringContaining('“Failed”')]);
  expect(seriesIn(payments, { splitBy: 'Status' })).toEqual([
    'Paid: 2025-01 5',
    'Failed: 2025-01 7',
  ]);
});

test.each([
  ['a repeated header', 'Date,Payee,Amount'],
  ['an undated total', ',Total January,3'],
  ['an unlabelled total', ',,3'],
  ['a row of dashes and units', ',$,-'],
  ['a dated total', '2025-01-31,Total,3'],
  ['a row for the whole month', 'January 2025,,3'],
])('does not count %s among the sales', (_, row) => {
  expect(
    seriesIn(
      `Date,Payee,Amount\n2025-01-02,Ann,1\n2025-01-09,Bo,2\n${row}\n2025-02-03,Cy,4`,
    ),
  ).toEqual(['Amount: 2025-01 3,4']);
});

test('counts a payee that is called Total', () => {
  expect(
    seriesIn('Date,Payee,Amount\n2025-01-02,Ann,1\n2025-01-09,TOTAL,45'),
  ).toEqual(['Amount: 2025-01 46']);
});

test('makes a month that cancels out exactly zero', () => {
  expect(
    read('Date,Amount\n2025-01-02,0.3\n2025-01-03,-0.1\n2025-01-04,-0.2')
      .series,
  ).toMatchObject([{ kind: 'ordinary', values: [0] }]);
});

test('sums weeks, and warns of uneven and unfinished months', () => {
  const weeks = ['01-01', '01-08', '01-15', '01-22', '01-29', '02-05'];
  const reading = read(
    ['Week of,Tea', ...weeks.map(week => `2024-${week},1`)].join('\n'),
  );
  expect(outline(reading)).toEqual(['Tea: 2024-01 5,1']);
  expect(reading.notes).toEqual([
    expect.stringContaining('five weeks'),
    expect.stringContaining('5 February 2024'),
  ]);
});

describe('the order of day and month', () => {
  test('is asked for with an example, and each answer is followed', () => {
    const table =
      'Date,Tea\n01/01/2025,1\n01/02/2025,2\n01/02/2025,4\n02/02/2025,8';
    const { example, options } = read(table).question;
    expect(example).toEqual({ row: 3, text: '01/02/2025' });
    expect(
      options.map(({ label, answer }) => [label, ...seriesIn(table, answer)]),
    ).toEqual([
      ['1 February 2025', 'Tea: 2025-01 1,14'],
      ['2 January 2025', 'Tea: 2025-01 7,8'],
    ]);
  });

  test('is not asked for when both orders give the same months', () => {
    expect(seriesIn('Date,Tea\n01/01/2025,1\n02/02/2025,2')).toEqual([
      'Tea: 2025-01 1,2',
    ]);
  });

  test('is what one date proves, whatever was answered', () => {
    expect(
      seriesIn('Date,Tea\n01/02/2025,1\n13/02/2025,2', {
        dateOrder: 'monthFirst',
      }),
    ).toEqual(['Tea: 2025-02 3']);
  });

  test('may have a short year first', () => {
    const table = 'Datum;Te\n24-01-15;1\n24-01-28;2\n24-02-03;4';
    expect(read(table).question.message).toContain('day-first or year-first');
    expect(seriesIn(table, { dateOrder: 'yearFirst' })).toEqual([
      'Te: 2024-01 3,4',
    ]);
  });

  test('must be the same in every row', () => {
    expect(read('Date,Tea\n13/01/2025,1\n01/14/2025,2')).toEqual(
      refusedFor('badDate', /^Row 3: “01\/14\/2025”.*row 2/),
    );
  });
});

test('keeps the two sides of an unsigned ledger apart', () => {
  expect(
    seriesIn('Date,Kind,Amount\n2025-01-03,Expense,4\n2025-01-20,Income,9'),
  ).toEqual(['Expense: 2025-01 4', 'Income: 2025-01 9']);
});

test('says that refunds without a minus sign are counted', () => {
  expect(
    read('Date,Type,Amount\n2025-01-03,Sale,9\n2025-01-05,Refund,2'),
  ).toMatchObject({
    notes: [expect.stringContaining('“Refund”')],
    splits: ['Type'],
  });
});
