import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { button, loadEntry, press } from './support/phoneApp';

// A phone has React Native's own, which the Jest preset leaves out.
globalThis.XMLHttpRequest =
  // eslint-disable-next-line @react-native/no-deep-imports
  require('react-native/Libraries/Network/XMLHttpRequest').default;
const launch = loadEntry();

/** Asks for a sign-in code, and has the system fail that call after a while. */
const failCall = async (afterMs, flaggedAsTimeout) => {
  let call;
  NativeModules.Networking.sendRequest.mockImplementation(
    Platform.select({
      ios: ({ timeout }, onCreated) => {
        call = { id: 1, timeout };
        onCreated(call.id);
      },
      android: (...args) => {
        call = { id: args[2], timeout: args[7] };
      },
    }),
  );
  await launch('No series yet');
  fireEvent.press(screen.getByRole('tab', { name: 'Sync' }));
  await press('Sign in');
  fireEvent.changeText(
    await screen.findByLabelText('E-mail'),
    'ann@example.com',
  );
  fireEvent.press(await button('Send code'));
  await waitFor(() => expect(call).toMatchObject({ timeout: 15_000 }));

  await act(async () => {
    jest.advanceTimersByTime(afterMs);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [
      call.id,
      'failed',
      flaggedAsTimeout,
    ]);
  });
};

test('says that a call took too long, though only iOS flags it as a timeout', async () => {
  await failCall(15_000, Platform.OS === 'ios');

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});

test('says that the server is out of reach when a call fails sooner', async () => {
  await failCall(14_000, false);

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});
