import { TECHNIQUE_NAMES } from '../../config/labels';
import { MIN_SEASONAL_ACTUALS, type FitResult } from '../../forecast';
import { actualCountOf } from '../../series/forecastInput';
import { isBorrowed } from '../../series/pattern';
import type { PatternEffect } from '../../series/patternEffect';
import { wordPeaks } from '../../series/patternWording';
import type { SeriesDoc } from '../../types/seriesDoc';
import { countOf } from '../../utils/formatNumber';

const monthsOf = (doc: SeriesDoc) => countOf(actualCountOf(doc), 'month');

export const whyPattern = ({
  doc,
  pattern,
  forecast: { factors },
}: PatternEffect): string => {
  const which = isBorrowed(pattern)
    ? `the yearly pattern of “${pattern.sourceName}”`
    : 'a yearly pattern';
  const peaks = factors && wordPeaks(factors);
  const shape = peaks ? `, which is highest in ${peaks}` : '';
  return `Its ${monthsOf(doc)} fit ${which}${shape}. The forecast needs ${MIN_SEASONAL_ACTUALS} months to find a season by itself.`;
};

/** Why the series' settings rule a season out. Null if they do not. */
const obstacleIn = ({ series }: SeriesDoc): string | null => {
  if (series.technique === 'sma') {
    return 'it is set to SMA, which has none';
  }
  return series.seasonal ? null : 'Seasonal is turned off';
};

const wordReadiness = (doc: SeriesDoc): string => {
  const obstacle = obstacleIn(doc);
  return obstacle
    ? `With ${monthsOf(doc)}, this series could now find its own season, but ${obstacle}.`
    : `With ${monthsOf(doc)}, this series can now find its own season.`;
};

/** `fit` is that of the forecast without the pattern. */
export const whyDropPattern = (doc: SeriesDoc, fit: FitResult): string => {
  const technique = TECHNIQUE_NAMES[doc.series.technique];
  const outcome = obstacleIn(doc)
    ? 'its forecast will have no season until you change that in Tuning'
    : `${technique} ${fit.seasonal ? 'would use that season' : 'would use no season for now'}`;
  return `${wordReadiness(doc)} Without the pattern, ${outcome}.`;
};

export const wordSeasonNews = (doc: SeriesDoc, fit: FitResult): string => {
  const outcome = obstacleIn(doc)
    ? 'You can change that in Tuning.'
    : `Its forecast ${fit.seasonal ? 'has one' : 'has none so far'}.`;
  return `${wordReadiness(doc)} ${outcome}`;
};
