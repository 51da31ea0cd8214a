export * from './ReadOnlyNotice';
