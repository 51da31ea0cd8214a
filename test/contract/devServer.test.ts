import { createUser, signIn } from '../../dev/api/client';
import { aSeries } from '../../dev/api/records';
import { createScratchDatabase } from '../../dev/postgres';
import { startDevServer } from '../../dev/server';
import {
  createBillingStandIn,
  setBillingOutcome,
} from '../../dev/standIns/billing';
import { createMemoryStorage } from '../standIns/device';
import { startDatabaseLink } from '../sync/server/databaseLink';
import { DAY_MS, outcomeOf } from './support';

describe('the dev server', () => {
  let database;
  beforeAll(async () => {
    database = await createScratchDatabase();
  });
  afterAll(() => database?.drop());

  it("creates its database, mails a code, and takes the pretend store's receipt", async () => {
    await database.drop();
    const mails = [];
    const server = await startDevServer({
      port: 0,
      databaseUrl: database.url,
      onMail: mail => mails.push(mail),
    });
    try {
      expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
      const user = await signIn(
        server.url,
        'ann@example.com',
        () => mails[0].code,
      );
      const listed = await fetch(`${server.mailboxUrl}/?to=ann@example.com`);
      expect(await listed.json()).toEqual(mails);

      const billing = createBillingStandIn(createMemoryStorage(), Date);
      await user.confirm((await billing.purchase(user.id)).receipt);
      expect(await outcomeOf(user.push({ series: [aSeries()] }))).toBe('ok');
      await server.lapse('ann@example.com');
      expect(await outcomeOf(user.pull())).toBe('402 SUBSCRIPTION_REQUIRED');
    } finally {
      await server.close();
    }
  });

  it('keeps a sign-in over a restart, and starts on a copy by ending it', async () => {
    const withServer = async (databaseUrl, work) => {
      const server = await startDevServer({
        port: 0,
        databaseUrl,
        onMail: () => {},
      });
      return work(server).finally(server.close);
    };
    const user = await withServer(database.url, ({ url, mailbox }) =>
      signIn(url, 'bob@example.com', mailbox.codeFor),
    );
    const tryToken = ({ url }) => outcomeOf(createUser(url, user).getAccount());
    expect(await withServer(database.url, tryToken)).toBe('ok');
    const copy = await createScratchDatabase(database.url);
    expect(await withServer(copy.url, tryToken).finally(copy.drop)).toBe(
      '401 UNAUTHENTICATED',
    );
  });

  it('says in one line what to do when PostgreSQL is not there', async () => {
    const link = await startDatabaseLink(database.url);
    link.cut();
    await expect(
      startDevServer({ port: 0, databaseUrl: link.url }).finally(link.close),
    ).rejects.toThrow(
      /^PostgreSQL can't be reached .* start it, or set DATABASE_URL .*$/,
    );
  });

  it('says in one line what to do when the login is refused', async () => {
    const { href } = Object.assign(new URL(database.url), {
      username: 'monthcast_nobody',
    });
    await expect(
      startDevServer({ port: 0, databaseUrl: href }),
    ).rejects.toThrow(
      /^PostgreSQL .* refused the login "monthcast_nobody": set DATABASE_URL .*$/,
    );
  });
});

describe('the billing stand-in', () => {
  const at = days => ({ now: () => days * DAY_MS });

  it('restores a purchase on a second device for a year, and only for its buyer', async () => {
    const store = createMemoryStorage();
    const bought = await createBillingStandIn(store, at(0)).purchase('ann');
    const second = createBillingStandIn(store, at(364));
    expect(await second.restore('ann')).toEqual(bought);
    expect(await second.getStatus('ann')).toEqual({
      active: true,
      expiresAt: 365 * DAY_MS,
      autoRenews: true,
      pending: false,
    });
    expect(await second.restore('bob')).toEqual({ status: 'nothingToRestore' });
    expect(await createBillingStandIn(store, at(365)).restore('ann')).toEqual({
      status: 'expired',
    });
  });

  it.each(['cancelled', 'failed', 'expired'])(
    'sells nothing while its flag is %s',
    async status => {
      const store = createMemoryStorage();
      const billing = createBillingStandIn(store, at(0));
      await setBillingOutcome(store, status);
      expect(await billing.purchase('ann')).toEqual({ status });
      await setBillingOutcome(store, null);
      expect((await billing.getStatus('ann')).active).toBe(false);
      expect((await billing.purchase('ann')).status).toBe('purchased');
    },
  );
});
