/** Auto's kinds of model, simplest first. `holt` has a trend but no season. */
export type Family = 'sma' | 'holt' | 'seasonal';

/** How the best model of one family did in Auto's trial. */
export interface Finalist {
  family: Family;
  mae: number;
  /** Its forecast of next year lay far from Blend's, so it could not win. */
  strayed: boolean;
}

/** Why Auto chose as it did. */
export interface AutoChoice {
  family: Family;
  /** No trial forecast had seen these newest months. */
  heldOutMonths: number;
  /** The MAE covers these newest months, the held-out ones among them. */
  scoredMonths: number;
  /** One for each family that was allowed, simplest first. */
  finalists: Finalist[];
  /**
   * `tie`: a more complex family did just as well. `intermittent`: one did
   * better, but not by the 10% that a series with many zeros asks for.
   */
  decidedBy: 'lowestError' | 'tie' | 'intermittent';
}
