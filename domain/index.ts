export * from './limits';
export * from './month';
export * from './records';
export * from './settings';
export * from './text';
