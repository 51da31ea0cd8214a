export * from './Wrap';
