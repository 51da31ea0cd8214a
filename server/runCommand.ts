import { config } from 'dotenv';

const exitWithError = (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
};

/** Runs an entry point with `.env` loaded. The environment wins over the file. */
export const runCommand = (command: () => Promise<void>) => {
  config({ quiet: true });
  command().catch(exitWithError);
};
