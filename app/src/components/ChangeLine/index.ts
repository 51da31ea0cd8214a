export * from './ChangeLine';
