import { tokenStore } from '../../app/src/native/tokenStore';
import { native, nativeError } from './support/nativeModules';

const keychain = native.RNKeychainManager;

beforeEach(() => {
  const entries = new Map();
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  keychain.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) => {
      entries.set(service, { username, password });
      return { service };
    },
  );
  keychain.resetGenericPasswordForOptions.mockImplementation(
    async ({ service }) => entries.delete(service),
  );
});

test('has no token at first', async () => {
  expect(await tokenStore.read()).toBeNull();
});

test('reads a token back until it is cleared', async () => {
  await tokenStore.write('abc');
  expect(await tokenStore.read()).toBe('abc');

  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('keeps the token on this device, behind no fingerprint', async () => {
  await tokenStore.write('abc');

  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('fails when the keychain declines a write', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(tokenStore.write('abc')).rejects.toThrow('did not store');
});

test.each([
  ['read', 'getGenericPasswordForOptions'],
  ['write', 'setGenericPasswordForOptions'],
  ['clear', 'resetGenericPasswordForOptions'],
])('%s passes a keychain failure on', async (method, nativeMethod) => {
  keychain[nativeMethod].mockRejectedValue(nativeError('E_CRYPTO_FAILED'));

  await expect(tokenStore[method]('abc')).rejects.toThrow('E_CRYPTO_FAILED');
});
