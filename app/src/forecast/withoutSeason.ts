/** Below this factor, a month says less and less about the level. */
export const QUIET_FACTOR = 0.25;

/**
 * Divides each month by its seasonal factor. Dividing by a tiny factor would
 * magnify noise, so such a month is mixed with the level around it.
 */
export const withoutSeason = (
  values: readonly number[],
  factors: readonly number[],
  levelAt: (month: number) => number,
): number[] =>
  values.map((value, month) => {
    const weight = factors[month] / QUIET_FACTOR;
    return weight >= 1
      ? value / factors[month]
      : (weight * value) / QUIET_FACTOR +
          (1 - weight * weight) * levelAt(month);
  });
