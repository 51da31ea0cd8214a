import React from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../app/App';
import { createConnectivity } from '../../app/src/services/connectivity';
import { createDeviceStorage } from '../../app/src/services/deviceStorage';
import { systemClock } from '../../app/src/services/systemClock';
import type { Services } from '../../app/src/services/types';
import { fonts } from '../../app/src/styles/typography';
import { intlLocale } from '../../app/src/utils/locale';
import {
  createBillingStandIn,
  isSubscriptionState,
  setBillingOutcome,
  setSubscriptionState,
  type BillingOutcome,
} from '../standIns/billing';
import { captureChart } from './standIns/captureChart';
import { filePicker } from './standIns/filePicker';
import { lettering } from './standIns/lettering';
import { MonthPicker } from './standIns/MonthPicker';
import { sharing } from './standIns/sharing';
import { createTokenStore } from './standIns/tokenStore';

const query = new URLSearchParams(window.location.search);
const device = `monthcast-${query.get('device') ?? 'a'}`;

// All devices in one browser share an app store, as one person's phones do.
const appStore = createDeviceStorage('app-store');

const prepareAppStore = async () => {
  await setBillingOutcome(
    appStore,
    query.get('billing') as BillingOutcome | null,
  );
  const state = query.get('subscription') ?? '';
  if (isSubscriptionState(state)) {
    await setSubscriptionState(appStore, systemClock, state);
  }
};

const services: Services = {
  apiUrl: '/api',
  links: {
    privacyPolicy: '/links.html#privacy-policy',
    terms: '/links.html#terms',
    manageSubscription: {
      ios: '/links.html#subscriptions',
      android: '/links.html#subscriptions',
    },
  },
  storage: createDeviceStorage(device),
  tokenStore: createTokenStore(device),
  billing:
    query.get('billing') === 'none'
      ? null
      : createBillingStandIn(appStore, systemClock),
  sharing,
  filePicker,
  crashReporter: { record: error => console.error('Crash report:', error) },
  connectivity: createConnectivity(),
  clock: systemClock,
  localeSettings: { read: () => intlLocale() },
  lettering,
};

prepareAppStore().finally(() =>
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} ui={{ MonthPicker, captureChart }} />,
  ),
);

// A phone has these in its bundle; a browser must fetch them while it is still
// online.
setTimeout(() => {
  import('../../app/src/tables/source/workbook');
  import('../../app/src/reports/workbook/write');
  import('../../app/src/reports/pdf/write');
  lettering.readFont(fonts.regular);
  lettering.readFont(fonts.bold);
});
