export * from './WhyForecastScreen';
