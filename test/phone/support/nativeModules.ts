import { randomBytes } from 'node:crypto';

import { NativeModules } from 'react-native';

import { fileAccess } from './disk';
import { localize } from './region';
import { SETTINGS } from './settings';

/**
 * Stand-ins for the libraries' native halves, by their codegen specs. Each
 * library's own JavaScript runs above them.
 */
export const native = {
  FileAccess: fileAccess,
  RNCConfigModule: {
    getConfig: () => ({ config: SETTINGS }),
  },
  RNCDatePicker: { open: jest.fn(), dismiss: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNDocumentPicker: { pick: jest.fn() },
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
  },
  RNLocalize: localize,
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    open: jest.fn(),
  },
  RNViewShot: { captureRef: jest.fn() },
  // The manifest asks for no storage permission, so none is ever granted.
  PermissionsAndroid: { checkPermission: async () => false },
};

export const linkLibraries = () => Object.assign(NativeModules, native);

export const resetLibraries = () =>
  Object.values(native)
    .flatMap(Object.values)
    .filter(jest.isMockFunction)
    .forEach(method => method.mockReset());

/** A rejection as React Native hands it to JavaScript. */
export const nativeError = code => Object.assign(new Error(code), { code });

/** The test renderer makes no native views, so they have no tags of their own. */
export const giveViewsTag = tag =>
  jest
    .spyOn(require('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => tag);
