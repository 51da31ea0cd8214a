export * from './YearScreen';
