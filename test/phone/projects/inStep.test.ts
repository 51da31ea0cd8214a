// The native projects repeat facts that live elsewhere. Nothing here compiles
// them, so these tests notice when a new version, font or library is left out.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const pathOf = file => resolve(__dirname, '../../..', file);
const read = file => readFileSync(pathOf(file), 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const app = JSON.parse(read('app/package.json'));
const xcodeProject = read('app/ios/Monthcast.xcodeproj/project.pbxproj');

test("iOS has the app's version", () => {
  expect(captures(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual([
    app.version,
    app.version,
  ]);
});

test('iOS ships every font with its licence, and registers it', () => {
  const ours = readdirSync(pathOf('app/assets/fonts'));
  const icons = Object.keys(app.dependencies)
    .filter(name => name.startsWith('@react-native-vector-icons/'))
    .flatMap(name => readdirSync(pathOf(`node_modules/${name}/fonts`)));
  const plist = read('app/ios/Monthcast/Info.plist');

  expect(captures(xcodeProject, /\/\* (\S+) in Resources \*\/,/g)).toEqual(
    expect.arrayContaining(ours),
  );
  expect(captures(plist, /<string>(.*\.ttf)</g).sort()).toEqual(
    [...ours, ...icons].filter(file => file.endsWith('.ttf')).sort(),
  );
});

test('Android asks only for the network, whatever the libraries add', () => {
  const manifests = [
    'app/android/app',
    ...Object.keys(app.dependencies).map(
      name => `node_modules/${name}/android`,
    ),
  ]
    .map(project => `${project}/src/main/AndroidManifest.xml`)
    .filter(file => existsSync(pathOf(file)))
    .map(read)
    .join('');
  const asked = captures(manifests, /<uses-permission\s+android:name="(.*?)"/g);
  const removed = captures(manifests, /name="([^"]*)" tools:node="remove"/g);

  expect(new Set(asked.filter(name => !removed.includes(name)))).toEqual(
    new Set([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
    ]),
  );
});

test('Android has the Gradle plugins that Firebase was tested with', () => {
  const { android } = JSON.parse(
    read('node_modules/@react-native-firebase/app/package.json'),
  ).sdkVersions;
  const gradle = read('app/android/build.gradle');

  expect(gradle).toContain(`services:${android.gmsGoogleServicesGradle}"`);
  expect(gradle).toContain(`gradle:${android.firebaseCrashlyticsGradle}"`);
});

// AsyncStorage's docs put its folder under files/. Its source, in
// DatabaseFiles.android.kt, puts it under databases/.
test.each([
  ['backup_rules', 'full-backup-content'],
  ['data_extraction_rules', 'cloud-backup'],
  ['data_extraction_rules', 'device-transfer'],
])("Android's %s has AsyncStorage's folder alone in %s", (file, section) => {
  const main = 'app/android/app/src/main';
  const [rules] = captures(
    read(`${main}/res/xml/${file}.xml`),
    new RegExp(`<${section}>(.*)</${section}>`, 'gs'),
  );

  expect(rules.trim()).toBe(
    '<include domain="database" path="async-storage" />',
  );
  expect(read(`${main}/AndroidManifest.xml`)).toContain(`"@xml/${file}"`);
});
