import './src/native/polyfills';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { billing } from './src/native/billing';
import { apiUrl, links } from './src/native/buildSettings';
import { captureChart } from './src/native/captureChart';
import { startCrashReporter } from './src/native/crashReporter';
import { filePicker } from './src/native/filePicker';
import { lettering } from './src/native/lettering';
import { localeSettings } from './src/native/localeSettings';
import { MonthPicker } from './src/native/MonthPicker';
import { sharing } from './src/native/sharing';
import { tokenStore } from './src/native/tokenStore';
import { createConnectivity } from './src/services/connectivity';
import { createDeviceStorage } from './src/services/deviceStorage';
import { systemClock } from './src/services/systemClock';

/** @type {import('./src/services/types').Services} */
const services = {
  apiUrl,
  links,
  // The name locates users' data, so it can never change.
  storage: createDeviceStorage('monthcast'),
  tokenStore,
  billing,
  sharing,
  filePicker,
  crashReporter: startCrashReporter(),
  connectivity: createConnectivity(),
  clock: systemClock,
  localeSettings,
  lettering,
};

/** @type {import('./src/types/platformUi').PlatformUi} */
const ui = { MonthPicker, captureChart };

const PhoneApp = () => <App services={services} ui={ui} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
