export { MIN_ACTUALS, MIN_SEASONAL_ACTUALS } from './constants';
export { upliftOf } from './events';
export { explainSteps } from './explain';
export { forecastSteps } from './pipeline';
export { planForecast } from './plan';
export { statisticsOf } from './statistics';
export { runToEnd } from './steps';
export type * from './types';
