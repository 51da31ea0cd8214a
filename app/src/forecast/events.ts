import type { ForecastEvent } from './types';

/** Past or future is decided by the last actual, whatever the kind says. */
export const isPromotion = ({ kind }: ForecastEvent): boolean =>
  kind !== 'special';

/** The uplift that an event applies to a future month; null when it has none. */
export const upliftOf = (
  event: ForecastEvent,
  liftPct: number | null,
): number | null => event.upliftPct ?? (isPromotion(event) ? liftPct : null);
