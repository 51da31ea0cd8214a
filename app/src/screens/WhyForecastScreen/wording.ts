import {
  MIN_SEASONAL_ACTUALS,
  type Explanation,
  type FlatReason,
} from '../../forecast';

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
