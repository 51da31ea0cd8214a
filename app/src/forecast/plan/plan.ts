import { type Month, monthsFrom } from '@monthcast/domain';
import { upliftOf } from '../events';
import { rangeOf } from '../range/range';
import type { ForecastEvent, ReadyForecast } from '../types';
import type { Plan, PlanRequest, PlanRow } from './types';

/** Uplifts multiply. Written as a sum, so that a lone 20 stays exactly 20. */
const compound = (onePct: number, otherPct: number) =>
  Math.max(-100, onePct + otherPct + (onePct * otherPct) / 100);

const upliftIn = (
  month: Month,
  events: readonly ForecastEvent[],
  liftPct: number | null,
): number | null => {
  const uplifts = events
    .filter(event => event.month === month)
    .map(event => upliftOf(event, liftPct))
    .filter(upliftPct => upliftPct !== null);
  return uplifts.length > 0 ? uplifts.reduce(compound) : null;
};

/** final = the override if one is set, else generated × (1 + uplift / 100). */
export const planForecast = (
  forecast: ReadyForecast,
  { horizon, events, overrideFor }: PlanRequest,
): Plan => {
  const rows = monthsFrom(forecast.firstMonth, horizon).map(
    (month, step): PlanRow => {
      const generated = forecast.generated[step];
      const upliftPct = upliftIn(month, events, forecast.liftPct);
      const override = overrideFor(month);
      const final = override ?? generated * (1 + (upliftPct ?? 0) / 100);
      const row = { month, generated, upliftPct, override, final };
      return { ...row, range: rangeOf(forecast.spread, [row], step) };
    },
  );
  const total = rows.reduce((sum, row) => sum + row.final, 0);
  return { rows, total, totalRange: rangeOf(forecast.spread, rows) };
};
