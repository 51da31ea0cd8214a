import {
  addMonths,
  DEFAULT_SETTINGS,
  runToEnd,
  type ForecastSettings,
  type Month,
} from '@monthcast/domain';
import {
  type ForecastEvent,
  type ForecastRequest,
  forecastSteps,
  type Pattern,
  type Plan,
  planForecast,
  type PlanRequest,
  type ReadyForecast,
} from '../../app/src/forecast';

const START: Month = '2023-01';

/** The month at this position in a history with the default start. */
export const monthAt = (position: number): Month => addMonths(START, position);

interface Options extends Partial<ForecastSettings> {
  start?: Month;
  events?: ForecastEvent[];
  pattern?: Pattern;
}

export const requestFor = (
  values: ForecastRequest['values'],
  { start = START, events = [], pattern, ...settings }: Options = {},
): ForecastRequest => ({
  start,
  values,
  events,
  pattern,
  settings: { ...DEFAULT_SETTINGS, ...settings },
});

export const forecastFor = (
  values: ForecastRequest['values'],
  options?: Options,
): ReadyForecast => {
  const forecast = runToEnd(forecastSteps(requestFor(values, options)));
  if (forecast.status !== 'ready') {
    throw new Error('Too few months to forecast.');
  }
  return forecast;
};

export const planFor = (
  forecast: ReadyForecast,
  request: Partial<PlanRequest> = {},
): Plan =>
  planForecast(forecast, {
    horizon: 12,
    events: [],
    overrideFor: () => null,
    ...request,
  });
