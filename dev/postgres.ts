import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/monthcast_dev';

export const configuredDatabaseUrl = (): string =>
  process.env.DATABASE_URL || DEFAULT_URL;

const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';
/** The second is what the loser of a race to create it gets. */
const ALREADY_EXISTS = ['42P04', '23505'];

const codeOf = (error: unknown): string => Object(error).code ?? '';

const REMEDY =
  'set DATABASE_URL to postgres://user:password@host:port/database';

const parseUrl = (url: string): URL => {
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL address: ${REMEDY}.`);
  }
  return new URL(url);
};

const withDatabase = (url: string, name: string): string =>
  Object.assign(parseUrl(url), { pathname: `/${name}` }).href;

const explainRefusal = (url: string, error: unknown): Error => {
  const { host, username } = parseUrl(url);
  const { message } = Object(error);
  // pg itself gives up, with no code, when a password is wanted and missing.
  if (codeOf(error).startsWith('28') || /SASL/.test(message)) {
    return new Error(
      `PostgreSQL at ${host} refused the login "${username}": ${REMEDY} with a user who may create databases.`,
    );
  }
  return new Error(
    `PostgreSQL can't be reached at ${host} (${message || codeOf(error)}): start it, or ${REMEDY}.`,
  );
};

/** A failure is one line with the remedy, unless only the database is missing. */
export const connect = async (url: string): Promise<pg.Client> => {
  const client = new pg.Client({
    connectionString: parseUrl(url).href,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw codeOf(error) === NO_SUCH_DATABASE
      ? error
      : explainRefusal(url, error);
  }
};

/** Runs `work` on a connection of its own. */
export const withClient = async <Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> => {
  const client = await connect(url);
  return work(client).finally(() => client.end());
};

const quotedNameOf = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(parseUrl(url).pathname.slice(1)));

const administer = (url: string, statement: (name: string) => string) =>
  withClient(withDatabase(url, 'postgres'), client =>
    client.query(statement(quotedNameOf(url))),
  );

const createDatabase = async (url: string, template = 'template0') => {
  try {
    await administer(
      url,
      name => `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (codeOf(error) === NOT_PERMITTED) {
      const { username } = parseUrl(url);
      throw new Error(
        `PostgreSQL does not let "${username}" create a database: run ALTER ROLE "${username}" CREATEDB, or ${REMEDY} with a user who may.`,
      );
    }
    if (!ALREADY_EXISTS.includes(codeOf(error))) {
      throw error;
    }
  }
};

export const ensureDatabase = async (url: string) => {
  try {
    await withClient(url, async () => {});
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) {
      throw error;
    }
    await createDatabase(url);
  }
};

/**
 * A new database on DATABASE_URL's server: empty, or a copy of the unused one at
 * `originalUrl`. The one that DATABASE_URL names is untouched.
 */
export const createScratchDatabase = async (originalUrl?: string) => {
  const name = `monthcast_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(configuredDatabaseUrl(), name);
  await createDatabase(url, originalUrl && quotedNameOf(originalUrl));
  return {
    url,
    drop: async () => {
      await administer(url, quoted => `DROP DATABASE ${quoted} WITH (FORCE)`);
    },
  };
};
