import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { monthsFrom } from '@monthcast/domain';
import { chunk } from 'es-toolkit';
import { categorySheet } from '../../dev/driver/groupTour';
import { itemNames, plannerSheet, salesOf } from '../../dev/driver/sheets';
import {
  expect,
  forecastRow,
  importSheet,
  override,
  readForecast,
  SEASON,
  test,
  toNumber,
} from './fixtures';
import { backToList, holdLongTimers } from './steps';

const QUICKBOOKS = readFileSync(
  join(
    __dirname,
    '../fixtures/imports/quickbooks-profit-and-loss-by-month.csv',
  ),
  'utf8',
);

const signed = text => toNumber(text.replace('−', '-'));
const whole = value =>
  Math.round(value).toLocaleString('en-US').replace('-', '−');

/** Counts every tap from here on. */
const countTaps = async ({ page }) => {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerup', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
};

/** The large figure under these words. */
const figureUnder = async (phone, words) => {
  const lines = await phone.text(words).locator('..').innerText();
  return signed(lines.split('\n')[1]);
};

const openItems = async (phone, ...sheet) => {
  await phone.travelTo('2027-10-14T09:00');
  await importSheet(phone, categorySheet(...sheet));
};

test('a profit and loss report gives this year’s profit in five taps, and its own past months', async ({
  phone,
}) => {
  await phone.travelTo('2026-01-12T09:00');
  const taps = await countTaps(phone);
  await phone.previewFile('report.csv', QUICKBOOKS);
  await expect(
    phone.text('Profit = Income − Cost of Goods Sold − Expenses'),
  ).toBeVisible();
  await phone.tap('Import 5 series');
  await phone.row('Profit').click();
  const profit = await figureUnder(phone, '2026 is heading for');
  // One more is the file's, in the system's picker.
  expect((await taps()) + 1).toBeLessThanOrEqual(5);

  const members = await Promise.all(
    ['Income', 'Cost of Goods Sold', 'Expenses'].map(async name =>
      signed((await phone.row(name).innerText()).split('\n').at(-1)),
    ),
  );
  expect(
    Math.abs(members[0] - members[1] - members[2] - profit),
  ).toBeLessThanOrEqual(2);
  await expect(phone.text(/2026 (may be|is heading for) a loss/)).toBeVisible();

  const netIncome = QUICKBOOKS.match(/^Net Income,(.*)/m)[1]
    .match(/"[^"]*"|[^,]+/g)
    .map(cell => Number(cell.replace(/[^\d.-]/g, '')));
  await phone.tap('Year');
  for (const [at, months] of chunk(netIncome.slice(0, 36), 12).entries()) {
    const year = String(2023 + at);
    await phone.choose('Year', year);
    await expect(phone.text(`${year} came to`)).toBeVisible();
    const rows = await phone
      .button(new RegExp(`^\\w{3} .*${year} `))
      .allInnerTexts();
    expect(
      rows.map(row => row.match(new RegExp(`${year}\\n(\\S+)`))[1]),
    ).toEqual(months.map(whole));
  }
});

test('a promotion reaches 25 items in under ten taps, and is changed and deleted as one', async ({
  phone,
}) => {
  await openItems(phone, 75, 33);
  const taps = await countTaps(phone);
  await phone.row('Garden').click();
  await phone.tap('Event');
  await phone.pickMonth('Month', '2027-12');
  await phone.field('Uplift %').click();
  await phone.page.keyboard.type('20');
  await expect(phone.text('Goes to 25 series.')).toBeVisible();
  const [before, after] = (await phone.text(/→/).innerText())
    .split(' → ')
    .map(signed);
  expect(after / before).toBeCloseTo(1.2, 4);
  await phone.tap('Save');
  await expect(phone.text('Event added to 25 series')).toBeVisible();
  expect(await taps()).toBeLessThan(10);

  await phone.tap('Forecast');
  await expect(phone.text(whole(after))).toBeVisible();
  await phone.tap('Promotion, Dec 2027 · +20% · 25 series');
  await phone.tap('Delete event');
  await expect(phone.text(whole(before))).toBeVisible();
  await phone.tap('Undo');
  await backToList(phone);
  await phone.row('Item 4').click();
  await phone.tap('Forecast');
  await expect(forecastRow(phone, '2027-12')).toContainText('Promo +20%');
});

test('an adjustment lands on its total exactly, holds an override, and is undone exactly', async ({
  phone,
}) => {
  await openItems(phone, 12, 33);
  await phone.row('Item 1').click();
  await phone.tap('Forecast');
  await override(phone, '2027-11', 5000);
  const itemBefore = await readForecast(phone);
  await backToList(phone);
  await phone.row('Garden').click();
  await phone.tap('Forecast');
  const total = () => figureUnder(phone, /2028 total$/);
  const before = await total();
  const adjust = async () => {
    await phone.tap('Adjust several months');
    await phone.control('radio', 'To a total').click();
    await phone.field('Total').fill('333333');
    await expect(phone.text('Item 1, Nov 2027: 5,000')).toBeVisible();
    await phone.control('switch', 'Hold 1 existing override').click();
    await expect(phone.text('Writes 47 overrides in 4 series.')).toBeVisible();
    await phone.tap('Apply');
    await expect.poll(total).toBe(333_333);
  };
  const item = async () => {
    await backToList(phone);
    await phone.row('Item 1').click();
    await phone.tap('Forecast');
    return readForecast(phone);
  };

  await adjust();
  await phone.tap('Undo');
  await expect.poll(total).toBe(before);
  expect(await item()).toEqual(itemBefore);

  await backToList(phone);
  await phone.row('Garden').click();
  await phone.tap('Forecast');
  await adjust();
  await phone.restart();
  const overrides = (await item()).map(row => row.override);
  expect([overrides[1], overrides.includes(null)]).toEqual([5000, false]);
});

test('two stores add up at an exchange rate, and a missing rate, a circle or a fourth level is explained', async ({
  phone,
}) => {
  await phone.travelTo('2027-10-14T09:00');
  await importSheet(
    phone,
    [
      'Month,Apple (USD),Play (EUR)',
      ...monthsFrom('2027-01', 9).map(month => `${month},1000,500`),
    ].join('\n'),
  );
  await expect(phone.text(/group/i)).toHaveCount(0);
  const addMembers = async (...names) => {
    await phone.tap('Add members');
    for (const name of names) {
      await phone.control('checkbox', new RegExp(`^${name}`)).click();
    }
    await phone.tap(/^Add \d member/);
    await expect(phone.page.locator('[aria-modal]')).toHaveCount(1);
    await phone.tap('Save');
  };
  const makeGroup = async (name, ...members) => {
    await backToList(phone);
    await phone.tap('Create Series');
    await phone.tap('Make a group instead');
    await phone.control('dialog', 'Make a group').getByLabel('Name').fill(name);
    await addMembers(...members);
  };

  await makeGroup('Stores', 'Apple', 'Play');
  await expect(
    phone.text('“Play (EUR)” is in EUR. Enter the price or rate'),
  ).toBeVisible();
  await phone.field('Price or rate of Play (EUR)').fill('-1');
  await phone.tap('Save');
  await expect(phone.text('must be a number above 0')).toBeVisible();
  await phone.field('Price or rate of Play (EUR)').fill('1.1');
  await phone.tap('Save');
  expect(await figureUnder(phone, '2027 is heading for')).toBe(18_600);

  await makeGroup('Second', 'Stores');
  await phone.settle();
  await makeGroup('Third', 'Second');
  await phone.settle();
  await makeGroup('Fourth', 'Third');
  await expect(phone.text('at most 3 levels deep')).toBeVisible();
  await phone.restart();
  await phone.row('Stores').click();
  await phone.tap('Members');
  await expect(phone.field('Price or rate of Play (EUR)')).toHaveValue('1.1');
  await addMembers('Second');
  await expect(phone.text('“Second” already holds “Stores”')).toBeVisible();
});

test('a group is pinned, searched for, given a target, and limits the list and Close the month', async ({
  phone,
}) => {
  await openItems(phone, 12, 32);
  await phone.row('Kitchen').click();
  await phone.tap('Year');
  await phone.tap('Set a target');
  await phone.field('Target').fill('400000');
  await phone.tap('Save');
  await phone.settle();
  await phone.tap('Pin to the home screen');
  await phone.button('Unpin from the home screen').waitFor();
  await phone.restart();
  await expect(phone.button(/Kitchen · 2027 is heading for/)).toContainText(
    'vs target',
  );

  await phone.search('kitch');
  await expect(phone.row('Kitchen')).toHaveCount(2);
  await phone.search('');
  await phone.choose('Series of', 'In Tools');
  await expect(phone.button(/^Item \d+,/)).toHaveCount(4);
  await expect(phone.control('radio', 'Needs attention · 4')).toBeVisible();
  await phone.tap('Close September');
  await expect(phone.text('0 of 4 entered · Tools')).toBeVisible();
  await phone.typeValues([3, 6, 9, 12].map(item => salesOf(item, '2027-09')));
  await phone.tap('Done');
  await expect(phone.text('4 of 4 closed · Tools')).toBeVisible();
  await phone.back();
  await expect(phone.row('Close September')).toHaveCount(0);
  await phone.choose('Series of', 'All series');
  await expect(phone.row('Close September')).toContainText('8 series');
});

test('a selection becomes a group, whose deleted member returns with Undo', async ({
  phone,
}) => {
  await phone.travelTo('2027-10-14T09:00');
  await importSheet(
    phone,
    plannerSheet(itemNames(10), 9, '2027-09', item => item),
  );
  await holdLongTimers(phone);
  await phone.tap('Select');
  await phone.tap('Select all');
  await phone.tap('More');
  await phone.tap('Make a group');
  await phone.field('Name').fill('All');
  await phone.tap('Save');
  expect(await figureUnder(phone, '2027 is heading for')).toBe(660);

  await phone.row('Item 10').click();
  await phone.tap('More actions');
  await phone.tap('Delete series');
  await expect(phone.text('It will no longer count in “All”.')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.row('All')).toContainText(/540.*1 member gone/);
  await phone.tap('Undo');
  await expect(phone.row('All')).toContainText('660');

  await phone.row('All').click();
  await phone.tap('More actions');
  await phone.tap('Delete group');
  await phone.tap('Delete');
  await expect(phone.text('Groups')).toHaveCount(0);
  await expect(phone.control('radio', 'All · 10')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.row('All')).toContainText('660');
});

test('a young member borrows its group’s pattern', async ({ phone }) => {
  await phone.travelTo('2027-10-14T09:00');
  const months = monthsFrom('2025-01', 33);
  const row = (name, from, size) => [
    name,
    'Gifts',
    ...months.map((_, at) => (at < from ? '' : size * SEASON[at % 12])),
  ];
  await importSheet(
    phone,
    [
      ['Item', 'Category', ...months],
      row('Candles', 0, 3),
      row('Cards', 0, 5),
      row('Soap', 28, 1),
    ].join('\n'),
  );
  await phone.row('Soap').click();
  await expect(phone.text('the yearly pattern of “Gifts”')).toBeVisible();

  await phone.tap('Tuning');
  await phone.tap('Yearly pattern');
  await phone.control('radio', /^Borrow from/).click();
  await phone.row('Gifts').click();
  await expect(phone.text('Copied from “Gifts”')).toBeVisible();
  await phone.tap('Save');
  await phone.settle();
  await phone.back();
  await phone.tap('Forecast');
  await expect
    .poll(async () => (await readForecast(phone))[2].final)
    .toBeGreaterThan(230);
});

test('the example opens on its sales, and one action removes it all', async ({
  phone,
}) => {
  await phone.tap('Try an example');
  await expect(phone.control('heading', 'Example: Café sales')).toBeVisible();
  await expect(phone.control('img', /^Chart/)).toBeVisible();
  await phone.back();
  await expect(phone.row('Example: Profit')).toContainText('% vs');

  await phone.tap('Remove the example');
  await phone
    .control('alertdialog', 'Remove the example?')
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(phone.text('No series yet')).toBeVisible();
  await phone.addSeries('Tea', '', '2024-01', [1]);
  await phone.back();
  await expect(phone.text(/example|group/i)).toHaveCount(0);
});
