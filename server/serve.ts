import { createApp } from './app';
import { openDatabase, withMigratedDatabase } from './db/database';
import { listen } from './listen';
import { createBackground } from './services/background';
import { COPY_NOTICE, isUnconfirmedCopy } from './services/databaseCopy';
import { waitAtMost } from './services/timeouts';
import type { Context } from './services/types';
import { scheduleUpkeep } from './services/upkeep';

interface ServeOptions {
  host: string;
  port: number;
  proxyHops: number;
  database: { url: string; poolSize: number };
}

/** The whole server: a migrated database, the routes and the upkeep. */
export const serve = async (
  options: ServeOptions,
  outside: Omit<Context, 'repository' | 'background'>,
) => {
  if (await withMigratedDatabase(options.database.url, isUnconfirmedCopy)) {
    throw new Error(COPY_NOTICE);
  }
  const { queryMs, shutdownMs } = outside.timeouts;
  const database = openDatabase({
    ...options.database,
    queryTimeoutMs: queryMs,
  });
  const background = createBackground();
  const context = { ...outside, repository: database.repository, background };
  try {
    const http = await listen(createApp(context, options.proxyHops), options);
    const stopUpkeep = scheduleUpkeep(context);
    return {
      url: http.url,
      context,
      close: async () => {
        const calls = http.close(shutdownMs).then(background.finished);
        await waitAtMost(shutdownMs, Promise.all([calls, stopUpkeep()]));
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
};
