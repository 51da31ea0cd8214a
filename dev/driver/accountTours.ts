import { randomUUID } from 'node:crypto';
import {
  askForCode,
  enterCode,
  join,
  makeShareCode,
  restartWith,
  signIn,
  subscribe,
} from './account';
import { monthLabel } from './phone';
import { monthAt, plannerSheet } from './sheets';
import { closeSheet, see, type Tour } from './tourSteps';

const addressOf = (name: string) =>
  `${name}.${randomUUID().slice(0, 4)}@example.com`;

export const cloud = async (tour: Tour) => {
  const { phone, mailboxUrl } = tour;
  const [owner, editor] = ['ana', 'ben'].map(addressOf);
  await phone.tap('Try an example');
  await phone.tab('Account');
  await see(tour, 'account-signed-out', 'Not signed in');
  await phone.tab('Sync');
  await see(tour, 'sync-signed-out', 'every device');
  await phone.tap('Sign in');
  await see(tour, 'sign-in', 'no password');
  await askForCode(phone, owner);
  await phone.field('Code').fill('00000000');
  await phone.tap('Sign in');
  await see(tour, 'sign-in-failed', "Sign-in didn't complete");
  await enterCode(phone, owner, mailboxUrl);
  await see(tour, 'sync-offer', 'a year');
  await subscribe(phone);
  await see(tour, 'sync', 'Up to date');
  await phone.tab('Account');
  await see(tour, 'account', 'Signed in as');
  await phone.tab('Series');
  const code = await makeShareCode(phone);

  const other = await tour.otherPhone();
  await signIn(other, editor, mailboxUrl);
  await subscribe(other);
  await join(other, 'AAAA AAAA');
  await see(tour, 'join-failed', 'isn’t valid', other);
  await other.field('Share code').fill(code);
  await other.tap('Join');
  await other.tap('Tuning');
  await see(tour, 'tuning-editor', 'Only the owner', other);

  await phone.tap('Refresh');
  await see(tour, 'share', editor);
  await other.back();
  await other.tap('Data Entry');
  await other.field(monthLabel(monthAt(-1))).fill('31900');
  await other.back();
  await other.tab('Sync');
  await other.tab('Sync');
  await other.tap('Sync Now');
  await other.text('Up to date').waitFor();
  await phone.tab('Sync');
  await phone.tap('Sync Now');
  await see(tour, 'sync-changes', 'Changes from others');
  await phone.tap('Changes from others');
  await see(tour, 'changes', `By ${editor}`);
  await phone.back();
  await phone.page.context().setOffline(true);
  await phone.tap('Sync Now');
  await see(tour, 'sync-offline', 'Can’t reach the server');
};

export const subscription = async (tour: Tour) => {
  const { phone, mailboxUrl } = tour;
  const seeAfter = async (query: string, tab: string, sign: string) => {
    await restartWith(phone, query);
    await phone.tab(tab);
    await see(tour, `${tab.toLowerCase()}-${query.replace('=', '-')}`, sign);
  };
  await signIn(phone, addressOf('ana'), mailboxUrl);
  await seeAfter('billing=none', 'Sync', 'available in this version');
  await restartWith(phone, 'billing=pending');
  await phone.tab('Sync');
  await phone.tap('Subscribe');
  await see(tour, 'sync-billing-pending', 'waiting for payment');
  await seeAfter('subscription=grace', 'Sync', 'Unless it can by');
  await seeAfter('subscription=grace', 'Account', 'Grace period ends');
  await seeAfter('subscription=cancelled', 'Account', 'won’t renew');
  await seeAfter('subscription=unpaid', 'Sync', 'Sync stopped on');
  await seeAfter('subscription=ended', 'Sync', 'subscription ended on');
};

export const twoPeople = async (tour: Tour) => {
  const { phone, mailboxUrl } = tour;
  await phone.tap('Try an example');
  await phone.back();
  await signIn(phone, addressOf('ana'), mailboxUrl);
  await phone.tab('Series');
  await phone.addSeries('Payroll', 'USD', monthAt(-3), [8200, 8200, 8450]);
  await phone.back();
  await phone.tab('Account');
  await phone.tap('Sign out');
  await see(tour, 'sign-out-unsent', '4 unsynced changes');
  await phone.tap('Sign out');

  await signIn(phone, addressOf('ben'), mailboxUrl);
  await see(tour, 'claim', 'belong to no account');
  await phone.tap('Keep on this device only');
  await phone.settle();
  await see(tour, 'sync-unclaimed', 'won’t sync');
  await phone.tab('Series');
  await see(tour, 'list-two-people', 'Other account');
  await phone.row('Payroll').click();
  await see(tour, 'detail-other-account', 'belongs to another account');
  await phone.tap('More actions');
  await phone.tap('Remove series');
  await see(tour, 'remove-only-copy', 'no other copy');
};

export const restoring = async (tour: Tour) => {
  const { phone } = tour;
  const names = ['Catering (USD)', 'Espresso beans (kg)'];
  await phone.tap('Try an example');
  await phone.back();
  await phone.previewFile('shop.csv', plannerSheet(names, 6, monthAt(-1)));
  await phone.tap('Import 2 series');
  await phone.row('Example: Café sales').click();
  await phone.tab('Account');
  const backup = await phone.takeFile('Back up');
  await phone.giveFile('Restore a backup', 'notes.json', '{"version":3}');
  await see(tour, 'restore-refused', 'isn’t a Monthcast backup');
  await closeSheet(tour);

  await phone.tab('Series');
  await phone.tap('Tuning');
  await phone.choose('Technique', 'Blend');
  await phone.back();
  await phone.tap('Events');
  await phone.tap(/^Two-for-one week/);
  await phone.tap('Delete event');
  await phone.back();
  await phone.tap('Data Entry');
  await phone.field(monthLabel(monthAt(-2))).fill('');
  await phone.field(monthLabel(monthAt(-1))).fill('159');
  await phone.back();
  await phone.tab('Account');
  await phone.giveFile('Restore a backup', backup.name, backup.bytes);
  await see(tour, 'restore-newer', 'nothing newer');
  await phone.control('radio', 'Take the backup’s').click();
  await see(tour, 'restore-backup', 'Now: 159');

  const other = await tour.otherPhone();
  await other.previewFile('shop.csv', plannerSheet(names, 5, monthAt(-1)));
  await other.tap('Import 2 series');
  await other.previewFile(backup.name, backup.bytes);
  await see(tour, 'restore-namesakes', 'of the same name', other);
};
