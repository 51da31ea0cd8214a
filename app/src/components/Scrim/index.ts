export * from './Scrim';
