import { formatMiss } from '../../components/BlendOffer';
import type { Lean, TrackRecord, TrackScore } from '../../forecast';
import { countOf } from '../../utils/formatNumber';

const LEANS: Record<Lean, string> = {
  low: 'tends to run low',
  slightlyLow: 'a little low',
  even: 'neither high nor low',
  slightlyHigh: 'a little high',
  high: 'tends to run high',
};

/** "Usually within 6%, and a little low" */
export const verdictOf = (score: TrackScore, unit: string): string =>
  `Usually within ${formatMiss(score, unit)}, and ${LEANS[score.lean]}`;

export const methodOf = ({
  monthsAhead,
  beforeSeason,
  techniques,
}: TrackRecord): string => {
  const { months } = techniques.auto;
  return [
    `Your last ${countOf(months.length, 'month')} were forecast up to ${countOf(monthsAhead, 'month')} ahead, from earlier months only.`,
    months.some(month => month.setAside) &&
      'Outliers and months with an event are shown but not scored.',
    beforeSeason &&
      'Some of these forecasts had too little history for a season, so today’s may do better.',
  ]
    .filter(Boolean)
    .join(' ');
};
