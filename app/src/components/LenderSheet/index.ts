export * from './LenderSheet';
