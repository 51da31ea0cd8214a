import { sumBy } from 'es-toolkit';
import type { MonthAction } from '../../series/import/months';
import type { OpenMonth } from '../../series/import/openMonths';
import type { PlannedRow } from '../../series/import/plan';
import type { ListMonth } from '../../tables';
import { formatList, formatNames } from '../../utils/formatNames';
import { countOf, formatCount } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

type Options = { value: MonthAction; label: string }[];

const ADDING = { value: 'add', label: 'Add to mine' } as const;

const changing = (mayAdd: boolean): Options => [
  ...(mayAdd ? [ADDING] : []),
  { value: 'replace', label: 'Replace mine' },
];

export const differingOptions = (mayAdd: boolean): Options => [
  { value: 'skip', label: 'Keep mine' },
  ...changing(mayAdd),
];

export const partOptions = (isStored: boolean, mayAdd: boolean): Options => [
  { value: 'skip', label: 'Skip' },
  ...(isStored
    ? changing(mayAdd)
    : [{ value: 'replace' as const, label: 'Include' }]),
];

export const currentOptions = (isStored: boolean, mayAdd: boolean): Options => [
  { value: 'skip', label: 'Skip' },
  { value: 'soFar', label: 'So far' },
  ...(isStored && mayAdd ? [ADDING] : []),
  { value: 'replace', label: 'Whole month' },
];

export const differingHintOf = (
  rows: readonly PlannedRow[],
): string | undefined =>
  rows.length > 0
    ? `The file has another value for ${countOf(
        sumBy(rows, row => row.differingCount),
        'month',
      )} of ${formatNames(rows.map(row => row.incoming.name))}.`
    : undefined;

const daysOf = ({ firstDay, lastDay }: ListMonth): string =>
  firstDay === lastDay
    ? `day ${formatCount(firstDay)}`
    : `days ${formatCount(firstDay)} to ${formatCount(lastDay)}`;

export const partHintOf = (part: OpenMonth, isCurrent: boolean): string =>
  joinSentences(
    isCurrent &&
      'This month isn’t over. As the month so far, it changes no forecast.',
    part.days && `The file has rows only for ${daysOf(part.days)}.`,
    part.before.length > 0 &&
      `You have imported ${formatList([...new Set(part.before.map(daysOf))].reverse())} before.`,
  );
