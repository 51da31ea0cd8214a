export * from './Fab';
