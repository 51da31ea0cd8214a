export * from './ListCard';
