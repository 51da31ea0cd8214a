import '@shopify/react-native-skia/jestSetup';

import { Platform } from 'react-native';

import { resetDisk } from './disk';
import { linkLibraries, resetLibraries } from './nativeModules';
import { setRegion } from './region';

// Each of these is its makers' own mock.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's preset leaves the system's version out.
Object.defineProperty(Platform, 'Version', {
  value: Platform.select({ ios: '26.0', android: 36 }),
});

linkLibraries();
beforeEach(resetLibraries);
beforeEach(resetDisk);
beforeEach(() => setRegion());
