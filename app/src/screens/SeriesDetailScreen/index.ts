export * from './SeriesDetailScreen';
