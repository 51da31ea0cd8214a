import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'dotenv';
import { readSettings, serverSettingsSchema } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://app:hunter2@localhost:5432/monthcast',
  SERVER_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://app:hunter2@localhost:465',
  MAIL_FROM: 'Monthcast <signin@example.com>',
};
const read = environment => readSettings(serverSettingsSchema, environment);

it('names every setting that is missing, a line each', () => {
  const lines = Object.keys(REQUIRED).map(name => `${name} is missing\\. .+`);
  expect(() => read({ SERVER_SECRET: ' ' })).toThrow(
    new RegExp(`^${lines.join('\n')}$`),
  );
});

it('listens on loopback and trusts the one proxy there, unless told otherwise', () => {
  expect(read(REQUIRED)).toMatchObject({ HOST: '127.0.0.1', TRUST_PROXY: 1 });
  expect(read({ ...REQUIRED, TRUST_PROXY: '2' }).TRUST_PROXY).toBe(2);
});

it.each(['localhost', '127.0.0.2', '::1'])('takes %s for loopback', HOST => {
  expect(read({ ...REQUIRED, HOST }).TRUST_PROXY).toBe(1);
});

it.each(['0.0.0.0', '::', '192.0.2.1', '127.0.0.1.example.com'])(
  'requires TRUST_PROXY to listen on %s',
  HOST => {
    expect(() => read({ ...REQUIRED, HOST })).toThrow(
      /^TRUST_PROXY is missing/,
    );
    expect(() => read({ HOST })).toThrow(
      /MAIL_FROM .*\nTRUST_PROXY is missing/,
    );
    expect(read({ ...REQUIRED, HOST, TRUST_PROXY: '0' }).TRUST_PROXY).toBe(0);
  },
);

it.each([
  [
    'DATABASE_URL',
    'mysql://app:hunter2@localhost/db',
    'an address such as postgres',
  ],
  ['SERVER_SECRET', 'hunter2', 'at least 32 random'],
  ['SMTP_URL', 'hunter2', 'an address such as smtps'],
  ['MAIL_FROM', 'hunter2', 'a sender'],
  ['PORT', '70000', 'a whole number from 0 to 65535'],
  ['TRUST_PROXY', 'true', 'a whole number'],
])('says what %s should be, without quoting it', (name, value, remedy) => {
  const attempt = () => read({ ...REQUIRED, [name]: value });
  expect(attempt).toThrow(`${name} is not valid. Set it to ${remedy}`);
  expect(attempt).not.toThrow(value);
});

it('has an example that lists every setting, and holds no secret', () => {
  const example = parse(readFileSync(join(__dirname, '.env.example')));
  expect(Object.keys(example)).toEqual(
    Object.keys(serverSettingsSchema.in.shape),
  );
  expect(() => read(example)).toThrow('SERVER_SECRET is missing');
});
