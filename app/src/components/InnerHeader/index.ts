export * from './InnerHeader';
