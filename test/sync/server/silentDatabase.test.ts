import { replySchema } from '@monthcast/domain';
import { deployServer } from '../../../dev/api/builtServer';
import { createCaller } from '../../../dev/api/client';
import {
  openDatabase,
  withMigratedDatabase,
} from '../../../server/db/database';
import { HOUR_MS, outcomeOf } from '../../contract/support';
import { serveDatabase } from '../../contract/wholeServer';
import { startTestServer } from '../../standIns/server';
import { startDatabaseLink } from './databaseLink';
import { holdLock } from './races';

const QUERY_MS = 1000;

let deployment;
let link;
let server;
beforeAll(async () => {
  deployment = await deployServer();
  await withMigratedDatabase(deployment.databaseUrl, async () => {});
});
afterAll(() => deployment?.remove());
beforeEach(async () => {
  link = await startDatabaseLink(deployment.databaseUrl);
  server = undefined;
});
afterEach(async () => {
  await server?.close();
  link.close();
});

const serveWith = async timeouts => {
  const logger = { info: () => {}, error: () => {} };
  server = await serveDatabase(link.url, { logger, timeouts });
};

const silencedTransaction = (onSilence = () => {}) =>
  server.context.repository
    .transaction(store => {
      link.silence();
      onSilence();
      return store.sessions.find('');
    })
    .catch(({ code }) => code);

const healthOf = ({ url }) =>
  outcomeOf(createCaller(url).call('GET /health', replySchema));

it('answers 503 when its pooled connection goes silent, and replaces it', async () => {
  const { repository, close } = openDatabase({
    url: link.url,
    poolSize: 1,
    queryTimeoutMs: QUERY_MS,
  });
  // This server has no upkeep, which could meet the silence first.
  server = await startTestServer('memory', { repository });
  const outcomes = [await healthOf(server)];
  link.silence();
  outcomes.push(await healthOf(server), await healthOf(server));
  await close();
  expect(outcomes).toEqual(['ok', '503 UNAVAILABLE', 'ok']);
});

it('gives up on a transaction whose connection goes silent', async () => {
  await serveWith({ queryMs: QUERY_MS, shutdownMs: 100 });
  expect(await silencedTransaction()).toBe('UNAVAILABLE');
});

it('shuts down without the answer to a statement', async () => {
  await serveWith({ queryMs: HOUR_MS, shutdownMs: 100 });
  const first = await new Promise(resolve => {
    silencedTransaction(() =>
      server.close().then(() => resolve('closed')),
    ).then(resolve);
  });
  expect(first).toBe('closed');
});

it('exits with 0 on SIGTERM while its connections are silent', async () => {
  const started = await deployment.start({ DATABASE_URL: link.url });
  await deployment.subscriber(started.url);
  link.silence();
  expect(await started.stop()).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining('Stopped.'),
  });
});

it('lets a migration take longer than a statement may', async () => {
  const lock = await holdLock(deployment.databaseUrl, 'LOCK migrations');
  const starting = serveWith({ queryMs: QUERY_MS });
  await lock.untilWaiting(1);
  setTimeout(lock.release, 1.5 * QUERY_MS);
  await starting;
  expect(await healthOf(server)).toBe('ok');
});
