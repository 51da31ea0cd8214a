export * from './FactRow';
