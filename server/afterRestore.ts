import { runDatabaseCommand } from './runCommand';
import { resetAfterRestore } from './services/databaseCopy';

runDatabaseCommand(
  resetAfterRestore,
  'Everyone is signed out, all sharing has ended, and each device will ask to upload its data again.',
);
