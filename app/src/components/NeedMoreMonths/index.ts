export * from './NeedMoreMonths';
