import {
  join,
  latestCode,
  makeShareCode,
  restartWith,
  signIn,
} from '../../dev/driver/account';
import { phoneOf } from '../../dev/driver/phone';
import { DAY_MS } from '../../server/services/durations';
import { expect, stat, test } from './fixtures';
import { becomeSubscriber, newAddress, returnToApp, setMonth } from './steps';

const LINKS = {
  'Privacy Policy': /#privacy-policy$/,
  'Terms of Use': /#terms$/,
};

const pageOpenedBy = async ({ page }, control) => {
  const opened = page.context().waitForEvent('page');
  await control.click();
  return opened;
};

/** The owner ends on Share Series, and the member on Series Detail. */
const shareSales = async (owner, member) => {
  await becomeSubscriber(owner);
  await owner.tab('Series');
  await owner.addSeries('Sales', '', '2024-01', [1, 2, 3]);
  const code = await makeShareCode(owner);
  const email = await becomeSubscriber(member);
  await join(member, code);
  await expect(member.text('It is in your series now')).toBeVisible();
  return { code, email };
};

test('without billing the offer stays, with its reason and its links', async ({
  openPhone,
}) => {
  const phone = await openPhone({ query: '?billing=none' });
  await signIn(phone, newAddress(), process.env.MAILBOX_URL);
  await expect(phone.text("aren't available in this version")).toBeVisible();
  await expect(phone.button('Subscribe')).toBeDisabled();
  await expect(phone.button('Restore')).toBeDisabled();

  for (const tab of ['Sync', 'Account']) {
    await phone.tab(tab);
    for (const [name, url] of Object.entries(LINKS)) {
      const link = phone.control('link', name);
      await expect(await pageOpenedBy(phone, link)).toHaveURL(url);
    }
  }
});

test('Account follows a cancellation, and is not Active past the expiry offline', async ({
  phone,
}) => {
  await becomeSubscriber(phone);
  await phone.tab('Account');
  await expect(phone.text('renews automatically')).toBeVisible();
  const store = await pageOpenedBy(phone, phone.button('Manage subscription'));
  await expect(store).toHaveURL(/#subscriptions$/);

  await restartWith(phone, 'subscription=cancelled');
  await phone.tab('Account');
  await expect(phone.text('Cancelled, won’t renew')).toBeVisible();
  await expect(phone.text(/^Active$/)).toBeVisible();

  await phone.page.context().setOffline(true);
  await phone.page.clock.setFixedTime(Date.now() + 201 * DAY_MS);
  await returnToApp(phone);
  await expect(phone.text("Can't be checked now")).toBeVisible();
  await expect(phone.text(/^Active$/)).toBeHidden();
});

test('a lapsed member sees that their edit waits, until they subscribe again', async ({
  phone,
  openPhone,
}) => {
  const member = await openPhone();
  await shareSales(phone, member);
  await restartWith(member, 'subscription=ended');
  await member.tab('Sync');
  await expect(member.text('subscription ended on')).toBeVisible();

  await setMonth(member, 'Sales', 'Mar 2024', 9);

  const waiting = member.text(
    'Your 1 change will wait on this device until you subscribe again',
  );
  await expect(waiting).toBeVisible();
  await member.tap('Share');
  await expect(member.text('You can edit')).toBeVisible();
  await expect(waiting).toBeVisible();
  await member.tab('Series');
  await expect(member.text('Sync pending')).toBeVisible();
  await member.tab('Sync');
  await expect(stat(member, 'Pending changes', 1)).toBeVisible();

  await restartWith(member, 'subscription=renewing');
  await expect(
    member.button(/^Sales, 9, Mar 2024, [^,]*, Shared$/),
  ).toBeVisible();
});

test('an own code adds nothing, and a revoked member is not told that they can edit', async ({
  phone,
  openPhone,
}) => {
  const member = await openPhone();
  const { code, email } = await shareSales(phone, member);
  await phone.tab('Sync');
  await join(phone, code);
  await expect(phone.text('That code is for your own series')).toBeVisible();

  await phone.tap('Share');
  await phone.tap(`Revoke ${email}`);
  await phone.tap('Revoke');
  await expect(phone.text('Only you so far')).toBeVisible();
  await member.tap('Share');

  await expect(member.text('no longer shared with you')).toBeVisible();
  await expect(member.text(/You can edit|Only you so far/)).toBeHidden();
  await member.back();
  await member.tap('More actions');
  await expect(member.button(/^Duplicate/)).toBeVisible();
});

test('Delete Cloud Data says what becomes of joined series', async ({
  phone,
  openPhone,
}) => {
  const member = await openPhone();
  await shareSales(phone, member);
  await member.tab('Account');
  await member.tap('Delete Cloud Data');
  await expect(
    member.text('leave any series that you joined, and keep a read-only copy'),
  ).toBeVisible();
  await member.tap('Delete');

  await member.tab('Series');
  await expect(member.text('This copy is read-only')).toBeVisible();
  await phone.tap('Refresh');
  await expect(phone.text('Only you so far')).toBeVisible();
});

test('an account is deleted from the web, and its device keeps the series', async ({
  phone,
}) => {
  await phone.tap('Try an example');
  const email = await becomeSubscriber(phone);
  const web = phoneOf(await phone.page.context().newPage());

  await web.page.goto(`${process.env.APP_URL}api/delete-account`);
  await web.field('E-mail').fill(email);
  await web.tap('Send code');
  await web.field('Code').fill('1234');
  await web.tap('Delete account');
  await expect(web.text('Enter the 8 digits')).toBeVisible();
  await web
    .field('Code')
    .fill(await latestCode(email, process.env.MAILBOX_URL));
  await web.tap('Delete account');
  await expect(web.text('Account deleted')).toBeVisible();

  await returnToApp(phone);
  await phone.tab('Account');
  await expect(phone.text('Not signed in')).toBeVisible();
  await expect(phone.text('5 series')).toBeVisible();
});
