export { SyncStoppedNotice } from './SyncStoppedNotice';
