import { writeFile } from 'node:fs/promises';
import { utils, write } from '@e965/xlsx';
import Papa from 'papaparse';
import { monthLabel } from '../../dev/driver/phone';
import {
  itemNames,
  monthAt,
  plannerSheet,
  salesOf,
} from '../../dev/driver/sheets';
import { expect, importSheet, override, readForecast, test } from './fixtures';

test('300 items reach a forecast in five taps, take next month’s sheet, and export', async ({
  phone,
}) => {
  const names = itemNames(300);
  await phone.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  await importSheet(phone, plannerSheet(names, 36, monthAt(-2)));
  await phone.row('Item 2').click();
  await phone.tap('Forecast');
  expect(await readForecast(phone)).toHaveLength(12);
  expect(await phone.page.evaluate(() => window.taps)).toBe(5);
  await override(phone, monthAt(3), 4242);

  await phone.tab('Series');
  const edits = { [`1 ${monthAt(-2)}`]: 7, [`2 ${monthAt(-3)}`]: '' };
  await phone.previewFile(
    'next.csv',
    plannerSheet(
      names,
      36,
      monthAt(-1),
      (item, month) => edits[`${item} ${month}`] ?? salesOf(item, month),
    ),
  );
  await expect(phone.text('0 new · 300 to update')).toBeVisible();
  await expect(
    phone.control('checkbox', /^Item 1,.*Adds 1 month, 1 month differs/),
  ).toBeChecked();
  await phone.control('radio', 'Replace mine').click();
  await expect(
    phone.control('checkbox', /^Item 1,.*Adds 1 month, Changes 1 month/),
  ).toBeChecked();
  await expect(
    phone.control('checkbox', /^Item 2,.*Adds 1 month, (?!Changes)/),
  ).toBeChecked();
  await phone.tap('Import 300 series');
  await expect(phone.control('radio', 'All · 300')).toBeVisible();

  await phone.tab('Account');
  const { bytes } = await phone.exportAs('Export all', 'CSV file');
  const { data } = Papa.parse(String(bytes), {
    header: true,
    skipEmptyLines: true,
    transformHeader: heading => heading.toLowerCase(),
  });
  const cell = (series, month) =>
    data.find(row => row.series === series && row.month === month);
  expect(data).toHaveLength(300 * (37 + 12));
  expect(cell('Item 1', monthAt(-2)).actual).toBe('7');
  expect(cell('Item 2', monthAt(-3)).actual).toBe(
    String(salesOf(2, monthAt(-3))),
  );
  expect(cell('Item 2', monthAt(3))).toMatchObject({
    override: '4242',
    final: '4242',
  });
  expect(Number(cell('Item 300', monthAt(0)).final)).toBeGreaterThan(0);

  await phone.tab('Series');
  await phone.previewFile('export.csv', bytes);
  await expect(phone.text('0 new · 0 to update')).toBeVisible();
  await expect(phone.text('300 found')).toBeVisible();
});

test('pasted cells leave out totals, can take this month as whole, and can be undone', async ({
  phone,
}) => {
  const rows = [-3, -2, -1, 0].map((offset, at) =>
    [monthLabel(monthAt(offset)), 10 + at, 5 * at, 10 + 6 * at].join('\t'),
  );
  await phone.tap('Import');
  await phone.tap('Paste cells');
  await phone
    .field('Cells')
    .fill(['Month\tTea\tCake\tTotal', ...rows].join('\n'));
  await phone.tap('Preview');
  await expect(phone.control('checkbox', /^Total/)).not.toBeChecked();
  await expect(phone.control('checkbox', /^Tea.*3 months/)).toBeChecked();
  await phone.control('radio', 'Whole month').click();
  await phone.control('checkbox', /^Cake/).click();
  await phone.tap('Import 1 series');
  await expect(
    phone.button(`Tea, 13, ${monthLabel(monthAt(0))}`),
  ).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.text('No series yet')).toBeVisible();
});

test('doubtful dates get a question, and a price is offered as an average', async ({
  phone,
}) => {
  await phone.previewFile(
    'jobs.csv',
    'Date,Amount,Unit price\n03/04/2024,50,2\n01/02/2024,60,4\n11/04/2024,70,6\n02/03/2024,80,8',
  );
  await phone.tap('3 April 2024');
  await expect(phone.control('checkbox', /^Unit price/)).not.toBeChecked();
  await phone.control('checkbox', /^Unit price.*Average/).click();
  await phone.tap('Import 2 series');
  await expect(phone.button('Amount, 120, Apr 2024')).toBeVisible();
  await expect(phone.button('Unit price, 4, Apr 2024')).toBeVisible();
});

test('a workbook is read offline, and an oversized file is refused', async ({
  phone,
}) => {
  await expect(phone.text('No series yet')).toBeVisible();
  await phone.page.waitForLoadState('networkidle');
  await phone.page.context().setOffline(true);
  const huge = test.info().outputPath('huge.csv');
  await writeFile(huge, Buffer.alloc(21 * 2 ** 20, '1'));
  phone.page.once('filechooser', chooser => chooser.setFiles(huge));
  await phone.tap('Import');
  await phone.tap('Choose a file');
  await expect(phone.text('over the limit of 20 MB')).toBeVisible();

  const cells = [
    ['Month', 'Rent'],
    ...[0, 1, 2].map(at => [new Date(2024, at, 1), 900 + at]),
  ];
  const workbook = utils.book_new(utils.aoa_to_sheet(cells));
  await phone.giveFile(
    'Choose another file',
    'rent.xlsx',
    write(workbook, { type: 'buffer' }),
  );
  await phone.tap('Import 1 series');
  await expect(
    phone.button(/^Rent, 902, Mar 2024, .*Sync pending$/),
  ).toBeVisible();
});

test('a backup restores on another device, and a wrong file changes nothing', async ({
  phone,
  openPhone,
}) => {
  await phone.tap('Try an example');
  await phone.tap('Forecast');
  await override(phone, monthAt(1), 500);
  const forecast = await readForecast(phone);
  await phone.tab('Account');
  const { name, bytes } = await phone.takeFile('Back up');

  const other = await openPhone();
  await other.tab('Account');
  await other.giveFile('Restore a backup', 'notes.json', '{"version":3}');
  await expect(other.text('isn’t a Monthcast backup')).toBeVisible();
  await other.tap('Done');
  await other.giveFile('Restore a backup', name, bytes);
  await other.tap('Restore');
  await other.tab('Series');
  await other.row('Example: Café sales').click();
  await other.tap('Forecast');
  expect(await readForecast(other)).toEqual(forecast);
});
