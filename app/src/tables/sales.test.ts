import { range, sumBy } from 'es-toolkit';
import {
  outline,
  read,
  refusedFor,
  seriesIn,
  splitBy,
} from '../../../test/support/tables';
import { withColumn, withRole } from '.';

const ORDERS = `
  Order ID,Date Shipped,Sale Date,Item Name,Quantity,Price,Item Total,Zipcode
  501,03/16/25,03/14/25,Ring,1,20,20,10001
  502,03/01/25,02/27/25,Ring,2,20,40,94110
  503,02/05/25,02/03/25,Pin,3,5,15,60601`;

const rolesIn = ({ mapping }) =>
  Object.fromEntries(
    mapping.columns
      .filter(({ role }) => role !== 'ignored')
      .map(({ id, role }) => [id, role]),
  );

const taking = (id, method) => mapping =>
  withColumn(mapping, id, { method, taken: true });

/** A row for each day from 1 January 2024. */
const daily = (headings, count, cellsOf) =>
  [
    headings,
    ...Array.from({ length: count }, (_, at) =>
      [
        new Date(Date.UTC(2024, 0, 1 + at)).toISOString().slice(0, 10),
        cellsOf(at),
      ].join(),
    ),
  ].join('\n');

test('sums sales by the date of sale, leaving codes out and prices aside', () => {
  const reading = read(ORDERS);
  expect(outline(reading)).toEqual([
    'Quantity: 2025-02 5,1',
    'Price × quantity (offered): 2025-02 55,20',
    'Item Total: 2025-02 55,20',
  ]);
  expect(rolesIn(reading)).toEqual({
    'sale date': 'date',
    quantity: 'quantity',
    price: 'price',
    'item total': 'amount',
  });
});

test('splits sales by item on request, with 0 after an item’s last sale', () => {
  expect(seriesIn(ORDERS, splitBy('Item Name'))).toEqual(
    expect.arrayContaining([
      'Ring: 2025-02 40,20',
      'Pin: 2025-02 15,0',
      'Pin - Quantity (offered): 2025-02 3,0',
    ]),
  );
});

test('knows quantity, price and amount by their arithmetic, in any language', () => {
  expect(
    rolesIn(
      read(`
        Tanggal,Harga,Banyak,Jumlah,Waktu
        2025-01-02,2.5,4,10,1735815289
        2025-01-15,7.25,2,14.5,1736593438
        2025-01-29,3,3,9,1738055872`),
    ),
  ).toEqual({
    tanggal: 'date',
    harga: 'price',
    banyak: 'quantity',
    jumlah: 'amount',
  });
});

test('takes price × quantity for the amount where there is no other', () => {
  expect(
    seriesIn(
      'Date,Qty,Unit price,Tax\n2025-01-02,2,5.5,1\n2025-01-30,-1,-5.5,0',
    ),
  ).toEqual([
    'Qty: 2025-01 1',
    'Unit price × quantity: 2025-01 5.5',
    'Tax (offered): 2025-01 1',
  ]);
});

test('takes neither a row number with gaps nor a balance called Total for the amount', () => {
  const amountOf = at => 10 + ((at * 7) % 5) + 0.5;
  const cellsOf = at => [
    at + Number(at > 9),
    amountOf(at),
    sumBy(range(at + 1), amountOf),
  ];
  expect(seriesIn(daily('Date,,Valor,Total', 31, cellsOf))).toEqual([
    'Valor: 2024-01 385.5',
    'Total (offered): 2024-01 385.5',
  ]);
});

test('keeps the accounts of a general ledger apart', () => {
  expect(
    seriesIn(`
      General Ledger
      ,Date,Amount
      Rent
      ,2025-01-03,8
      Sales
      ,2025-01-02,5
      ,2025-01-29,6
      Total for Sales,,11`),
  ).toEqual(['Rent - Amount: 2025-01 8', 'Sales - Amount: 2025-01 11']);
});

test.each([
  [
    'proceeds for each unit',
    'Units,Developer Proceeds',
    ['324,3.39', '40,2.94', '31,2.91'],
    'Developer Proceeds × quantity: 2025-01 1306.17',
  ],
  [
    'a line’s total that is headed Price',
    'Qty,Price',
    ['2,30', '1,15', '3,45'],
    'Price: 2025-01 90',
  ],
  [
    'return tickets',
    'Ticket,Amount',
    ['Single,10', 'Return,18', 'Single,10'],
    'Amount: 2025-01 38',
  ],
  [
    'a note with the word of a status',
    'Note,Amount',
    [',10', 'Card declined so paid cash,10', ',10'],
    'Amount: 2025-01 30',
  ],
  [
    'refunds by other names',
    'Type,Amount',
    ['Sale,100', 'Partial refund,40', 'Chargeback,10'],
    'Amount: 2025-01 50',
  ],
  [
    'a hold and its release',
    'Kind,Gross',
    ['Payment,100', 'Payment Hold,-70', 'Payment Release,90'],
    'Gross: 2025-01 100',
  ],
  [
    'one large payment among takings',
    'For,Amount',
    ['Takings,500', 'Takings,500', 'Rent,-900'],
    'Amount - money in: 2025-01 1000',
  ],
  [
    'the seller’s own currency',
    'Amount (Buyer),Amount (Merchant)',
    ['5.5,5.5', '5.5,5.5', '5.5,5.5'],
    'Amount (Merchant): 2025-01 16.5',
  ],
])('reads %s', (_, headings, rows, series) => {
  const dated = rows.map((row, at) => `2025-01-${2 + 13 * at},${row}`);
  expect(seriesIn([`Date,${headings}`, ...dated].join('\n'))).toContain(series);
});

test.each(['Total sales', 'Running shoes'])(
  'adds up %s that rise slowly',
  heading => {
    expect(
      seriesIn(
        daily(`Date,${heading}`, 31, at => 700 + 3 * at + ((at * 7) % 11)),
      ),
    ).toEqual([
      `${heading}: 2024-01 ${sumBy(range(31), at => 700 + 3 * at + ((at * 7) % 11))}`,
    ]);
  },
);

test('dates rows by the date that stands alone above them', () => {
  expect(
    seriesIn(`
      Item No,Name,Total
      01/14/2025
      101,Tea,3
      102,Bun,4
      ,,7
      02/27/2025
      101,Tea,6`),
  ).toEqual(['Total: 2025-01 7,6']);
});

test('knows a total that leaves the quantity empty', () => {
  expect(
    seriesIn(`
      Date,Item,Qty,Amount
      2025-01-02,Tea,2,6
      2025-01-02,Bun,1,4
      2025-01-02,Total,,10
      2025-01-30,Tea,1,3
      2025-01-30,Jam,3,15
      2025-01-30,Total,,18`),
  ).toEqual(['Qty: 2025-01 7', 'Amount: 2025-01 28']);
});

test('counts the rows of a list that has no figures', () => {
  expect(
    seriesIn('Date,Receipt No,Item\n2025-01-02,7,Tea\n2025-01-30,9,Jam'),
  ).toEqual(['Rows: 2025-01 2']);
});

test('counts an order’s total once, and its status for all its lines', () => {
  const orders = `
    Order,Date,Status,Order total,Product,Qty,Price
    A1,2025-01-02,paid,16,Tea,2,3
    A1,2025-01-02,,16,Jam,2,5
    A2,2025-01-15,voided,8,Tea,1,3
    A2,2025-01-15,,8,Jam,1,5
    A3,2025-01-30,paid,9,Tea,3,3`;
  expect(seriesIn(orders)).toContain('Order total: 2025-01 25');
  expect(seriesIn(orders, splitBy('Product'))).toEqual(
    expect.arrayContaining(['Tea: 2025-01 15', 'Jam: 2025-01 10']),
  );
  expect(seriesIn(orders, splitBy('Product'), splitBy())).toEqual(
    seriesIn(orders),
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
  const statement = `
    Konto:;DE123;
    Kontostand vom 28.02.2025:;1.200,00 EUR;

    Buchungstag;Wertstellung;Verwendungszweck;Betrag;Danach
    28.02.2025;01.03.2025;Miete;-800,00;1.200,00
    28.02.2025;28.02.2025;Kunde;500,00;2.000,00
    15.01.2025;16.01.2025;Kunde;1.500,00;1.500,00`;

  test('gives money in and money out, and knows the balance by its arithmetic', () => {
    expect(seriesIn(statement)).toEqual([
      'Betrag - money in: 2025-01 1500,500',
      'Betrag - money out: 2025-01 0,800',
      'Danach (offered): 2025-01 1500,1200',
    ]);
  });

  test.each([
    ['betrag', 'sum', 'Betrag (negativeMonth): 2025-01 1500'],
    ['betrag', 'positives', 'Betrag: 2025-01 1500,500'],
    ['betrag', 'negatives', 'Betrag: 2025-01 0,800'],
    ['danach', 'sum', 'Danach: 2025-01 1500,3200'],
    ['danach', 'average', 'Danach: 2025-01 1500,1600'],
  ])('takes %s by %s when told to', (id, method, series) => {
    expect(seriesIn(statement, taking(id, method))).toContain(series);
  });
});

test('takes spending without its minus sign', () => {
  expect(
    seriesIn('Date,Amount\n2025-01-03,-4\n2025-01-20,-5\n2025-02-02,-6'),
  ).toEqual(['Amount - money out: 2025-01 9,6']);
});

test('suggests the average of a rate', () => {
  expect(
    seriesIn(
      'Date,Visits,Bounce rate,Share\n20240130,5,0.4,10%\n20240131,6,0.5,20%',
    ),
  ).toEqual([
    'Visits: 2024-01 11',
    'Bounce rate (offered): 2024-01 0.45',
    'Share [%] (offered): 2024-01 15',
  ]);
});

test('knows a total that only ever grows for a level', () => {
  const days = Array.from(
    { length: 20 },
    (_, at) => `2024-01-${at + 1},${100 + 3 * at}`,
  );
  expect(seriesIn(['Date,Total installs', ...days].join('\n'))).toEqual([
    'Total installs: 2024-01 157',
  ]);
});

test('does not take products for balances by their names', () => {
  expect(
    seriesIn(
      daily('Date,Running shoes,Stock photos', 31, at => [
        at % 5,
        2 + (at % 3),
      ]),
    ),
  ).toEqual(['Running shoes: 2024-01 60', 'Stock photos: 2024-01 92']);
});

test('never adds one currency to another', () => {
  expect([
    ...seriesIn(`
      Created (UTC),Amount,Currency,Converted Amount,Converted Currency
      2025-01-02 10:11:12,20.00,usd,20.00,usd
      2025-01-12 10:11:12,3000,jpy,21.00,usd`),
    ...seriesIn('Date,Paid\n2025-01-02,$5\n2025-01-03,€6'),
  ]).toEqual([
    'Amount - USD [USD] (offered): 2025-01 20',
    'Amount - JPY [JPY] (offered): 2025-01 3000',
    'Converted Amount [USD]: 2025-01 41',
    'Paid [$] (mixedUnits): 2025-01 11',
  ]);
});

describe('rows that are no sales', () => {
  test.each([
    ['Status', 'Paid', 'Failed'],
    ['Stand', 'OK', 'Cancelled by buyer'],
    ['Download Type', 'First-time download', 'Redownload'],
    ['Product Type Identifier', '1F', '7F'],
  ])(
    'under %s are left out, listed, and counted if asked',
    (heading, good, bad) => {
      const table = `Date,${heading},Amount\n2025-01-02,${good},5\n2025-01-30,${bad},7`;
      expect(seriesIn(table)).toEqual(['Amount: 2025-01 5']);
      expect(read(table).leftOut).toMatchObject([
        { reason: 'status', count: 1, examples: [{ row: 3 }] },
      ]);
      expect(
        seriesIn(table, mapping =>
          withRole(mapping, heading.toLowerCase(), 'ignored'),
        ),
      ).toEqual(['Amount: 2025-01 12']);
    },
  );

  test.each(['100', '-100'])('subtracts a refund of %s', amount => {
    expect(
      seriesIn(
        `Date,Type,Amount\n2025-01-03,Sale,100\n2025-01-30,Refund,${amount}`,
      ),
    ).toEqual(['Amount: 2025-01 0']);
  });

  test('leaves out a provider’s payouts, but not a bank’s transfers', () => {
    const list = sign => `
      Date,Type,Amount
      2025-01-03,Payment,${sign * 40}
      2025-01-09,Payment,${sign * 30}
      2025-01-30,Transfer,${-sign * 60}`;
    expect(seriesIn(list(1))).toEqual(['Amount: 2025-01 70']);
    expect(seriesIn(list(-1))).toEqual([
      'Amount - money in: 2025-01 60',
      'Amount - money out: 2025-01 70',
    ]);
  });

  test.each(['1', '-1'])('takes back a refund’s quantity of %s', quantity => {
    expect(
      seriesIn(
        `Date,Type,Qty,Amount\n2025-01-03,Sale,3,30\n2025-01-15,Sale,2,25\n2025-01-16,Sale,2,25\n2025-01-30,Refund,${quantity},-10`,
      ),
    ).toEqual(['Qty: 2025-01 6', 'Amount: 2025-01 70']);
  });

  test('counts draft beer and a partial refund', () => {
    expect(
      seriesIn(
        'Date,Drink,Status,Amount\n2025-01-03,Draft,Paid,4\n2025-01-30,Bottle,Partially refunded,5',
      ),
    ).toEqual(['Amount: 2025-01 9']);
  });
});

describe('a month that a list holds only in part', () => {
  const partsOf = table =>
    read(table).partMonths.map(
      ({ month, firstDay, lastDay }) => `${month} ${firstDay}-${lastDay}`,
    );
  const on = (...days) =>
    ['Date,Amount', ...days.map(day => `2025-${day},1`)].join('\n');

  test('is judged by the usual gap between its rows', () => {
    expect(partsOf(daily('Date,Tea', 31 + 24, () => 1))).toEqual([
      '2024-02 1-24',
    ]);
    expect(partsOf(daily('Date,Tea', 31 + 27, () => 1))).toEqual([]);
    expect(partsOf(on('01-09', '01-20', '02-03', '02-19'))).toEqual([]);
  });

  test('may be one late invoice, after which the empty months are not 0', () => {
    const june = on('01-15', '06-02', '06-11', '06-20', '06-29');
    expect(partsOf(june)).toEqual(['2025-01 15-15']);
    expect(seriesIn(june)).toEqual(['Amount: 2025-01 1,,,,,4']);
  });

  test('is not a season before a closed winter', () => {
    const seasons = on(
      ...['01', '07'].flatMap(month =>
        ['02', '11', '20', '29'].map(day => `${month}-${day}`),
      ),
    );
    expect(partsOf(seasons)).toEqual([]);
    expect(seriesIn(seasons)).toEqual(['Amount: 2025-01 4,0,0,0,0,0,4']);
  });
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
    seriesIn(
      'Date,Amount\n2025-01-02,0.3\n2025-01-03,-0.1\n2025-01-04,-0.2',
      taking('amount', 'sum'),
    ),
  ).toEqual(['Amount: 2025-01 0']);
});

test('sums weeks, and warns of uneven and unfinished months', () => {
  const weeks = ['01-01', '01-08', '01-15', '01-22', '01-29', '02-05'];
  const reading = read(
    ['Week of,Tea', ...weeks.map(week => `2024-${week},1`)].join('\n'),
  );
  expect(outline(reading)).toEqual(['Tea: 2024-01 5,1']);
  expect(reading.notes).toEqual([expect.stringContaining('five weeks')]);
  expect(reading.partMonths).toMatchObject([{ month: '2024-02' }]);
});

describe('the order of day and month', () => {
  test('is asked for with an example, and each answer is followed', () => {
    const table =
      'Date,Tea\n01/01/2025,1\n01/02/2025,2\n01/02/2025,4\n02/02/2025,8';
    const { message, remedies } = read(table);
    expect(message).toMatch(/^Row 3: “01\/02\/2025”/);
    expect(
      remedies.map(({ label, changes }) => [
        label,
        ...seriesIn(table, changes),
      ]),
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

  test.each(['01/02/2025,1\n01/03/2025,2', '02/01/2025,1\n03/01/2025,2'])(
    'is the one that makes every date a first of the month',
    rows => {
      expect(seriesIn(`Date,Tea\n${rows}`)).toEqual(['Tea: 2025-02 1,2']);
    },
  );

  test('is what one date proves, whatever was answered', () => {
    expect(
      seriesIn('Date,Tea\n01/02/2025,1\n13/02/2025,2', {
        dateOrder: 'monthFirst',
      }),
    ).toEqual(['Tea: 2025-02 3']);
  });

  test('may have a short year first', () => {
    const table = 'Datum;Te\n24-01-15;1\n24-01-28;2\n24-02-03;4';
    expect(read(table).message).toContain('day-first or year-first');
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
