export * from './EditSeriesSheet';
