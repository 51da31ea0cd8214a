import { signIn, subscribe } from '../../dev/driver/account';
import { expect, importSheet, test } from './fixtures';
import { backToList, becomeSubscriber, newAddress, syncNow } from './steps';

const signInAs = (phone, email) =>
  signIn(phone, email, process.env.MAILBOX_URL);

const signOut = async phone => {
  await phone.tab('Account');
  await phone.tap('Sign out');
};

/** The rows that a new device of this account gets from the cloud. */
const cloudOf = async (openPhone, email) => {
  const phone = await openPhone();
  await signInAs(phone, email);
  await expect(phone.text('Up to date')).toBeVisible();
  await phone.tab('Series');
  return phone
    .button(/, \w+ 2024(,|$)/)
    .evaluateAll(rows => rows.map(row => row.ariaLabel.split(',', 3).join()));
};

test('what one person made stays theirs when another signs in and imports', async ({
  phone,
  openPhone,
}) => {
  const ann = await becomeSubscriber(phone);
  await phone.tab('Series');
  await phone.page.route(/sync\/push/, route => route.abort());
  await phone.addSeries('Sales', '', '2024-01', [1, 2, 3]);
  await signOut(phone);
  await expect(phone.text('4 unsynced changes')).toBeVisible();
  await phone.tap('Sign out');
  await phone.page.unrouteAll();

  const ben = await becomeSubscriber(phone);
  await phone.tab('Series');
  await phone.tap('Data Entry');
  await expect(phone.text('belongs to another account')).toBeVisible();
  await expect(phone.field('Mar 2024')).not.toBeEditable();
  await backToList(phone);
  await importSheet(phone, 'Month,Sales\nFeb 2024,80\nMar 2024,90');
  await expect(
    phone.button(/^Sales, 3, Mar 2024, .*Other account$/),
  ).toBeVisible();
  await signOut(phone);
  await expect(phone.text('Not signed in')).toBeVisible();
  await signInAs(phone, ann);
  await expect(phone.text('Up to date')).toBeVisible();

  expect(await cloudOf(openPhone, ann)).toEqual(['Sales, 3, Mar 2024']);
  expect(await cloudOf(openPhone, ben)).toEqual(['Sales, 90, Mar 2024']);
});

test('after an account is deleted, its series move to a new one only when asked', async ({
  phone,
  openPhone,
}) => {
  await phone.addSeries('Sales', '', '2024-01', [1, 2, 3]);
  await becomeSubscriber(phone);
  await phone.tab('Account');
  await phone.tap('Delete account');
  await phone.tap('Delete');

  const email = newAddress();
  await signInAs(phone, email);
  await expect(phone.text('“Sales” belongs to no account')).toBeVisible();
  await phone.tap('Keep on this device only');
  await subscribe(phone);
  expect(await cloudOf(openPhone, email)).toEqual([]);

  await phone.tap('Move to my account');
  await phone.text('Move to your account?').waitFor();
  await phone.tap('Move to my account');
  await syncNow(phone);
  expect(await cloudOf(openPhone, email)).toEqual(['Sales, 3, Mar 2024']);
});

test('another account can remove a series from the device, but not from its owner', async ({
  phone,
}) => {
  await phone.addSeries('Sales', '', '2024-01', [1, 2, 3]);
  const owner = await becomeSubscriber(phone);
  const switchTo = async email => {
    await signOut(phone);
    await signInAs(phone, email);
    await phone.tab('Series');
  };
  await switchTo(newAddress());
  await phone.tap('More actions');
  await phone.tap('Remove series');
  await phone.tap('Remove');
  await expect(phone.text('No series yet')).toBeVisible();
  await switchTo(owner);
  await expect(phone.button('Sales, 3, Mar 2024')).toBeVisible();
});
