import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { utils, write } from '@e965/xlsx';
import { sum } from 'es-toolkit';
import { unzlibSync } from 'fflate';
import { categorySheet } from '../../dev/driver/groupTour';
import { rowOfShop, shopSheet, usualIn } from '../../dev/driver/reviewTour';
import {
  itemNames,
  plannerSheet,
  withCategories,
} from '../../dev/driver/sheets';
import { openWorkbook, readPdf, rowsOf } from '../support/files';
import { expect, importSheet, readForecast, test, toNumber } from './fixtures';

/** The file is kept among the test's results, to be looked at. */
const kept = file => {
  writeFileSync(test.info().outputPath(file.name), file.bytes);
  return file;
};

const reportOf = async (phone, button = 'PDF report') => {
  const { name, bytes } = kept(await phone.takeFile(button));
  await phone.settle();
  const pages = await readPdf(bytes);
  const [maker, ...lines] = pages.flatMap(page => page.lines);
  expect(maker).toBe('Monthcast');
  return { name, bytes, pages, lines };
};

/** The Year screen's months, each as its figures from left to right. */
const readYear = async phone => {
  const rows = phone.button(
    /^(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) /,
  );
  await expect(rows).toHaveCount(12);
  return (await rows.allInnerTexts()).map(text =>
    text
      .split('\n')
      .flatMap(
        line => line.match(/^(?:Likely )?(?!20\d\d$)([−\d].*)$/)?.[1] ?? [],
      ),
  );
};

const expectMonths = (lines, months, year) =>
  months.forEach((figures, at) => {
    const name = new Date(year, at).toLocaleString('en-US', { month: 'short' });
    const line = lines.find(one =>
      new RegExp(`^${name} ${year} (Actual|Forecast|Partly)`).test(one),
    );
    expect(line.replace(/^\w+ \d+ [A-Za-z ]+/, '')).toBe(figures.join(' '));
  });

/** Sales has a target, an override with a note, a promotion and one saved month. */
const startShop = async phone => {
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(phone, shopSheet('2027-06'));
  await phone.restart();
  await rowOfShop(phone, 'Sales').click();
  await phone.tap('Forecast');
  for (const [month, value, note] of [
    ['Jul', '14000', 'Hotel order'],
    ['Oct', '12500.5', 'Trade fair'],
  ]) {
    await phone.tap(new RegExp(`^${month} 2027`));
    await phone.field('Override').fill(value);
    await phone.field('Note').fill(note);
    await phone.tap('Save');
    await phone.settle();
  }
  await phone.back();
  await phone.tap('Year');
  await phone.tap(/^Set a target/);
  await phone.page.getByRole('textbox').fill('140000');
  await phone.tap('Save');
  await phone.settle();
  await phone.travelTo('2027-08-03T09:00');
  await importSheet(phone, shopSheet('2027-07', { Sales: 11_069, Soap: 300 }));
};

test('a series’ report takes two taps, offline, and says what the screens do', async ({
  phone,
}) => {
  await startShop(phone);
  await phone.back();
  await phone.page.context().setOffline(true);
  await rowOfShop(phone, 'Sales').click();
  await phone.tap('More actions');
  const { name, pages, lines } = await reportOf(phone);
  await phone.tap('Year');

  expect([name, pages[0].size]).toEqual(['Sales USD.pdf', [612, 792]]);
  expectMonths(lines, await readYear(phone), 2027);
  const figure = (
    await phone
      .text(/so far \+ .* expected$/)
      .locator('..')
      .innerText()
  ).split('\n')[1];
  expect(lines.slice(0, 4)).toEqual([
    'Sales (USD)',
    'Actuals to Jul 2027',
    '2027 is heading for',
    `${figure} USD`,
  ]);
  expect(lines[4]).toContain(
    await phone
      .text(/^Likely/)
      .first()
      .innerText(),
  );
  expect(lines[5]).toContain(
    `Target 140,000. ${await phone.text(/to be reached/).innerText()}`,
  );
  expect(lines).toContain('Oct 2027 Override of 12,500.5 USD Trade fair');
  expect(lines.join(' ')).toContain(
    'Missed by 26.5% on average, and ran high overall (1 month).',
  );
  expect(lines.join('\n')).toMatch(/Jul 2027 [\d,]+ 14,000 11,069 Hotel order/);
});

test('a review’s report has the month, the outlook and every difference', async ({
  phone,
}) => {
  await startShop(phone);
  const move = await phone.text(/^2027 is (up|down)/).innerText();
  await expect(phone.text(/^1 of 2$/)).toBeVisible();
  const { name, lines } = await reportOf(phone);

  expect(name).toBe('July 2027 review.pdf');
  expect(lines.slice(1, 4)).toEqual([
    '6 of 6 closed',
    'Sales (USD)',
    '11,069 USD',
  ]);
  expect(lines[4]).toContain('−20.9% vs the plan of 14,000');
  expect(lines.join(' ')).toContain(move);
  expect(lines).toContain('Soap (units) 490 300 −190 To look at');
});

test('a group that makes a loss reports it, with members that add up', async ({
  phone,
}) => {
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(phone, shopSheet('2027-06'));
  await phone.restart();
  await phone.tap('Create Series');
  await phone.tap('Make a group instead');
  await phone.field('Name').fill('Gift counter');
  await phone.tap('Add members');
  for (const member of [/^Gift boxes/, /^Hose reels/]) {
    await phone.control('checkbox', member).click();
  }
  await phone.tap('Add 2 members');
  await phone.control('checkbox', /^Subtract Hose reels/).click();
  await phone.tap('Save');
  await phone.settle();
  const { lines } = await reportOf(phone, 'Report');
  await phone.tap('Year');

  expectMonths(lines, await readYear(phone), 2027);
  const lastFigureOf = start =>
    toNumber(
      lines
        .findLast(line => line.startsWith(start))
        .split(' ')
        .at(-1)
        .replace('−', '-'),
    );
  expect(lines[3]).toMatch(/^−\d/);
  expect(
    Math.abs(
      lastFigureOf('Gift boxes') +
        lastFigureOf('Hose reels') -
        lastFigureOf('Total'),
    ),
  ).toBeLessThan(1.5);
});

test('200 members run over A4 pages, each under the headings', async ({
  openPhone,
}) => {
  const phone = await openPhone({ locale: 'en-GB' });
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(
    phone,
    withCategories(plannerSheet(itemNames(210), 30, '2027-06'), [
      ...Array(20).fill('Garden'),
      'Tools',
    ]),
  );
  await phone.row('Garden').click();
  const { pages, lines } = await reportOf(phone, 'Report');

  const listing = pages.filter(page =>
    page.lines.some(line => /^Item \d+ /.test(line)),
  );
  expect(pages[0].size).toEqual([595, 842]);
  expect(
    new Set(lines.flatMap(line => line.match(/^Item \d+ /) ?? [])).size,
  ).toBe(200);
  expect(listing.length).toBeGreaterThan(4);
  listing.forEach(page => expect(page.lines).toContain('Member Change 2027'));
  expect(lines.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

test('a name in another script is painted and keeps its text, and Greek and Cyrillic are set in type', async ({
  phone,
}) => {
  const names = [
    '抹茶ラテ（季節限定）',
    'قهوة عربية',
    'मसाला चाय',
    'Καφές Кофе Phở',
    '東京'.repeat(30),
  ];
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(
    phone,
    withCategories(plannerSheet([...names, 'Cup'], 30, '2027-06'), [
      ...Array(5).fill('飲み物'),
      'Other',
    ]),
  );
  await phone.row('飲み物').click();
  const { bytes, lines } = await reportOf(phone, 'Report');

  const drawn = [
    ...bytes
      .toString('latin1')
      .matchAll(/FlateDecode[^>]*>>\s*stream\n(.*?)\nendstream/gs),
  ]
    .map(([, packed]) =>
      Buffer.from(unzlibSync(Buffer.from(packed, 'latin1'))).toString('latin1'),
    )
    .join();
  const painted = [
    ...drawn.matchAll(/\/I\d+ Do[^<]*<<\/ActualText <FEFF(\w+)>/g),
  ].map(([, hex]) => Buffer.from(hex, 'hex').swap16().toString('utf16le'));
  expect(painted).toEqual(
    expect.arrayContaining(['飲み物', ...names.slice(0, 3)]),
  );
  expect(painted.filter(text => /^[東京]+$/.test(text)).join('')).toBe(
    names[4],
  );
  expect(lines.some(line => line.startsWith(names[3]))).toBe(true);
});

const cellOf = (rows, name, month) =>
  rows.find(row => row[0] === name)[rows[2].indexOf(month)];

test('the workbook holds the screens’ figures as numbers, with dates, subtotals and its kinds apart', async ({
  phone,
}) => {
  await phone.travelTo('2027-07-10T09:00');
  await importSheet(
    phone,
    categorySheet(6, 30)
      .replace('Item 1,', '"Tea;=1+1;",')
      .replace('Item 2,', '=1+1,'),
  );
  await startShop(phone);
  await phone.restart();
  await rowOfShop(phone, 'Sales').click();
  await phone.tap('Forecast');
  const forecast = await readForecast(phone);
  await phone.restart();
  const gardenYear = toNumber(
    (await phone.button(/^Garden, \d/).getAttribute('aria-label')).match(
      /\d{2,3},\d{3}/,
    )[0],
  );
  await phone.tab('Account');
  await phone.tap('Export all');
  await expect(
    phone.control('dialog', 'Export').getByRole('button').nth(1),
  ).toContainText('Excel workbook');
  const { Sheets, SheetNames } = openWorkbook(
    kept(await phone.takeFile('Excel workbook')).bytes,
  );
  const [outlook, actuals, overrides, targets] = SheetNames.map(name =>
    rowsOf(Sheets[name]),
  );

  const SALES = 'Sales (USD)';
  expect(SheetNames).toEqual(['Outlook', 'Actuals', 'Overrides', 'Targets']);
  for (const { month, final } of forecast) {
    const date = new Date(`1 ${month} UTC`).toISOString().slice(0, 10);
    expect(Math.abs(cellOf(outlook, SALES, date) - final)).toBeLessThanOrEqual(
      0.5,
    );
  }
  expect(cellOf(actuals, SALES, '2025-01-01')).toBe(
    usualIn('Sales', '2025-01'),
  );
  expect(cellOf(actuals, SALES, '2027-07-01')).toBe(11_069);
  expect(actuals[2].at(-1)).toBe('2027-07-01');
  expect(cellOf(overrides, SALES, '2027-10-01')).toBe(12_500.5);
  expect(
    sum(
      targets
        .find(row => row[0] === SALES)
        .slice(2)
        .map(Number),
    ),
  ).toBe(140_000);

  const at = outlook.findIndex(row => row[0] === 'Garden');
  expect(outlook.slice(at - 2, at).map(row => row[0])).toEqual([
    'Item 4',
    'Tea;=1+1;',
  ]);
  outlook[at]
    .slice(3)
    .forEach((value, column) =>
      expect(value).toBeCloseTo(
        outlook[at - 1][column + 3] + outlook[at - 2][column + 3],
        4,
      ),
    );
  expect(Math.round(cellOf(outlook, 'Garden', '2027'))).toBe(gardenYear);
  const cells = Object.values(Sheets).flatMap(Object.values);
  expect(cells.filter(cell => cell.f)).toEqual([]);
  expect(cells.filter(cell => cell.v === '=1+1').map(cell => cell.t)).toEqual([
    's',
    's',
    's',
    's',
  ]);
});

const importBack = async (phone, name, content, label) => {
  await phone.settle();
  await phone.restart();
  await phone.previewFile(name, content);
  await expect(phone.control('switch', label)).toBeChecked();
  await expect(phone.text('0 new · 1 to update')).toBeVisible();
  await phone.tap('Import 6 series');
  await phone.button('Undo').waitFor();
  await phone.restart();
  await rowOfShop(phone, 'Sales').click();
  await phone.tap('Forecast');
  return Object.fromEntries(
    (await readForecast(phone)).flatMap(({ month, override }) =>
      override ? [[month, override]] : [],
    ),
  );
};

test('overrides and targets that are edited in the workbook or the CSV come back', async ({
  phone,
}) => {
  await startShop(phone);
  await phone.tab('Account');
  const file = await phone.exportAs('Export all', 'Excel workbook');
  await phone.restart();
  await phone.previewFile(file.name, file.bytes);
  await expect(phone.text('0 new · 0 to update')).toBeVisible();

  const book = openWorkbook(file.bytes);
  const type = (sheet, month, value) => {
    const rows = rowsOf(book.Sheets[sheet]);
    const origin = {
      r: rows.findIndex(row => row[0] === 'Sales (USD)'),
      c: rows[2].indexOf(month),
    };
    utils.sheet_add_aoa(book.Sheets[sheet], [[value]], { origin });
  };
  type('Overrides', '2027-10-01', 13_000);
  type('Overrides', '2027-12-01', 9000.25);
  type('Targets', '2028-01-01', 15_000);
  const edited = write(book, { type: 'buffer', bookType: 'xlsx' });
  expect(
    await importBack(phone, file.name, edited, 'Take 2 overrides and 1 target'),
  ).toEqual({ 'Oct 2027': 13_000, 'Dec 2027': 9000 });

  await phone.tab('Account');
  const csv = String((await phone.exportAs('Export all', 'CSV file')).bytes);
  expect(csv).toMatch(/^Sales \(USD\),USD,2028-01,.*,15000\r$/m);
  const german = csv
    .replace(/(2027-10,,,[\d.]+,,)13000/, '$113500.5')
    .replaceAll(',', ';')
    .replaceAll('.', ',');
  expect(
    await importBack(phone, 'back.csv', german, 'Take 1 override'),
  ).toMatchObject({ 'Oct 2027': 13_501 });
});

test('from a profit and loss report to the year’s profit and its report', async ({
  phone,
}) => {
  const name = 'quickbooks-profit-and-loss-by-month.csv';
  await phone.travelTo('2026-01-12T09:00');
  await importSheet(
    phone,
    readFileSync(join(__dirname, '../fixtures/imports', name)),
  );
  await phone.row('Profit').click();
  const { lines } = await reportOf(phone, 'Report');
  await phone.tap('Year');

  expect(lines[2]).toBe('2026 is heading for');
  expectMonths(lines, await readYear(phone), 2026);
});
