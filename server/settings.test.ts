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

it('listens on loopback and trusts no proxy unless told to', () => {
  expect(read(REQUIRED)).toMatchObject({ HOST: '127.0.0.1', TRUST_PROXY: 0 });
  expect(read({ ...REQUIRED, TRUST_PROXY: '2' }).TRUST_PROXY).toBe(2);
});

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
  expect(Object.keys(example)).toEqual(Object.keys(serverSettingsSchema.shape));
  expect(() => read(example)).toThrow('SERVER_SECRET is missing');
});
