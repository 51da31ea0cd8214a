import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCaller, createUser } from '../../dev/api/client';
import { anObservation } from '../../dev/api/records';
import { createScratchDatabase } from '../../dev/postgres';
import {
  createSequelize,
  withMigratedDatabase,
} from '../../server/db/database';
import { withMigrator } from '../../server/db/migrate';
import { createRepository } from '../../server/db/repository';
import { confirmAfterMove } from '../../server/services/databaseCopy';
import first from '../fixtures/database/firstSchema.json';
import { TABLE_NAMES } from '../standIns/memoryTables';
import { dumpPostgres } from '../standIns/postgresDatabase';
import { expectRightCounters } from './recount';
import { oneOfEach } from './samples';
import { DAY_MS, outcomeOf } from './support';
import { serveDatabase } from './wholeServer';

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

const serveAt = async time => {
  server = await serveDatabase(database.url, {
    clock: { now: () => time },
    secret: first.secret,
  });
};

const serveFirstSchema = async time => {
  await sequelize.query(FIRST_SCHEMA);
  await withMigratedDatabase(database.url, confirmAfterMove);
  await serveAt(time);
};

it('upgrades a database of the first schema where it stands, and asks nothing', async () => {
  await withMigrator(sequelize, migrator => migrator.up({ step: 1 }));
  const rows = FIRST_SCHEMA.match(
    /^INSERT INTO public\.(accounts|sessions|subscriptions|series|memberships) .*$/gm,
  );
  await sequelize.query(rows.join('\n'));
  await serveAt(first.time);
  const [owner] = first.users;
  expect(await createUser(server.url, owner).getAccount()).toMatchObject({
    ...owner.account,
    renewal: null,
    purchasedOn: 'ios',
  });
});

it.each([
  ['in one transaction', [FIRST_SCHEMA]],
  ['a statement at a time', FIRST_SCHEMA.trim().split(';\n')],
])(
  'notices a dump of the first schema that was restored %s',
  async (_name, statements) => {
    for (const statement of statements) {
      await sequelize.query(statement);
    }
    await expect(serveAt(first.time)).rejects.toThrow('is a copy');
  },
);

it('migrates a database of the first schema, and serves all that it held', async () => {
  await serveFirstSchema(first.time);
  const users = first.users.map(saved => createUser(server.url, saved));
  for (const [index, { account, pulled }] of first.users.entries()) {
    expect(await users[index].getAccount()).toMatchObject(account);
    expect(await users[index].pull()).toMatchObject(pulled);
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

it('counts the records of the first schema, and takes newer kinds beside them', async () => {
  await serveFirstSchema(first.time);
  const owner = createUser(server.url, first.users[0]);
  const dump = await dumpPostgres(database.url);
  expectRightCounters(dump);
  expect(dump.accounts.find(({ id }) => id === owner.id).seriesUsage).toEqual({
    live: 6,
    stored: 11,
  });

  const { id } = dump.series.find(({ deleted }) => !deleted);
  const { targets, groups } = oneOfEach(id, 0);
  await owner.push({ targets, groups });
  expect(await owner.pull(first.users[0].pulled.cursor)).toMatchObject({
    changes: [{ whole: false, revived: false, observations: [], targets }],
    accountRecords: { whole: false, groups },
  });
});

it('goes back to the first schema with the rows that it had', async () => {
  const readRows = () =>
    Promise.all(
      [
        'accounts',
        'subscriptions',
        'series',
        'memberships',
        'observations',
      ].map(table =>
        sequelize.query(`SELECT * FROM ${table} ORDER BY 1, 2`, {
          type: 'SELECT',
        }),
      ),
    );
  await sequelize.query(FIRST_SCHEMA);
  const before = await readRows();
  const { length } = await withMigrator(sequelize, migrator => migrator.up());
  await withMigrator(sequelize, migrator => migrator.down({ step: length }));
  expect(await readRows()).toEqual(before);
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

it('has a table for every kind and model, with the columns that it declares', async () => {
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
  expect.assertions(TABLE_NAMES.length);
});

it('undoes every migration', async () => {
  await withMigrator(sequelize, migrator => migrator.up());
  await withMigrator(sequelize, migrator => migrator.down({ to: 0 }));
  expect(await sequelize.getQueryInterface().showAllTables()).toEqual([
    'migrations',
  ]);
});
