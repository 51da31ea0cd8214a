const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

// These ship Flow, TypeScript or ES modules, which Metro would compile.
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  '@exodus',
  'standard-navigation',
  'd3-array',
  'ensure-string',
  'immer',
  'internmap',
  'p-limit',
  'react-redux',
  'uuid',
  'yocto-queue',
];

const transform = {
  '\\.[jt]sx?$': [
    'babel-jest',
    { configFile: path.join(rootDir, 'app/babel.config.js') },
  ],
};

const onPhone = platform => ({
  displayName: platform,
  rootDir,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/test/phone/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/phone/support/environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setUp.ts'],
  transform: {
    ...transform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  maxWorkers: 2,
  // With a cold cache, the first render compiles much of React Native.
  testTimeout: 240_000,
  projects: [
    onPhone('ios'),
    onPhone('android'),
    {
      displayName: 'projects',
      rootDir,
      testMatch: ['<rootDir>/test/phone/projects/*.test.ts'],
      transform,
    },
  ],
};
