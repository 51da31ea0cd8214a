import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { deployServer } from '../../dev/api/builtServer';
import { signIn } from '../../dev/api/client';
import { startMailbox } from '../../dev/standIns/mailbox';
import { outcomeOf } from './support';

/** Not a loopback address, yet a connection to it stays on this machine. */
const ELSEWHERE = '0.0.0.0';
const IP_ADDRESS_NAME = 7;

const PLAIN = { disabledCommands: ['STARTTLS'] };
const STARTTLS = { disabledCommands: [] };
const TLS = { disabledCommands: [], secure: true };

let deployment;
let certificate;
beforeAll(async () => {
  deployment = await deployServer();
  const altNames = [{ type: IP_ADDRESS_NAME, ip: ELSEWHERE }];
  certificate = await generate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  await writeFile(join(deployment.folder, 'mail.pem'), certificate.cert);
});
afterAll(() => deployment?.remove());

/** Says how a sign-in ended, and what the mail server was shown. */
const signInThrough = async (options, { address, query = '', settings }) => {
  const logins = [];
  const mailbox = await startMailbox({
    ...options,
    key: certificate.private,
    cert: certificate.cert,
    allowInsecureAuth: true,
    onAuth: ({ username }, { secure }, done) => {
      logins.push(secure ? 'encrypted' : 'clear');
      done(null, { user: username });
    },
  });
  const { port } = new URL(mailbox.smtpUrl);
  try {
    const server = await deployment.start({
      SMTP_URL: `${address.replace('//', '//app:secret@')}:${port}${query}`,
      NODE_EXTRA_CA_CERTS: 'mail.pem',
      ...settings,
    });
    const outcome = await outcomeOf(
      signIn(server.url, `user${port}@example.com`, mailbox.codeFor),
    );
    await server.stop();
    return { outcome, logins, mails: mailbox.messages.length };
  } finally {
    await mailbox.close();
  }
};

it.each([
  [`smtp://${ELSEWHERE}`, 'encrypted', STARTTLS],
  [`smtps://${ELSEWHERE}`, 'encrypted', TLS],
  ['smtp://127.0.0.1', 'clear', PLAIN],
])('mails a code through %s, %s', async (address, login, options) => {
  expect(await signInThrough(options, { address })).toEqual({
    outcome: 'ok',
    logins: [login],
    mails: 1,
  });
});

it.each([
  ['offers no TLS', PLAIN, {}],
  [
    'offers no TLS, whatever its address allows',
    PLAIN,
    { query: '?requireTLS=false&ignoreTLS=true&opportunisticTLS=true' },
  ],
  [
    'has an unknown certificate',
    STARTTLS,
    { settings: { NODE_EXTRA_CA_CERTS: '' } },
  ],
])(
  'shows no password or code to a mail server elsewhere that %s',
  async (_name, options, changes) => {
    const address = `smtp://${ELSEWHERE}`;
    expect(await signInThrough(options, { address, ...changes })).toEqual({
      outcome: '503 MAIL_UNAVAILABLE',
      logins: [],
      mails: 0,
    });
  },
);
