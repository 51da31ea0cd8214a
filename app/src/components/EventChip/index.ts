export * from './EventChip';
