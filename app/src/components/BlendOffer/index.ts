export * from './BlendOffer';
