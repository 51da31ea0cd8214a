import { askForCode, enterCode, signIn } from '../../dev/driver/account';
import { expect, test } from './fixtures';
import {
  becomeSubscriber,
  holdLongTimers,
  newAddress,
  setMonth,
  syncNow,
} from './steps';

test('a failed or cancelled sign-in says so and changes nothing', async ({
  phone,
}) => {
  await phone.tab('Sync');
  await phone.tap('Sign in');
  await askForCode(phone, newAddress());
  await phone.field('Code').fill('00000000');
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toContainText(
    "Sign-in didn't complete",
  );
  await phone.tap('Cancel');
  await expect(phone.page.getByRole('status')).toHaveText(
    "Sign-in didn't complete",
  );
  await expect(phone.button('Sign in')).toBeVisible();
});

test('a failed purchase leaves sync off', async ({ openPhone }) => {
  const phone = await openPhone({ query: '?billing=failed' });
  await signIn(phone, newAddress(), process.env.MAILBOX_URL);
  await phone.tap('Subscribe');
  await expect(phone.text('didn’t go through')).toBeVisible();
  await expect(phone.text(/^Off$/)).toBeVisible();
});

test('Delete Cloud Data empties the server, keeps the device, and asks before uploading', async ({
  phone,
  openPhone,
}) => {
  await phone.addSeries('Sales', '', '2024-01', [1, 2, 3]);
  const email = await becomeSubscriber(phone);
  await phone.tab('Account');
  await expect(phone.text(email)).toBeVisible();
  await expect(phone.text(/^Renews$/)).toBeVisible();
  await phone.tap('Delete Cloud Data');
  await phone.tap('Delete');
  await expect(phone.text('Cloud data deleted')).toBeVisible();
  await expect(phone.text('1 series')).toBeVisible();

  const tab = await openPhone({ sameBrowserAs: phone, query: '?device=b' });
  await signIn(tab, email, process.env.MAILBOX_URL);
  await syncNow(tab);
  await tab.tab('Series');
  await expect(tab.text('No series yet')).toBeVisible();

  await phone.tab('Sync');
  await phone.tap('Sync Now');
  await phone.tap('Upload');
  await expect(phone.text('Up to date')).toBeVisible();
  await syncNow(tab);
  await tab.tab('Series');
  await expect(tab.row('Sales')).toBeVisible();
});

test('signing out and deleting the account both keep local data', async ({
  phone,
}) => {
  await phone.tap('Try an example');
  const email = await becomeSubscriber(phone);
  await phone.tab('Account');
  await phone.tap('Sign out');
  await signIn(phone, email, process.env.MAILBOX_URL);
  await phone.tab('Account');
  await phone.tap('Delete account');
  await phone.tap('Delete');
  await expect(phone.text('Not signed in')).toBeVisible();
  await expect(phone.text('5 series')).toBeVisible();
});

test('a backup brings back a series whose deletion has synced', async ({
  phone,
  openPhone,
}) => {
  await phone.addSeries('Sales', '', '2024-01', [1, 2, 3]);
  const email = await becomeSubscriber(phone);
  await phone.tab('Account');
  const backup = await phone.takeFile('Back up');
  await phone.tab('Series');
  await phone.tap('More actions');
  await phone.tap('Delete series');
  await phone.tap('Delete');
  await syncNow(phone);

  await phone.tab('Account');
  await phone.giveFile('Restore a backup', backup.name, backup.bytes);
  await phone.tap('Restore');
  await expect(phone.text('1 series added')).toBeVisible();
  await syncNow(phone);
  const other = await openPhone();
  await signIn(other, email, process.env.MAILBOX_URL);
  await other.tab('Series');
  await expect(other.button('Sales, 3, Mar 2024')).toBeVisible();
});

test('an edit syncs by itself, and at once on leaving the app', async ({
  phone,
}) => {
  await phone.addSeries('Sales', '', '2024-01', [1, 2, 3]);
  await becomeSubscriber(phone);
  const nextPush = async () =>
    (await phone.page.waitForRequest(/sync\/push/)).postDataJSON();

  await setMonth(phone, 'Sales', 'Mar 2024', 77);
  expect(await nextPush()).toMatchObject({
    observations: [{ month: '2024-03', value: 77 }],
  });

  await phone.tap('Data Entry');
  await holdLongTimers(phone);
  await phone.field('Feb 2024').fill('66');
  const pushing = nextPush();
  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  expect(await pushing).toMatchObject({
    observations: [{ month: '2024-02', value: 66 }],
  });
});

test('fault 41: cancelling while the code is checked leaves the user signed out', async ({
  phone,
}) => {
  const email = newAddress();
  await phone.tab('Sync');
  await phone.tap('Sign in');
  await askForCode(phone, email);
  await phone.page.route(/auth\/signin/, async route => {
    await phone.tap('Cancel');
    await route.continue();
  });
  const tokenEnded = phone.page.waitForResponse(/auth\/signout/);

  await enterCode(phone, email, process.env.MAILBOX_URL);

  await tokenEnded;
  await phone.tab('Account');
  await expect(phone.text('Not signed in')).toBeVisible();
});

test('fault 42: a renewal that cannot be checked shows no offer', async ({
  phone,
}) => {
  await becomeSubscriber(phone);
  await phone.page.route(/api\/account/, async route => {
    const json = await (await route.fetch()).json();
    json.account.subscriptionActive = false;
    json.account.subscriptionUnchecked = true;
    await route.fulfill({ json });
  });
  const error = { code: 'BILLING_UNAVAILABLE', message: 'No answer.' };
  await phone.page.route(/subscription\/confirm/, route =>
    route.fulfill({ status: 503, json: { error } }),
  );

  await phone.tap('Sync Now');

  await expect(phone.text("Can't be checked now")).toBeVisible();
  await expect(phone.button('Subscribe')).toHaveCount(0);
});
