import { formatRange } from '../utils/formatColumn';
import { formatMonth } from '../utils/formatDate';
import { countOf, formatBrief, formatRounded } from '../utils/formatNumber';
import type { ChartMonth } from './chartMonths';

const MARK_NAMES = {
  actual: 'Actual',
  forecast: 'Forecast',
  before: 'Before',
  range: 'Likely range',
  override: 'Override',
  outlier: 'Outlier',
  promotion: 'Promotion',
  event: 'Event',
};

export const markNamesFor = (months: readonly ChartMonth[]) =>
  months.some(({ before }) => before !== undefined)
    ? { ...MARK_NAMES, forecast: 'After' }
    : MARK_NAMES;

const FLAGS = ['override', 'outlier', 'promotion', 'event'] as const;

/** What a finger on the month reads. */
export const readingOf = (month: ChartMonth): string[] => {
  const { actual, forecast, before, range } = month;
  return [
    actual !== null && `Actual ${formatBrief(actual)}`,
    before !== undefined && `Before ${formatRounded(before)}`,
    forecast !== null &&
      `${markNamesFor([month]).forecast} ${formatRounded(forecast)}`,
    actual === null && forecast === null && 'No data',
    range && `Likely ${formatRange(range)}`,
    FLAGS.filter(flag => month[flag])
      .map(flag => MARK_NAMES[flag])
      .join(' · '),
  ].flatMap(line => line || []);
};

const courseOf = (
  months: readonly ChartMonth[],
  line: 'actual' | 'before' | 'forecast',
) => {
  const points = months.flatMap(({ month, [line]: value }) =>
    typeof value === 'number' ? { month, value } : [],
  );
  if (points.length === 0) {
    return [];
  }
  const say = ({ month, value }: (typeof points)[number]) =>
    `${formatRounded(value)} in ${formatMonth(month)}`;
  const peak = points.reduce((best, point) =>
    point.value > best.value ? point : best,
  );
  return `${markNamesFor(months)[line]} from ${say(points[0])} to ${say(points[points.length - 1])}, highest ${say(peak)}.`;
};

/** What a screen reader says in place of the picture. */
export const summaryOf = (months: readonly ChartMonth[]): string =>
  [
    'Chart.',
    courseOf(months, 'actual'),
    courseOf(months, 'before'),
    courseOf(months, 'forecast'),
    FLAGS.flatMap(flag => {
      const { length } = months.filter(month => month[flag]);
      return length > 0 ? `${countOf(length, flag)}.` : [];
    }),
  ]
    .flat()
    .join(' ');
