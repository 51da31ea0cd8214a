export { ForecastTotal } from './ForecastTotal';
