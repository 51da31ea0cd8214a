import type { Month } from '@monthcast/domain';
import type { Lean, TypicalMiss } from '../../forecast/trackRecord/types';
import type { AccentName } from '../../styles/theme';
import { formatShortMonthName } from '../../utils/formatDate';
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
import type { OverrideRecord } from './record';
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
export const wordAgainst = (
  actual: number,
  other: number,
  name: string,
): string =>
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
