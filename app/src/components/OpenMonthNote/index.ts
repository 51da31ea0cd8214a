export * from './OpenMonthNote';
