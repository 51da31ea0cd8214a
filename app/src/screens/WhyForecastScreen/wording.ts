import { uniqBy } from 'es-toolkit';
import { TECHNIQUE_NAMES } from '../../config/labels';
import {
  MIN_SEASONAL_ACTUALS,
  statisticsOf,
  type Exemption,
  type Explanation,
  type FlatReason,
  type ForecastRequest,
} from '../../forecast';
import { wordLift } from '../../series/review/repeats';
import { CALENDAR, formatMonth, formatMonthName } from '../../utils/formatDate';
import {
  countOf,
  formatChange,
  formatCount,
  formatRounded,
  roundingFor,
  withSign,
} from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

/** An explanation with its amounts as the screen shows them. */
const roundedOf = (
  explanation: Explanation,
  { values }: ForecastRequest,
): Explanation => {
  const round = roundingFor(values);
  const effects = explanation.seasonalEffects?.map(round);
  return {
    ...explanation,
    level: round(explanation.level),
    trendPerYear: round(explanation.trendPerYear),
    seasonalEffects: effects?.some(effect => effect !== 0) ? effects : null,
  };
};

const whyNoSeason = (
  { noSeasonReason, fit }: Explanation,
  { settings: { technique }, values }: ForecastRequest,
) => {
  if (noSeasonReason === 'pattern') {
    return 'The yearly pattern adds nothing to this level.';
  }
  if (technique === 'sma') {
    return 'A moving average has no season.';
  }
  if (noSeasonReason === 'tooFewMonths') {
    return `A season needs ${MIN_SEASONAL_ACTUALS} months with a value, and this series has ${statisticsOf(values).actualCount}.`;
  }
  if (noSeasonReason === 'turnedOff') {
    return 'Seasonal is turned off in Tuning.';
  }
  return fit.seasonal
    ? 'The season comes to 0 in every month.'
    : `${TECHNIQUE_NAMES[technique]} found too little evidence of a season.`;
};

const seasonText = (explanation: Explanation, request: ForecastRequest) => {
  const { pattern } = request;
  if (explanation.seasonalEffects === null) {
    return joinSentences(
      whyNoSeason(explanation, request),
      explanation.noSeasonReason === 'tooFewMonths' &&
        'If it has busy and quiet months, Tuning can give it a yearly pattern.',
    );
  }
  const source = pattern === 'own' ? 'found in its own months' : 'borrowed';
  return pattern ? `This is the series’ yearly pattern, ${source}.` : null;
};

const FLAT_REASONS: Record<Exclude<FlatReason, 'noTrendOrSeason'>, string> = {
  discontinued: 'the series is discontinued',
  allZero: 'every value so far is 0',
  constantHistory: 'every value so far is the same',
  movingAverage: 'a moving average gives every future month the same mean',
  fallenToZero:
    'every future month comes out at 0 or less, and a forecast never goes below 0',
};

const flatClause = (explanation: Explanation, reason: FlatReason) => {
  const { trendPerYear, seasonalEffects, outliers, baselines } = explanation;
  if (reason === 'noTrendOrSeason') {
    return `it uses ${trendPerYear === 0 ? 'no' : 'next to no'} trend and ${seasonalEffects ? 'next to no' : 'no'} season`;
  }
  const aboutValues = reason === 'allZero' || reason === 'constantHistory';
  return aboutValues && outliers.length + baselines.length > 0
    ? `${FLAT_REASONS[reason]}, apart from the corrected months`
    : FLAT_REASONS[reason];
};

/** Activity is scattered when its runs last this many months or fewer. */
const SCATTERED_RUN_MONTHS = 2;

const zerosText = (runs: number, { values }: ForecastRequest) => {
  const { actualCount, zeroCount } = statisticsOf(values);
  const active = actualCount - zeroCount;
  const spread =
    runs > 1 && active <= SCATTERED_RUN_MONTHS * runs
      ? countOf(active, 'scattered month')
      : countOf(runs, active === 1 ? 'month' : 'unbroken run');
  return `Of your ${formatCount(actualCount)} values, ${countOf(zeroCount, 'is', 'are')} 0, and activity comes in ${spread}.`;
};

const flatText = (
  explanation: Explanation,
  request: ForecastRequest,
  adjusted: boolean,
) => {
  const { flatReason, seasonalEffects, activeRuns } = explanation;
  if (flatReason === null) {
    return null;
  }
  const subject = adjusted ? 'Before uplifts and overrides, this' : 'This';
  const varies = !['discontinued', 'allZero', 'constantHistory'].includes(
    flatReason,
  );
  return joinSentences(
    `${subject} forecast is flat because ${flatClause(explanation, flatReason)}.`,
    varies &&
      seasonalEffects === null &&
      request.settings.technique !== 'sma' &&
      whyNoSeason(explanation, request),
    varies && activeRuns !== null && zerosText(activeRuns, request),
  );
};

const gapsText = ({ gaps }: Explanation) => {
  const [first, last] = [gaps[0], gaps[gaps.length - 1]].map(formatMonth);
  return gaps.length === 1
    ? `${first} has no value, so it is filled in from the values on either side.`
    : `${countOf(gaps.length, 'month')} from ${first} to ${last} have no value, so they are filled in from the values on either side.`;
};

const EXEMPTION_REASONS: Record<Exemption['name'], string> = {
  lumpyDemand: 'other months also jump to or from about this size',
  besideZero: 'it is next to a month of 0',
  levelShift: 'the level lasts more than that one month',
  seasonal: 'that month stood out in another year too',
  trend: 'it is part of a rise or fall',
  noOtherYear: 'no other year has an ordinary value for that month',
  shortHistory: 'it is at one end of a history too short to show a season',
};

/** Names the newest month for each reason. */
const exemptionTexts = ({ exemptions }: Explanation) =>
  uniqBy([...exemptions].reverse(), ({ name }) => name).map(
    ({ month, name }) =>
      `${formatMonth(month)} stands out but is no outlier, as ${EXEMPTION_REASONS[name]}.`,
  );

const correctionsText = (
  explanation: Explanation,
  { settings }: ForecastRequest,
) => {
  const { outliers, baselines, gaps, levelChanges, yearlyLifts } = explanation;
  return joinSentences(
    outliers.length + baselines.length + gaps.length + levelChanges.length ===
      0 && 'None: every month is used as you entered it.',
    gaps.length > 0 && gapsText(explanation),
    ...levelChanges.map(
      ({ month, factor }) =>
        `${formatMonth(month)} is a new normal, so the months before it are scaled by ${formatChange(100 * (factor - 1))}.`,
    ),
    ...yearlyLifts.map(
      lift =>
        `Every ${formatMonthName(CALENDAR[lift.monthNumber - 1])} is left out of the season, and forecast with its yearly ${wordLift(lift)}.`,
    ),
    ...exemptionTexts(explanation),
    !settings.outlierCorrection &&
      'Outlier correction is turned off in Tuning.',
  );
};

/**
 * What the screen says of a forecast, apart from the choice of technique.
 * `adjusted` tells that uplifts or overrides change some of its months.
 */
export const whyTextsOf = (
  unrounded: Explanation,
  request: ForecastRequest,
  adjusted: boolean,
) => {
  const explanation = roundedOf(unrounded, request);
  return {
    flat: flatText(explanation, request, adjusted),
    level: formatRounded(explanation.level),
    trend: withSign(explanation.trendPerYear, formatRounded),
    trendSign: Math.sign(explanation.trendPerYear),
    effects: explanation.seasonalEffects,
    season: seasonText(explanation, request),
    corrections: correctionsText(explanation, request),
  };
};
