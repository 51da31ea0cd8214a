import type { Steps } from '@monthcast/domain';
import { textAt } from '../../cells/cell';
import {
  holdsTotalWord,
  isCurrencyHeading,
  isUnitHeading,
  subjectOfTotal,
} from '../../cells/headings';
import { findYear } from '../../cells/year';
import {
  extendKey,
  itemLabels,
  labelAt,
  readLabels,
  totalSignOf,
  withDescription,
  type Labels,
} from '../../lines/labels';
import type { Line, TotalSign } from '../../series/line';
import { joinParts } from '../../wording';
import type { AcrossBody } from './body';

interface LabelLayout {
  headings: readonly string[];
  labelColumns: readonly number[];
  yearColumn: number | undefined;
  /** Rows of different slots (years) may share a name. */
  slots: readonly number[];
}

/** An outline writes a group once, and leaves it out of the rows below. */
const fillOutline = (rows: string[][]): string[][] => {
  let groups: string[] = [];
  return rows.map(texts => {
    const first = texts.findIndex(Boolean);
    const filled = texts.map((text, at) =>
      at < first ? (groups[at] ?? '') : text,
    );
    // The innermost label is the row's own, and no group for those below.
    groups = filled.slice(0, filled.map(Boolean).lastIndexOf(true));
    return filled;
  });
};

/** Gives what the labels of each row say about it. */
export function* nameRows(
  { items, sections }: Omit<AcrossBody, 'rest'>,
  { headings, labelColumns, yearColumn, slots }: LabelLayout,
): Steps<(at: number) => Pick<Line, 'item' | 'unit' | 'total'>> {
  const leftToRight = [...labelColumns].sort((a, b) => a - b);
  const written = items.map(({ row }) =>
    leftToRight.map(column => textAt(row, column)),
  );
  const filled = fillOutline(written);
  yield 0;
  const columns: Labels[] = [];
  for (const column of labelColumns) {
    const place = leftToRight.indexOf(column);
    const labels = yield* readLabels(
      { column, heading: headings[column] },
      items.length,
      at =>
        column === yearColumn
          ? (findYear(filled[at][place])?.rest ?? '')
          : filled[at][place],
    );
    columns.push(...(labels.texts.some(Boolean) ? [labels] : []));
  }
  const units = columns.find(
    ({ heading }) => isUnitHeading(heading) || isCurrencyHeading(heading),
  );
  // A remark beside each year of a pivot must not make a series of each.
  const first =
    itemLabels(columns) ??
    columns.find(labels =>
      yearColumn === undefined
        ? labels !== units || columns.length === 1
        : labels.column === yearColumn,
    );
  const key = withDescription(
    yield* extendKey(first ? [first] : [], columns, slots),
    columns,
  );

  const subjects = new Set(sections.map(subjectOfTotal));
  const closesSection = (label: string): boolean =>
    holdsTotalWord(label) && subjects.has(subjectOfTotal(label));
  const totalOf = (labels: string[]): TotalSign => {
    const sign = labels.length > 0 ? totalSignOf(labels) : 'ifItAddsUp';
    return sign === 'ifItAddsUp' && labels.some(closesSection)
      ? 'certain'
      : sign;
  };

  return at => ({
    item:
      joinParts(key.map(labels => labelAt(labels, at))) ||
      (yearColumn === undefined
        ? joinParts(columns.map(labels => labelAt(labels, at)))
        : ''),
    unit: units && units !== first ? labelAt(units, at) : '',
    total: key.length > 0 ? totalOf(written[at].filter(Boolean)) : 'none',
  });
}
