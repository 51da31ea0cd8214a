import type { CleanHistory } from '../model';
import { roundingErrorOf } from '../numbers';
import type { AutoChoice, Finalist } from './types';

/** In an intermittent series, Holt-Winters must beat SMA by this share. */
const INTERMITTENT_MARGIN = 0.1;

/**
 * Of the finalists that did not stray, the lowest MAE wins. Ties, to within
 * rounding error, go to the simpler. The first finalist is SMA's.
 */
export const chooseFamily = (
  finalists: readonly Finalist[],
  { values, intermittent }: Pick<CleanHistory, 'values' | 'intermittent'>,
): Pick<AutoChoice, 'family' | 'decidedBy'> => {
  const tolerance = roundingErrorOf(values);
  const eligible = finalists.filter(({ strayed }) => !strayed);
  const lowest = Math.min(...eligible.map(({ mae }) => mae));
  const [{ family }, ...tied] = eligible.filter(
    ({ mae }) => mae <= lowest + tolerance,
  );
  const clearsMargin =
    lowest <= (1 - INTERMITTENT_MARGIN) * finalists[0].mae + tolerance;
  if (intermittent && family !== 'sma' && !clearsMargin) {
    return { family: 'sma', decidedBy: 'intermittent' };
  }
  return { family, decidedBy: tied.length > 0 ? 'tie' : 'lowestError' };
};
