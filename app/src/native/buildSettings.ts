import Config from 'react-native-config';

import type { Links } from '../services/types';

// A release build fails without any of these. In a debug build they may be
// empty, and all that does not need them works.

export const apiUrl: string = Config.API_URL ?? '';

export const links: Links = {
  privacyPolicy: Config.PRIVACY_POLICY_URL ?? '',
  terms: Config.TERMS_URL ?? '',
  manageSubscription: {
    ios: Config.IOS_SUBSCRIPTIONS_URL ?? '',
    android: Config.ANDROID_SUBSCRIPTIONS_URL ?? '',
  },
};
