import { round } from 'es-toolkit';
import { docsOf, launch } from '../../../../test/standIns/device';
import {
  groupIdOf,
  groupValuesOf,
  outlineOfGroups,
} from '../../../../test/support/groups';
import { importFile, preview } from '../../../../test/support/importing';
import { wordProfitGap } from '../../screens/ImportPreviewScreen/groupWording';
import { editAccount } from '../../store/thunks/accountDoc';
import { changeGroup, removeMembers } from '../group/records';

const REPORT = `Profit and Loss
,Sep 2026,Oct 2026,Nov 2026,Dec 2026,Total
Ordinary Income/Expense
Income
Sales,"1,000.00","1,100.00",900.00,"1,500.00","4,500.00"
Discounts given,-50.00,-20.00,-10.00,-30.00,-110.00
Total Income,$950.00,"$1,080.00",$890.00,"$1,470.00","$4,390.00"
Expenses
Payroll
Wages,500.00,500.00,700.00,500.00,"2,200.00"
Payroll tax,50.00,50.00,70.00,50.00,220.00
Total Payroll,$550.00,$550.00,$770.00,$550.00,"$2,420.00"
Rent,200.00,200.00,200.00,200.00,800.00
Repairs,40.00,,,,40.00
Total Expenses,$790.00,$750.00,$970.00,$750.00,"$3,260.00"
Net Operating Income,$160.00,$330.00,-$80.00,$720.00,"$1,130.00"
Other Income
Interest,5.00,6.00,7.00,8.00,26.00
Total Other Income,$5.00,$6.00,$7.00,$8.00,$26.00
Net Income,$165.00,$336.00,-$73.00,$728.00,"$1,156.00"`;

const ITEMS =
  'Item,Category,Oct 2026,Nov 2026\nHose,Garden,1,2\nRake,Garden,3,4\nPan,Kitchen,5,6\nPot,Kitchen,7,8';
const MORE_ITEMS =
  'Item,Category,Oct 2026,Nov 2026,Dec 2026\nHose,Garden,1,2,3\nRake,Garden,3,4,5\nSpade,Garden,,,9\nPan,Kitchen,5,6,7\nPot,Kitchen,7,8,9\nSoap,Bath,,,2';

const profitOf = (device, first, count) =>
  groupValuesOf(device, groupIdOf(device, 'Profit'), first, count).map(value =>
    round(value, 2),
  );

const groupsFrom = async (...file) => {
  const device = await launch();
  await importFile(device, ...file);
  return outlineOfGroups(device);
};

test('a report with sub-accounts, a discount and an idle line gives its own profit', async () => {
  const device = await launch();
  await importFile(device, REPORT);

  expect(outlineOfGroups(device)).toEqual({
    Profit: ['-Expenses', 'Income', 'Other Income'],
    Income: ['-Discounts given', 'Sales'],
    Expenses: ['Payroll tax', 'Rent', 'Repairs', 'Wages'],
    'Other Income': ['Interest'],
  });
  expect(profitOf(device, '2026-09', 4)).toEqual([165, 336, -73, 728]);
});

test('next month’s report, with a new line and without an idle one, still gives its profit', async () => {
  const device = await launch();
  const months = (header, ...rows) => [`Account,${header}`, ...rows].join('\n');
  await importFile(
    device,
    months(
      'Aug 2026,Sep 2026,Oct 2026',
      'Income',
      'Sales,100,110,120',
      'Expenses',
      'Rent,30,30,30',
      'Repairs,5,6,7',
      'Net Income,65,74,83',
    ),
  );
  await importFile(
    device,
    months(
      'Nov 2026,Dec 2026',
      'Income',
      'Sales,130,140',
      'Expenses',
      'Rent,30,30',
      'Travel,,11',
      'Other Expenses',
      'Fines,4,2',
      'Net Income,96,97',
    ),
  );

  expect(outlineOfGroups(device)).toMatchObject({
    Profit: ['-Expenses', '-Other Expenses', 'Income'],
    Expenses: ['Rent', 'Repairs', 'Travel'],
  });
  expect(profitOf(device, '2026-08', 5)).toEqual([65, 74, 83, 96, 97]);
});

test.each([
  [
    'costs with a minus',
    ',Oct 2026,Nov 2026\nErlöse\nLaden,100,120\nKosten\nMiete,-30,-30\nLohn,-50,-60\nGewinn,20,30',
    {
      Profit: ['-Kosten', 'Erlöse'],
      Erlöse: ['Laden'],
      Kosten: ['Lohn', 'Miete'],
    },
  ],
  [
    'months down',
    'Month,Shop,Rent,Online,Profit\nOct 2026,100,30,9,79\nNov 2026,120,30,4,94',
    { Profit: ['-Rent', 'Online', 'Shop'] },
  ],
  [
    'a column of remarks',
    'Account,Oct 2026,Nov 2026,Remarks\nShop,100,120,ok\nRent,30,30,ok\nNet Income,70,90,ok',
    { Profit: ['-Rent', 'Shop'] },
  ],
  [
    'a profit that does not add up',
    'Month,Shop,Rent,Profit\nOct 2026,100,30,11\nNov 2026,120,30,12',
    {},
  ],
  [
    'a category for each item',
    'Item,Category,Oct 2026,Nov 2026\nHose,Garden,1,2\nPan,Kitchen,5,6',
    {},
  ],
  [
    'two units',
    'Item,Category,Oct 2026,Nov 2026\nTea (kg),Food,1,2\nRice (kg),Food,1,2\nEggs,Food,5,6',
    {
      'Food (kg)': ['Rice (kg)', 'Tea (kg)'],
      Food: ['Eggs'],
    },
  ],
])('%s', async (_name, table, groups) =>
  expect(await groupsFrom(table)).toEqual(groups),
);

test('says when the profit will not be the file’s, and leaves empty cells empty if asked', async () => {
  const device = await launch();
  expect(wordProfitGap((await preview(device, REPORT)).rows)).toBeNull();
  expect(
    wordProfitGap(
      (await preview(device, REPORT, { rows: { Rent: { ticked: false } } }))
        .rows,
    ),
  ).toBe(
    'The profit can differ from the file’s “Net Income”: “Rent” is not ticked.',
  );
  await importFile(device, REPORT, { emptyIsZero: false });
  expect(
    docsOf(device).find(doc => doc.series.name === 'Repairs').observations
      .values,
  ).toEqual([40]);
});

test('a later file adds its new items, also to a renamed group, and brings back no removed one', async () => {
  const device = await launch();
  await importFile(device, ITEMS);
  const pot = docsOf(device).find(doc => doc.series.name === 'Pot').series.id;
  device.dispatch(
    editAccount(changeGroup(groupIdOf(device, 'Garden'), { name: 'Outdoors' })),
  );
  device.dispatch(
    editAccount(
      removeMembers(new Set([groupIdOf(device, 'Kitchen')]), new Set([pot])),
    ),
  );
  const before = outlineOfGroups(device);

  const undo = await importFile(device, MORE_ITEMS);
  expect(outlineOfGroups(device)).toEqual({
    Bath: ['Soap'],
    Kitchen: ['Pan'],
    Outdoors: ['Hose', 'Rake', 'Spade'],
  });
  await device.dispatch(undo);
  expect(outlineOfGroups(device)).toEqual(before);
});

test('groups that were declined are not made next month, unless asked for', async () => {
  const device = await launch();
  await importFile(device, ITEMS, { makesGroups: false });
  await importFile(device, MORE_ITEMS);
  expect(outlineOfGroups(device)).toEqual({});

  await importFile(device, MORE_ITEMS, { makesGroups: true });
  expect(outlineOfGroups(device).Garden).toEqual(['Hose', 'Rake', 'Spade']);
});

test('another shop’s categories stay apart', async () => {
  const device = await launch();
  await importFile(device, ITEMS);
  await importFile(
    device,
    'Item,Category,Oct 2026,Nov 2026\nSeeds,Garden,11,12\nSoil,Garden,13,14',
    {},
    'other.csv',
  );

  expect(outlineOfGroups(device)).toMatchObject({
    Garden: ['Hose', 'Rake'],
    'Garden (2)': ['Seeds', 'Soil'],
  });
});
