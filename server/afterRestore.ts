import { openDatabase } from './db/database';
import { runCommand } from './runCommand';
import { resetAfterRestore } from './services/cloudData';
import { databaseSettingsSchema, readSettings } from './settings';

runCommand(async () => {
  const settings = readSettings(databaseSettingsSchema, process.env);
  const database = await openDatabase({
    url: settings.DATABASE_URL,
    poolSize: 1,
  });
  await resetAfterRestore(database);
  await database.close();
  console.info(
    'Everyone is signed out, all sharing has ended, and each device will ask to upload its data again.',
  );
});
