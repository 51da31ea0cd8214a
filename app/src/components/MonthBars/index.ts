export * from './MonthBars';
