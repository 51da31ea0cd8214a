import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { toAnonymousError } from '../services/anonymousError';
import type { CrashReporter } from '../services/types';

/**
 * Crashlytics' global handler reports an uncaught error's message, then hands
 * the error to React Native, whose native crash quotes it again. Standing in
 * front of that handler covers both.
 *
 * Its handler for unhandled rejections needs no such guard. It watches only the
 * `promise` package, and under Hermes the app's promises are the engine's own.
 */
const anonymiseUncaughtErrors = (): void => {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    report(toAnonymousError(error), isFatal),
  );
};

export const startCrashReporter = (): CrashReporter => {
  // A build without Firebase's config file leaves the native side out, and the
  // package then throws on import.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return { record: () => {} };
  }
  const {
    getCrashlytics,
    recordError,
  }: typeof Crashlytics = require('@react-native-firebase/crashlytics');

  const crashlytics = getCrashlytics();
  // Debug builds collect nothing, and keep the message for the developer.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    anonymiseUncaughtErrors();
  }
  return { record: error => recordError(crashlytics, error) };
};
