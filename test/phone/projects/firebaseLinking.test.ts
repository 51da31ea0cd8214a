import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const CONFIG = require.resolve('../../../app/react-native.config');
const ANDROID_FILE = 'android/app/google-services.json';
const IOS_FILE = 'ios/GoogleService-Info.plist';

// On a copy, so that a developer's own Firebase files don't count.
const configBeside = files => {
  const app = mkdtempSync(join(tmpdir(), 'monthcast-'));
  try {
    for (const file of files) {
      mkdirSync(dirname(join(app, file)), { recursive: true });
      writeFileSync(join(app, file), '');
    }
    copyFileSync(CONFIG, join(app, 'config.cjs'));
    return require(join(app, 'config.cjs'));
  } finally {
    rmSync(app, { recursive: true });
  }
};

test.each([
  ['neither platform', [], { android: null, ios: null }],
  ['Android alone', [ANDROID_FILE], { ios: null }],
  ['iOS alone', [IOS_FILE], { android: null }],
  ['both platforms', [ANDROID_FILE, IOS_FILE], {}],
])('links Firebase on %s, by its config files', (_where, files, platforms) => {
  expect(configBeside(files).dependencies).toEqual({
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  });
});
