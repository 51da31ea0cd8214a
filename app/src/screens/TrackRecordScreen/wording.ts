import { TECHNIQUE_NAMES } from '../../config/labels';
import {
  MIN_SCORED,
  MIN_SEASONAL_ACTUALS,
  MIN_SEASONAL_RECORD_ACTUALS,
  statisticsOf,
  type ForecastRequest,
  type ReadyTrackRecord,
  type TooFewScored,
  type TrackScore,
} from '../../forecast';
import { wordScore } from '../../series/review/wording';
import { formatMonth } from '../../utils/formatDate';
import {
  countOf,
  formatChange,
  formatRounded,
  withSign,
} from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

export const verdictOf = (score: TrackScore | null, unit: string): string =>
  score ? wordScore(score, unit) : 'No score yet for its season';

export const biasOf = ({ bias, biasPct }: TrackScore): string =>
  `Bias ${biasPct === null ? withSign(bias, formatRounded) : formatChange(biasPct)}`;

/** Why some rows have no score; null if all have one. */
export const whyUnscored = (
  { techniques }: ReadyTrackRecord,
  { values }: ForecastRequest,
): string | null => {
  if (Object.values(techniques).every(({ score }) => score !== null)) {
    return null;
  }
  const { actualCount } = statisticsOf(values);
  return joinSentences(
    `A season is learnt from ${MIN_SEASONAL_ACTUALS} months, and can be scored only on later ones.`,
    actualCount < MIN_SEASONAL_RECORD_ACTUALS
      ? `That takes ${MIN_SEASONAL_RECORD_ACTUALS} months with a value, and this series has ${actualCount}.`
      : 'Too few of those are free of events, outliers and gaps.',
  );
};

/** Why Auto scores unlike the technique that it uses; null if it does not. */
export const whyAutoDiffers = ({
  techniques,
}: ReadyTrackRecord): string | null => {
  const { auto } = techniques;
  const used = techniques[auto.fit.technique];
  if (!auto.score || !used.score || auto.score.miss === used.score.miss) {
    return null;
  }
  const name = TECHNIQUE_NAMES[auto.fit.technique];
  const fittedByAuto = (['smaWindow', 'alpha', 'beta', 'gamma'] as const).every(
    parameter => used.fit[parameter] === auto.fit[parameter],
  );
  return joinSentences(
    `Auto uses ${name} today, but picked its model and settings anew for each past forecast, while ${name} kept the settings shown.`,
    fittedByAuto &&
      'Those are the ones that Auto fits with the scored months in view, which can flatter them.',
  );
};

export const methodOf = (
  { months, monthsAhead }: ReadyTrackRecord,
  { pattern }: ForecastRequest,
): string =>
  joinSentences(
    `${countOf(months.length, 'month')} from ${formatMonth(months[0].month)} to ${formatMonth(months[months.length - 1].month)} were forecast up to ${countOf(monthsAhead, 'month')} ahead, each from the months before it, without uplifts or overrides.`,
    months.some(month => month.setAside) &&
      'Outliers and months with an event are shown but not scored.',
    pattern &&
      (pattern === 'own'
        ? 'The yearly pattern was found anew each time.'
        : 'Every technique had the borrowed yearly pattern as it is today.'),
  );

export const whyTooFewScored = ({
  recentCount,
  eventCount,
  outlierCount,
  afterGapCount,
}: TooFewScored): string => {
  const reasons = [
    eventCount > 0 && `${eventCount} had an event`,
    outlierCount > 0 && countOf(outlierCount, 'is an outlier', 'are outliers'),
    afterGapCount > 0 &&
      `${countOf(afterGapCount, 'follows', 'follow')} a long gap`,
  ].filter(Boolean);
  return `A track record needs ${MIN_SCORED} ordinary months among your last ${recentCount} with a value. Of those, ${reasons.join(' and ')}.`;
};
