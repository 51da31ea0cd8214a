export * from './PatternOptions';
