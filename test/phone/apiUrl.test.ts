const apiUrlOf = config => {
  jest.resetModules();
  require('react-native').NativeModules.RNCConfigModule = {
    getConfig: () => ({ config }),
  };
  return require('../../app/src/native/apiUrl').apiUrl;
};

test('is the address in the build settings', () => {
  const API_URL = 'https://sync.monthcast.test';

  expect(apiUrlOf({ API_URL })).toBe(API_URL);
});

test('is empty in a build without settings', () => {
  expect(apiUrlOf({})).toBe('');
});
