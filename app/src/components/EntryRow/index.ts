export * from './EntryRow';
