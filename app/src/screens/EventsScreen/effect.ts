import { upliftOf, type ReadyForecast } from '../../forecast';
import { valueAt } from '../../records/column';
import type { EventFields } from '../../series/edits';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatChange } from '../../utils/formatNumber';

export interface Effect {
  figure?: string;
  note?: string;
}

const pastEffect = (
  event: EventFields,
  doc: SeriesDoc,
  forecast: ReadyForecast | null,
): Effect => {
  const actual = valueAt(doc.observations, event.month);
  if (actual === null) {
    return { note: 'This month has no value.' };
  }
  const baseline = forecast?.baselines.find(
    ({ month }) => month === event.month,
  );
  return baseline && baseline.corrected > 0
    ? { figure: formatChange((actual / baseline.corrected - 1) * 100) }
    : {};
};

const futureEffect = (event: EventFields, liftPct: number | null): Effect => {
  const upliftPct = upliftOf(event, liftPct);
  if (upliftPct === null) {
    return { note: 'Changes nothing until you enter an uplift.' };
  }
  return {
    figure: formatChange(upliftPct),
    note: event.upliftPct === null ? 'Uses the average past lift.' : undefined,
  };
};

/** A past event's lift over its baseline, or a future one's uplift. */
export const effectOf = (
  event: EventFields,
  past: boolean,
  doc: SeriesDoc,
  forecast: ReadyForecast | null,
): Effect =>
  past
    ? pastEffect(event, doc, forecast)
    : futureEffect(event, forecast?.liftPct ?? null);
