/** Twelve factors, January first, whose mean is 1. */
export type Factors = readonly number[];

/** A yearly pattern: found in the series' own months, or borrowed. */
export type Pattern = 'own' | Factors;

/** A series whose pattern could be borrowed. */
export interface Lender {
  id: string;
  factors: Factors;
  /** It is a group that the series is in. */
  isGroup?: boolean;
}

/** A pattern that the series' months give good evidence for. */
export interface PatternOffer {
  /** Null for the series' own pattern. */
  lender: Lender | null;
}

/** A pattern that was found in a history's own months. */
export interface FoundPattern {
  factors: Factors;
  /**
   * For each of the newest months, the logarithm of the part of its factor
   * that no other month supports.
   */
  selfMade: readonly number[];
  /** How likely it is that the history has a season, from 0 to 1. */
  confidence: number;
}
