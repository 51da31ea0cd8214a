import type { Steps, YearlyPattern } from '@monthcast/domain';
import { MIN_SEASONAL_ACTUALS, patternOfferSteps } from '../forecast';
import type { SeriesDoc } from '../types/seriesDoc';
import { actualCountOf, requestOf } from './forecastInput';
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
): Steps<YearlyPattern | null> {
  const lenders = [];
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
  { lenders: SeriesDoc[]; pattern: YearlyPattern | null }
>();

/**
 * The pattern that a series' months give good evidence for: its own, or that of
 * one of the `seasonalDocs`. Null if there is none.
 */
export function* offeredPatternSteps({
  doc,
  seasonalDocs,
}: {
  doc: SeriesDoc;
  seasonalDocs: readonly SeriesDoc[];
}): Steps<YearlyPattern | null> {
  const lenders = likelyLendersOf(doc, seasonalDocs);
  const last = lastSearches.get(doc);
  if (
    last?.lenders.length === lenders.length &&
    last.lenders.every((lender, at) => lender === lenders[at])
  ) {
    return last.pattern;
  }
  const pattern = yield* searchSteps(doc, lenders);
  lastSearches.set(doc, { lenders, pattern });
  return pattern;
}
