export * from './Initial';
