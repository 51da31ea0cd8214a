import { read, refusedFor, seriesIn } from '../../../test/support/tables';

test('reads an account list that runs newest first, with sections and profit lines', () => {
  expect(
    seriesIn(`
      Profit and Loss
      For the month ended 31 March 2025

      Account,Mar 2025,Feb 2025,Jan 2025,Year to date
      Trading Income
      Sales,90,80,70,240
      Other,1,2,3,6
      Total Trading Income,91,82,73,246
      Less Expenses
      Other,5,(3),-,2
      Total Expenses,5,(3),-,2
      Net Profit,86,85,73,244`),
  ).toEqual([
    'Sales: 2025-01 70,80,90',
    'Trading Income - Other: 2025-01 3,2,1',
    'Total Trading Income (total): 2025-01 73,82,91',
    'Less Expenses - Other (negativeMonth): 2025-01 0,,5',
    'Total Expenses (total): 2025-01 0,,5',
    'Net Profit (total): 2025-01 73,85,86',
  ]);
});

test('leaves out subtotal columns, and knows a total row by its arithmetic', () => {
  expect(
    seriesIn(`
      Item,Feb 24,Mar 24,Q1 24,Apr 24,H1 2024,2024,Jan - Dec 2024
      All products,3,4,7,5,12,12,12
      Tea,2,3,5,4,9,9,9
      Total wash,1,1,2,1,3,3,3`),
  ).toEqual([
    'All products (total): 2024-02 3,4,5',
    'Tea: 2024-02 2,3,4',
    'Total wash: 2024-02 1,1,1',
  ]);
});

test('ticks a total that stands alone', () => {
  expect(seriesIn(',Jan 24,Feb 24\nTotal,1,2')).toEqual(['Total: 2024-01 1,2']);
});

test('carries the group of an outline down its rows', () => {
  expect(
    seriesIn(`
      Region,Product,Jan-24,Feb-24,Mar-24
      North,Tea,1,2,3
      ,Jam,1,1,1
      North Total,,2,3,4
      South,Tea,5,5,5`),
  ).toEqual([
    'North - Tea: 2024-01 1,2,3',
    'North - Jam: 2024-01 1,1,1',
    'North Total (total): 2024-01 2,3,4',
    'South - Tea: 2024-01 5,5,5',
  ]);
});

test('is not misled by a launch date or a price beside the items', () => {
  expect(
    seriesIn(`
      SKU,Launched,Price,202401,202402,202403
      2001,2020-01-05,3.5,1,2,3
      2002,2021-04-05,4.5,4,5,6`),
  ).toEqual(['2001: 2024-01 1,2,3', '2002: 2024-01 4,5,6']);
});

test('names the items of a one-month sheet as a longer one does', () => {
  expect(seriesIn('SKU,Description,Jan-26\n0044,Hose,5\n0045,Rake,6')).toEqual([
    '0044 - Hose: 2026-01 5',
    '0045 - Rake: 2026-01 6',
  ]);
});

test.each([
  ['above', ',Actual,,Budget,\nItem,Jan 24,Feb 24,Jan 24,Feb 24\nTea,1,2,3,4'],
  ['below', 'Item,Jan 24,,Feb 24,\n,Actual,Budget,Actual,Budget\nTea,1,3,2,4'],
  ['before', 'Item,,Jan 24,,Feb 24\n,Actual,Budget,Actual,Budget\nTea,1,3,2,4'],
  [
    'beside',
    'Item,Jan 24 Actual,Budget Jan 24,Feb 24 Actual,Budget Feb 24\nTea,1,3,2,4',
  ],
])('reads measures written %s the months', (_, table) => {
  expect(seriesIn(table)).toEqual([
    'Tea - Actual: 2024-01 1,2',
    'Tea - Budget: 2024-01 3,4',
  ]);
});

test('says which columns of figures it leaves out', () => {
  expect(
    read('Item,Price,Jan 24,Feb 24,Mar 24 (plan),Total\nTea,9,1,2,3,6').notes,
  ).toEqual(['Not months, so left out: “Mar 24 (plan)”.']);
});

test('keeps a pivot one series, whatever stands beside its years', () => {
  expect(
    seriesIn(
      'Tea\nTotal,Year,Jan,Feb,Dec,Remark\n1,2023,,,1,opened\n5,2024,2,3,,moved',
    ),
  ).toEqual(['Tea: 2023-12 1,2,3']);
});

test.each([
  ['a row above', ',2023,,2024,\nItem,Nov,Dec,Jan,Feb\nTea,1,2,3,4'],
  ['a row below', 'Item,Nov,Dec,Jan,Feb\n,2023,2023,2024,2024\nTea,1,2,3,4'],
  ['a column', 'Item,Year,Jan,Feb,Nov,Dec\nTea,2023,,,1,2\n,2024,3,4,,'],
  [
    'the labels',
    ',Jan,Feb,Nov,Dec\nTea 2023,,,1,2\nTea 2024,3,4,,\nAverage,3,4,1,2',
  ],
  ['section rows', 'Item,Jan,Feb,Nov,Dec\n2023\nTea,,,1,2\n2024\nTea,3,4,,'],
  [
    'block titles',
    'Sales 2023\nItem,Oct,Nov,Dec\nTea,,1,2\n\nSales 2024\nItem,Jan,Feb,Mar\nTea,3,4,',
  ],
])('takes the years from %s', (_, table) => {
  expect(seriesIn(table)).toEqual(['Tea: 2023-11 1,2,3,4']);
});

test('does not take figures near 2000 for years', () => {
  expect(seriesIn('Tea\nYear,Oct,Nov,Dec\n2023,2000,2001,2001')).toEqual([
    'Tea: 2023-10 2000,2001,2001',
  ]);
});

describe('financial years', () => {
  const pivot = year => `Tea\n,Nov,Dec,Jan,Feb\n${year},1,2,3,4`;

  test('runs a split year on into the next', () => {
    expect(seriesIn(pivot('2023/24'))).toEqual(['Tea: 2023-11 1,2,3,4']);
  });

  test.each(['FY24', '2024'])('asks whether %s starts or ends then', year => {
    const { remedies } = read(pivot(year));
    expect(
      remedies.flatMap(({ changes }) => seriesIn(pivot(year), changes)),
    ).toEqual(['Tea: 2023-11 1,2,3,4', 'Tea: 2024-11 1,2,3,4']);
  });
});

test('sums days that run across', () => {
  expect(seriesIn('Item,2024-01-30,2024-01-31,2024-03-01\nTea,1,2,4')).toEqual([
    'Tea: 2024-01 3,0,4',
  ]);
});

test.each([
  [
    'a mistyped month',
    'Item,Jan 2024,Febuary 2024,Mar 2024,Apr 2024\nTea,1,2,3,4',
    'badDate',
    /^Row 1: “Febuary 2024”/,
  ],
  [
    'a month given twice',
    'Item,Jan 24,Feb 24,Feb 24,Apr 24\nTea,1,2,3,4',
    'duplicateMonth',
    /February 2024/,
  ],
  [
    'a year given twice',
    'Year,Jan,Feb,Mar\n2023,1,2,3\n2024,1,2,3\n2024,4,5,6',
    'duplicateMonth',
    /^Row 4: January 2024.*row 3/,
  ],
  ['months without a year', 'Item,Jan,Feb,Mar\nTea,1,2,3', 'noYear', /“Jan”/],
  ['quarters', 'Item,Q1 2024,Q2 2024\nTea,1,2', 'notMonthly', /quarterly/],
  ['years', 'Item,2022,2023,2024\nTea,1,2,3', 'notMonthly', /yearly/],
])('refuses %s', (_, table, code, words) => {
  expect(read(table)).toEqual(refusedFor(code, words));
});

test('skips a ruled line of dashes', () => {
  expect(seriesIn('Item,Jan 24,Feb 24\n,-,-\nTea,-,-')).toEqual([
    'Tea: 2024-01 0,0',
  ]);
});

test('names accounts that are indented by columns', () => {
  expect(
    seriesIn(',,Jan 25,,Feb 25\n,Sales,8,,9\nTotal Income,,8,,9\n,Rent,5,,5'),
  ).toEqual([
    'Sales: 2025-01 8,9',
    'Total Income (total): 2025-01 8,9',
    'Rent: 2025-01 5,5',
  ]);
});
