import type { Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import type { Lean, TypicalMiss } from '../../forecast/trackRecord/types';
import type { AccentName } from '../../styles/theme';
import {
  formatMonthName,
  formatShortMonthName,
  formatYear,
} from '../../utils/formatDate';
import { formatMiss } from '../../utils/formatMiss';
import {
  countOf,
  formatChange,
  formatCount,
  formatRounded,
  withSign,
} from '../../utils/formatNumber';
import { lacksMonth } from '../closing';
import { isDiscontinued } from '../planning';
import {
  changeOnActuals,
  isActual,
  isPartlyActual,
  totalOf,
} from '../year/totals';
import { wordChange, wordSource } from '../year/wording';
import type { OutlookMove, Subject } from './outlook';
import {
  savedMonthOf,
  type OverrideRecord,
  type SavedMonth,
  type SavedRecord,
  type WeightedDoc,
} from './record';
import { RUN_MONTHS, type MonthResult, type Reason } from './result';

const LEANS: Record<Lean, string> = {
  low: 'and ran low overall',
  slightlyLow: 'and ran a little low overall',
  even: 'with no clear lean',
  slightlyHigh: 'and ran a little high overall',
  high: 'and ran high overall',
};

/** "Missed by 6% on average, and ran a little low overall" */
export const wordScore = (
  score: TypicalMiss & { lean: Lean },
  unit: string,
): string =>
  score.miss === 0
    ? 'Matched every scored month'
    : `Missed by ${formatMiss(score, unit)} on average, ${LEANS[score.lean]}`;

export const wordHelped = ({ count, helpedCount }: OverrideRecord): string => {
  if (count === 1) {
    return helpedCount === 1
      ? 'The one override helped'
      : 'The one override didn’t help';
  }
  return `Overrides helped ${countOf(helpedCount, 'time')} in ${formatCount(count)}`;
};

export const wordOverrideEffect = (
  { count, before, after }: OverrideRecord,
  unit: string,
): string => {
  const [from, to] = [before, after].map(miss => formatMiss(miss, unit));
  const [subject, miss] =
    count === 1
      ? ['It', 'that month’s miss']
      : ['They', 'those months’ average miss'];
  return from === to
    ? `${subject} left ${miss} at ${to}`
    : `${subject} ${after.miss < before.miss ? 'cut' : 'raised'} ${miss} from ${from} to ${to}`;
};

/** "−7.4% vs the plan of 38,000" */
const wordAgainst = (actual: number, other: number, name: string): string =>
  `${other > 0 ? formatChange(100 * (actual / other - 1)) : withSign(actual - other, formatRounded)} vs ${name} of ${formatRounded(other)}`;

/** "6 of 7 closed" */
export const wordClosed = (results: readonly MonthResult[]): string => {
  const due = results.filter(
    ({ doc, month, actual }) =>
      actual !== null || (lacksMonth(doc, month) && !isDiscontinued(doc)),
  );
  return `${formatCount(due.filter(({ actual }) => actual !== null).length)} of ${formatCount(due.length)} closed`;
};

export const reasonChipOf = (
  reason: Reason,
  month: Month,
): { label: string; accent: AccentName } => {
  switch (reason.kind) {
    case 'missing':
      return {
        label: `${formatShortMonthName(month)} missing`,
        accent: 'cyan',
      };
    case 'outlier':
      return {
        label: `${formatShortMonthName(month)} is an outlier`,
        accent: 'red',
      };
    case 'far':
      return { label: `Far ${reason.side} expected`, accent: 'amber' };
    case 'run':
      return {
        label: `${RUN_MONTHS} months ${reason.side} its range`,
        accent: 'violet',
      };
  }
};

/** "6 months", and for a group how its members count. */
export const wordScored = (
  { months }: SavedRecord,
  members: readonly WeightedDoc[],
): string =>
  `${countOf(months.length, 'month')}${members.length > 1 ? ' of its members, weighted by size' : ''}`;

/** Null where every member has the month. */
export const wordCoverage = (
  { seriesCount }: SavedMonth,
  members: readonly WeightedDoc[],
): string | null =>
  seriesCount < members.length
    ? `${formatCount(seriesCount)} of ${formatCount(members.length)} series`
    : null;

/** A month's figure, against what was planned, the target and last year. */
export const wordMonthOf = (
  { name, members, timeline }: Subject,
  month: Month,
) => {
  const total = timeline && totalOf(timeline, [month]);
  const [figure] = total?.figures ?? [];
  if (!timeline || !total || !(isActual(figure) || isPartlyActual(figure))) {
    return {
      label: `${name} · ${timeline ? 'No value for this month' : 'Working it out'}`,
      figure: null,
      lines: [],
    };
  }
  const { value } = total;
  const saved = savedMonthOf(members, month);
  const target = timeline.targetAt(month);
  const change = changeOnActuals(timeline, total);
  const isOfAll = saved && formatRounded(saved.actual) === formatRounded(value);
  return {
    label: compact([
      name,
      !isActual(figure) && wordSource(figure),
      figure.incomplete && 'Incomplete',
    ]).join(' · '),
    figure: formatRounded(value),
    lines: compact([
      saved &&
        wordAgainst(
          saved.actual,
          saved.final,
          saved.overridden ? 'the plan' : 'the forecast',
        ) + (isOfAll ? '' : `, for ${formatCount(saved.seriesCount)} series`),
      target !== null && wordAgainst(value, target, 'the target'),
      change && wordChange(change),
    ]),
  };
};

export const wordOutlookMove = (
  { first, before, today }: OutlookMove,
  month: Month,
) => {
  const [from, to] = [before, today.value].map(formatRounded);
  const sign = from === to ? 0 : Math.sign(today.value - before);
  const year = formatYear(first);
  return {
    sign,
    title:
      sign === 0
        ? `${year} has not moved`
        : `${year} is ${sign > 0 ? 'up' : 'down'} ${formatRounded(Math.abs(today.value - before))}`,
    caption: `${sign === 0 ? 'Since' : `From ${from}`} before ${formatMonthName(month)}`,
    figure: to,
  };
};
