export * from './DataEntryScreen';
