export * from './SyncNotices';
