import { monthLabel } from '../../dev/driver/phone';
import {
  itemNames,
  monthAt,
  plannerSheet,
  salesOf,
} from '../../dev/driver/sheets';
import { LOOKALIKE_NAMES, paste } from '../../dev/driver/typingTour';
import { expect, importSheet, readForecast, test } from './fixtures';
import { explain, tapWhileTyping } from './steps';

const LAST_MONTH = monthAt(-1);

const namesListed = phone =>
  phone
    .button(/^(Item \d+|Crème brûlée),/)
    .evaluateAll(rows => rows.map(row => row.ariaLabel.split(',')[0]));

test('closing a month for 20 series takes one tap, then digits and Next', async ({
  phone,
}) => {
  const names = itemNames(20);
  await importSheet(phone, plannerSheet(names, 36, monthAt(-2)));
  await expect(
    phone.text('20 series have no final value for it yet'),
  ).toBeVisible();

  await phone.tap(/^Close /);
  await expect(phone.field('Item 1')).toBeFocused();
  await expect(phone.text(/^Forecast [\d,]+$/).first()).toBeVisible();
  const values = names.map((_, at) => salesOf(at + 1, LAST_MONTH));
  await phone.typeValues(values);
  await expect(phone.text('20 of 20 entered')).toBeVisible();

  await phone.tap('Done');
  await expect(phone.text('20 of 20 closed')).toBeVisible();
  await phone.back();
  await expect(phone.button(/^Close /)).toBeHidden();
  await phone.previewFile('check.csv', plannerSheet(names, 37, LAST_MONTH));
  await expect(phone.text('0 new · 0 to update')).toBeVisible();
});

test('a surprising value is saved and queried: fix it, tag it or keep it', async ({
  phone,
}) => {
  await importSheet(phone, plannerSheet(itemNames(4), 36, monthAt(-2)));
  await phone.tap(/^Close /);
  await phone.typeValues(
    [1, 2, 3, 4].map(item => 10 * salesOf(item, LAST_MONTH)),
  );
  const queries = phone.text(/well above the likely/);
  await expect(queries).toHaveCount(4);
  await expect(phone.text('4 of 4 entered')).toBeVisible();

  await phone.button('What happened?').first().click();
  await phone.control('radio', /^A typing mistake/).click();
  await phone.tap('Open the value');
  await phone.field('Value').fill(String(salesOf(1, LAST_MONTH)));
  await phone.field('Value').press('Enter');
  await phone.settle();
  await expect(queries).toHaveCount(3);
  await explain(phone, 'A promotion');
  await expect(queries).toHaveCount(2);
  await explain(phone, 'Out of stock');
  await phone.tap('It’s right');
  await expect(queries).toHaveCount(0);
  await expect(phone.field('Item 4')).toHaveValue(
    String(10 * salesOf(4, LAST_MONTH)),
  );
  await phone.back();
  await phone.row('Item 2').click();
  await phone.tap('Events');
  await expect(phone.row('Promotion')).toContainText(
    `Past promotion${monthLabel(LAST_MONTH)}`,
  );
});

test('the query on the last row comes into view, and long names are shown whole', async ({
  phone,
}) => {
  await importSheet(
    phone,
    plannerSheet(LOOKALIKE_NAMES, 6, monthAt(-2), () => 100),
  );
  await phone.tap(/^Close /);
  await phone.typeValues([...Array(9).fill(100), 1000]);
  await expect(phone.button('It’s right')).toBeInViewport({ ratio: 1 });
  const hiddenHeight = await phone
    .text(LOOKALIKE_NAMES[9])
    .evaluate(name => name.scrollHeight - name.clientHeight);
  expect(hiddenHeight).toBe(0);
});

test.describe('closing a month for 30 series of 100', () => {
  test.beforeEach(async ({ phone }) => {
    await importSheet(
      phone,
      plannerSheet(itemNames(30), 6, monthAt(-2), () => 100),
    );
    await phone.tap(/^Close /);
    await expect(phone.field('Item 1')).toBeFocused();
  });

  test('Done leads to each unanswered value, even of the cell being typed in', async ({
    phone,
  }) => {
    await phone.typeValues([1000, ...Array(29).fill(100)]);
    await phone.field('Item 29').fill('10');
    await tapWhileTyping(phone, 'Done');

    await expect(phone.button(/^Item 1 1,000/)).toBeVisible();
    await phone.tap('It’s right');
    await expect(phone.button(/^Item 29 10 /)).toBeVisible();
    await expect(phone.text(/^2 of 2$/)).toBeVisible();
  });

  test('going back half way leaves an odd value to be looked at', async ({
    phone,
  }) => {
    await phone.page.keyboard.type('1000');
    await phone.back();

    await expect(phone.text('29 series have no final value')).toBeVisible();
    await phone.tap(/ review, 30 to look at$/);
    await expect(phone.button(/^Item 1 1,000/)).toBeVisible();
  });

  test('a tag is questioned when the value that it explained changes', async ({
    phone,
  }) => {
    await phone.typeValues([1000]);
    await explain(phone, 'A promotion');
    await phone.field('Item 1').focus();
    await phone.typeValues([100]);
    await phone.tap('Remove tag');

    await expect(phone.text(/^Promo$/)).toBeHidden();
  });

  test('several figures are not run together in one cell', async ({
    phone,
  }) => {
    await paste(phone, '820\n910');
    await expect(phone.text('Paste one value at a time')).toBeVisible();
    await paste(phone, ' $101.00 ');
    await phone.page.keyboard.press('Enter');
    await expect(phone.field('Item 1')).toHaveValue('101');
  });
});

test('Needs attention says when it is still counting, and what it hides from a search', async ({
  phone,
}) => {
  await importSheet(
    phone,
    plannerSheet(itemNames(1000), 36, LAST_MONTH, (item, month) =>
      item === 777 ? 100 : salesOf(item, month),
    ),
  );
  await phone.control('radio', /^Needs attention · \d+ so far$/).click();
  await phone
    .control('radio', /^Needs attention · \d+$/)
    .waitFor({ timeout: 120_000 });

  await phone.search('777');
  await expect(phone.text('filter hides 1 match.')).toBeVisible();
  await expect(phone.text('No series found')).toBeHidden();
  await phone.tap('Show all matches');
  await expect.poll(() => namesListed(phone)).toEqual(['Item 777']);
});

test('selections under several searches add up, and Delete names them', async ({
  phone,
}) => {
  const names = [...itemNames(8), 'Black tea', 'Green tea', 'Cake'];
  await importSheet(phone, plannerSheet(names, 6, LAST_MONTH));
  await phone.tap('Select');
  for (const [search, count] of [
    ['tea', 2],
    ['cake', 1],
  ]) {
    await phone.search(search);
    await expect(phone.page.getByRole('checkbox')).toHaveCount(count);
    await phone.tap('Select all');
  }
  await expect(phone.text('3 selected · 2 not shown')).toBeVisible();

  for (const width of [390, 320]) {
    await phone.page.setViewportSize({ width, height: 800 });
    const topOf = async name => (await phone.button(name).boundingBox()).y;
    expect(await topOf('Delete')).toBe(await topOf('Export'));
  }
  await phone.tap('Delete');
  await expect(phone.control('alertdialog', 'Delete 3 series?')).toContainText(
    '“Black tea”, “Green tea” and “Cake”',
  );
  await phone.tap('Delete');
  await expect(phone.control('radio', 'All · 8')).toBeVisible();
});

test('two series get the calm list', async ({ phone }) => {
  await importSheet(phone, plannerSheet(itemNames(2), 24, LAST_MONTH));
  await expect.poll(() => namesListed(phone)).toEqual(['Item 1', 'Item 2']);
  await expect(phone.field('Search')).toBeHidden();
  await expect(phone.text(/Needs attention|Select|Close/)).toHaveCount(0);
});

test('a long list is searched, sorted and triaged', async ({ phone }) => {
  const wobble = [0, 30, -20, 10, -30, 20, -10];
  const latest = {
    3: [''],
    5: [9000],
    7: [1055],
    9: [820],
  };
  const months = Array.from({ length: 22 }, (_, at) => monthAt(at - 22));
  await importSheet(
    phone,
    plannerSheet(
      [...itemNames(11), 'Crème brûlée'],
      22,
      LAST_MONTH,
      (item, month) => {
        const at = months.indexOf(month);
        return latest[item]?.at(at - 22) ?? 1000 + wobble[at % 7];
      },
    ),
  );
  await expect
    .poll(async () => (await namesListed(phone)).slice(0, 3))
    .toEqual(['Crème brûlée', 'Item 1', 'Item 2']);

  await phone.search('BRULEE');
  await expect.poll(() => namesListed(phone)).toEqual(['Crème brûlée']);
  await phone.search('nothing');
  await expect(phone.text('No series found')).toBeVisible();
  await phone.search('');

  await phone.choose('Sort by', 'Largest miss');
  await expect
    .poll(async () => (await namesListed(phone)).slice(0, 3))
    .toEqual(['Item 5', 'Item 9', 'Item 7']);

  await phone.control('radio', 'Needs attention · 3').click();
  await expect
    .poll(() => namesListed(phone))
    .toEqual(['Item 5', 'Item 9', 'Item 3']);
  await expect(phone.row('Item 5')).toHaveAccessibleName(/is an outlier/);
  await expect(phone.row('Item 3')).toHaveAccessibleName(/missing/);

  await phone.tap(/^Close /);
  await phone.typeValues([1000]);
  await phone.back();
  await expect(phone.control('radio', 'Needs attention · 2')).toBeVisible();
  await phone.control('radio', /^All/).click();
  await phone.choose('Sort by', 'Recently changed');
  await expect.poll(async () => (await namesListed(phone))[0]).toBe('Item 3');
});

test('several series are exported, retuned and deleted at once', async ({
  phone,
}) => {
  await importSheet(phone, plannerSheet(itemNames(10), 24, LAST_MONTH));
  const select = async (...items) => {
    await phone.tap('Select');
    for (const item of items) {
      await phone.control('checkbox', new RegExp(`^Item ${item},`)).click();
    }
  };

  await select(1, 3);
  const { bytes } = await phone.exportAs('Export', 'CSV file');
  expect(new Set(String(bytes).match(/Item \d+/g))).toEqual(
    new Set(['Item 1', 'Item 3']),
  );
  await phone.tap('Technique');
  await phone.choose('Technique', 'Blend');
  await phone.tap('Save');
  await phone.row('Item 3').click();
  await expect(phone.text(/^Blend$/)).toBeVisible();
  await phone.back();

  await select(1, 2);
  await phone.tap('Delete');
  await expect(phone.control('alertdialog', 'Delete 2 series?')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.control('radio', 'All · 8')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.control('radio', 'All · 10')).toBeVisible();
});

test('a stretch is raised, set and cleared, with Undo', async ({ phone }) => {
  await phone.addSeries('Flat', '', '2024-01', Array(12).fill(200));
  await phone.tap('Forecast');
  await expect(phone.text('0% vs Jan–Dec 2024')).toBeVisible();
  const finals = async () =>
    (await readForecast(phone)).slice(0, 5).map(row => row.final);
  const adjust = async (from, to, mode, amount) => {
    await phone.tap('Adjust several months');
    await phone.choose('From', from);
    await phone.choose('To', to);
    await phone.control('radio', mode).click();
    if (amount) {
      await phone.page.getByRole('textbox').fill(amount);
    }
    await phone.tap('Apply');
    await phone.settle();
  };

  await adjust('Feb 2025', 'Apr 2025', 'By percent', '20');
  expect(await finals()).toEqual([200, 240, 240, 240, 200]);
  await expect(phone.text('+5% vs Jan–Dec 2024')).toBeVisible();
  await adjust('Apr 2025', 'May 2025', 'To a value', '50');
  expect(await finals()).toEqual([200, 240, 240, 50, 50]);
  await adjust('Jan 2025', 'Apr 2025', 'Clear');
  expect(await finals()).toEqual([200, 200, 200, 200, 50]);
  await phone.tap('Undo');
  expect(await finals()).toEqual([200, 240, 240, 50, 50]);
});
