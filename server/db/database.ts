import pg from 'pg';
import { Sequelize } from 'sequelize';
import type { Repository } from '../services/repository';
import { waitAtMost } from '../services/timeouts';
import { withMigrator } from './migrate';
import { createRepository } from './repository';

interface DatabaseOptions {
  url: string;
  poolSize: number;
  /** Without it, a statement may take any time. */
  queryTimeoutMs?: number;
}

export interface Database {
  repository: Repository;
  close(): Promise<void>;
}

/** A connection that has gone silent never acknowledges its closing. */
const CLOSE_TIMEOUT_MS = 1000;

// pg gives BIGINT as text. Ours are counts, stamps and versions, all under 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const createSequelize = ({
  url,
  poolSize,
  queryTimeoutMs,
}: DatabaseOptions): Sequelize =>
  new Sequelize(url, {
    dialect: 'postgres',
    logging: false,
    pool: { max: poolSize, acquire: 10_000, idle: 60_000 },
    hooks: {
      // While statistics lag behind a large upload, PostgreSQL takes a pull's
      // index lookups for costly, and compiles them for longer than they run.
      afterConnect: async connection => {
        await (connection as pg.Client).query('SET jit = off');
      },
    },
    dialectOptions: {
      application_name: 'monthcast',
      keepAlive: true,
      connectionTimeoutMillis: 5000,
      lock_timeout: 5000,
      // The first ends the work in PostgreSQL. The second ends our wait, and
      // retires the connection, when not even that error arrives.
      statement_timeout: queryTimeoutMs,
      query_timeout: queryTimeoutMs,
      // Frees the locks of a process that hangs, or whose machine vanishes.
      idle_in_transaction_session_timeout: 30_000,
    },
  });

const databaseOn = (sequelize: Sequelize): Database => ({
  repository: createRepository(sequelize),
  close: () => waitAtMost(CLOSE_TIMEOUT_MS, sequelize.close()),
});

/** A pool of connections to a database that has been migrated. */
export const openDatabase = (options: DatabaseOptions): Database =>
  databaseOn(createSequelize(options));

/**
 * Brings the schema of a database that exists up to date, and then runs `work`.
 * Both may go over whole tables, so their connection has no time limit.
 */
export const withMigratedDatabase = async <Result>(
  url: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> => {
  const sequelize = createSequelize({ url, poolSize: 1 });
  const database = databaseOn(sequelize);
  try {
    await withMigrator(sequelize, migrator => migrator.up()).catch(cause => {
      throw new Error(`The database at DATABASE_URL did not open: ${cause}`, {
        cause,
      });
    });
    return await work(database);
  } finally {
    await database.close();
  }
};
