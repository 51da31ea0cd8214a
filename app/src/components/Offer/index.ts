export * from './Offer';
