export * from './JoinSeriesScreen';
