import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { native } from './nativeModules';
import { answerCalls, routeTo } from './network';
import { button } from './phoneApp';

const keepKeychain = () => {
  const keychain = native.RNKeychainManager;
  keychain.setGenericPasswordForOptions.mockImplementation(
    async (_options, _name, password) => {
      keychain.getGenericPasswordForOptions.mockResolvedValue({ password });
      return true;
    },
  );
};

export const tap = async name => {
  fireEvent.press(await button(name));
  await answerCalls();
};

export const openTab = name =>
  act(async () => fireEvent.press(screen.getByRole('tab', { name })));

/** The real server, and a fresh install that can reach it, for each test. */
export const cloudForEachTest = () => {
  const cloud = {
    signIn: async (email = 'ann@example.com') => {
      await openTab('Sync');
      await tap('Sign in');
      fireEvent.changeText(screen.getByLabelText('E-mail'), email);
      await tap('Send code');
      const code = cloud.server.mailer.codeFor(email);
      fireEvent.changeText(screen.getByLabelText('Code'), code);
      await tap('Sign in');
    },
  };
  beforeAll(async () => {
    cloud.server = await globalThis.startServer();
  });
  beforeEach(async () => {
    await cloud.server.reset();
    await createAsyncStorage('monthcast').clear();
    jest.setSystemTime(cloud.server.clock.now());
    routeTo(cloud.server.url);
    keepKeychain();
  });
  afterAll(() => cloud.server?.close());
  return cloud;
};
