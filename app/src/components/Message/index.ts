export * from './Message';
