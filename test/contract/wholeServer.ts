import { LOOPBACK } from '../../dev/standIns/mailbox';
import { createReceiptStandIn } from '../../dev/standIns/receipts';
import { serve } from '../../server/serve';
import { DEFAULT_RATE_LIMITS } from '../../server/services/rateLimits';
import { DEFAULT_TIMEOUTS } from '../../server/services/timeouts';

/** The server with its real start, upkeep and shutdown, in this process. */
export const serveDatabase = (url, changes = {}) =>
  serve(
    { host: LOOPBACK, port: 0, proxyHops: 0, database: { url, poolSize: 2 } },
    {
      mailer: null,
      receipts: createReceiptStandIn(),
      clock: Date,
      logger: { info: () => {}, error: console.error },
      secret: 'A secret for tests, which guards nothing.',
      rateLimits: DEFAULT_RATE_LIMITS,
      ...changes,
      timeouts: { ...DEFAULT_TIMEOUTS, ...changes.timeouts },
    },
  );
