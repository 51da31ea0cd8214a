import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { parseArgs } from 'node:util';

import { findBundleFaults } from './bundleFaults';

const ROOT = resolve(__dirname, '../..');
const APP = join(ROOT, 'app');

const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const folderOf = (name: string): string =>
  dirname(require.resolve(`${name}/package.json`));

// The same two programs that Gradle runs for a release.
const REACT_NATIVE = join(folderOf('react-native'), 'cli.js');
const HERMESC = join(
  folderOf('hermes-compiler'),
  'hermesc',
  HERMESC_BY_SYSTEM[process.platform] ?? 'linux64-bin/hermesc',
);

const { values: options } = parseArgs({
  options: { 'max-workers': { type: 'string', default: '2' } },
});

const run = (program: string, args: string[]): void => {
  const { status, error } = spawnSync(program, args, {
    cwd: APP,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (status !== 0) {
    console.error(error?.message ?? `Failed: ${program} ${args.join(' ')}`);
    process.exit(1);
  }
};

const readSources = (sourceMap: string): string[] => {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return sources.map(source =>
    relative(ROOT, resolve(APP, source)).replaceAll(sep, '/'),
  );
};

const megabytes = (file: string): string =>
  `${(statSync(file).size / 1e6).toFixed(1)} MB`;

for (const platform of ['ios', 'android']) {
  const folder = join(ROOT, 'dist/bundles', platform);
  const script = join(folder, 'main.jsbundle');
  const sourceMap = `${script}.map`;
  const bytecode = join(folder, 'main.hbc');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    REACT_NATIVE,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Hermes compiles the script, so phone builds don't minify it.
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
    `--max-workers=${options['max-workers']}`,
  ]);
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);

  const sources = readSources(sourceMap);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes(bytecode)} of bytecode`,
  );
  for (const fault of findBundleFaults(sources)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
