export * from './StatusBarCover';
