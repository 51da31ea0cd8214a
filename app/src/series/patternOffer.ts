import type { Steps, YearlyPattern } from '@monthcast/domain';
import { MIN_SEASONAL_ACTUALS, patternOfferSteps } from '../forecast';
import type { SeriesDoc } from '../types/seriesDoc';
import { actualCountOf, requestOf } from './forecastInput';
import { groupPatternSteps, type GroupLender } from './group/lending';
import { lentPatternSteps, likelyLendersOf } from './lending';
import { neverHadPattern } from './pattern';

export const hasMonthsForSeason = (doc: SeriesDoc): boolean =>
  actualCountOf(doc) >= MIN_SEASONAL_ACTUALS;

/** Several months may be entered at once, so the 24th alone could be missed. */
const MONTHS_NEW_TO_SEASON = 3;

/** Has just got enough months for a season, and never had a pattern. */
export const isNewToSeason = (doc: SeriesDoc): boolean =>
  neverHadPattern(doc) &&
  hasMonthsForSeason(doc) &&
  actualCountOf(doc) < MIN_SEASONAL_ACTUALS + MONTHS_NEW_TO_SEASON;

/** Whoever has removed a pattern is not offered one again. */
export const isOpenToPattern = (doc: SeriesDoc): boolean =>
  neverHadPattern(doc) && !hasMonthsForSeason(doc);

function* searchSteps(
  doc: SeriesDoc,
  lenderDocs: readonly SeriesDoc[],
  groups: readonly GroupLender[],
): Steps<YearlyPattern | null> {
  const lenders = [];
  for (const group of groups) {
    const pattern = yield* groupPatternSteps(group);
    if (pattern) {
      lenders.push({
        id: group.id,
        factors: pattern.factors,
        isGroup: true,
        pattern,
      });
    }
  }
  for (const lender of lenderDocs) {
    const pattern = yield* lentPatternSteps(lender);
    if (pattern) {
      lenders.push({ id: lender.series.id, factors: pattern.factors, pattern });
    }
  }
  const offer = yield* patternOfferSteps(requestOf(doc), lenders);
  const chosen = lenders.find(({ id }) => id === offer?.lender?.id);
  return offer && (chosen?.pattern ?? 'own');
}

const lastSearches = new WeakMap<
  SeriesDoc,
  { lenders: unknown[]; pattern: YearlyPattern | null }
>();

interface Search {
  doc: SeriesDoc;
  seasonalDocs: readonly SeriesDoc[];
  /** The groups that it is in, the nearest first. */
  groups: readonly GroupLender[];
}

/**
 * The pattern that a series' months give good evidence for: its own, its group's,
 * or that of one of the `seasonalDocs`. Null if there is none.
 */
export function* offeredPatternSteps({
  doc,
  seasonalDocs,
  groups,
}: Search): Steps<YearlyPattern | null> {
  const lenderDocs = likelyLendersOf(doc, seasonalDocs);
  const lenders = [...groups, ...lenderDocs];
  const last = lastSearches.get(doc);
  if (
    last?.lenders.length === lenders.length &&
    last.lenders.every((lender, at) => lender === lenders[at])
  ) {
    return last.pattern;
  }
  const pattern = yield* searchSteps(doc, lenderDocs, groups);
  lastSearches.set(doc, { lenders, pattern });
  return pattern;
}
