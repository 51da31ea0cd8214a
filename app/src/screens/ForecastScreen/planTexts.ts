import { isPromotion, type ForecastEvent, type PlanRow } from '../../forecast';
import {
  countOf,
  formatChange,
  formatEstimate,
  withUnit,
} from '../../utils/formatNumber';

const nameOf = (events: readonly ForecastEvent[]) => {
  if (events.length > 1) {
    return countOf(
      events.length,
      events.every(isPromotion) ? 'promo' : 'event',
    );
  }
  return isPromotion(events[0]) ? 'Promo' : 'Event';
};

export const eventNoteOf = (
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

export const overrideHintOf = (
  { generated, upliftPct }: PlanRow,
  unit: string,
): string => {
  const uplift =
    upliftPct === null ? '' : ` and its uplift of ${formatChange(upliftPct)}`;
  return `Replaces the generated ${withUnit(formatEstimate(generated), unit)}${uplift}, and stays when the forecast is recomputed.`;
};
