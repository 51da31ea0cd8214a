import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { onRequest } from './support/network';
import { button, loadEntry, press } from './support/phoneApp';

const launch = loadEntry();

/** Asks for a sign-in code, and has the system fail that call after a while. */
const failCall = async (afterMs, flaggedAsTimeout) => {
  let call;
  onRequest(request => {
    call = request;
  });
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
