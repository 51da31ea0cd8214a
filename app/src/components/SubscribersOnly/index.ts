export * from './SubscribersOnly';
