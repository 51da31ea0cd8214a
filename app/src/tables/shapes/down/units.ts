import { isText } from '../../cells/amount';
import {
  isCurrencyHeading,
  isQuantityHeading,
  isUnitHeading,
  wordsOf,
} from '../../cells/headings';
import type { Labels } from '../../lines/labels';
import { bestOf, countOf } from '../../lists';
import type { Column } from './columns';

export const holdsUnits = ({ heading, sample }: Column): boolean =>
  (isCurrencyHeading(heading) || isUnitHeading(heading)) && sample.some(isText);

/**
 * The column that gives a measure's unit row by row. Of several currencies,
 * "Converted Currency" goes with "Converted Amount", and "Currency" with the
 * rest.
 */
export const unitColumnOf = (
  measure: Column,
  measureCount: number,
  columns: readonly Labels[],
): Labels | undefined => {
  const isCount = isQuantityHeading(measure.heading);
  const words = wordsOf(measure.heading).split(' ');
  return bestOf(
    columns.filter(({ heading }) =>
      isCurrencyHeading(heading) ? !isCount : isCount || measureCount === 1,
    ),
    ({ heading }) => [
      countOf(wordsOf(heading).split(' '), word => words.includes(word)),
      -heading.length,
    ],
  );
};
