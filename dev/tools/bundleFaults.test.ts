import { findBundleFaults } from './bundleFaults';

const CLEAN = [
  'app/index.js',
  'domain/month.ts',
  'node_modules/react-native/src/private/devsupport/dev/menu.js',
  'node_modules/exponential-backoff/index.js',
];

test('passes the app, the domain and their libraries', () => {
  expect(findBundleFaults(CLEAN)).toEqual([]);
});

test.each([
  'dev/standIns/billing.ts',
  'test/standIns/device.ts',
  'server/app.ts',
  'bench/speed/main.ts',
  'node_modules/@monthcast/server/app.ts',
  'app/src/forecast/auto.test.ts',
  'node_modules/expo/src/Expo.ts',
  'node_modules/expo-modules-core/src/index.ts',
  'app/node_modules/@expo/vector-icons/index.js',
])('refuses %s', source => {
  expect(findBundleFaults([...CLEAN, source])).toEqual([
    expect.stringContaining(source),
  ]);
});

test('refuses a source map without the entry', () => {
  expect(findBundleFaults([])).toHaveLength(1);
});
