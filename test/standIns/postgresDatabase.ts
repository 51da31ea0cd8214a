import { createScratchDatabase, withClient } from '../../dev/postgres';
import { openDatabase, withMigratedDatabase } from '../../server/db/database';
import { TABLE_NAMES } from './memoryTables';

const renameKeys = rename => row =>
  Object.fromEntries(
    Object.entries(row).map(([key, value]) => [rename(key), value]),
  );
const toCamelCase = renameKeys(key =>
  key.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
);
const snakeCase = name => name.replace(/[A-Z]/g, '_$&').toLowerCase();
const toSnakeCase = renameKeys(snakeCase);

/** Every row by table, in the shapes that the in-memory database gives. */
export const dumpPostgres = url =>
  withClient(url, async client => {
    const dump = {};
    for (const name of TABLE_NAMES) {
      const { rows } = await client.query(
        `SELECT * FROM ${snakeCase(name)} ORDER BY 1, 2`,
      );
      dump[name] = rows.map(toCamelCase);
    }
    return dump;
  });

const loadPostgres = (url, dump) =>
  withClient(url, async client => {
    await client.query('BEGIN');
    for (const name of TABLE_NAMES.toReversed()) {
      await client.query(`DELETE FROM ${snakeCase(name)}`);
    }
    for (const name of TABLE_NAMES.filter(known => dump[known])) {
      await client.query(
        `INSERT INTO ${snakeCase(name)} SELECT * FROM json_populate_recordset(NULL::${snakeCase(name)}, $1)`,
        [JSON.stringify(dump[name].map(toSnakeCase))],
      );
    }
    await client.query('COMMIT');
  });

/** The real repository on a migrated database, which `close` drops. */
export const createPostgresDatabase = async () => {
  const { url, drop } = await createScratchDatabase();
  await withMigratedDatabase(url, async () => {});
  const database = openDatabase({ url, poolSize: 10 });
  return {
    url,
    repository: database.repository,
    dump: () => dumpPostgres(url),
    load: dump => loadPostgres(url, dump),
    close: async () => {
      await database.close();
      await drop();
    },
  };
};
