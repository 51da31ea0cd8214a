export * from './SeriesSummary';
