import {
  LIMITS,
  monthsBetween,
  type Month,
  type TotalRule,
} from '@monthcast/domain';
import { difference, isEqual, upperFirst } from 'es-toolkit';
import { MIN_ACTUALS, type Range } from '../../forecast';
import { formatRange } from '../../utils/formatColumn';
import {
  formatMonthName,
  formatMonths,
  formatMonthSpan,
  formatYear,
} from '../../utils/formatDate';
import { countOf, formatChange, formatRounded } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';
import type { Comparison, Target, TargetStanding, Verdict } from './targets';
import type { MonthFigure, Timeline } from './timeline';
import {
  comparableMonthsOf,
  isActual,
  isPartlyActual,
  isSettled,
  monthsIn,
  yearBefore,
  type Total,
  type YearChange,
} from './totals';
import type { Year } from './year';

export const TOTAL_RULE_NAMES: Record<TotalRule, string> = {
  sum: 'The sum of its months',
  last: 'Its last month',
  average: 'The average of its months',
};

const spanOf = (months: readonly Month[]): string =>
  formatMonthSpan(months[0], months[months.length - 1]);

const areInARow = (months: readonly Month[]): boolean =>
  monthsBetween(months[0], months[months.length - 1]) === months.length - 1;

/** Names months that are a whole year as that year, and scattered ones by count. */
export const nameMonths = (months: readonly Month[], year?: Month): string => {
  if (months.length === 12 && months[0] === year) {
    return formatYear(year);
  }
  return areInARow(months)
    ? spanOf(months)
    : `${countOf(months.length, 'month')} of ${spanOf(months)}`;
};

const VERBS: Record<TotalRule, { settled: string; open: string }> = {
  sum: { settled: 'came to', open: 'is heading for' },
  last: { settled: 'closed at', open: 'is heading to close at' },
  average: { settled: 'averaged', open: 'is heading for an average of' },
};

/** What leads up to a year's figure: "2027 is heading for". */
export const wordOutlook = (
  timeline: Timeline,
  { first, months }: Year,
  total: Total,
): string => {
  const counted = comparableMonthsOf(timeline, total);
  const last = total.figures[total.figures.length - 1];
  const verb = VERBS[timeline.totalRule][isActual(last) ? 'settled' : 'open'];
  if (timeline.totalRule === 'last') {
    return `${nameMonths(last.month === months[11] ? months : counted, first)} ${verb}`;
  }
  const reach = months.filter(
    month => month >= counted[0] && month <= last.month,
  );
  const gaps = difference(reach, counted);
  const without =
    gaps.length === 1
      ? formatMonthName(gaps[0])
      : countOf(gaps.length, 'missing month');
  return `${nameMonths(reach, first)}${gaps.length > 0 ? `, without ${without},` : ''} ${verb}`;
};

/** What a year's actuals come to; null unless the year has more than those. */
export const wordToDate = (
  { totalRule }: Timeline,
  { total, toDate }: Year,
): string | null => {
  if (!total || !toDate || isSettled(total)) {
    return null;
  }
  const [month] = monthsIn(toDate).slice(-1);
  const when = {
    sum: 'so far',
    last: `in ${formatMonthName(month)}`,
    average: 'on average so far',
  };
  return `${formatRounded(toDate.value)} ${when[totalRule]}`;
};

/** "Actual", "Forecast", "Partly forecast" */
export const wordSource = (figure: MonthFigure): string =>
  isPartlyActual(figure)
    ? `Partly ${figure.source}`
    : upperFirst(figure.source);

export const wordLikely = (range: Range): string =>
  `Likely ${formatRange(range)}`;

/** `year` is the one that has changed, if it is a year. */
export const wordChange = ({ pct, before }: YearChange, year?: Month): string =>
  `${formatChange(pct)} vs ${nameMonths(monthsIn(before), year && yearBefore(year))}${isSettled(before) ? '' : ' as expected'}`;

/** The months of a year that are left out or stood in for, a sentence each. */
export const wordCaveats = (
  { total, unknown }: Year,
  thisMonth: Month,
  hasForecast: boolean,
): string => {
  const { before, missing, after } = unknown;
  const overdue = (total?.figures ?? [])
    .filter(
      figure =>
        !isActual(figure) &&
        !isPartlyActual(figure) &&
        figure.month < thisMonth,
    )
    .map(({ month }) => month);
  return joinSentences(
    before.length > 0 && `There are no values for ${spanOf(before)}.`,
    missing.length > 0 &&
      `${formatMonths(missing)} ${missing.length === 1 ? 'is' : 'are'} missing, and not counted.`,
    overdue.length > 0 &&
      `There is no actual yet for ${formatMonths(overdue)}, so what was expected counts.`,
    after.length > 0 &&
      `${formatMonths(after)} can’t be counted: a forecast ${hasForecast ? `reaches ${LIMITS.horizon} months past the last actual` : `needs at least ${MIN_ACTUALS} months`}.`,
  );
};

/** " for Apr–Dec 2027" where some months are not all that they are said of. */
const onlyFor = (
  { totalRule }: Timeline,
  some: readonly Month[],
  all: readonly Month[],
): string => {
  const from = totalRule === 'last' ? -1 : 0;
  return isEqual(some.slice(from), all.slice(from))
    ? ''
    : ` for ${nameMonths(some.slice(from))}`;
};

export const wordTarget = (
  timeline: Timeline,
  { months }: Year,
  target: Target,
): string =>
  `Target ${formatRounded(target.value)}${onlyFor(timeline, target.months, months)}`;

const VERDICTS: Record<Verdict, string> = {
  likely: 'Likely to be reached',
  eitherWay: 'Could go either way',
  unlikely: 'Unlikely to be reached',
};

const wordGap = ({ gap }: Comparison): string =>
  gap === 0
    ? 'on target'
    : `${formatRounded(Math.abs(gap))} ${gap < 0 ? 'under' : 'over'} target`;

/** Neutral, since over target is good news for sales and bad for a bill. */
export const wordStanding = (
  timeline: Timeline,
  { comparison, months }: TargetStanding,
): string => {
  if (!comparison) {
    return 'Nothing to compare it with yet';
  }
  const { total, gap, verdict } = comparison;
  const scope = onlyFor(timeline, monthsIn(total), months);
  if (!verdict) {
    return upperFirst(wordGap(comparison)) + scope;
  }
  const openCount = total.figures.filter(one => !isActual(one)).length;
  const reason =
    verdict === 'unlikely' && timeline.totalRule === 'sum'
      ? `it takes ${formatRounded(-gap / openCount)} a month over the forecast`
      : `the forecast is ${wordGap(comparison)}`;
  return `${VERDICTS[verdict]}${scope}: ${reason}`;
};

/** "−1.7% vs target"; null if there is nothing to compare. */
export const wordAgainstTarget = (
  timeline: Timeline,
  { total, target }: Year,
): string | null => {
  const comparison = target?.comparison;
  if (!total || !comparison) {
    return null;
  }
  const scope = onlyFor(timeline, monthsIn(comparison.total), monthsIn(total));
  return comparison.target > 0
    ? `${formatChange((100 * comparison.gap) / comparison.target)} vs target${scope}`
    : wordGap(comparison) + scope;
};
