export * from './Chart';
export * from './chartMonths';
export * from './YearChart';
