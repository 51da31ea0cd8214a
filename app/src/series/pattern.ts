import {
  yearlyPatternSchema,
  type BorrowedPattern,
  type YearlyPattern,
} from '@monthcast/domain';
import { isEqual } from 'es-toolkit';
import type { SeriesDoc } from '../types/seriesDoc';
import type { Edit } from './edits';
import { changePlanning, planningOf } from './planning';

export const patternOf = (doc: SeriesDoc): YearlyPattern =>
  planningOf(doc).pattern ?? 'none';

export const hasPattern = (doc: SeriesDoc): boolean =>
  patternOf(doc) !== 'none';

export const usesPattern = (doc: SeriesDoc, pattern: YearlyPattern): boolean =>
  isEqual(patternOf(doc), pattern);

export const neverHadPattern = (doc: SeriesDoc): boolean =>
  planningOf(doc).pattern === null;

export const isBorrowed = (
  pattern: YearlyPattern,
): pattern is BorrowedPattern => typeof pattern === 'object';

/** The pattern is checked first, since a stored series must parse as a whole. */
export const setPattern =
  (pattern: YearlyPattern): Edit =>
  (doc, now) =>
    usesPattern(doc, pattern)
      ? doc
      : changePlanning({ pattern: yearlyPatternSchema.parse(pattern) })(
          doc,
          now,
        );

/** For Undo: a series that never had a pattern is again one that never had. */
export const restorePattern = (before: SeriesDoc): Edit =>
  changePlanning({ pattern: planningOf(before).pattern });
