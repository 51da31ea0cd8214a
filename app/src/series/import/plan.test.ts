import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import {
  addSeries,
  backupOf,
  docsOf,
  launch,
  restoreFrom,
} from '../../../../test/standIns/device';
import { pickedFile } from '../../../../test/standIns/files';
import {
  importFile,
  preview,
  previewChosen,
} from '../../../../test/support/importing';
import {
  MISREAD_SAMPLES,
  SAMPLES,
  splitBy,
} from '../../../../test/support/tables';
import {
  chooseTables,
  confirmImport,
  pasteTable,
} from '../../store/thunks/importing';
import { editSeries } from '../../store/thunks/series';
import { saveNow } from '../../store/thunks/storage';
import { changeSeries } from '../edits';
import { setSoFar, soFarsOf, wordSoFar } from '../soFar';

const stored = device =>
  Object.fromEntries(
    docsOf(device).map(doc => [
      doc.series.name,
      doc.observations.values.join(),
    ]),
  );

const rename = (device, from, name) =>
  device.dispatch(
    editSeries(
      docsOf(device).find(doc => doc.series.name === from).series.id,
      changeSeries({ name }),
    ),
  );

test.each(
  [...SAMPLES, ...MISREAD_SAMPLES].filter(
    ({ expected }) => expected.series && !expected.orAsk,
  ),
)(
  '$file changes nothing the second time, though its series are renamed',
  async ({ file, bytes }) => {
    const device = await launch();
    await importFile(device, bytes, {}, file);
    const names = Object.keys(stored(device));
    names.forEach((name, at) => rename(device, name, `Series ${at}`));

    const ticked = (await preview(device, bytes)).rows.filter(
      row => row.ticked,
    );
    expect(ticked).toHaveLength(names.length);
    for (const { target, newCount, changedCount, differingCount } of ticked) {
      expect([Boolean(target), newCount, changedCount, differingCount]).toEqual(
        [true, 0, 0, 0],
      );
    }
  },
);

test('a stored month changes only by a choice, for all series or for one', async () => {
  const sheet = last =>
    `Month,Tea,Jam\nJan 25,1,10\nFeb 25,2,20\nMar 25,${last}`;
  const after = async choices => {
    const device = await launch();
    await importFile(device, sheet('3,30'));
    await importFile(device, sheet('4,40\nApr 25,5,50'), choices);
    return stored(device);
  };
  expect(await after({})).toEqual({ Tea: '1,2,3,5', Jam: '10,20,30,50' });
  expect(
    await after({ differing: 'replace', rows: { Jam: { differing: 'skip' } } }),
  ).toEqual({
    Tea: '1,2,4,5',
    Jam: '10,20,30,50',
  });
});

test('what was unticked stays so, and a total that was ticked too', async () => {
  const device = await launch();
  const sheet = month => `Item,${month} 25\nTea,1\nJam,2\nTotal,3`;
  await importFile(device, sheet('Jan'), {
    rows: { Jam: { ticked: false }, Total: { ticked: true } },
  });
  await importFile(device, sheet('Feb'));
  await importFile(device, sheet('Mar'));
  expect(stored(device)).toEqual({ Tea: '1,1,1', Total: '3,3,3' });
});

test('a row whose only label is edited is known by its figures', async () => {
  const device = await launch();
  await importFile(device, 'Item,Jan 25,Feb 25\nHose,4,5\nRake,6,7');
  await importFile(
    device,
    'Item,Jan 25,Feb 25,Mar 25\nGarden hose,4,5,8\nRake,6,7,9',
  );
  expect(stored(device)).toEqual({ Hose: '4,5,8', Rake: '6,7,9' });
});

test('a long table keeps its items when a variant appears, or one alone is left', async () => {
  const device = await launch();
  const table = (...rows) => ['Month,Item,Size,Sold', ...rows].join('\n');
  await importFile(
    device,
    table('2025-01,Latte,Regular,1', '2025-01,Mocha,Regular,2'),
  );
  await importFile(
    device,
    table(
      '2025-02,Latte,Large,9',
      '2025-02,Latte,Regular,3',
      '2025-02,Mocha,Regular,4',
    ),
  );
  await importFile(device, table('2025-03,Mocha,Regular,6'));
  await importFile(device, table('2025-04,Latte,Large,8'));
  expect(stored(device)).toEqual({
    Latte: '1,3',
    'Latte - Large': '9,,8',
    Mocha: '2,4,6',
  });
});

test('a month with only a refund does not come in as a sale', async () => {
  const device = await launch();
  const list = (month, jam) =>
    `Date,Product,Amount\n2025-${month}-02,Tea,5\n2025-${month}-14,Jam,${jam}\n2025-${month}-27,Tea,5`;
  await importFile(device, list('01', 20), { remaps: [splitBy('Product')] });
  await importFile(device, list('02', -20));
  expect(stored(device)).toEqual({ Tea: '10,10', Jam: '20' });
});

test('one shop’s list implies no zeros for another’s products', async () => {
  const device = await launch();
  const list = (month, ...rows) =>
    [
      'Date,Product,Amount',
      ...rows.flatMap(row => [
        `2025-${month}-02,${row}`,
        `2025-${month}-27,${row}`,
      ]),
    ].join('\n');
  await importFile(
    device,
    list('01', 'Tea,1', 'Jam,2'),
    { remaps: [splitBy('Product')] },
    'quay.csv',
  );
  await importFile(
    device,
    list('01', 'Tea,5', 'Bun,7'),
    { differing: 'apart' },
    'mill.csv',
  );
  await importFile(device, list('02', 'Tea,2'), {}, 'mill feb.csv');
  expect(stored(device)).toEqual({
    Tea: '2',
    Jam: '4',
    'Tea (2)': '10,4',
    Bun: '14,0',
  });
});

test('two namesakes that nothing tells apart are not ticked', async () => {
  const device = await launch();
  await importFile(device, 'Item,Jan 25\nMug,30\nMug,34');
  expect(
    (await preview(device, 'Item,Feb 25\nMug,33\nMug,31')).rows,
  ).toMatchObject([
    { doubt: 'rival', ticked: false },
    { doubt: 'rival', ticked: false },
  ]);
});

test('a series takes one row, so sending another to it makes the first one new', async () => {
  const device = await launch();
  const targetId = addSeries(device, 'Tea', [1]);
  await importFile(device, 'Month,Tea,Chai\nFeb 24,2,3', {
    rows: { Chai: { targetId } },
  });
  expect(stored(device)).toEqual({ Tea: '1,3', 'Tea (2)': '2' });
});

test('a second paste without headings does not merge into the first', async () => {
  const device = await launch();
  for (const month of ['Jan', 'Feb']) {
    device.dispatch(pasteTable(`${month} 2024\t1`));
    await device.dispatch(confirmImport(previewChosen(device)));
  }
  expect(Object.keys(stored(device))).toEqual([
    'Pasted figures',
    'Pasted figures (2)',
  ]);
});

test('a link follows its series into a namesake at a restore', async () => {
  const [device, other] = [await launch(), await launch()];
  await importFile(device, 'Month,Net\nJan 24,1', {
    rows: { Net: { name: 'Takings' } },
  });
  await importFile(other, 'Item,Jan 24\nAll,1', {
    rows: { All: { name: 'Takings' } },
  });
  await restoreFrom(other, await backupOf(device));
  await importFile(other, 'Month,Net\nFeb 24,2');
  await importFile(other, 'Item,Mar 24\nAll,3');
  expect(stored(other)).toEqual({ Takings: '1,2,3' });
});

test('a layout with 10,000 links fits in one entry that Android can read', async () => {
  const device = await launch();
  const rows = Array.from(
    { length: 10_000 },
    (_, at) => `${'Lång '.repeat(30)}${at},1`,
  );
  await importFile(device, ['Item,Jan 25', ...rows].join('\n'));
  await device.dispatch(saveNow());

  const { storage } = device.services;
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith('import:'),
  );
  const [text] = Object.values(await storage.getMany(keys));
  expect(Buffer.byteLength(text)).toBeLessThan(2 ** 21);
  expect(
    (await launch(device.services)).getState().importMemories[0].links,
  ).toHaveLength(10_000);
});

test('a layout that was stored in version 1 is still recognised', async () => {
  const first = await launch();
  const id = addSeries(first, 'Tea', [9]);
  await first.dispatch(saveNow());
  const text = readFileSync(
    join(__dirname, '../../../../test/fixtures/import-memory-v1.json'),
    'utf8',
  );
  await first.services.storage.setMany({
    [`import:${JSON.parse(text).data.id}`]: text.replace('SERIES_ID', id),
  });

  const device = await launch(first.services);
  await importFile(
    device,
    'Date,Status,Product,Amount\n01/02/2024,Paid,Chai,2\n12/02/2024,Paid,Chai,3',
    {
      parts: new Map([['2024-02', 'replace']]),
    },
  );
  expect(stored(device)).toEqual({ Tea: '9,5' });
});

const csv = (...lines) => lines.flat().join('\n');
const thrice = (month, ...rows) =>
  ['02', '14', '27'].flatMap(day =>
    rows.map(row => `2025-${month}-${day},${row}`),
  );

/** What is stored after importing each file, which is its text, choices and name. */
const storedAfter = async (...files) => {
  const device = await launch();
  for (const file of files) {
    await importFile(device, ...[file].flat());
  }
  return stored(device);
};

const BY_PRODUCT = { remaps: [splitBy('Product')] };

describe('a later file that shows more than the first', () => {
  test('has orders of several lines, whose total goes to no product', async () => {
    const headings = 'Date,Order,Product,Quantity,Price,Total';
    const orders = (month, ...lines) =>
      csv(
        headings,
        ['02', '14', '27'].flatMap(day =>
          lines.map(line => `2025-${month}-${day},#${day},${line}`),
        ),
      );
    expect(
      await storedAfter(
        [orders('01', 'Candle,1,20,20'), BY_PRODUCT],
        orders('02', 'Candle,1,20,28', 'Soap,2,4,'),
      ),
    ).toEqual({ Candle: '60,60', Soap: '24' });
  });

  test.each([
    [
      'a currency',
      'Date,Amount,Currency',
      ['10,'],
      ['10,', '500,JPY'],
      { Amount: '30,30', 'Amount - JPY': '1500' },
    ],
    [
      'expenses',
      'Date,Type,Amount',
      ['Income,5'],
      ['Income,5', 'Expense,4'],
      { Amount: '15', Income: '15', Expense: '12' },
    ],
  ])(
    'has %s, which is not added to the rest',
    async (_, headings, first, next, series) => {
      expect(
        await storedAfter(
          csv(headings, thrice('01', ...first)),
          csv(headings, thrice('02', ...next)),
        ),
      ).toEqual(series);
    },
  );

  test('has a quantity, by which its prices count', async () => {
    expect(
      await storedAfter(
        csv('Date,Item,Price', thrice('01', 'Tea,3.50')),
        csv('Date,Item,Price,Quantity', thrice('02', 'Tea,3.50,4')),
      ),
    ).toEqual({ Price: '10.5,42', Quantity: '12' });
  });

  test('has another decimal mark', async () => {
    expect(
      await storedAfter(
        'Month;Sales\nJan 25;912,5',
        'Month,Sales\nFeb 25,"1,200"',
      ),
    ).toEqual({ Sales: '912.5,1200' });
  });
});

describe('two sources of one layout', () => {
  test('each keep their own mapping', async () => {
    const list = (month, ...rows) =>
      csv('Date,Product,Amount', thrice(month, ...rows));
    expect(
      await storedAfter(
        [list('01', 'Tea,1', 'Jam,2'), BY_PRODUCT, 'cafe-jan.csv'],
        [list('01', 'Hat,9'), { remaps: [splitBy()] }, 'stall.csv'],
        [list('02', 'Tea,3', 'Jam,4'), {}, 'cafe-feb.csv'],
        [list('02', 'Cap,8'), {}, 'stall.csv'],
      ),
    ).toEqual({ Tea: '3,9', Jam: '6,12', Amount: '27,24' });
  });

  test('do not get each other’s corrected month', async () => {
    const shop = (...rows) => csv('Month,Total', rows);
    expect(
      await storedAfter(
        [shop('Jan 25,100'), {}, 'north.csv'],
        [shop('Jan 25,900'), { differing: 'apart' }, 'south.csv'],
        [shop('Feb 25,120'), {}, 'north.csv'],
        [shop('Feb 25,125'), { differing: 'replace' }, 'north.csv'],
      ),
    ).toEqual({ Total: '100,125', 'Total (2)': '900' });
  });

  test('get no 0 for the one whose file is not picked', async () => {
    const device = await launch();
    const till = (month, amount) => csv('Date,Amount', thrice(month, amount));
    await device.dispatch(
      chooseTables([
        pickedFile('north.csv', till('01', 1)),
        pickedFile('south.csv', till('01', 9)),
      ]),
    );
    await device.dispatch(confirmImport(previewChosen(device)));
    await importFile(device, till('02', 2), {}, 'north.csv');
    expect(stored(device)).toEqual({
      'north - Amount': '3,6',
      'south - Amount': '27',
    });
  });
});

test.each([
  ['has no headings', 'Jan 25,10\nFeb 25,11', 'Mar 25,1000'],
  [
    'has partly other headings',
    csv('Date,Customer,Amount', thrice('01', 'Ann,5')),
    csv('Date,Supplier,Amount', thrice('02', 'Bo,5')),
  ],
  [
    'has two new variants of an item',
    'Item,Size,Jan 25\nLatte,,11',
    'Item,Size,Feb 25\nLatte,Large,11\nLatte,Regular,18',
  ],
])(
  'a file of another name that %s is not ticked into the old series',
  async (_, first, next) => {
    const device = await launch();
    await importFile(device, first, {}, 'one.csv');
    const { rows } = await preview(device, next, {}, 'another.csv');
    expect(rows.filter(({ target }) => target)).toMatchObject([
      { doubt: 'rival', ticked: false },
    ]);
  },
);

test('a slow mover with the same last months is not taken for a renamed one', async () => {
  expect(
    await storedAfter(
      'Item,Jan 25,Feb 25,Mar 25\nHose,9,1,2',
      'Item,Jan 25,Feb 25,Mar 25,Apr 25\nSpade,0,1,2,2',
    ),
  ).toEqual({ Hose: '9,1,2', Spade: '0,1,2,2' });
});

test('a late invoice in a short list is a part of its month, and the month between stays', async () => {
  const history = csv(
    'Date,Amount',
    ...['03', '04', '05'].map(month => thrice(month, 100)),
  );
  const june = csv('Date,Amount', '2025-04-20,50', thrice('06', 110));
  expect(
    await storedAfter(history, [
      june,
      { differing: 'replace', parts: new Map([['2025-04', 'add']]) },
    ]),
  ).toEqual({
    Amount: '300,350,300,330',
  });
});

test('a month whose first days came in the last statement is a part', async () => {
  const days = (month, first, last) =>
    range(first, last + 1).map(day => `2025-${month}-${day},10`);
  const device = await launch();
  await importFile(device, csv('Date,Amount', days(1, 1, 31), days(2, 1, 3)));
  const { offers } = await preview(
    device,
    csv('Date,Amount', days(2, 4, 28), days(3, 1, 31)),
  );
  expect(offers.tables[0].partMonths).toMatchObject([
    { month: '2025-02', firstDay: 4 },
  ]);
});

test('a thousand namesakes each find their own', async () => {
  const device = await launch();
  const sheet = months =>
    csv(
      `Item,${months}`,
      range(1000).map(at => `Mug,${months.map(() => 1.01 ** at)}`),
    );
  await importFile(device, sheet(['Jan 25']));
  const { rows } = await preview(device, sheet(['Jan 25', 'Feb 25']));
  expect(rows.filter(row => row.ticked && row.sameCount === 1)).toHaveLength(
    1000,
  );
});

test('adds a second shop’s months, also one that equals the first shop’s', async () => {
  const device = await launch();
  const list = amounts =>
    `Date,Amount\n${['01-02', '02-14', '03-30'].map((day, at) => `2025-${day},${amounts[at]}`).join('\n')}\n2025-03-31,1`;
  await importFile(device, list([5, 3, 6]));
  await importFile(device, list([4, 3, 4]), { differing: 'add' });

  expect(stored(device)).toEqual({ Amount: '9,6,12' });
});

describe('the current month', () => {
  /** A sale of 10 on each of these days. */
  const salesOn = (month, from, to) =>
    range(from, to + 1).map(
      day => `${month}-${String(day).padStart(2, '0')},10`,
    );
  const list = (...rows) => ['Date,Sales', ...rows.flat()].join('\n');
  const DECEMBER = salesOn('2026-12', 1, 31);
  const choosing = (month, action) => ({ parts: new Map([[month, action]]) });
  const held = device => {
    const [doc] = docsOf(device);
    return [doc.observations.values.join(), ...soFarsOf(doc).map(wordSoFar)];
  };

  test('comes in as so far, to the file’s last day, and no older file turns it back', async () => {
    const device = await launch();
    await importFile(device, list(DECEMBER, salesOn('2027-01', 1, 9)));
    expect(held(device)).toEqual(['310', '90 by the 9th']);

    const undo = await importFile(
      device,
      list(DECEMBER, salesOn('2027-01', 1, 16)),
    );
    await importFile(device, list(DECEMBER, salesOn('2027-01', 1, 9)));
    expect(held(device)).toEqual(['310', '160 by the 16th']);
    await device.dispatch(undo);
    expect(held(device)).toEqual(['310', '90 by the 9th']);
  });

  test('a table of months runs to today, and its later months stay out', async () => {
    const device = await launch();
    await importFile(device, 'Month,Sales\n2026-12,5\n2027-01,2\n2027-02,9');
    expect(held(device)).toEqual(['5', '2 by the 20th']);
  });

  test('a file of its later days is added only on request', async () => {
    const device = await launch();
    await importFile(device, list(DECEMBER, salesOn('2027-01', 1, 2)));
    const week = list(salesOn('2027-01', 3, 9));
    await importFile(device, week);
    expect(held(device)).toEqual(['310', '20 by the 2nd']);
    await importFile(device, week, choosing('2027-01', 'add'));
    await importFile(device, week);
    expect(held(device)).toEqual(['310', '90 by the 9th']);
  });

  test('as a whole month it replaces the figure so far, and then stays an actual', async () => {
    const device = await launch();
    const file = to => list(DECEMBER, salesOn('2027-01', 1, to));
    await importFile(device, file(9));
    await importFile(device, file(12), choosing('2027-01', 'replace'));
    await importFile(device, file(16));
    expect(held(device)).toEqual(['310,120']);
  });

  test('last month’s figure so far gives way to its whole, or is completed by its last days', async () => {
    const november = salesOn('2026-11', 1, 30);
    for (const [rest, choices] of [
      [DECEMBER, {}],
      [salesOn('2026-12', 21, 31), choosing('2026-12', 'add')],
    ]) {
      const device = await launch();
      await importFile(device, list(november));
      const soFar = setSoFar({ month: '2026-12', day: 20, value: 200 });
      device.dispatch(editSeries(docsOf(device)[0].series.id, soFar));
      await importFile(device, list(rest), choices);
      expect(held(device)).toEqual(['300,310']);
    }
  });
});
