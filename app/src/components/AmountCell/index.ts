export * from './AmountCell';
