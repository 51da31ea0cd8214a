export * from './SyncScreen';
