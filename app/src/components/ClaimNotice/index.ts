export * from './ClaimNotice';
