import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../../..');
const IOS = join(ROOT, 'app/ios');
const WITH_ENVIRONMENT = join(
  ROOT,
  'node_modules/react-native/scripts/xcode/with-environment.sh',
);

/** The setting, as Xcode's bundling phase hands it to React Native's script. */
const sourceMapOf = CONFIGURATION =>
  execFileSync('bash', [WITH_ENVIRONMENT, 'env'], {
    env: {
      PATH: process.env.PATH,
      CONFIGURATION,
      SRCROOT: IOS,
      PODFILE_DIR: IOS,
    },
    encoding: 'utf8',
  }).match(/^SOURCEMAP_FILE=(.*)$/m)?.[1];

test('an iOS release asks for a source map, and a debug build does not', () => {
  expect(['Release', 'Debug'].map(sourceMapOf)).toEqual([
    join(IOS, 'main.jsbundle.map'),
    undefined,
  ]);
});
