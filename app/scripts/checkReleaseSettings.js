// Gradle and Xcode run this before a release build. Every call to the server
// carries the session token, and the stores refuse an app without the links.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ADDRESSES = [
  'API_URL',
  'PRIVACY_POLICY_URL',
  'TERMS_URL',
  'IOS_SUBSCRIPTIONS_URL',
  'ANDROID_SUBSCRIPTIONS_URL',
];

// The file that react-native-config reads.
const file = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const settings = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};

for (const name of ADDRESSES) {
  const url = settings[name] ?? '';
  if (!url.startsWith('https://') || !URL.canParse(url)) {
    // Xcode lists a line that starts with "error:" among the build's errors.
    console.error(
      `error: A release build needs an https:// ${name} in ${file}, not "${url}".`,
    );
    process.exitCode = 1;
  }
}
