import type { YearlyPattern } from '@monthcast/domain';
import type { SeriesDoc } from '../types/seriesDoc';
import { actualCountOf } from './forecastInput';
import { usesPattern } from './pattern';
import { isOwner } from './rights';

export interface PatternChoice {
  pattern: YearlyPattern;
  /** The series that it has just been borrowed from. */
  lenderId?: string;
}

export type SkipReason = 'notOwner' | 'lender' | 'alreadySo' | 'tooFewMonths';

/** The series that a choice would change, and those that it would skip. */
export type PatternChange = Record<SkipReason | 'changed', SeriesDoc[]>;

export const hasYearOfActuals = (doc: SeriesDoc): boolean =>
  actualCountOf(doc) >= 12;

export const planPatternChange = (
  docs: readonly SeriesDoc[],
  { pattern, lenderId }: PatternChoice,
  accountId: string | null,
): PatternChange => {
  const outcomeOf = (doc: SeriesDoc): keyof PatternChange => {
    if (!isOwner(doc, accountId)) {
      return 'notOwner';
    }
    if (doc.series.id === lenderId) {
      return 'lender';
    }
    if (usesPattern(doc, pattern)) {
      return 'alreadySo';
    }
    return pattern === 'own' && !hasYearOfActuals(doc)
      ? 'tooFewMonths'
      : 'changed';
  };
  const change: PatternChange = {
    changed: [],
    notOwner: [],
    lender: [],
    alreadySo: [],
    tooFewMonths: [],
  };
  docs.forEach(doc => change[outcomeOf(doc)].push(doc));
  return change;
};
