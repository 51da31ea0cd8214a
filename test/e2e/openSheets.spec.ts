// Sync fault 44: a pull changes a record while a sheet or a control shows it.
import { signIn } from '../../dev/driver/account';
import { test as base, expect, forecastRow, override } from './fixtures';
import { becomeSubscriber, holdLongTimers, returnToApp } from './steps';

/** Two devices of one account, each on Series Detail. */
const test = base.extend({
  devices: async ({ phone, openPhone }, provide) => {
    await phone.addSeries('Sales', '', '2024-01', [100, 100, 100]);
    const email = await becomeSubscriber(phone);
    await phone.tab('Series');
    const other = await openPhone();
    await signIn(other, email, process.env.MAILBOX_URL);
    await other.tab('Series');
    await other.row('Sales').click();

    const syncUntil = check =>
      expect(async () => {
        await returnToApp(other);
        await returnToApp(phone);
        await check(expect.configure({ timeout: 500 }));
      }).toPass({ timeout: 30_000, intervals: [100] });
    await provide({
      phone,
      other,
      syncUntil,
      bothTap: name => Promise.all([phone.tap(name), other.tap(name)]),
      /** Syncs until the words are on the first phone, if only behind a sheet. */
      pull: words =>
        syncUntil(soon =>
          soon(phone.page.getByText(words).first()).toBeAttached(),
        ),
    });
  },
});

const save = async (phone, fields = {}) => {
  for (const [label, text] of Object.entries(fields)) {
    await phone.field(label).fill(text);
  }
  await phone.tap('Save');
  await phone.settle();
};

test('Edit series writes only the fields that were changed', async ({
  devices: { phone, other, bothTap, pull },
}) => {
  const openSheets = async () => {
    await bothTap('More actions');
    await bothTap('Edit series');
  };
  await openSheets();
  await save(other, { Name: 'Takings' });
  await pull('Takings');
  await save(phone);
  await expect(phone.text('Takings')).toBeVisible();

  await openSheets();
  await save(other, { Name: 'Turnover' });
  await pull('Turnover');
  await save(phone, { Unit: 'crates' });
  await expect(phone.text('crates')).toBeVisible();
  await expect(phone.text('Turnover')).toBeVisible();
});

test.describe('an event’s sheet', () => {
  test.beforeEach(async ({ devices: { other, bothTap, pull } }) => {
    await bothTap('Events');
    await other.tap('Add event');
    await save(other, { Label: 'Fair' });
    await pull('Fair');
    await bothTap('Fair');
  });

  test('writes only the fields that were changed', async ({
    devices: { phone, other, bothTap, pull },
  }) => {
    await save(other, { Label: 'Market' });
    await pull('Market');
    await save(phone);
    await expect(phone.row('Market')).toBeVisible();

    await bothTap('Market');
    await other.control('radio', 'Special event').click();
    await save(other, { Label: 'Storm' });
    await pull('Storm');
    await phone.pickMonth('Month', '2024-06');
    await save(phone);
    await expect(phone.row('Storm')).toHaveAccessibleName(
      /Special event, Jun 2024/,
    );
  });

  test('deletes with an Undo that keeps the pulled change', async ({
    devices: { phone, other, pull },
  }) => {
    await save(other, { Label: 'Market' });
    await pull('Market');
    await phone.tap('Delete event');
    await phone.tap('Undo');
    await expect(phone.row('Market')).toBeVisible();
  });

  for (const [outcome, fields, count] of [
    ['stays deleted if nothing was changed', {}, 0],
    ['returns if it was edited', { Label: 'Market' }, 1],
  ]) {
    test(`is saved after a deletion elsewhere: the event ${outcome}`, async ({
      devices: { phone, other, pull },
    }) => {
      await other.tap('Delete event');
      await pull('No past events');
      await save(phone, fields);
      await expect(phone.control('tab', `Past · ${count}`)).toBeVisible();
    });
  }
});

test('an override’s sheet keeps a pulled value on Save, and on undoing Clear', async ({
  devices: { phone, other, bothTap, pull },
}) => {
  const april = forecastRow(phone, '2024-04');
  await bothTap('Forecast');
  await april.click();
  await override(other, '2024-04', 555);
  await pull('555');
  await save(phone);
  await expect(april).toContainText('555');

  await april.click();
  await override(other, '2024-04', 777);
  await pull('777');
  await phone.tap('Clear override');
  await phone.tap('Undo');
  await expect(april).toContainText('777');
});

test('a stretch raises a pulled override, and Undo returns to it', async ({
  devices: { phone, other, bothTap, pull },
}) => {
  const april = forecastRow(phone, '2024-04');
  await bothTap('Forecast');
  await phone.tap('Adjust several months');
  await override(other, '2024-04', 550);
  await pull('550');
  await phone.field('Change %').fill('10');
  await phone.tap('Apply');
  await expect(april).toContainText('605');
  await phone.tap('Undo');
  await expect(april).toContainText('550');
});

test('a held slider, and the Undo of Reset, leave a pulled setting alone', async ({
  devices: { phone, other, bothTap, syncUntil },
}) => {
  const alpha = phone.control('slider', 'Alpha');
  const correction = phone.control('switch', 'Outlier correction');
  const pullCorrection = async checked => {
    await other.control('switch', 'Outlier correction').setChecked(checked);
    await syncUntil(soon => soon(correction).toBeChecked({ checked }));
  };
  await bothTap('Tuning');
  await pullCorrection(false);
  await phone.drag(alpha, 0.3, 1);
  await pullCorrection(true);
  await phone.page.mouse.up();
  await syncUntil(soon =>
    soon(other.control('slider', 'Alpha')).toHaveAttribute(
      'aria-valuetext',
      '0.99',
    ),
  );
  await expect(correction).toBeChecked();

  await holdLongTimers(phone);
  await phone.tap('Reset');
  await pullCorrection(false);
  await phone.tap('Undo');
  await expect(alpha).toHaveAttribute('aria-valuetext', '0.99');
  await expect(correction).not.toBeChecked();
});

test('a month that is retyped as it was keeps a pulled value', async ({
  devices: { phone, other, bothTap, syncUntil },
}) => {
  const march = phone.field('Mar 2024');
  await bothTap('Data Entry');
  // A return to the app saves a cell, unless its text is no number.
  await march.fill('100x');
  await other.field('Mar 2024').fill('130');
  await other.field('Feb 2024').fill('120');
  await other.back();
  await syncUntil(soon => soon(phone.field('Feb 2024')).toHaveValue('120'));
  await march.fill('100');
  await march.blur();
  await expect(march).toHaveValue('130');
});

test('Change technique, saved untouched, keeps a pulled technique', async ({
  devices: { phone, other, pull },
}) => {
  await phone.back();
  await phone.row('Sales').click({ delay: 1000 });
  await phone.tap('Technique');
  await other.tap('Tuning');
  await other.choose('Technique', 'Blend');
  await other.back();
  // The list shows no technique, so a new name tells when the pull has come.
  await other.tap('More actions');
  await other.tap('Edit series');
  await save(other, { Name: 'Takings' });
  await pull('Takings');
  await save(phone);
  await phone.tap('Cancel');
  await phone.row('Takings').click();
  await expect(phone.text(/^Blend$/)).toBeVisible();
});
