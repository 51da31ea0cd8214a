export * from './IconDisc';
