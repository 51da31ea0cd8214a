import { TECHNIQUES, type ForecastSettings } from '@monthcast/domain';
import { TECHNIQUE_NAMES } from '../../config/labels';
import type {
  ReadyTrackRecord,
  TechniqueRecord,
  TrackScore,
} from '../../forecast';
import {
  countOf,
  formatHundredths,
  roundingFor,
} from '../../utils/formatNumber';

/** A row of the track record. */
export interface Contender {
  name: string;
  /** What was replayed. */
  caption: string;
  /** With its amounts as the screen shows them. */
  score: TrackScore | null;
  /** What choosing the row saves; null if it is only there for comparison. */
  settings: ForecastSettings | null;
}

const smoothingOf = ({ settings, fit }: TechniqueRecord) => {
  const [alpha, beta, gamma] = [
    settings.alpha,
    settings.beta,
    settings.gamma,
  ].map(formatHundredths);
  return `Alpha ${alpha}, beta ${beta}${fit.seasonal ? `, gamma ${gamma}` : ''}`;
};

const captionOf = (record: TechniqueRecord): string => {
  const { settings, fit } = record;
  const season = fit.seasonal ? ' with a season' : '';
  switch (settings.technique) {
    case 'auto':
      return `Today: ${TECHNIQUE_NAMES[fit.technique]}${season}`;
    case 'blend':
      return `Several models${season}`;
    case 'sma':
      return `Window of ${countOf(settings.smaWindow, 'month')}`;
    case 'hw':
      return smoothingOf(record);
  }
};

const missOf = ({ score }: Contender) => score?.miss ?? Number.MAX_VALUE;

/** Closest first, and those without a score last. */
export const contendersOf = (
  { techniques, lastYear }: ReadyTrackRecord,
  values: readonly (number | null)[],
): Contender[] => {
  const round = roundingFor(values);
  const rounded = (score: TrackScore): TrackScore => ({
    ...score,
    miss: round(score.miss),
    bias: round(score.bias),
    months: score.months.map(month => ({
      ...month,
      forecast: round(month.forecast),
    })),
  });
  const contenders = TECHNIQUES.map((technique): Contender => {
    const { settings, score } = techniques[technique];
    return {
      name: TECHNIQUE_NAMES[technique],
      caption: captionOf(techniques[technique]),
      score: score && rounded(score),
      settings,
    };
  });
  if (lastYear) {
    contenders.push({
      name: 'Same month last year',
      caption: 'For comparison only',
      score: rounded(lastYear),
      settings: null,
    });
  }
  return contenders.sort((one, other) => missOf(one) - missOf(other));
};
