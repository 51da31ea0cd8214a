const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase's build steps fail without its config file, so a platform that has
// none doesn't link it.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
