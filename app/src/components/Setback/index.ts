export * from './Setback';
