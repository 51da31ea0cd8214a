import express from 'express';
import { withMigratedDatabase, type Database } from '../server/db/database';
import { listen } from '../server/listen';
import { serve } from '../server/serve';
import {
  isUnconfirmedCopy,
  resetAfterRestore,
} from '../server/services/databaseCopy';
import { accountIdFor } from '../server/services/secrets';
import { createSmtpMailer } from '../server/services/smtpMailer';
import { DEFAULT_TIMEOUTS } from '../server/services/timeouts';
import { configuredDatabaseUrl, ensureDatabase } from './postgres';
import { RAISED_RATE_LIMITS } from './rateLimits';
import {
  LOOPBACK,
  startMailbox,
  type Inbox,
  type ReceivedMail,
} from './standIns/mailbox';
import { createReceiptStandIn, type ReceiptStandIn } from './standIns/receipts';

const DEV_SECRET = 'A secret for development, which guards nothing.';
const SENDER = 'Monthcast <signin@monthcast.test>';

export interface DevServerOptions {
  /** 0 takes any free port. */
  port: number;
  databaseUrl?: string;
  /** Replaces the printing of sign-in codes. */
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevServer {
  url: string;
  mailbox: Inbox;
  /** For other processes: lists mail as JSON, newest first. `?to=` filters. */
  mailboxUrl: string;
  receipts: ReceiptStandIn;
  /** Ends the subscription that this address took out since the start. */
  lapse(email: string): Promise<void>;
  close(): Promise<void>;
}

const printCode = ({ to, code }: ReceivedMail) =>
  console.log(`Sign-in code for ${to}: ${code}`);

const mailReader = ({ messages }: Inbox) =>
  express().get('/', ({ query }, response) => {
    response.json(
      messages.filter(({ to }) => !query.to || to === query.to).reverse(),
    );
  });

/** In development there is no operator to ask, so the safe answer is given. */
const resetIfCopy = async (database: Database) => {
  if (await isUnconfirmedCopy(database)) {
    await resetAfterRestore(database);
  }
};

/** The real server on PostgreSQL, with a local mailbox and a pretend store. */
export const startDevServer = async ({
  port,
  databaseUrl = configuredDatabaseUrl(),
  onMail = printCode,
}: DevServerOptions): Promise<DevServer> => {
  await ensureDatabase(databaseUrl);
  await withMigratedDatabase(databaseUrl, resetIfCopy);
  const mailbox = await startMailbox({ onMail });
  const receipts = createReceiptStandIn();
  const server = await serve(
    {
      host: LOOPBACK,
      port,
      proxyHops: 0,
      database: { url: databaseUrl, poolSize: 10 },
    },
    {
      mailer: createSmtpMailer(mailbox.smtpUrl, SENDER),
      receipts,
      clock: Date,
      // A line for each call would bury the sign-in codes.
      logger: { info: () => {}, error: console.error },
      secret: DEV_SECRET,
      rateLimits: RAISED_RATE_LIMITS,
      timeouts: DEFAULT_TIMEOUTS,
    },
  ).catch(async error => {
    await mailbox.close();
    throw error;
  });
  const reader = await listen(mailReader(mailbox), { host: LOOPBACK, port: 0 });

  return {
    url: server.url,
    mailbox,
    mailboxUrl: reader.url,
    receipts,
    lapse: email =>
      receipts.lapse(server.context, accountIdFor(DEV_SECRET, email)),
    close: async () => {
      await server.close();
      await Promise.all([reader.close(), mailbox.close()]);
    },
  };
};
