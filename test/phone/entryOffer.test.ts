import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { cloudForEachTest, openTab, tap } from './support/account';
import { button, loadEntry } from './support/phoneApp';
import { SETTINGS } from './support/settings';

const cloud = cloudForEachTest();
const launch = loadEntry();

const follow = async name => {
  await act(async () => fireEvent.press(screen.getByRole('link', { name })));
  return Linking.openURL.mock.lastCall[0];
};

const expectLegalLinks = async () =>
  expect([
    await follow('Privacy Policy'),
    await follow('Terms of Use'),
  ]).toEqual([SETTINGS.PRIVACY_POLICY_URL, SETTINGS.TERMS_URL]);

beforeEach(() => launch('No series yet'));

test('links to the privacy policy and the terms from Account, signed out too', async () => {
  await openTab('Account');
  await expectLegalLinks();

  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await follow('Terms of Use');
  expect(screen.getByText('That page couldn’t be opened')).toBeOnTheScreen();
});

test('without an adapter, keeps the offer and says why it cannot be taken', async () => {
  await cloud.signIn();

  expect(
    screen.getByText(/aren't available in this version/),
  ).toBeOnTheScreen();
  expect(await button('Subscribe')).toBeDisabled();
  expect(await button('Restore')).toBeDisabled();
  await expectLegalLinks();
});

test('a reviewer syncs with only the mailbox of an account that subscribed on an iPhone', async () => {
  await cloud.server.subscriber('review@example.com');

  await cloud.signIn('review@example.com');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  await openTab('Account');
  await tap(/^Manage subscription/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    SETTINGS.IOS_SUBSCRIPTIONS_URL,
  );
});
