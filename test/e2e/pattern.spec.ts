import { join, makeShareCode, signIn } from '../../dev/driver/account';
import { monthLabel } from '../../dev/driver/phone';
import { monthAt } from '../../dev/driver/sheets';
import { firewoodIn, youngSeriesSheet } from '../../dev/driver/youngSeries';
import { test as base, expect, importSheet, readForecast } from './fixtures';
import {
  backToList,
  becomeSubscriber,
  holdLongTimers,
  returnToApp,
  setMonth,
  syncNow,
} from './steps';

/** `phone` starts on the list, having just imported the shop's sheet. */
const test = base.extend({
  phone: async ({ phone }, provide) => {
    await holdLongTimers(phone);
    await importSheet(phone, youngSeriesSheet());
    await expect(phone.text(/^3 imported series/)).toBeVisible();
    await provide(phone);
  },
});

const BORROWED = 'Borrowed from “Garden centre”';

/** A held snackbar may lie over what is to be tapped. */
const press = control => control.dispatchEvent('click');

const openSeries = async (phone, name) => {
  await backToList(phone);
  // A tab returns to its first screen in the frame after its tap.
  await phone.page.evaluate(() => new Promise(requestAnimationFrame));
  await press(phone.row(name));
  await expect(phone.button('Track record')).toBeVisible();
};

const option = (phone, title) =>
  phone.control('radio', new RegExp(`^${title}`));

const patternRow = (phone, name) => phone.button(`Yearly pattern, ${name}`);

const openSheet = phone => press(phone.button('Yearly pattern'));

const borrow = async (phone, name) => {
  await option(phone, 'Borrow').click();
  await phone.tap(name);
  await expect(option(phone, 'Borrow')).toBeChecked();
};

const save = async phone => {
  await phone.tap('Save');
  await phone.settle();
};

/** An offer is worked out after its screen appears, so its absence takes a wait. */
const expectNoOffer = async (phone, button) => {
  await phone.page.waitForTimeout(1500);
  await expect(phone.button(button)).toBeHidden();
};

const addFirewoodMonth = async phone => {
  await openSeries(phone, 'Firewood');
  await press(phone.button('Data Entry'));
  await phone.tap('Add next month');
  await phone.field(monthLabel(monthAt(0))).fill(`${firewoodIn(monthAt(0))}`);
  await phone.back();
};

test('one tap puts a quarterly bill in its months, on screen and in the export', async ({
  phone,
}) => {
  await openSeries(phone, 'Insurance');
  await expect(
    phone.text(
      'Its 18 months fit a yearly pattern, which is highest in March, June, September and December.',
    ),
  ).toBeVisible();
  await expect(phone.control('img', /Before from .* After from/)).toBeVisible();
  await expect(phone.button('Use Blend')).toBeHidden();
  await press(phone.button('Use pattern'));
  await expect(patternRow(phone, 'From its own months')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button('Yearly pattern')).toBeHidden();
  await phone.tap('Use pattern');

  await press(phone.button('Forecast'));
  await expect(async () => {
    for (const { month, final } of await readForecast(phone)) {
      expect(Math.round(final / 5500)).toBe(
        Number(/Mar|Jun|Sep|Dec/.test(month)),
      );
    }
  }).toPass({ timeout: 20_000 });

  await phone.back();
  await phone.tap('More actions');
  const { bytes } = await phone.exportAs('Export', 'CSV file');
  const finals = `${bytes}`
    .trim()
    .split('\n')
    .slice(-12)
    .map(line => Math.round(line.split(',')[8] / 5500));
  expect(finals.sort().join('')).toBe('000000001111');
});

test('an offer stays away once declined or removed, and is never made without evidence', async ({
  phone,
}) => {
  await openSeries(phone, 'Hose reels');
  await expect(
    phone.text('Its 8 months fit the yearly pattern of “Garden centre”'),
  ).toBeVisible();
  await press(phone.button('No thanks'));
  await phone.tap('Undo');
  await phone.tap('No thanks');

  await openSeries(phone, 'Insurance');
  await press(phone.button('Use pattern'));
  await openSheet(phone);
  await option(phone, 'None').click();
  await save(phone);
  await backToList(phone);
  await expect(phone.text(/^1 imported series is/)).toBeVisible();

  await phone.restart();
  for (const name of ['Hose reels', 'Insurance', 'Rent', 'Garden centre']) {
    await openSeries(phone, name);
    await expectNoOffer(phone, 'Use pattern');
  }
  await openSeries(phone, 'Firewood');
  await expect(phone.button('Use pattern')).toBeVisible();
});

test('Tuning borrows a pattern that outlives its source, and Reset can be undone', async ({
  phone,
}) => {
  await openSeries(phone, 'Hose reels');
  await press(phone.button('Tuning'));
  await openSheet(phone);
  await option(phone, 'From its own').click();
  await expect(phone.text('do not yet cover a year')).toBeVisible();
  await phone.tap('Close');
  await phone.settle();

  await openSheet(phone);
  await expect(option(phone, 'None')).toBeChecked();
  await option(phone, 'Borrow').click();
  await expect(phone.row('Rent')).toBeVisible();
  await expect(phone.row('Hose reels')).toBeHidden();
  await phone.field('Search series').fill('tulips');
  await expect(phone.text('No series found')).toBeVisible();
  await phone.field('Search series').fill('CENTRE');
  await phone.tap('Garden centre');
  await expect(phone.control('group', /^June: [12]\.\d\d$/)).toBeVisible();
  await expect(
    phone.control('group', /total: .* before, .* after$/),
  ).toBeVisible();
  await save(phone);
  await expect(phone.text('uses its yearly pattern instead')).toBeVisible();

  await press(phone.button('Reset'));
  await expect(patternRow(phone, 'None')).toBeVisible();
  await phone.tap('Undo');
  await expect(patternRow(phone, BORROWED)).toBeVisible();

  await openSeries(phone, 'Garden centre');
  await phone.tap('More actions');
  await phone.tap('Delete series');
  await phone.tap('Delete');
  await phone.settle();
  await phone.restart();
  await openSeries(phone, 'Hose reels');
  await openSheet(phone);
  await option(phone, 'None').click();
  await option(phone, 'Borrow').click();
  await expect(phone.control('group', /^June: [12]\.\d\d$/)).toBeVisible();
  await save(phone);
  await expect(patternRow(phone, BORROWED)).toBeVisible();
  await expect(phone.button('Undo')).toBeHidden();
});

test('a selection counts what it changes and skips, and has one Undo', async ({
  phone,
}) => {
  const openForAll = async () => {
    await phone.row('Firewood').click({ delay: 800 });
    await phone.tap('Select all');
    await phone.tap('Pattern');
  };
  await openForAll();
  await expect(phone.button('Save')).toBeDisabled();
  await option(phone, 'From its own').click();
  await expect(
    phone.text('4 series will change. Skipped: 1 with under 12 months'),
  ).toBeVisible();
  await expect(phone.text('1 has enough months to find')).toBeVisible();
  await option(phone, 'Borrow').click();
  await expect(
    phone.button('Hose reels, 8 months, too few to borrow from'),
  ).toBeDisabled();
  await phone.tap('Garden centre');
  await save(phone);
  await expect(
    phone.text('Yearly pattern set for 4 series, 1 skipped'),
  ).toBeVisible();

  await openForAll();
  await borrow(phone, 'Garden centre');
  await expect(
    phone.text(
      'No series will change. Skipped: 1 that it is borrowed from and 4 that have this pattern already.',
    ),
  ).toBeVisible();
  await option(phone, 'None').click();
  await save(phone);
  await expect(phone.text('removed from 4 series, 1 skipped')).toBeVisible();
  await phone.tap('Undo');
  await openSeries(phone, 'Rent');
  await expect(patternRow(phone, BORROWED)).toBeVisible();
});

test('an import offers patterns once, and next month’s file does not ask again', async ({
  phone,
}) => {
  const acceptTwo = async () => {
    await phone.tap('Review');
    await expect(
      phone.control('checkbox', `Hose reels, ${BORROWED}`),
    ).toBeChecked();
    await phone.control('checkbox', 'Insurance, From its own months').click();
    await phone.tap('Use for 2 series');
    await phone.settle();
    await expect(phone.text('Yearly pattern set for 2 series')).toBeVisible();
    await expect(phone.button('Review')).toBeHidden();
  };
  await acceptTwo();
  await phone.tap('Undo');
  await expect(phone.text(/^3 imported series/)).toBeVisible();
  await acceptTwo();

  await phone.restart();
  await phone.previewFile('items.csv', youngSeriesSheet(monthAt(0)));
  await phone.control('radio', 'Whole month').click();
  await phone.tap('Import 5 series');
  await expect(phone.text('Imported 5 series')).toBeVisible();
  await expectNoOffer(phone, 'Review');
  await openSeries(phone, 'Hose reels');
  await expect(patternRow(phone, BORROWED)).toBeVisible();
});

test('at 24 months a pattern can be dropped, in words that suit the settings', async ({
  phone,
}) => {
  const tune = async change => {
    await press(phone.button('Tuning'));
    await change();
    await phone.back();
  };
  await openSeries(phone, 'Firewood');
  await press(phone.button('Use pattern'));
  await addFirewoodMonth(phone);
  await expect(
    phone.text('With 24 months, this series can now find its own season.'),
  ).toBeVisible();
  await phone.tap('Remove it');
  await expect(phone.button('Yearly pattern')).toBeHidden();
  await expect(phone.text('find its own season')).toBeHidden();
  await phone.tap('Undo');

  await tune(async () => {
    await expect(
      phone.text('Not used while a yearly pattern is set.'),
    ).toBeVisible();
    await phone.choose('Technique', 'SMA');
  });
  await expect(
    phone.text('but it is set to SMA, which has none'),
  ).toBeVisible();
  await press(phone.button('Keep it'));
  await expect(phone.text('Offer hidden')).toBeVisible();
  await phone.restart();
  await openSeries(phone, 'Firewood');
  await expectNoOffer(phone, 'Remove it');
  await expect(patternRow(phone, 'From its own months')).toBeVisible();
});

test('a series without a pattern is told of its season until that is dismissed', async ({
  phone,
}) => {
  await addFirewoodMonth(phone);
  await expect(
    phone.text('can now find its own season. Its forecast has one.'),
  ).toBeVisible();
  await phone.tap('Dismiss');
  await setMonth(phone, 'Firewood', monthLabel(monthAt(0)), 2000);
  await expectNoOffer(phone, 'Dismiss');
});

test('a pattern that is set in place of a season is not questioned', async ({
  phone,
}) => {
  await openSeries(phone, 'Garden centre');
  await press(phone.button('Tuning'));
  await openSheet(phone);
  await option(phone, 'From its own').click();
  await expect(phone.text('A pattern takes the place of that.')).toBeVisible();
  await save(phone);
  await phone.back();
  await expectNoOffer(phone, 'Remove it');
});

test('a member sees the pattern and its forecast, of which the owner is told', async ({
  phone,
  openPhone,
}) => {
  await openSeries(phone, 'Hose reels');
  await press(phone.button('Use pattern'));
  await expect(patternRow(phone, BORROWED)).toBeVisible();
  await phone.restart();
  await becomeSubscriber(phone);
  await openSeries(phone, 'Hose reels');
  const code = await makeShareCode(phone);
  const warning = phone.text(
    'will see that the yearly pattern is borrowed from “Garden centre”',
  );
  await expect(warning).toBeVisible();
  await phone.back();
  await openSheet(phone);
  await expect(warning).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Forecast');

  const member = await openPhone();
  await becomeSubscriber(member);
  await join(member, code);
  await openSeries(member, 'Hose reels');
  await patternRow(member, BORROWED).click();
  await expect(member.text('Only the owner can change it.')).toBeVisible();
  await expect(member.text('The twelve factors')).toBeVisible();
  await expect(member.button('Save')).toBeHidden();
  await member.tap('Close');
  await member.tap('Forecast');
  expect(await readForecast(member)).toEqual(await readForecast(phone));
});

test('an open sheet follows another device’s change, and closes with its series', async ({
  phone,
  openPhone,
}) => {
  await phone.restart();
  const email = await becomeSubscriber(phone);
  const other = await openPhone();
  await signIn(other, email, process.env.MAILBOX_URL);
  await openSeries(phone, 'Insurance');
  await phone.tap('Tuning');
  await openSheet(phone);

  await openSeries(other, 'Insurance');
  await other.tap('Use pattern');
  await syncNow(other);
  await returnToApp(phone);
  await expect(option(phone, 'From its own')).toBeChecked();
  await save(phone);
  await expect(patternRow(phone, 'From its own months')).toBeVisible();

  await openSheet(phone);
  await openSeries(other, 'Insurance');
  await other.tap('More actions');
  await other.tap('Delete series');
  await other.tap('Delete');
  await syncNow(other);
  await returnToApp(phone);
  await phone.settle();
  await expect(phone.row('Rent')).toBeVisible();
});

test('a restore names the pattern that differs', async ({ phone }) => {
  await openSeries(phone, 'Hose reels');
  await press(phone.button('Use pattern'));
  await phone.tab('Account');
  const { name, bytes } = await phone.takeFile('Back up');
  await phone.settle();
  await openSeries(phone, 'Hose reels');
  await openSheet(phone);
  await option(phone, 'None').click();
  await save(phone);

  await phone.tab('Account');
  await phone.giveFile('Restore a backup', name, bytes);

  await expect(phone.text('Yearly pattern removed')).toBeVisible();
  await expect(
    phone.text('Backup: yearly pattern borrowed from “Garden centre”'),
  ).toBeVisible();
});
