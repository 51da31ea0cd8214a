import pg from 'pg';
import { Sequelize } from 'sequelize';
import type { Repository } from '../services/repository';
import { withMigrator } from './migrate';
import { createRepository } from './repository';

export interface DatabaseOptions {
  url: string;
  poolSize: number;
}

export interface Database {
  repository: Repository;
  close(): Promise<void>;
}

// pg gives BIGINT as text. Ours are counts, stamps and versions, all under 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const createSequelize = ({
  url,
  poolSize,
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
      // Frees the locks of a process that hangs, or whose machine vanishes.
      idle_in_transaction_session_timeout: 30_000,
    },
  });

/** Connects to a database that exists, and brings its schema up to date. */
export const openDatabase = async (
  options: DatabaseOptions,
): Promise<Database> => {
  const sequelize = createSequelize(options);
  try {
    await withMigrator(sequelize, migrator => migrator.up());
  } catch (cause) {
    await sequelize.close();
    throw new Error(`The database at DATABASE_URL did not open: ${cause}`, {
      cause,
    });
  }
  return {
    repository: createRepository(sequelize),
    close: () => sequelize.close(),
  };
};
