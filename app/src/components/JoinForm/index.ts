export * from './JoinForm';
