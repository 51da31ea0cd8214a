import { memoize, partition } from 'es-toolkit';
import { sortedBy } from '../../utils/sortedBy';
import { canEdit } from '../rights';
import type { MonthResult } from './result';

/** A miss under this share of the median series in its unit is too small to matter. */
const LEAST_WEIGHT = 0.05;

/** Among things that are counted, so few can be chance. */
const FEW = 3;

/**
 * Gives the weight of a miss. Within a unit it goes by amount, and between units
 * by its share of the unit's median series.
 */
export const weigherFor = (results: readonly MonthResult[]) => {
  const byUnit = new Map<string, number[]>();
  for (const { doc, size } of results) {
    const sizes = byUnit.get(doc.series.unit) ?? [];
    byUnit.set(doc.series.unit, sizes);
    if (size > 0) {
      sizes.push(size);
    }
  }
  const usualSizeIn = memoize((unit: string) => {
    const sizes = Float64Array.from(byUnit.get(unit) ?? []).sort();
    return sizes[Math.floor((sizes.length - 1) / 2)] ?? 1;
  });
  return ({ doc, miss }: MonthResult): number =>
    Math.abs(miss) / usualSizeIn(doc.series.unit);
};

const isByAFew = ({ doc, miss }: MonthResult): boolean =>
  Math.abs(miss) <= FEW &&
  doc.observations.values.every(value => Number.isInteger(value ?? 0));

/**
 * What there is to look at: the largest misses first, and then the series that
 * have no value, the largest first. Needs attention is this for last month.
 */
export const queueOf = (
  results: readonly MonthResult[],
  accountId: string | null,
  weightOf = weigherFor(results),
): MonthResult[] => {
  const [missing, odd] = partition(
    results.filter(({ doc, reason }) => reason && canEdit(doc, accountId)),
    ({ actual }) => actual === null,
  );
  return [
    ...sortedBy(
      odd.filter(one => weightOf(one) >= LEAST_WEIGHT && !isByAFew(one)),
      one => -weightOf(one),
    ),
    ...sortedBy(missing, ({ size }) => -size),
  ];
};
