export * from './ShareSeriesScreen';
