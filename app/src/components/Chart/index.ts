export * from './Chart';
export * from './chartMonths';
