import {
  holdsTotalWord,
  isLevelHeading,
  isPriceHeading,
  isRateHeading,
  mayBePerUnit,
} from '../cells/headings';
import { countOf, groupBy, upTo } from '../lists';
import type { Caution } from '../series/line';

export const cautionOfHeading = (heading: string): Caution | null => {
  if (isPriceHeading(heading)) {
    return 'unitPrice';
  }
  if (isRateHeading(heading)) {
    return 'rate';
  }
  return isLevelHeading(heading) ? 'level' : null;
};

/** An amount per unit stays the same while the quantity beside it changes. */
const ignoresQuantity = (values: number[], quantities: number[]): boolean => {
  const rows = upTo(values.length).filter(at => values[at] && quantities[at]);
  const isSeveral = (at: number) => Math.abs(quantities[at]) !== 1;
  const unmoved = groupBy(rows, at => values[at])
    .filter(group => group.some(at => quantities[at] !== quantities[group[0]]))
    .flat();
  return countOf(unmoved, isSeveral) * 2 > countOf(rows, isSeveral);
};

const FEWEST_STEPS = 10;

/** A running total only ever moves one way. */
const accumulates = (values: number[]): boolean => {
  const steps = values
    .slice(1)
    .map((value, at) => Math.sign(value - values[at]));
  const moves = steps.filter(Boolean);
  return moves.length >= FEWEST_STEPS && moves.every(move => move === moves[0]);
};

/** By the heading, or by the first figures where it could mean either. */
export const cautionOfColumn = (
  heading: string,
  values: number[],
  quantities: number[],
): Caution | null => {
  if (mayBePerUnit(heading) && ignoresQuantity(values, quantities)) {
    return 'unitPrice';
  }
  return holdsTotalWord(heading) && accumulates(values)
    ? 'level'
    : cautionOfHeading(heading);
};

/**
 * With one figure a month nothing is added up, so a level, a rate or a price on
 * its own is a series like any other. A price or rate beside a quantity is not.
 */
export const cautionByMonth = (
  caution: Caution | null,
  hasQuantity: boolean,
): Caution | null => (hasQuantity && caution !== 'level' ? caution : null);
