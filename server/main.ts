import { loadVerifier } from './loadVerifier';
import { runCommand } from './runCommand';
import { serve } from './serve';
import { DEFAULT_RATE_LIMITS } from './services/rateLimits';
import { createSmtpMailer } from './services/smtpMailer';
import { DEFAULT_TIMEOUTS } from './services/timeouts';
import { readSettings, serverSettingsSchema } from './settings';

// The listeners stay, because npm passes on a signal that the terminal has
// already sent, and the second must not cut the shutdown short.
const stopSignal = () =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

runCommand(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  const receipts = settings.RECEIPT_VERIFIER
    ? await loadVerifier(settings.RECEIPT_VERIFIER)
    : null;
  if (!receipts) {
    console.warn(
      'RECEIPT_VERIFIER is not set, so nobody can subscribe or sync.',
    );
  }

  const server = await serve(
    {
      host: settings.HOST,
      port: settings.PORT,
      proxyHops: settings.TRUST_PROXY,
      database: {
        url: settings.DATABASE_URL,
        poolSize: settings.DATABASE_POOL_SIZE,
      },
    },
    {
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      receipts,
      clock: Date,
      logger: console,
      secret: settings.SERVER_SECRET,
      rateLimits: DEFAULT_RATE_LIMITS,
      timeouts: DEFAULT_TIMEOUTS,
    },
  );
  const stopped = stopSignal();
  console.info(`Listening on ${server.url}`);

  await stopped;
  await server.close();
  console.info('Stopped.');
  // The verifier's module or a silent database may hold connections open.
  process.exit(0);
});
