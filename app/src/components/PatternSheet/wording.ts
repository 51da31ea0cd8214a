import { MIN_ACTUALS } from '../../forecast';
import { actualCountOf } from '../../series/forecastInput';
import { hasYearOfActuals } from '../../series/patternChange';
import type { PatternTrial } from '../../series/patternEffect';
import { hasMonthsForSeason } from '../../series/patternOffer';
import { wordExposure } from '../../series/patternWording';
import { formatCount } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

/** What the owner should know before saving the pattern. It may be nothing. */
export const wordCautions = ({ doc, pattern }: PatternTrial): string => {
  if (pattern === 'none') {
    return '';
  }
  const count = actualCountOf(doc);
  return joinSentences(
    pattern === 'own' &&
      !hasYearOfActuals(doc) &&
      `Its own months do not yet cover a year: it has ${count} with a value. Borrowing gives a pattern for all twelve.`,
    count < MIN_ACTUALS &&
      `The pattern applies once there are ${MIN_ACTUALS} months to forecast from.`,
    hasMonthsForSeason(doc) &&
      `With ${formatCount(count)} months, this series has enough to find its own season. A pattern takes the place of that.`,
    wordExposure([{ doc, pattern }]),
  );
};
