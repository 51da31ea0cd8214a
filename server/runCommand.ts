import { parseArgs } from 'node:util';
import { config } from 'dotenv';
import { withMigratedDatabase, type Database } from './db/database';
import { databaseSettingsSchema, readSettings } from './settings';

const exitWithError = (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
};

/** Runs an entry point with `.env` loaded. The environment wins over the file. */
export const runCommand = (command: () => Promise<void>) => {
  config({ quiet: true });
  command().catch(exitWithError);
};

/** Runs an operator's command on the database, and prints `outcome`. */
export const runDatabaseCommand = (
  command: (database: Database) => Promise<void>,
  outcome: string,
) =>
  runCommand(async () => {
    // Refuses every argument, so that `--help` does not run the command.
    parseArgs({ options: {} });
    const { DATABASE_URL } = readSettings(databaseSettingsSchema, process.env);
    await withMigratedDatabase(DATABASE_URL, command);
    console.info(outcome);
  });
