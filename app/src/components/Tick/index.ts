export * from './Tick';
