import {
  isPromotion,
  type ForecastEvent,
  type PlanRow,
  type Range,
} from '../../forecast';
import { formatMonth } from '../../utils/formatDate';
import {
  countOf,
  formatChange,
  formatEstimate,
  formatRange,
  formatValue,
  type Rounding,
} from '../../utils/formatNumber';

export type PlanTexts = ReturnType<typeof planTextsOf>;

const nameOf = (events: readonly ForecastEvent[]) => {
  if (events.length > 1) {
    return countOf(
      events.length,
      events.every(isPromotion) ? 'promo' : 'event',
    );
  }
  return isPromotion(events[0]) ? 'Promo' : 'Event';
};

const eventNote = (
  { month, generated, upliftPct, override }: PlanRow,
  allEvents: readonly ForecastEvent[],
) => {
  const events = allEvents.filter(event => event.month === month);
  if (events.length === 0) {
    return null;
  }
  const name = nameOf(events);
  if (override !== null) {
    return `${name}, overridden`;
  }
  if (upliftPct === null) {
    return `${name}, no uplift`;
  }
  return `${name} ${formatChange(upliftPct)}${generated === 0 ? ' of 0' : ''}`;
};

export const likelyText = ({ low, high }: Range, round: Rounding): string =>
  `Likely ${formatRange({ low: round(low), high: round(high) })}`;

export const planTextsOf = (
  row: PlanRow,
  events: readonly ForecastEvent[],
  round: Rounding,
) => {
  const override = row.override === null ? null : formatValue(row.override);
  return {
    month: formatMonth(row.month),
    generated: formatEstimate(round(row.generated)),
    override,
    final: override ?? formatEstimate(round(row.final)),
    event: eventNote(row, events),
    range: row.range && likelyText(row.range, round),
  };
};
