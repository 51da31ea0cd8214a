import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { SETTINGS } from './settings';

// A phone has React Native's own, which the Jest preset leaves out.
globalThis.XMLHttpRequest =
  // eslint-disable-next-line @react-native/no-deep-imports
  require('react-native/Libraries/Network/XMLHttpRequest').default;

let lastId = 0;

/** Calls back with each request that reaches the system. */
export const onRequest = handle =>
  NativeModules.Networking.sendRequest.mockImplementation(
    Platform.select({
      ios: (request, onCreated) => {
        onCreated(++lastId);
        handle({ ...request, id: lastId });
      },
      android: (method, url, id, headers, data, _type, _updates, timeout) =>
        handle({ method, url, id, headers, data, timeout }),
    }),
  );

const calls = [];

/** Takes the app's calls to a server on this machine. */
export const routeTo = serverUrl => {
  const forward = async ({ id, url, method, headers, data }) => {
    const reply = await fetch(serverUrl + url.slice(SETTINGS.API_URL.length), {
      method,
      headers,
      body: data?.string,
    });
    const text = await reply.text();
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [
      id,
      reply.status,
      {},
      url,
    ]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [id, text]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, '', false]);
  };
  onRequest(request => calls.push(() => forward(request)));
};

/** Answers calls until the app makes no more. Its clock waits for the server. */
export const answerCalls = async () => {
  do {
    await act(async () => {
      await calls.shift()?.();
    });
    await act(() => jest.advanceTimersByTimeAsync(100));
  } while (calls.length > 0);
};
