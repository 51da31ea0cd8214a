import { createCaller, signIn } from '../../dev/api/client';
import { RAISED_RATE_LIMITS } from '../../dev/rateLimits';
import { createInbox, LOOPBACK } from '../../dev/standIns/mailbox';
import { writeReceipt } from '../../dev/standIns/receiptFormat';
import { createReceiptStandIn } from '../../dev/standIns/receipts';
import { createApp } from '../../server/app';
import { listen } from '../../server/listen';
import { createBackground } from '../../server/services/background';
import { resetAfterRestore } from '../../server/services/databaseCopy';
import { DAY_MS } from '../../server/services/durations';
import { DEFAULT_TIMEOUTS } from '../../server/services/timeouts';
import { runUpkeep } from '../../server/services/upkeep';
import { createMemoryDatabase } from './memoryRepository';
import { createPostgresDatabase } from './postgresDatabase';

const DATABASES = {
  memory: createMemoryDatabase,
  postgres: createPostgresDatabase,
};
export const BACKENDS = Object.keys(DATABASES);

export const START_TIME = Date.UTC(2027, 0, 15, 12);

/** Stands still until it is moved. */
const createTestClock = () => {
  let time = START_TIME;
  return {
    now: () => time,
    advance: ms => {
      time += ms;
    },
  };
};

/** An inbox that is also the `Mailer`. While `down`, it refuses mail. */
const createTestMailer = () => {
  const mailer = {
    ...createInbox(),
    down: false,
    send: async mail => {
      if (mailer.down) {
        throw new Error(`No route to ${mail.to}`);
      }
      mailer.receive(mail);
    },
  };
  return mailer;
};

/**
 * The real `createApp` on a loopback port, over `memory` or over `postgres` (a
 * database of its own). `overrides` replace parts of its context, such as
 * `rateLimits` or `receipts: null`, and may set `proxyHops`.
 *
 * The result has `url`, and the controls `clock`, `mailer` and `receipts`. A
 * `reset` replaces those three, so read them from the server each time.
 */
export const startTestServer = async (backend, overrides = {}) => {
  const database = await DATABASES[backend]();
  let app;
  let users = 0;
  const http = await listen((request, response) => app(request, response), {
    host: LOOPBACK,
    port: 0,
  });

  const server = {
    url: http.url,
    databaseUrl: database.url,
    /** Calls without a token. */
    visitor: createCaller(http.url),

    /** A new process on the same data, with parts of its context changed. */
    restart: (changes = {}) => {
      server.context = { ...server.context, ...changes };
      app = createApp(server.context, server.context.proxyHops);
    },
    /** Back to an empty server at START_TIME. */
    reset: async () => {
      await database.load({});
      const controls = {
        clock: createTestClock(),
        mailer: createTestMailer(),
        receipts: createReceiptStandIn(),
        ...overrides,
      };
      const log = { info: [], error: [] };
      Object.assign(server, controls, { log, context: {} });
      server.restart({
        repository: database.repository,
        logger: {
          info: line => log.info.push(line),
          error: line => log.error.push(line),
        },
        secret: 'A secret for tests, which guards nothing.',
        rateLimits: RAISED_RATE_LIMITS,
        timeouts: DEFAULT_TIMEOUTS,
        background: createBackground(),
        ...controls,
      });
    },

    /** The hourly purge and recheck of receipts, run now. */
    upkeep: () => runUpkeep(server.context),
    /** Ends the account's subscription now. A new purchase starts it again. */
    lapse: accountId => server.receipts.lapse(server.context, accountId),
    /** Every stored row by table. It also serves as a backup. */
    dump: database.dump,
    load: database.load,
    /** Loads a backup, then does what the operator's command does. */
    restore: async backup => {
      await database.load(backup);
      await resetAfterRestore(database);
    },

    /** A user who calls the routes directly, without the app. */
    signIn: (email = `user${++users}@example.com`) =>
      signIn(http.url, email, server.mailer.codeFor),
    receiptFor: (user, days = 365) =>
      writeReceipt({
        buyerId: user.id,
        expiresAt: server.clock.now() + days * DAY_MS,
      }),
    subscriber: async (email = undefined) => {
      const user = await server.signIn(email);
      await user.confirm(server.receiptFor(user));
      return user;
    },

    close: async () => {
      await http.close();
      await database.close();
    },
  };
  await server.reset();
  return server;
};

/** A server for the enclosing `describe`, emptied before each test. */
export const serverForEachTest = (backend, overrides = {}) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer(backend, overrides);
  });
  beforeEach(() => server.reset());
  // Without a server the tests have already failed, and with the reason.
  afterAll(() => server?.close());
  return new Proxy({}, { get: (_, name) => server[name] });
};
