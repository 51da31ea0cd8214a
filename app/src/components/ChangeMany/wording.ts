import { sumBy } from 'es-toolkit';
import type { AdjustmentPlan } from '../../series/many/adjust';
import { signOf, type BatchPart, type Sign } from '../../series/many/batch';
import type { EventEffect } from '../../series/many/events';
import type { Stretch } from '../../series/stretch';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatMonth } from '../../utils/formatDate';
import { formatNames } from '../../utils/formatNames';
import {
  countOf,
  formatBrief,
  formatCount,
  withUnit,
} from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';

const MOST_LISTED = 4;

export const NO_SIGN = 'Choose which part changes.';

const namesOf = (parts: readonly BatchPart[]): string =>
  formatNames(parts.map(({ name }) => name));

/** The series on this side that the user may not edit. */
export const wordLeftOut = (
  parts: readonly BatchPart[],
  sign: Sign,
): string | false => {
  const locked = parts.filter(part => !part.editable && signOf(part) === sign);
  return (
    locked.length > 0 &&
    `You can’t edit ${namesOf(locked)}, so ${locked.length === 1 ? 'it is' : 'they are'} left out.`
  );
};

/** "456,000 → 501,600 USD" */
export const wordMove = (before: number, after: number, unit: string): string =>
  withUnit(
    [before, after].map(briefFormatOf([before, after])).join(' → '),
    unit,
  );

export const wordUnforecast = ({
  unforecast,
}: AdjustmentPlan): string | false =>
  unforecast.length > 0 &&
  `There is no forecast to change for ${namesOf(unforecast)}.`;

export const wordOverridden = ({ overridden }: AdjustmentPlan): string => {
  const listed = overridden
    .slice(0, MOST_LISTED)
    .map(
      ({ part, month, final }) =>
        `${part.name}, ${formatMonth(month)}: ${formatBrief(final)}`,
    );
  const restCount = overridden.length - listed.length;
  return [
    ...listed,
    ...(restCount > 0 ? [`and ${formatCount(restCount)} more`] : []),
  ].join('\n');
};

export const wordWrites = (
  { entries }: AdjustmentPlan,
  { mode }: Stretch,
): string => {
  const count = sumBy([...entries.values()], months => months.length);
  return count === 0
    ? 'Nothing would change.'
    : `${mode === 'clear' ? 'Clears' : 'Writes'} ${countOf(count, 'override')} in ${formatCount(entries.size)} series.`;
};

export const wordEventEffect = ({
  count,
  hidden,
  duplicates,
}: EventEffect): string =>
  joinSentences(
    `Goes to ${formatCount(count)} series.`,
    duplicates.length > 0 &&
      `${namesOf(duplicates)} ${duplicates.length === 1 ? 'has' : 'have'} it already.`,
    hidden.length > 0 && `An override hides it in ${namesOf(hidden)}.`,
  );
