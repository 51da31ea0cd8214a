export { GroupForecastScreen } from './GroupForecastScreen';
