import type { Sequelize } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { createTables } from './migrations/20270107000000-create-tables';
import { addTargetsAndGroups } from './migrations/20270108000000-add-targets-and-groups';
import { addPlanningSettings } from './migrations/20270108030000-add-planning-settings';
import { addDatabaseIdentity } from './migrations/20270108050000-add-database-identity';
import { addRenewal } from './migrations/20270108060000-add-renewal';
import { addYears } from './migrations/20270111000000-add-years';
import { addReviews } from './migrations/20270112000000-add-reviews';
import { createSql, type Sql } from './sql';

/** Listed rather than found on disk, so that the bundle holds them. */
const MIGRATIONS = [
  createTables,
  addTargetsAndGroups,
  addPlanningSettings,
  addDatabaseIdentity,
  addRenewal,
  addYears,
  addReviews,
];

/** Any number that nothing else in the database locks. */
const MIGRATION_LOCK = 7_120_301;

// Umzug's Sequelize storage cannot join a transaction, and a crash between a
// migration and its log entry would then block every later start.
const storage: UmzugStorage<Sql> = {
  executed: async ({ context }) => {
    await context.execute(
      'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
    );
    const rows = await context.select<{ name: string }>(
      'SELECT name FROM migrations ORDER BY name',
    );
    return rows.map(({ name }) => name);
  },
  logMigration: ({ name, context }) =>
    context.execute('INSERT INTO migrations VALUES ($1)', [name]),
  unlogMigration: ({ name, context }) =>
    context.execute('DELETE FROM migrations WHERE name = $1', [name]),
};

/** All or nothing. Processes that start together take turns. */
export const withMigrator = <Result>(
  sequelize: Sequelize,
  work: (migrator: Umzug<Sql>) => Promise<Result>,
): Promise<Result> =>
  sequelize.transaction(async transaction => {
    const context = createSql(sequelize, transaction);
    await context.execute('SET LOCAL lock_timeout = 0');
    await context.select('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    return work(
      new Umzug({
        migrations: MIGRATIONS,
        context,
        storage,
        logger: undefined,
      }),
    );
  });
