export * from './CardSlice';
