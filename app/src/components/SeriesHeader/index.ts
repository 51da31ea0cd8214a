export * from './SeriesHeader';
