import { addMonths, monthsBetween, type Month } from '@monthcast/domain';
import { group } from 'd3-array';
import { lastActualOf, valueAt } from '../../records/column';
import type { MonthlyValues } from '../../tables';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { Lead } from './matching';

/** Two figures that are neither 0 nor the same, or else nothing to go by. */
const endingOf = (
  valueOf: (month: Month) => number | null,
  last: Month,
): string | null => {
  const [before, value] = [valueOf(addMonths(last, -1)), valueOf(last)];
  return before && value && before !== value
    ? `${last} ${before} ${value}`
    : null;
};

/** Gives the function that finds the one series whose history a row repeats under a new name. */
export const renamedFinder = (docs: readonly SeriesDoc[]) => {
  const ended = docs.flatMap(doc => {
    const last = lastActualOf(doc.observations)?.month;
    const ending =
      last && endingOf(month => valueAt(doc.observations, month), last);
    return ending ? { doc, last, ending } : [];
  });
  const byEnding = group(ended, ({ ending }) => ending);
  const lastMonths = [...new Set(ended.map(({ last }) => last))];

  return ({ start, values }: MonthlyValues): Lead[] => {
    const valueOf = (month: Month) =>
      values[monthsBetween(start, month)] ?? null;
    const found = lastMonths.flatMap(
      last => byEnding.get(endingOf(valueOf, last) ?? '')?.slice(0, 2) ?? [],
    );
    const agrees = ({ observations }: SeriesDoc) =>
      values.every(
        (value, at) =>
          value === null ||
          (valueAt(observations, addMonths(start, at)) ?? value) === value,
      );
    return found.length === 1 && agrees(found[0].doc)
      ? [{ doc: found[0].doc }]
      : [];
  };
};
