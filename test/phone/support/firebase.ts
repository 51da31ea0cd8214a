import { NativeModules } from 'react-native';

/** Links Firebase as its config file would, and gives Crashlytics' native half. */
export const linkFirebase = () => {
  const crashlytics = {
    // The library's defaults in a release build.
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    logPromise: jest.fn(),
    setAttribute: jest.fn(),
    recordErrorPromise: jest.fn(),
  };
  Object.assign(NativeModules, {
    NativeRNFBTurboApp: {
      getConstants: () => ({
        NATIVE_FIREBASE_APPS: [
          { appConfig: { name: '[DEFAULT]' }, options: {} },
        ],
        FIREBASE_RAW_JSON: '{}',
      }),
      addListener: () => {},
      removeListeners: () => {},
    },
    NativeRNFBTurboCrashlytics: crashlytics,
  });
  return crashlytics;
};
