/** Auto's kinds of model, simplest first. `holt` has a trend but no season. */
export type Family = 'sma' | 'holt' | 'seasonal';

/** Why Auto chose as it did. */
export interface AutoChoice {
  family: Family;
  heldOutMonths: number;
  /**
   * Each family's lowest MAE, over trial forecasts that run through the
   * held-out months; null if it was not allowed.
   */
  heldOutMae: { sma: number; holt: number; seasonal: number | null };
  /**
   * `tie`: a more complex family did just as well. `intermittent`: one did
   * better, but not by the 10% that a series with many zeros asks for.
   */
  decidedBy: 'lowestError' | 'tie' | 'intermittent';
}
