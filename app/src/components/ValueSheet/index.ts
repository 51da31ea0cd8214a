export * from './ValueSheet';
