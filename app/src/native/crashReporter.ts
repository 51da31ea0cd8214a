import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { toAnonymousError } from '../services/anonymousError';
import type { CrashReporter } from '../services/types';

/**
 * Crashlytics' global handler reports an uncaught error's message, then hands
 * the error to React Native, whose native crash quotes it again. Standing in
 * front of that handler covers both.
 */
const anonymiseUncaughtErrors = (): void => {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    report(toAnonymousError(error), isFatal),
  );
};

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

/**
 * Crashlytics watches only the `promise` package, and the app's promises are
 * Hermes's own. React Native tracks those in debug builds alone.
 */
const reportUnhandledRejections = (reporter: CrashReporter): void => {
  const { HermesInternal } = globalThis as { HermesInternal?: Hermes };
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reporter.record(toAnonymousError(reason)),
  });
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
  const reporter: CrashReporter = {
    record: error => recordError(crashlytics, error),
  };
  // Debug builds collect nothing, and keep the message for the developer.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    anonymiseUncaughtErrors();
    reportUnhandledRejections(reporter);
  }
  return reporter;
};
