import { SETTINGS } from './support/settings';

const read = config => {
  jest.resetModules();
  require('react-native').NativeModules.RNCConfigModule = {
    getConfig: () => ({ config }),
  };
  const { apiUrl, links } = require('../../app/src/native/buildSettings');
  const { ios, android } = links.manageSubscription;
  return [apiUrl, links.privacyPolicy, links.terms, ios, android];
};

test('gives the addresses in the build settings', () => {
  expect(read(SETTINGS)).toEqual(Object.values(SETTINGS));
});

test('gives empty ones in a build without settings', () => {
  expect(read({})).toEqual(['', '', '', '', '']);
});
