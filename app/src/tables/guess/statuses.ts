import type { Steps } from '@monthcast/domain';
import { sum } from 'd3-array';
import { sameName } from '../cells/cell';
import { isStatusHeading } from '../cells/headings';
import {
  isIdleType,
  isRefund,
  isSaleType,
  isTransferType,
  isVoidStatus,
} from '../cells/statuses';
import { figuresOf } from '../columns/figures';
import { labelsOf, type Labels } from '../columns/labels';
import { columnsAs } from '../columns/mapped';
import type { Table } from '../layout/table';
import { bestOf } from '../lists';
import {
  FIGURE_ROLES,
  idsOf,
  withColumn,
  type ColumnMapping,
  type Mapping,
  type Treatment,
} from '../mapping';
import { differentIn, type Survey } from './profiles';

// The App Store's product types for an update and for a second download.
const UPDATE_CODE = /^(?:F[37]|[37][FT]?)$/i;

export const treatmentsOf = (
  heading: string,
  { texts, ofRow }: Labels,
  amounts: Float64Array | number[] = [],
  hasQuantity = false,
): ColumnMapping['treatments'] => {
  const kinds = texts.map(text => ({ text, positives: 0, negatives: 0 }));
  amounts.forEach((amount, at) => {
    kinds[ofRow[at]].positives += Number(amount > 0);
    kinds[ofRow[at]].negatives += Number(amount < 0);
  });
  const balanceOf = (some: typeof kinds) =>
    sum(some, one => one.positives - one.negatives);
  const transfers = kinds.filter(({ text }) => isTransferType(text));
  const sales = kinds.filter(
    one => isSaleType(one.text) && !transfers.includes(one),
  );
  // In a bank's statement, payments go out and a transfer is money like any other.
  const isOfProvider =
    balanceOf(sales) * 5 > amounts.length &&
    transfers.some(({ negatives }) => negatives > 0);
  const isHeaded = isStatusHeading(heading);

  const treatmentOf = ({
    text,
    positives,
    negatives,
  }: (typeof kinds)[number]): Treatment => {
    // Elsewhere a text may be a note or a product, such as a return ticket.
    const status = isHeaded
      ? text
      : text.split(' ')[0].replace(/^returns?$/i, '');
    if (isOfProvider && isTransferType(text)) {
      return 'skip';
    }
    // A minus takes the amount back by itself, but seldom the quantity.
    if (negatives > 0 && (isRefund(text) || /refund|return/i.test(text))) {
      return hasQuantity && positives === 0 ? 'subtract' : 'count';
    }
    const isUpdate =
      /product type identifier/i.test(heading) && UPDATE_CODE.test(text);
    if (isVoidStatus(status) || isUpdate || (isHeaded && isIdleType(text))) {
      return 'skip';
    }
    return isRefund(status) && balanceOf(kinds) >= 0 ? 'subtract' : 'count';
  };
  return kinds
    .map((kind): [string, Treatment] => [
      sameName(kind.text),
      treatmentOf(kind),
    ])
    .filter(([, treatment]) => treatment !== 'count');
};

/** A column of statuses has few different texts, and fewer if no heading says so. */
const MOST_STATUSES = { headed: 16, other: 8 };

/** Leaves out rows that are no sales, and subtracts refunds that carry no minus. */
export function* guessStatuses(
  table: Table,
  mapping: Mapping,
  { profiles }: Survey,
): Steps<Mapping> {
  const main = bestOf(columnsAs(table, mapping, ...FIGURE_ROLES), one => [
    one.taken,
    one.role === 'amount',
  ]);
  const amounts =
    main && !main.column.spread ? (yield* figuresOf(main.column)).values : [];
  let guessed = mapping;
  for (const mapped of columnsAs(table, mapping, 'ignored')) {
    const { heading } = mapped.column;
    const profile = profiles.find(({ id }) => id === mapped.id);
    const isHeaded = isStatusHeading(heading);
    if (
      profile &&
      differentIn(profile).length <=
        MOST_STATUSES[isHeaded ? 'headed' : 'other']
    ) {
      const treatments = treatmentsOf(
        heading,
        yield* labelsOf(mapped),
        amounts,
        idsOf(mapping, 'quantity').length > 0,
      );
      if (isHeaded || treatments.length > 0) {
        guessed = withColumn(guessed, mapped.id, {
          role: 'status',
          treatments,
        });
      }
    }
  }
  return guessed;
}
