export * from './SeriesListScreen';
