export * from './DiscontinuedNotice';
