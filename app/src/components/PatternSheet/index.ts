export * from './PatternSheet';
