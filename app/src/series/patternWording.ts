import type { YearlyPattern } from '@monthcast/domain';
import { uniq } from 'es-toolkit';
import type { Factors } from '../forecast';
import { CALENDAR, formatMonthName } from '../utils/formatDate';
import { formatList, formatNames } from '../utils/formatNames';
import { isOpenToOthers } from './link';
import { isBorrowed } from './pattern';
import type { PatternTrial } from './patternEffect';

/** A month is a peak if it has this share of the highest month's lift. */
const PEAK_SHARE = 0.6;
const MOST_PEAKS_NAMED = 4;

/** As the value of a setting. */
export const patternName = (pattern: YearlyPattern): string => {
  if (isBorrowed(pattern)) {
    return `Borrowed from “${pattern.sourceName}”`;
  }
  return pattern === 'own' ? 'From its own months' : 'None';
};

/** Announces one series' new pattern. */
export const wordPatternSet = (pattern: YearlyPattern): string => {
  if (isBorrowed(pattern)) {
    return `Pattern borrowed from “${pattern.sourceName}”`;
  }
  return pattern === 'own' ? 'Yearly pattern set' : 'Yearly pattern removed';
};

/** "November, December and January". Null if too many months are that high. */
export const wordPeaks = (factors: Factors): string | null => {
  const least = 1 + (Math.max(...factors) - 1) * PEAK_SHARE;
  const isPeak = factors.map(factor => factor >= least);
  // A peak that spans the new year is named in its own order.
  const first = isPeak[11] ? Math.max(0, isPeak.indexOf(false)) : 0;
  const names = CALENDAR.map((_, at) => (first + at) % 12)
    .filter(at => isPeak[at])
    .map(at => formatMonthName(CALENDAR[at]));
  return names.length > 0 && names.length <= MOST_PEAKS_NAMED
    ? formatList(names)
    : null;
};

export const wordSourceShown = (
  shared: string,
  sourceNames: string[],
): string =>
  `Members of ${shared} will see that the yearly pattern is borrowed from ${formatNames(sourceNames)}.`;

/** Warns that borrowing shows a source's name to others. Null if it does not. */
export const wordExposure = (
  trials: readonly PatternTrial[],
): string | null => {
  const exposed = trials.flatMap(({ doc, pattern }) =>
    isBorrowed(pattern) && isOpenToOthers(doc)
      ? { name: doc.series.name, sourceName: pattern.sourceName }
      : [],
  );
  return exposed.length === 0
    ? null
    : wordSourceShown(
        formatNames(exposed.map(({ name }) => name)),
        uniq(exposed.map(({ sourceName }) => sourceName)),
      );
};
