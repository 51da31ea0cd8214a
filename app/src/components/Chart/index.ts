export * from './Chart';

export * from './YearChart';
