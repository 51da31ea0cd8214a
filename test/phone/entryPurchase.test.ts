import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { billing } from '../../app/src/native/billing';
import { DAY_MS } from '../../server/services/durations';
import { cloudForEachTest, openTab, tap } from './support/account';
import { setAppState } from './support/appState';
import { createAppStore } from './support/appStore';
import { answerCalls, onRequest } from './support/network';
import { button, loadEntry, sheetIsGone } from './support/phoneApp';
import { SETTINGS } from './support/settings';

// The one file that a publisher writes.
jest.mock('../../app/src/native/billing', () => ({ billing: {} }));

const cloud = cloudForEachTest();
const launch = loadEntry();
let store;

const expectShown = (...texts) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

const start = async tab => {
  await launch('No series yet');
  await answerCalls();
  await openTab(tab);
};

const returnToApp = async () => {
  await setAppState('active');
  await answerCalls();
};

const passDays = async days => {
  cloud.server.clock.advance(days * DAY_MS);
  jest.setSystemTime(cloud.server.clock.now());
  await cloud.server.upkeep();
};

/** Longer than a sign-in lasts unused. */
const comeBackAfter = async days => {
  await passDays(days);
  await returnToApp();
  await cloud.signIn();
};

const pay = async () => {
  await act(async () => store.pay());
  await answerCalls();
};

// The server's clock starts on 15 January 2027.
beforeEach(async () => {
  store = createAppStore(cloud.server.clock);
  Object.assign(billing, store.billing);
  cloud.server.restart({ receipts: store });
  await launch('No series yet');
  await cloud.signIn();
});

test('follows a purchase through pending, grace, cancelling and resubscribing', async () => {
  await tap('Subscribe');
  screen.unmount();
  await start('Sync');
  expectShown('Purchase pending', /waiting for payment or approval/);

  await tap('Sync Now');
  expectShown('Subscribe to sync');
  await pay();
  await sheetIsGone('Subscribe to sync');
  await passDays(4);
  await returnToApp();
  expectShown('Up to date');
  await openTab('Account');
  expectShown('Active', 'Yearly, renews automatically', 'Jan 15, 2028');

  store.change({
    renewal: 'paymentFailed',
    expiresAt: Date.UTC(2028, 0, 31, 12),
  });
  await comeBackAfter(362);
  expectShown('Up to date', /Unless it can by Jan 31, 2028/);
  await tap('Update payment');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    SETTINGS[`${Platform.OS.toUpperCase()}_SUBSCRIPTIONS_URL`],
  );
  await openTab('Account');
  expectShown('Active', 'Payment failed', 'Grace period ends');

  store.change({ renewal: 'automatic', expiresAt: Date.UTC(2029, 0, 15, 12) });
  await passDays(1 / 24);
  await returnToApp();
  expectShown('Yearly, renews automatically', 'Renews', 'Jan 15, 2029');

  store.change({ renewal: 'cancelled' });
  await returnToApp();
  expectShown('Active', 'Cancelled, won’t renew', 'Expires', 'Jan 15, 2029');

  await comeBackAfter(365 + 200);
  expectShown('€19.99 a year');
  screen.unmount();
  store.pay();
  await start('Account');
  expectShown('Active', 'Yearly, renews automatically', 'Aug 3, 2030');
  expect(store.purchases).toMatchObject([
    { acknowledged: true },
    { acknowledged: true },
  ]);
});

test('acknowledges at the next start if it was killed after the server confirmed', async () => {
  billing.acknowledge.mockReturnValueOnce(new Promise(() => {}));
  await pay();
  screen.unmount();
  jest.clearAllTimers();
  expect((await cloud.server.dump()).subscriptions).toHaveLength(1);
  expect(store.purchases).toMatchObject([{ acknowledged: false }]);

  await start('Sync');
  await passDays(4);
  await returnToApp();

  expectShown('Up to date');
  expect(billing.acknowledge.mock.calls).toEqual([
    ['receipt-0'],
    ['receipt-0'],
  ]);
});

test('stops saying Active when the expiry passes with the app open and cut off', async () => {
  await pay();
  await openTab('Account');
  expectShown('Active');
  onRequest(() => {});

  await passDays(365);
  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(screen.queryByText('Active')).toBeNull();
  expectShown("Can't be checked now", 'Confirmed until', 'Jan 15, 2028');
});

test('sells nothing until the store has given its price', async () => {
  billing.getPrice = () => Promise.reject(new Error('Disconnected'));
  screen.unmount();
  await start('Sync');
  expectShown(/The store didn’t answer/);
  expect(await button('Subscribe')).toBeDisabled();

  billing.getPrice = store.billing.getPrice;
  await tap('Try again');

  expect(await button('Subscribe')).toBeEnabled();
});
