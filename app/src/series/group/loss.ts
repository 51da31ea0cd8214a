import { monthsFrom, monthToIndex, type Month } from '@monthcast/domain';
import { compact, meanBy, minBy, sumBy } from 'es-toolkit';
import { memberValueAt } from '../../forecast';
import { formatMonth, formatMonths } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';
import type { MonthFigure, Timeline } from '../year/timeline';
import { isActual } from '../year/totals';
import type { GroupTotal, Part } from './total';

const MONTHS_AHEAD = 12;

/** A member that takes this share of a month's drop is what causes it. */
const TELLING_SHARE = 0.25;

/** What the added members that have no figure for a month last came to. */
const leftOutOf = (parts: readonly Part[], month: Month): number =>
  sumBy(parts, ({ member, factor }) =>
    factor > 0 && memberValueAt(member, monthToIndex(month)) === null
      ? factor * (member.values.filter(value => value !== null).pop() ?? 0)
      : 0,
  );

/** A month is not called a loss only because some of its income is not known. */
const mayBeLoss = (
  parts: readonly Part[],
  { month, value, range, incomplete }: MonthFigure,
): boolean =>
  (range?.low ?? value) + (incomplete ? leftOutOf(parts, month) : 0) < 0;

/** The member that is furthest from its usual, or else the largest that is subtracted. */
const wordCause = (
  parts: readonly Part[],
  figure: MonthFigure,
  figures: readonly MonthFigure[],
): string => {
  const indexes = figures.map(({ month }) => monthToIndex(month));
  const effects = parts.map(({ name, member, factor }) => {
    const at = (index: number) => factor * (memberValueAt(member, index) ?? 0);
    return {
      name,
      now: at(monthToIndex(figure.month)),
      usual: meanBy(indexes, at),
    };
  });
  const average = meanBy(figures, ({ value }) => value);
  const worst = minBy(effects, ({ now, usual }) => now - usual);
  const size = (value: number) => formatRounded(Math.abs(value));
  if (
    worst &&
    average > 0 &&
    figure.value < average &&
    worst.usual - worst.now >= TELLING_SHARE * (average - figure.value)
  ) {
    return `“${worst.name}” comes to ${size(worst.now)}, against ${size(worst.usual)} in an average month.`;
  }
  const largest = minBy(effects, ({ now }) => now);
  return largest && largest.now < 0
    ? `The most that is subtracted is “${largest.name}”, ${size(largest.now)}.`
    : '';
};

/** The coming months that may be below zero, and why the first may. Null if there is none. */
export const wordLoss = (
  { parts }: GroupTotal,
  timeline: Timeline,
  thisMonth: Month,
): string | null => {
  const from = timeline.nextMonth > thisMonth ? timeline.nextMonth : thisMonth;
  const figures = compact(
    monthsFrom(from, MONTHS_AHEAD).map(month => timeline.figureAt(month)),
  );
  const [figure, ...later] = figures.filter(
    one => !isActual(one) && mayBeLoss(parts, one),
  );
  if (!figure) {
    return null;
  }
  const others = later.map(({ month }) => month);
  return joinSentences(
    figure.value < 0 && !figure.incomplete
      ? `${formatMonth(figure.month)} is heading for a loss of ${formatRounded(-figure.value)}.`
      : `${formatMonth(figure.month)} may be a loss.`,
    wordCause(parts, figure, figures),
    others.length > 0 &&
      `${formatMonths(others)} may be ${others.length === 1 ? 'a loss' : 'losses'} too.`,
  );
};
