import { createApp } from './app';
import { openDatabase, type DatabaseOptions } from './db/database';
import { listen, type Listening } from './listen';
import type { Context } from './services/types';
import { scheduleUpkeep } from './services/upkeep';

interface ServeOptions {
  host: string;
  port: number;
  proxyHops: number;
  database: DatabaseOptions;
}

/** The whole server: a migrated database, the routes and the upkeep. */
export const serve = async (
  options: ServeOptions,
  outside: Omit<Context, 'repository'>,
): Promise<Listening & { context: Context }> => {
  const database = await openDatabase(options.database);
  const context = { ...outside, repository: database.repository };
  try {
    const http = await listen(createApp(context, options.proxyHops), options);
    const stopUpkeep = scheduleUpkeep(context);
    return {
      url: http.url,
      context,
      close: async () => {
        await Promise.all([http.close(), stopUpkeep()]);
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
};
