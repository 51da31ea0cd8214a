import { monthsFrom } from '@monthcast/domain';
import { monthUpliftOf } from '../events';
import { rangeOf } from '../range/range';
import type { ReadyForecast } from '../types';
import type { Plan, PlanRequest, PlanRow } from './types';

/** final = the override if one is set, else generated × (1 + uplift / 100). */
export const planForecast = (
  forecast: ReadyForecast,
  { horizon, events, overrideFor }: PlanRequest,
): Plan => {
  const rows = monthsFrom(forecast.firstMonth, horizon).map(
    (month, step): PlanRow => {
      const generated = forecast.generated[step];
      const upliftPct = monthUpliftOf(
        events.filter(event => event.month === month),
        forecast.liftPct,
      );
      const override = overrideFor(month);
      const final = override ?? generated * (1 + (upliftPct ?? 0) / 100);
      const row = { month, generated, upliftPct, override, final };
      return { ...row, range: rangeOf(forecast.spread, [row], step) };
    },
  );
  const total = rows.reduce((sum, row) => sum + row.final, 0);
  return { rows, total, totalRange: rangeOf(forecast.spread, rows) };
};
