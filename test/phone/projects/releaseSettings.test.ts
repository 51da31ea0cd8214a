import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SETTINGS } from '../support/settings';

const SCRIPT = require.resolve('../../../app/scripts/checkReleaseSettings');
const folder = mkdtempSync(join(tmpdir(), 'monthcast-'));

afterAll(() => rmSync(folder, { recursive: true }));

const checkFile = ENVFILE =>
  spawnSync(process.execPath, [SCRIPT], { env: { ENVFILE }, encoding: 'utf8' });

/** Checks a complete file, with these lines in place of one setting's. */
const check = (lines, replaced = 'API_URL') => {
  const settings = Object.entries(SETTINGS).map(([name, value]) =>
    name === replaced ? lines : `${name}=${value}`,
  );
  writeFileSync(join(folder, '.env'), settings.join('\n'));
  return checkFile(join(folder, '.env'));
};

test.each([
  'API_URL=https://sync.monthcast.test',
  '# Staging\nexport API_URL="https://monthcast.test:8443/api"\n',
])('lets a release build go ahead with %p', settings => {
  expect(check(settings)).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  'API_URL=http://sync.monthcast.test',
  'API_URL=https://',
  'API_URL=',
  '# API_URL=https://sync.monthcast.test\n',
])('stops a release build with %p', settings => {
  expect(check(settings)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: .*https:\/\/ API_URL/),
  });
});

test.each(Object.keys(SETTINGS))('stops a release build without %s', name => {
  expect(check('', name)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(`^error: .*https:// ${name} .*\n$`),
  });
});

test('stops a release build without a settings file, and names it', () => {
  expect(checkFile('.env.missing')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(join('app', '.env.missing')),
  });
});
