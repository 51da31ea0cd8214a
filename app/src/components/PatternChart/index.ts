export * from './PatternChart';
