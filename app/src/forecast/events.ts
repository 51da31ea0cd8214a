import { LIMITS } from '@monthcast/domain';
import type { ForecastEvent } from './types';

/** Past or future is decided by the last actual, whatever the kind says. */
export const isPromotion = ({ kind }: ForecastEvent): boolean =>
  kind !== 'special';

/**
 * The uplift that each of one future month's events applies; null for one that
 * applies none. The average lift is measured per month, so only the first
 * promotion without a typed uplift takes it.
 */
export const upliftsOf = (
  events: readonly ForecastEvent[],
  liftPct: number | null,
): (number | null)[] => {
  const first = events.findIndex(
    event => isPromotion(event) && typeof event.upliftPct !== 'number',
  );
  return events.map(
    (event, at) => event.upliftPct ?? (at === first ? liftPct : null),
  );
};

/** Uplifts multiply. Written as a sum, so that 10 and 20 give exactly 32. */
const compound = (onePct: number, otherPct: number) =>
  onePct + (otherPct * (100 + onePct)) / 100;

/**
 * One future month's events together, within the limits of a typed uplift; null
 * when none applies one.
 */
export const monthUpliftOf = (
  events: readonly ForecastEvent[],
  liftPct: number | null,
): number | null => {
  // Drops go first, since none could bring an overflow back.
  const uplifts = upliftsOf(events, liftPct)
    .filter(upliftPct => upliftPct !== null)
    .sort((one, other) => one - other);
  return uplifts.length === 0
    ? null
    : Math.max(
        LIMITS.minUpliftPct,
        Math.min(LIMITS.maxUpliftPct, uplifts.reduce(compound)),
      );
};
