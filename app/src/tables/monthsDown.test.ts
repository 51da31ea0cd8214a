import { read, refusedFor, seriesIn } from '../../../test/support/tables';

test.each([
  ['newest first', 'Month,Tea\n2025-01,3\n2024-12,2\n2024-11,1'],
  ['in the last column', 'Tea,Month\n1,2024M11\n2,2024M12\n3,2025M01'],
  [
    'numbered to sort',
    'Year,Month,Tea\n24,11 - Nov,1\n24,12 - Dec,2\n25,01 - Jan,3',
  ],
  [
    'under a print date',
    '2026-01-12,Page,1\nMonth,Tea\nNov 24,1\nDec 24,2\nJan 25,3',
  ],
  ['as digits', 'Period,Tea\n202411,1\n202412,2\n202501,3'],
  ['as serial numbers', 'Date,Tea\n45597,1\n45627,2\n45658,3'],
  ['as year and number', 'Year,Month,Tea\n2024,11,1\n2024,12,2\n2025,1,3'],
  [
    'with the year written once',
    'Jaar;Maand;Tea\n2024;nov;1\n;dec;2\n2025;januari;3',
  ],
  [
    'under their years',
    'Row Labels,Tea\n2024,3\nNov,1\nDec,2\n2025,3\nJan,3\nGrand Total,6',
  ],
  [
    'with the years across',
    'Tea\nMonth,2024,2025,Change\nJan,,3,\nNov,1,,-100%\nDec,2,,-100%\nTotal,3,3,',
  ],
  [
    'of a split year',
    'Fiscal year,Month,Tea\n2024/25,Nov,1\n2024/25,Dec,2\n2024/25,Jan,3',
  ],
  [
    'between subtotals',
    'Month,Tea\nNov-24,1\nDec-24,2\nQ4 2024,3\nTotal 2024,3\nJan-25,3',
  ],
  [
    'on last working days',
    'Date,Tea\n2024-11-29,1\n2024-12-31,2\n2025-01-31,3',
  ],
  [
    'after a row counter',
    ',month,Tea\n0,2024-11-01,1\n1,2024-12-01,2\n2,2025-01-01,3',
  ],
  [
    'in tables side by side',
    'Month,Tea,,Month,Tea\nNov 2024,1,,Jan 2025,3\nDec 2024,2,,,',
  ],
  [
    'in a Markdown table',
    '| Month | Tea |\n|---|---|\n| Nov 2024 | 1 |\n| Dec 2024 | 2 |\n| Jan 2025 | 3 |',
  ],
  ['as digits between spaces', 'Month Tea\n 202411  1\n 202412 2\n 202501   3'],
  [
    'under facts and many years',
    `Title,Tea\nCode,X7QK\nSource,Shop\nRelease date,23-03-2025\n${Array.from({ length: 90 }, (_, at) => `${1934 + at},9`).join('\n')}\n2024 NOV,1\n2024 DEC,2\n2025 JAN,3`,
  ],
  ['typed in a note', 'Tea\nNov 2024: 1\nDecember 2024 - 2\nJan 2025   3'],
])('reads months %s', (_, table) => {
  expect(seriesIn(table)).toEqual(['Tea: 2024-11 1,2,3']);
});

test('leaves an absent month empty', () => {
  expect(seriesIn('Month,Tea\nJan 24,1\nFeb 24,n/a\nApr 24,0')).toEqual([
    'Tea: 2024-01 1,,,0',
  ]);
});

test('takes units from headings, cells and a row of their own', () => {
  expect([
    ...seriesIn('Mois;Ventes (€);Marge\njanv.-24;1 234,50;12,5 %'),
    ...seriesIn('Month,Power\n,(kWh)\nJan 2024,300'),
  ]).toEqual([
    'Ventes (€) [€]: 2024-01 1234.5',
    'Marge [%]: 2024-01 12.5',
    'Power [kWh]: 2024-01 300',
  ]);
});

test('unticks a Total column only when it totals the others', () => {
  expect([
    ...seriesIn('Month,Shop,App,Total\nJan 24,10,25,35\nFeb 24,20,20,40'),
    ...seriesIn('Month,Orders,Total\nJan 24,1,30\nFeb 24,2,40'),
  ]).toEqual([
    'Shop: 2024-01 10,20',
    'App: 2024-01 25,20',
    'Total (total): 2024-01 35,40',
    'Orders: 2024-01 1,2',
    'Total: 2024-01 30,40',
  ]);
});

test('takes a monthly level or price as written, but not a price beside its quantity', () => {
  expect([
    ...seriesIn('Month,Subscribers,Price\nJan 24,10,2\nFeb 24,12,3'),
    ...seriesIn('Month,Units,Price\nJan 24,10,2\nFeb 24,12,3'),
  ]).toEqual([
    'Subscribers: 2024-01 10,12',
    'Price: 2024-01 2,3',
    'Units: 2024-01 10,12',
    'Price × quantity (offered): 2024-01 20,36',
  ]);
});

test('names a long table by the fewest labels that tell its rows apart', () => {
  expect(
    seriesIn(`
      Source,Region,Product,Month,Units,Remark
      ERP,North,Tea,2024-01,1,
      ERP,South,Tea,2024-01,2,late
      ERP,North,Jam,2024-01,3,
      ERP,north,TEA,2024-02,4,
      ERP,South,Tea,2024-02,5,
      ERP,North,Jam,2024-02,6,`),
  ).toEqual([
    'North - Tea: 2024-01 1,4',
    'South - Tea: 2024-01 2,5',
    'North - Jam: 2024-01 3,6',
  ]);
});

test('tells stacked tables apart by their titles and headings', () => {
  expect(
    seriesIn(`
      Quay Street
      Month,Sales
      Jan 2024,1
      Feb 2024,2

      Mill Lane
      Month,Sales
      Jan 2024,3
      Feb 2024,4

      Month,Costs
      Mar 2024,5`),
  ).toEqual([
    'Quay Street - Sales: 2024-01 1,2',
    'Mill Lane - Sales: 2024-01 3,4',
    'Costs: 2024-03 5',
  ]);
});

test('points out a year that may be mistyped', () => {
  expect(read('Month,Tea\nJan 2024,1\nFeb 2042,2\nMar 2024,3').notes).toEqual([
    expect.stringContaining('February 2042'),
  ]);
});

test.each([
  [
    'a month given twice',
    'Jan 24,1\nFeb 24,2\nFeb 24,3\nApr 24,4',
    'duplicateMonth',
    /^Row 4: February 2024.*row 3/,
  ],
  [
    'a block pasted twice',
    'Jan 24,1\nFeb 24,2\nJan 24,1\nFeb 24,2',
    'duplicateMonth',
    /January 2024/,
  ],
  [
    'a mistyped month',
    'Jan 24,1\nFbe 24,2\nMar 24,3',
    'badDate',
    /^Row 3: “Fbe 24”/,
  ],
  [
    'a mistyped first month',
    'Jna 24,1\nFeb 24,2\nMar 24,3',
    'badDate',
    /^Row 2: “Jna 24”/,
  ],
  [
    'a missing date',
    'Jan 24,1\n,2\nMar 24,3',
    'badDate',
    /^Row 3 has figures but no date/,
  ],
  [
    'an unquoted thousands comma',
    'Jan 24,950\nFeb 24,1,200',
    'brokenRow',
    /^Row 3/,
  ],
  [
    'an unclosed quotation mark',
    'Jan 24,1\nFeb 24,"2\nMar 24,3',
    'brokenRow',
    /^Row 3/,
  ],
  [
    'a word among the figures',
    'Jan 24,1\nFeb 24,about 2\nMar 24,3',
    'notANumber',
    /^Row 3: “about 2”/,
  ],
  ['figures in thousands', 'Jan 24,1.2k\nFeb 24,1.5k', 'notANumber', /“1.2k”/],
  [
    'a figure too large to store',
    'Jan 24,1\nFeb 24,2e15',
    'valueTooLarge',
    /^Row 3/,
  ],
  ['months without a year', 'Jan,1\nFeb,2', 'noYear', /^Row 2: “Jan”/],
  ['days without a year', 'Jan 5,1\nJan 19,2\nFeb 2,3', 'noYear', /“Jan 5”/],
  [
    'year ends',
    '2021-12-31,1\n2022-12-31,2\n2023-12-31,3',
    'notMonthly',
    /yearly/,
  ],
  [
    'figures for every third month',
    'Mar 24,1\nApr 24,\nJun 24,2\nSep 24,3\nDec 24,4',
    'notMonthly',
    /quarterly/,
  ],
  ['years', '2021,1\n2022,2', 'notMonthly', /yearly/],
  ['quarters', '2024-Q1,1\n2024-Q2,2', 'notMonthly', /quarterly/],
  ['week numbers', '2024-W01,1\n2024-W02,2', 'notMonthly', /weekly/],
  ['names in place of dates', 'Ann,1\nBob,2', 'noDates', /No dates/],
  ['a code that looks like a week', 'Ann,1\nWK,2', 'noDates', /No dates/],
  ['dates without figures', 'Jan 24,\nFeb 24,', 'noFigures', /no figures/],
])('refuses %s', (_, rows, code, words) => {
  expect(read(`When,Tea\n${rows}`)).toEqual(refusedFor(code, words));
});

test('does not take the third week for March', () => {
  expect(read('Week,Tea\n2024-02,1\n2024-03,2')).toEqual(
    refusedFor('notMonthly', /weekly/),
  );
});

test('does not take people for months', () => {
  expect(seriesIn('Month,April,May,June\nJan 24,1,2,3\nFeb 24,4,5,6')).toEqual([
    'April: 2024-01 1,4',
    'May: 2024-01 2,5',
    'June: 2024-01 3,6',
  ]);
});

test('carries an item that is written once down its months', () => {
  expect(
    seriesIn(
      'Product,Month,Sold\nTea,Jan 24,1\n,Feb 24,2\nJam,Jan 24,3\n,Feb 24,4',
    ),
  ).toEqual(['Tea: 2024-01 1,2', 'Jam: 2024-01 3,4']);
});

test('sums an itemised list that is dated by month', () => {
  expect(
    seriesIn(
      'Month,For,Spent\nJan 24,Ink,1\nJan 24,Taxi,2\nFeb 24,Lunch,4\nMar 24,Stamps,8',
    ),
  ).toEqual(['Spent: 2024-01 3,4,8']);
});

test('refuses spaces that could separate thousands or columns', () => {
  expect(read('2024-01 120 340\n2024-02 130 350')).toEqual(
    refusedFor('brokenRow', /120 340/),
  );
});

test('an item number that starts like a currency is no amount', () => {
  const tableOf = letter => `
    Month,SKU,Units
    2025-01,${letter}1,10
    2025-01,${letter}2,4
    2025-02,${letter}1,12
    2025-02,${letter}2,5`;

  expect(seriesIn(tableOf('R'))).toEqual([
    'R1: 2025-01 10,12',
    'R2: 2025-01 4,5',
  ]);
  expect(seriesIn(tableOf('T'))).toHaveLength(2);
});
