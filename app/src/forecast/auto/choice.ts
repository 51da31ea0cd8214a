import type { CleanHistory } from '../model';
import { roundingErrorOf } from '../numbers';
import type { AutoChoice, Family } from './types';

const SIMPLEST_FIRST: readonly Family[] = ['sma', 'holt', 'seasonal'];

/** In an intermittent series, Holt-Winters must beat SMA by this share. */
const INTERMITTENT_MARGIN = 0.1;

/** The lowest MAE wins. Ties, to within rounding error, go to the simpler. */
export const chooseFamily = (
  mae: AutoChoice['heldOutMae'],
  { values, intermittent }: Pick<CleanHistory, 'values' | 'intermittent'>,
): Pick<AutoChoice, 'family' | 'decidedBy'> => {
  const tolerance = roundingErrorOf(values);
  const maeOf = (family: Family) => mae[family] ?? Infinity;
  const lowest = Math.min(...SIMPLEST_FIRST.map(maeOf));
  const [family, ...tied] = SIMPLEST_FIRST.filter(
    candidate => maeOf(candidate) <= lowest + tolerance,
  );
  const clearsMargin =
    lowest <= (1 - INTERMITTENT_MARGIN) * mae.sma + tolerance;
  if (intermittent && family !== 'sma' && !clearsMargin) {
    return { family: 'sma', decidedBy: 'intermittent' };
  }
  return { family, decidedBy: tied.length > 0 ? 'tie' : 'lowestError' };
};
