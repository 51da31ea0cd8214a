import { gzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from './fixtures';
import { backToList } from './steps';

// Every file is about 2025, so that none of its months is unfinished.

const csv = (...lines) => lines.flat().join('\n');
const day = (month, date) =>
  `2025-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`;

/** A row on the 2nd, 14th and 28th, so that a list holds the whole month. */
const thrice = (month, cells) =>
  [2, 14, 28].map(date => `${day(month, date)},${cells}`);

const MONTHS = ['Jan 25', 'Feb 25', 'Mar 25', 'Apr 25', 'May 25'];

/** A sheet with months across, from `first` on. Each row is its labels and then its values. */
const across = (headings, first, rows) =>
  csv(
    `${headings},${MONTHS.slice(first - 1, first - 1 + rows[0][1].length)}`,
    rows.map(row => row.flat().join()),
  );

const confirm = async phone => {
  await phone.tap(/^Import [1-9][\d,]* series$/);
  await expect(phone.text('Nothing stored yet')).toHaveCount(0);
};

const importFile = async (phone, name, content, inPreview = async () => {}) => {
  await backToList(phone);
  await phone.previewFile(name, content);
  await expect(phone.text('How it is read')).toBeVisible();
  await inPreview();
  await confirm(phone);
};

/** Opens a line of the mapping, and applies what `change` does in its sheet. */
const remap = async (phone, line, change) => {
  await phone.tap(line);
  await change();
  await phone.tap('Done');
  await phone.settle();
};

const inSheet = (phone, name) =>
  phone.page.getByRole('dialog').getByRole('checkbox', { name });
const splitBy = (phone, column) =>
  remap(phone, 'A series for each', () =>
    inSheet(phone, new RegExp(`^${column},`)).click(),
  );
const pick = (phone, group, option) =>
  phone
    .control('radiogroup', group)
    .getByRole('radio', { name: option })
    .click();
const found = (phone, words) => phone.control('checkbox', words);

/** Every series on the device, as its values from January 2025. */
const stored = async phone => {
  await phone.tab('Account');
  const { bytes } = await phone.exportAs('Export all', 'CSV file');
  const series = {};
  for (const [name, , month, actual] of Papa.parse(String(bytes)).data.slice(
    1,
  )) {
    if (actual) {
      (series[name] ??= [])[Number(month.slice(5)) - 1] = actual;
    }
  }
  return Object.fromEntries(
    Object.entries(series).map(([name, values]) => [name, values.join()]),
  );
};

test('items keep their series when a variant appears, or the file or a series is renamed', async ({
  phone,
}) => {
  const headings = 'Item,Size';
  await importFile(
    phone,
    'drinks.csv',
    across(headings, 1, [
      ['Latte,Regular', [10, 11]],
      ['Mocha,Regular', [20, 21]],
    ]),
  );
  await importFile(
    phone,
    'drinks.csv',
    across(headings, 3, [
      ['Latte,Large', [11]],
      ['Latte,Regular', [14]],
      ['Mocha,Regular', [22]],
    ]),
    () => expect(phone.text('As last time')).toBeVisible(),
  );

  await phone.row('Mocha').click();
  await phone.tap('More actions');
  await phone.tap(/^Edit/);
  await phone.field('Name').fill('Chocolate coffee');
  await phone.tap('Save');
  await phone.settle();
  await phone.restart();
  await importFile(
    phone,
    'export (7).csv',
    across(headings, 4, [['Mocha,Regular', [23]]]),
    async () => {
      await expect(
        found(
          phone,
          /^Mocha - Regular, Goes to Chocolate coffee.*23, was 22 in Mar/,
        ),
      ).toBeChecked();
      await expect(
        phone.text(/^No longer in the file: “Latte - Large” and “Latte”/),
      ).toBeVisible();
    },
  );
  expect(await stored(phone)).toEqual({
    Latte: '10,11,14',
    'Latte - Large': ',,11',
    'Chocolate coffee': '20,21,22,23',
  });
});

test('an edited description changes no series, and a value far outside its range is queried', async ({
  phone,
}) => {
  const headings = 'SKU,Description';
  await importFile(
    phone,
    'plan.csv',
    across(headings, 1, [
      ['A1,Hose', [100, 104, 98]],
      ['A2,Rake', [50, 52, 51]],
    ]),
  );
  await importFile(
    phone,
    'plan.csv',
    across(headings, 4, [
      ['A1,Garden hose', [101]],
      ['A2,Rake', [53]],
    ]),
  );
  await phone.row('A2 - Rake').click();
  await phone.tap('Forecast');
  await expect(phone.button(/^May 2025 /)).toBeVisible();
  await importFile(
    phone,
    'plan.csv',
    across(headings, 5, [
      ['A1,Hose 20 m', [99]],
      ['A2,Steel rake', [5]],
    ]),
    async () => {
      await expect(phone.text(/^Far below its/)).toHaveCount(1);
      await expect(
        phone.page.getByRole('checkbox').first(),
      ).toHaveAccessibleName(/^A2 - Steel rake, Goes to A2 - Rake/);
    },
  );
  expect(await stored(phone)).toEqual({
    'A1 - Hose': '100,104,98,101,99',
    'A2 - Rake': '50,52,51,53,5',
  });
});

test('one order in euros leaves the dollars where they were', async ({
  phone,
}) => {
  const orders = (...rows) => csv('Date,Amount,Currency', ...rows);
  await importFile(phone, 'jan.csv', orders(thrice(1, '10.00,USD')));
  await importFile(
    phone,
    'feb.csv',
    orders(`${day(2, 1)},7.00,EUR`, thrice(2, '11.00,USD')),
  );
  await importFile(phone, 'mar.csv', orders(thrice(3, '12.00,USD')));
  expect(await stored(phone)).toEqual({
    Amount: '30,33,36',
    'Amount - EUR': ',7,0',
  });
});

test('a split by product takes price × quantity, is kept, and gives 0 for what did not sell', async ({
  phone,
}) => {
  const order = (month, date, lines) =>
    lines.map(([product, quantity, price], at) => {
      const total = lines.reduce((sum, line) => sum + line[1] * line[2], 0);
      return [
        `#${month}${date}`,
        day(month, date),
        at === 0 ? total : '',
        quantity,
        product,
        price,
      ].join();
    });
  const orders = (month, lines) =>
    csv(
      'Name,Created at,Subtotal,Lineitem quantity,Lineitem name,Lineitem price',
      ...[2, 14, 28].map(date => order(month, date, lines)),
    );
  await importFile(
    phone,
    'orders.csv',
    orders(1, [
      ['Candle', 2, 12.5],
      ['Soap', 3, 4],
    ]),
    async () => {
      await splitBy(phone, 'Lineitem name');
      await expect(
        phone.button('Amount, Lineitem price × Lineitem quantity'),
      ).toBeVisible();
    },
  );
  await importFile(phone, 'orders.csv', orders(2, [['Candle', 1, 12.5]]), () =>
    expect(
      found(phone, /^Soap, Goes to Soap.*No rows in this file/),
    ).toBeChecked(),
  );
  await importFile(
    phone,
    'orders.csv',
    orders(3, [
      ['Soap', 1, 4],
      ['Salts', 1, 9],
    ]),
  );
  expect(await stored(phone)).toEqual({
    Candle: '75,37.5,0',
    Soap: '36,0,12',
    Salts: ',,27',
  });
});

test('“Positive amounts only” is kept, also after a backup is restored elsewhere', async ({
  phone,
  openPhone,
}) => {
  const list = (...months) =>
    csv(
      'Date,Amount',
      ...months.map(month => [
        ...thrice(month, month * 100),
        `${day(month, 20)},-40`,
      ]),
    );
  await importFile(phone, 'bank.csv', list(1), () =>
    remap(phone, 'Amount', () =>
      phone.choose('Each month of Amount takes', 'Positive amounts only'),
    ),
  );
  await importFile(phone, 'bank.csv', list(1, 2));
  await phone.tab('Account');
  const backup = await phone.takeFile('Back up');

  const other = await openPhone();
  await other.previewFile(backup.name, backup.bytes);
  await other.tap('Restore');
  await other.settle();
  await importFile(other, 'bank.csv', list(1, 2, 3));
  expect(await stored(other)).toEqual({ Amount: '300,600,900' });
});

test('an app store’s proceeds stay times the quantity, and its updates stay out', async ({
  phone,
}) => {
  const report = (month, units) =>
    Buffer.from(
      csv(
        'SKU\tTitle\tProduct Type Identifier\tUnits\tDeveloper Proceeds\tBegin Date\tEnd Date\tDevice',
        [
          ['1F', units, 3.39, 'iPhone'],
          ['1F', 24, 3.39, 'iPad'],
          ['7F', 900, 0, 'iPhone'],
        ].map(([type, count, proceeds, device]) =>
          [
            'MOTH1',
            'Moth',
            type,
            count,
            proceeds,
            `0${month}/01/2025`,
            `0${month}/28/2025`,
            device,
          ].join('\t'),
        ),
      ),
    );
  await importFile(
    phone,
    'S_M_1.txt.gz',
    Buffer.from(gzipSync(report(1, 300))),
    async () => {
      await expect(phone.button(/^Rows left out, 7F/i)).toBeVisible();
      await found(phone, /^Developer Proceeds × quantity/).click();
    },
  );

  await phone.tap('Import');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  const file = (name, bytes) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
  await (
    await chooser
  ).setFiles([
    file('S_M_2.txt.gz', gzipSync(report(2, 76))),
    file('march.zip', zipSync({ 'S_M_3.txt': report(3, 176) })),
  ]);
  await expect(phone.text('2 files')).toBeVisible();
  await confirm(phone);
  expect(await stored(phone)).toEqual({
    Units: '324,100,200',
    'Developer Proceeds × quantity': '1098.36,339,678',
  });
});

test('namesakes keep their own figures in any order', async ({ phone }) => {
  const long =
    'Hand-thrown stoneware serving bowl with a speckled oatmeal glaze';
  const rows = month => [
    [`${long} small`, [10 + month]],
    [`${long} large`, [12 + month]],
    ['Mug', [30 + month]],
    ['Mug', [400 + month]],
  ];
  await importFile(phone, 'pots.csv', across('Item', 1, rows(1)));
  await importFile(phone, 'pots.csv', across('Item', 2, rows(2).reverse()));
  await importFile(phone, 'pots.csv', across('Item', 3, rows(3)));
  expect(Object.values(await stored(phone)).sort()).toEqual([
    '11,12,13',
    '13,14,15',
    '31,32,33',
    '401,402,403',
  ]);
});

test('another shop’s Total is asked about, and then each shop finds its own', async ({
  phone,
}) => {
  const shop = (...values) =>
    csv(
      'Month,Total',
      values.map((value, at) => `${MONTHS[at]},${value}`),
    );
  await importFile(phone, 'report.csv', shop(100, 110));
  await importFile(phone, 'report.csv', shop(105, 90), async () => {
    await expect(
      phone.text(/disagrees with the months.*“Total”/),
    ).toBeVisible();
    await expect(phone.button('Import 0 series')).toBeDisabled();
    await phone.tap('No, make new series');
    await phone.tap(/^Details of Total/);
    await phone.field('Name').fill('Mill Lane');
    await phone.tap('Include');
    await phone.settle();
  });
  await importFile(phone, 'report.csv', shop(105, 90, 95));
  await importFile(phone, 'report.csv', shop(100, 110, 120));
  expect(await stored(phone)).toEqual({
    Total: '100,110,120',
    'Mill Lane': '105,90,95',
  });
});

test('a late invoice empties no month, and is added only when asked', async ({
  phone,
}) => {
  const invoices = (...rows) => csv('Date,Amount', ...rows);
  await importFile(
    phone,
    'invoices.csv',
    invoices(...[1, 2, 3, 4, 5].map(month => thrice(month, 100))),
  );
  await importFile(
    phone,
    'june.csv',
    invoices(`${day(1, 20)},45`, thrice(6, 110)),
    async () => {
      await expect(
        found(phone, /^Amount, Goes to Amount, Adds 1 month, 330/),
      ).toBeChecked();
      await pick(phone, 'Part of Jan 2025', 'Add to mine');
    },
  );
  await importFile(
    phone,
    'july.csv',
    invoices(`${day(3, 9)},7`, thrice(7, 120)),
  );
  expect(await stored(phone)).toEqual({
    Amount: '345,300,300,300,300,330,360',
  });
});

test('a month that comes in two parts gets both', async ({ phone }) => {
  const days = (month, first, last) =>
    Array.from(
      { length: last - first + 1 },
      (_, at) => `${day(month, first + at)},${10 + (at % 2)}`,
    );
  await importFile(
    phone,
    'till.csv',
    csv('Date,Sales', days(1, 1, 31), days(2, 2, 9)),
    () => pick(phone, 'Part of Feb 2025', 'Include'),
  );
  await importFile(
    phone,
    'till.csv',
    csv('Date,Sales', days(2, 13, 28), days(3, 1, 30)),
    async () => {
      await expect(
        phone.text(
          'only for days 13 to 28. You have imported days 2 to 9 before',
        ),
      ).toBeVisible();
      await pick(phone, 'Part of Feb 2025', 'Add to mine');
    },
  );
  expect(await stored(phone)).toEqual({ Sales: `325,${84 + 168},315` });
});

test('an unsigned refund is subtracted, and a kind of row stays left out', async ({
  phone,
}) => {
  const list = month =>
    csv(
      'Date,Type,Amount',
      thrice(month, 'Sale,100'),
      `${day(month, 20)},Refund,100`,
      `${day(month, 21)},Gift card,50`,
    );
  await importFile(phone, 'till.csv', list(1), () =>
    remap(phone, 'Rows left out', () => pick(phone, 'Gift card', 'Leave out')),
  );
  await importFile(phone, 'till.csv', list(2));
  await importFile(phone, 'till.csv', list(3), () =>
    expect(
      phone.button('Rows left out, Gift card, 1 of 5 rows · Refund subtracted'),
    ).toBeVisible(),
  );
  expect(await stored(phone)).toEqual({ Amount: '200,200,200' });
});

test('a row is sent to a series that was typed, and Undo forgets that', async ({
  phone,
}) => {
  await phone.addSeries('Takings', '', '2025-01', [10]);
  const sendToTakings = async () => {
    await expect(found(phone, /^Net, New series/)).toBeChecked();
    await phone.tap('Details of Net');
    await phone.tap('Goes to');
    await phone.page
      .getByRole('dialog')
      .getByRole('button', { name: /^Takings/ })
      .click();
    await phone.tap('Include');
    await phone.settle();
  };
  await importFile(phone, 'net.csv', 'Month,Net\nFeb 25,99', sendToTakings);
  await phone.tap('Undo');
  await importFile(phone, 'net.csv', 'Month,Net\nFeb 25,20', sendToTakings);
  await importFile(phone, 'net.csv', 'Month,Net\nMar 25,30');
  expect(await stored(phone)).toEqual({ Takings: '10,20,30' });
});

test('a file that cannot be guessed opens its mapping, and the next one is read at once', async ({
  phone,
}) => {
  const serials = (first, amount) =>
    csv(
      'Kapan,Jumlah',
      [1, 13, 26].map(date => `${first + date},${amount}`),
    );
  await importFile(phone, 'kas.csv', serials(45658, 5), async () => {
    await expect(phone.text('No dates were found')).toBeVisible();
    await remap(phone, 'Dates from', () =>
      phone.choose('Column of dates', 'Kapan'),
    );
  });
  await importFile(phone, 'kas.csv', serials(45689, 6));
  expect(await stored(phone)).toEqual({ Jumlah: '15,18' });
});
