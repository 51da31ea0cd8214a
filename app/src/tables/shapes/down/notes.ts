import type { Steps } from '@monthcast/domain';
import { isFigure } from '../../cells/amount';
import {
  isRefund,
  isStatusHeading,
  isSummary,
  isVoidStatus,
} from '../../cells/headings';
import { isDate } from '../../lines/dates';
import type { Labels } from '../../lines/labels';
import { quote } from '../../wording';
import type { DownLayout } from '../locate';
import { areUnsigned, type Column } from './columns';
import { readLabelColumns, type DatedRows } from './groups';

export const noteDateColumn = (
  { dates, otherDates }: DownLayout,
  headings: readonly string[],
): string[] =>
  headings[dates.column] && otherDates.some(({ sample }) => sample.some(isDate))
    ? [`Rows are dated by the column ${quote(headings[dates.column])}.`]
    : [];

export const noteYearless = (columns: readonly Column[]): string[] =>
  columns
    .filter(({ heading }) => !isSummary(heading))
    .map(
      ({ heading }) =>
        `Column ${quote(heading)} has no year, so it is left out.`,
    );

const outside = (key: readonly Labels[], labels: readonly Column[]) =>
  labels.filter(({ column }) => !key.some(part => part.column === column));

export const noteCodes = (
  labels: readonly Column[],
  key: readonly Labels[],
): string[] => {
  const headings = outside(key, labels)
    .filter(({ heading, sample }) => heading && sample.every(isFigure))
    .map(({ heading }) => quote(heading));
  return headings.length > 0
    ? [`Taken for codes, not figures: ${headings.join(', ')}.`]
    : [];
};

/** Whether a cancelled order counts is for its owner to say. */
export function* noteVoidRows(
  { rows, labels, measures }: DatedRows,
  key: readonly Labels[],
): Steps<string[]> {
  const statuses = yield* readLabelColumns(
    rows,
    outside(key, labels).filter(({ heading }) => isStatusHeading(heading)),
  );
  return statuses.flatMap(({ heading, texts }) => {
    const status = texts.find(
      text => isVoidStatus(text) || (isRefund(text) && areUnsigned(measures)),
    );
    return status
      ? `Rows marked ${quote(status)} are counted too. Split by ${quote(heading)} to leave them out.`
      : [];
  });
}
