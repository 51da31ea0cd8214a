import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCaller, createUser } from '../../dev/api/client';
import { anObservation } from '../../dev/api/records';
import { createScratchDatabase } from '../../dev/postgres';
import { LOOPBACK } from '../../dev/standIns/mailbox';
import { createReceiptStandIn } from '../../dev/standIns/receipts';
import { createSequelize } from '../../server/db/database';
import { withMigrator } from '../../server/db/migrate';
import { createRepository } from '../../server/db/repository';
import { serve } from '../../server/serve';
import { DEFAULT_RATE_LIMITS } from '../../server/services/rateLimits';
import first from '../fixtures/database/firstSchema.json';
import { dumpPostgres } from '../standIns/postgresDatabase';
import { DAY_MS, outcomeOf } from './support';

const FIRST_SCHEMA = readFileSync(
  join(__dirname, '../fixtures/database/firstSchema.sql'),
  'utf8',
);

let database;
let sequelize;
let server;
beforeEach(async () => {
  database = await createScratchDatabase();
  sequelize = createSequelize({ url: database.url, poolSize: 1 });
  server = undefined;
});
afterEach(async () => {
  await server?.close();
  await sequelize?.close();
  await database?.drop();
});

const serveFirstSchema = async time => {
  await sequelize.query(FIRST_SCHEMA);
  server = await serve(
    {
      host: LOOPBACK,
      port: 0,
      proxyHops: 0,
      database: { url: database.url, poolSize: 2 },
    },
    {
      mailer: null,
      receipts: createReceiptStandIn(),
      clock: { now: () => time },
      logger: { info: () => {}, error: console.error },
      secret: first.secret,
      rateLimits: DEFAULT_RATE_LIMITS,
    },
  );
};

it('migrates a database of the first schema, and serves all that it held', async () => {
  await serveFirstSchema(first.time);
  const users = first.users.map(saved => createUser(server.url, saved));
  for (const [index, { account, pulled }] of first.users.entries()) {
    expect(await users[index].getAccount()).toEqual(account);
    expect(await users[index].pull()).toEqual(pulled);
  }

  const { challengeId, code } = first.challenge;
  expect(
    await outcomeOf(createCaller(server.url).enterCode(challengeId, code)),
  ).toBe('ok');
  const [owner, , revoked] = users;
  const { cursor, changes } = first.users[0].pulled;
  const { id, shareCode } = changes.find(({ shared }) => shared).series;
  const observations = [anObservation(id, 9)];
  await revoked.join(shareCode);
  await revoked.push({ observations });
  expect((await owner.pull(cursor)).changes).toMatchObject([{ observations }]);
});

it('purges the old tombstones that it finds at its start', async () => {
  await serveFirstSchema(first.time + 90 * DAY_MS);
  // Expired sessions are cleared after the tombstones.
  while ((await dumpPostgres(database.url)).sessions.length > 0) {
    await sleep(20);
  }
  expect(await dumpPostgres(database.url)).toMatchObject({
    series: [{ deleted: false }],
    events: [{ deleted: false }],
  });
});

it('gives the tables the columns that the models declare', async () => {
  await withMigrator(sequelize, migrator => migrator.up());
  createRepository(sequelize);
  const describeColumn = ({ field, type, allowNull, primaryKey }) =>
    [field, type, allowNull, Boolean(primaryKey)].join();

  for (const model of Object.values(sequelize.models)) {
    const stored = Object.entries(await model.describe()).map(
      ([field, column]) => ({ ...column, field }),
    );
    expect(stored.map(describeColumn).sort()).toEqual(
      Object.values(model.getAttributes()).map(describeColumn).sort(),
    );
  }
  expect.assertions(10);
});

it('undoes every migration', async () => {
  await withMigrator(sequelize, migrator => migrator.up());
  await withMigrator(sequelize, migrator => migrator.down({ to: 0 }));
  expect(await sequelize.getQueryInterface().showAllTables()).toEqual([
    'migrations',
  ]);
});
