export * from './fieldBox';
export * from './makeStyles';
export * from './measures';
export * from './theme';
export * from './typography';
