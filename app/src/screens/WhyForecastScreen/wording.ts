import { TECHNIQUE_HINTS } from '../../config/labels';
import {
  MIN_SEASONAL_ACTUALS,
  type AutoChoice,
  type Explanation,
  type Family,
  type FlatReason,
} from '../../forecast';
import { countOf } from '../../utils/formatNumber';

export const FAMILY_NAMES: Record<Family, string> = {
  sma: 'SMA',
  holt: 'Holt-Winters without a season',
  seasonal: 'Holt-Winters with a season',
};

const FLAT_REASONS: Record<FlatReason, string> = {
  allZero: 'every month so far is 0',
  constantHistory: 'every ordinary month so far has the same value',
  movingAverage: 'a moving average gives every future month the same mean',
  fallenToZero:
    'the level has run down to zero, and a forecast never goes below that',
  intermittent:
    'activity comes in scattered months, so the best guess for each is the monthly rate',
  noTrendOrSeason: 'no trend or season stands out from the ups and downs',
};

export const whyFlat = ({ flatReason }: Explanation): string | null =>
  flatReason && `This forecast is flat because ${FLAT_REASONS[flatReason]}.`;

export const whyNoSeason = ({
  noSeasonReason,
  auto,
  fit,
}: Explanation): string => {
  if (noSeasonReason === 'tooFewMonths') {
    return `A season needs ${MIN_SEASONAL_ACTUALS} months with a value, so that each month is seen twice.`;
  }
  if (noSeasonReason === 'turnedOff') {
    return 'Seasonal is turned off in Tuning.';
  }
  return !auto && fit.technique === 'sma'
    ? 'A moving average has no season.'
    : 'No yearly pattern was clear enough to improve the forecast.';
};

const VERDICTS: Record<AutoChoice['decidedBy'], string> = {
  lowestError: 'missed by least',
  tie: 'did as well as any, and is the simplest',
  intermittent:
    'stays, as many months are 0 and Holt-Winters was not 10% better',
};

export const whyChosen = ({ auto, fit }: Explanation): string =>
  auto
    ? `Auto hid your last ${countOf(auto.heldOutMonths, 'month')} and had each model forecast them. ${FAMILY_NAMES[auto.family]} ${VERDICTS[auto.decidedBy]}.`
    : `Set in Tuning. ${TECHNIQUE_HINTS[fit.technique]}`;
