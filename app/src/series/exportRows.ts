import type { Month } from '@monthcast/domain';
import { EVENT_KIND_NAMES } from '../config/labels';
import type { Forecast } from '../forecast';
import { monthRecordsOf, valueAt } from '../records/column';
import type { ExportRow } from '../tables';
import type { SeriesDoc } from '../types/seriesDoc';
import { liveEventsOf } from './edits';
import { planOf } from './plan';

const byMonth = <Item extends { month: Month }>(items: readonly Item[]) =>
  new Map(items.map(item => [item.month, item]));

/** A row for every month that has an actual, a forecast, an override, an event or a target. */
export const exportRowsOf = (
  doc: SeriesDoc,
  forecast: Forecast,
  horizon: number,
  hasTargets: boolean,
): ExportRow[] => {
  const planned = byMonth(planOf(doc, forecast, horizon)?.rows ?? []);
  const corrections = byMonth(
    forecast.status === 'ready'
      ? [...forecast.outliers, ...forecast.baselines]
      : [],
  );
  const events = liveEventsOf(doc);
  const cells = [doc.observations, doc.overrides, doc.targets]
    .flatMap(monthRecordsOf)
    .filter(cell => cell.value !== null);
  const months = [
    ...byMonth([...cells, ...planned.values(), ...events]).keys(),
  ].sort();

  return months.map(month => {
    const actual = valueAt(doc.observations, month);
    const override = valueAt(doc.overrides, month);
    const row = planned.get(month);
    return {
      series: doc.series.name,
      unit: doc.series.unit,
      month,
      actual,
      corrected: corrections.get(month)?.corrected ?? null,
      generated: row?.generated ?? null,
      upliftPct: row?.upliftPct ?? null,
      override,
      final: row?.final ?? (actual === null ? override : null),
      rangeLow: row?.range?.low ?? null,
      rangeHigh: row?.range?.high ?? null,
      events: events
        .filter(event => event.month === month)
        .map(event => event.label || EVENT_KIND_NAMES[event.kind]),
      target: hasTargets ? valueAt(doc.targets, month) : undefined,
    };
  });
};
