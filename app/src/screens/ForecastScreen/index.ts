export * from './ForecastScreen';
