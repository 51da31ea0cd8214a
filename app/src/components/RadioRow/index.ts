export * from './RadioRow';
