export * from './SeriesSheet';
