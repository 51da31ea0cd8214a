import type { YearlyPattern } from '@monthcast/domain';
import type { PatternChange, SkipReason } from '../../series/patternChange';
import { hasMonthsForSeason } from '../../series/patternOffer';
import { wordExposure } from '../../series/patternWording';
import { formatList } from '../../utils/formatNames';
import { countOf, formatCount } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

/** How many of a selection the pattern would change, and why not the others. */
const wordCounts = (change: PatternChange, pattern: YearlyPattern): string => {
  const skipped = (reason: SkipReason, one: string, many = one) =>
    change[reason].length > 0 ? countOf(change[reason].length, one, many) : [];
  const held = pattern === 'none' ? 'no pattern' : 'this pattern already';
  const reasons = [
    skipped('notOwner', 'that you don’t own'),
    skipped('lender', 'that it is borrowed from'),
    skipped('tooFewMonths', 'with under 12 months of values'),
    skipped('alreadySo', `that has ${held}`, `that have ${held}`),
  ].flat();
  const { length } = change.changed;
  const changed = `${length > 0 ? formatCount(length) : 'No'} series will change.`;
  return reasons.length > 0
    ? `${changed} Skipped: ${formatList(reasons)}.`
    : changed;
};

/** What the user should know before giving a selection the pattern. */
export const wordPatternChange = (
  change: PatternChange,
  pattern: YearlyPattern,
): string => {
  const longCount =
    pattern === 'none' ? 0 : change.changed.filter(hasMonthsForSeason).length;
  return joinSentences(
    wordCounts(change, pattern),
    longCount > 0 &&
      `Of those that change, ${countOf(longCount, 'has', 'have')} enough months to find a season, and the pattern takes its place.`,
    wordExposure(change.changed.map(doc => ({ doc, pattern }))),
  );
};

export const wordPatternsSet = (count: number): string =>
  `Yearly pattern set for ${formatCount(count)} series`;

export const wordSelectionChanged = (
  pattern: YearlyPattern,
  count: number,
  skippedCount: number,
): string => {
  const done =
    pattern === 'none'
      ? `Yearly pattern removed from ${formatCount(count)} series`
      : wordPatternsSet(count);
  return skippedCount > 0
    ? `${done}, ${formatCount(skippedCount)} skipped`
    : done;
};
