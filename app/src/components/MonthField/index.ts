export * from './MonthField';
