export * from './CloseMonthScreen';
