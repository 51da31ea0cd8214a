// Gradle and Xcode run this before a release build. The address is compiled
// in, and every call to it carries the session token.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

// The file that react-native-config reads.
const file = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const settings = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
const apiUrl = settings.API_URL ?? '';

if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  // Xcode lists a line that starts with "error:" among the build's errors.
  console.error(
    `error: A release build needs an https:// API_URL in ${file}, not "${apiUrl}".`,
  );
  process.exitCode = 1;
}
