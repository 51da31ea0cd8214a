import type { PlanRow } from '../plan/types';
import type { Range, Spread } from '../types';

type PlannedMonth = Omit<PlanRow, 'month' | 'range'>;

/**
 * The 80% range of the sum of consecutive months, the first of which lies
 * `firstStep` months after the forecast's first. Overridden months are fixed
 * amounts, and a range of nothing else is null.
 *
 * The square root of month h is off by the sum of four independent errors:
 * noise, a shift of the level, h steps of a random walk, and h times an error in
 * the slope. Noise cancels over a total and the others do not, so the total's
 * range is not the sum of the monthly bounds.
 */
export const rangeOf = (
  spread: Spread | null,
  months: readonly PlannedMonth[],
  firstStep = 0,
): Range | null => {
  if (spread === null || months.every(({ override }) => override !== null)) {
    return null;
  }
  const { quietBelow, quietFactor } = spread;
  const noise = spread.noise ** 2;
  const shift = spread.shift ** 2;
  const walk = spread.walk ** 2;
  const slope = spread.slope ** 2;
  let open = 0;
  let size = 0;
  let weights = 0;
  let leverage = 0;
  let variance = 0;
  // From the last month back, as a step of the walk moves every later month.
  for (let index = months.length - 1; index >= 0; index--) {
    const { generated, upliftPct, override, final } = months[index];
    if (override === null) {
      const ahead = firstStep + index + 1;
      const factor = 1 + (upliftPct ?? 0) / 100;
      const scale = generated < quietBelow ? quietFactor : 1;
      // The error's own square keeps a forecast of 0 from weighing nothing.
      const expected =
        generated +
        (scale * scale * (noise + shift + ahead * (walk + ahead * slope))) / 4;
      const weight = factor * scale * Math.sqrt(expected);
      open += final;
      size += factor * expected;
      weights += weight;
      leverage += weight * ahead;
      variance += noise * weight * weight;
    }
    variance += walk * weights * weights;
  }
  variance += (shift + firstStep * walk) * weights ** 2 + slope * leverage ** 2;
  const width = size > 0 ? Math.sqrt(variance / size) : 0;
  const root = Math.sqrt(open);
  const total = months.reduce((sum, { final }) => sum + final, 0);
  // (root ± width)² as distances from the total, which rounding cannot cross.
  return {
    low: Math.max(
      0,
      total - (width < root ? width * (2 * root - width) : open),
    ),
    high: total + width * (2 * root + width),
  };
};
