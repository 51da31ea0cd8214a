export * from './MonthPicker';
