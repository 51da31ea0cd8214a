export * from './PatternRow';
