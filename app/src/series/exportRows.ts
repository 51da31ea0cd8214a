import { indexToMonth, monthToIndex, type Month } from '@monthcast/domain';
import { group } from 'd3-array';
import { EVENT_KIND_NAMES } from '../config/labels';
import type { Forecast } from '../forecast/types';
import type { ExportRow } from '../tables';
import type { MonthColumn } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { liveEventsOf } from './edits';
import { planOf } from './plan';

const byIndex = <Item extends { month: Month }>(items: readonly Item[]) =>
  new Map(items.map(item => [monthToIndex(item.month), item]));

const readerOf = ({ start, values }: MonthColumn) => {
  const first = monthToIndex(start);
  return (index: number) => values[index - first] ?? null;
};

const NO_EVENTS: string[] = [];

/** A row for every month that has an actual, a forecast, an override, an event or a target. */
export const exportRowsOf = (
  doc: SeriesDoc,
  forecast: Forecast,
  horizon: number,
  hasTargets: boolean,
): ExportRow[] => {
  const { name: series, unit } = doc.series;
  const planned = byIndex(planOf(doc, forecast, horizon)?.rows ?? []);
  const corrections = byIndex(
    forecast.status === 'ready'
      ? [...forecast.outliers, ...forecast.baselines]
      : [],
  );
  const labels = group(liveEventsOf(doc), ({ month }) => monthToIndex(month));
  const columns = [doc.observations, doc.overrides, doc.targets];
  const [actualAt, overrideAt, targetAt] = columns.map(readerOf);
  const ends = [
    ...columns.flatMap(({ start, values }) => [
      monthToIndex(start),
      monthToIndex(start) + values.length,
    ]),
    ...planned.keys(),
    ...labels.keys(),
  ];

  const rows: ExportRow[] = [];
  for (
    let index = Math.min(...ends), last = Math.max(...ends);
    index <= last;
    index++
  ) {
    const actual = actualAt(index);
    const override = overrideAt(index);
    const target = targetAt(index);
    const row = planned.get(index);
    const events = labels.get(index);
    if ((actual ?? override ?? target ?? row ?? events) !== undefined) {
      rows.push({
        series,
        unit,
        month: indexToMonth(index),
        actual,
        corrected: corrections.get(index)?.corrected ?? null,
        generated: row?.generated ?? null,
        upliftPct: row?.upliftPct ?? null,
        override,
        final: row?.final ?? (actual === null ? override : null),
        rangeLow: row?.range?.low ?? null,
        rangeHigh: row?.range?.high ?? null,
        events:
          events?.map(event => event.label || EVENT_KIND_NAMES[event.kind]) ??
          NO_EVENTS,
        target: hasTargets ? target : undefined,
      });
    }
  }
  return rows;
};
