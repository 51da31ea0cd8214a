export * from './ClaimDialog';
