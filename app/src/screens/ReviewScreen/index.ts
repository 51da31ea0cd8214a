export * from './ReviewScreen';
