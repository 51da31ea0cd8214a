import { runDatabaseCommand } from './runCommand';
import { confirmAfterMove } from './services/databaseCopy';

runDatabaseCommand(
  confirmAfterMove,
  'The database is confirmed as complete. Sign-ins, sharing and sync go on as before.',
);
