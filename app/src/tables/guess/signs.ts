import type { Steps } from '@monthcast/domain';
import { sum } from 'd3-array';
import { treatRows } from '../apply/statuses';
import { filledTexts, textOf } from '../cells/cell';
import {
  isDirection,
  isLedgerTitle,
  isRefund,
  isTenderHeading,
} from '../cells/statuses';
import { figuresOf } from '../columns/figures';
import { columnsAs } from '../columns/mapped';
import { sampleOf } from '../columns/sample';
import { CONTEXT_IDS, contextOf, type Table } from '../layout/table';
import { bestOf, groupBy, upTo } from '../lists';
import { idsOf, withColumn, type Mapping } from '../mapping';
import { differentIn, type Profile, type Survey } from './profiles';

const holdsSides = (profile: Profile): boolean =>
  differentIn(profile).length === 2 &&
  differentIn(profile).every(isDirection) &&
  !isTenderHeading(profile.heading);

/** How far a few classes keep debits and credits from cancelling out. */
const onesidednessOf = (
  { run }: Profile,
  amounts: readonly number[],
): number => {
  const sets = groupBy(upTo(run.length), at => textOf(run[at]));
  return (
    sum(sets, set => Math.abs(sum(set, at => amounts[at]))) /
    Math.log(2 + sets.length)
  );
};

/**
 * Keeps income from being added to expenses. An account signs them, a ledger
 * labels them or gives each a section, and a journal books each twice so that all nets to 0.
 */
export function* guessSigns(
  table: Table,
  mapping: Mapping,
  { rows, profiles }: Survey,
): Steps<Mapping> {
  const mains = columnsAs(table, mapping, 'amount').filter(
    ({ taken, method, column }) => taken && method === 'sum' && !column.spread,
  );
  if (idsOf(mapping, 'key').some(id => profiles.some(one => one.id === id))) {
    return mapping;
  }
  if (
    table.blocks[0].titles.flatMap(filledTexts).some(isLedgerTitle) &&
    new Set(sampleOf(contextOf(table, 'Section'))).size > 1
  ) {
    return withColumn(mapping, CONTEXT_IDS.Section, { role: 'key' });
  }
  const labels = profiles.filter(({ kind }) => kind === 'text');
  const skipped = new Set((yield* treatRows(table, mapping)).skipped);
  const isAccount =
    idsOf(mapping, 'quantity').length === 0 &&
    mapping.columns.some(({ method }) => method === 'last');
  let guessed = mapping;
  for (const { id, column } of mains) {
    const { values } = yield* figuresOf(column);
    const amounts = rows.map(row => (skipped.has(row) ? 0 : values[row]));
    const negatives = amounts.filter(amount => amount < 0);
    const areRefunds = labels.some(({ run }) =>
      run.every((cell, at) => !(amounts[at] < 0) || isRefund(textOf(cell))),
    );
    // Refunds are a small part of sales, and payments a large one of an account.
    const isSigned =
      negatives.length > 0 &&
      !areRefunds &&
      (isAccount ||
        -sum(negatives) * 4 >= sum(amounts.filter(Number.isFinite), Math.abs));
    const isJournal =
      isSigned && rows.length > 3 && Math.abs(sum(amounts)) < 0.005;
    const key = isJournal
      ? bestOf(labels, one => [onesidednessOf(one, amounts)])
      : labels.find(
          one =>
            mains.length === 1 && negatives.length === 0 && holdsSides(one),
        );
    if (key) {
      return withColumn(mapping, key.id, { role: 'key' });
    }
    if (isSigned) {
      guessed = withColumn(guessed, id, {
        method: mains.length > 1 ? 'negatives' : 'bySign',
      });
    }
  }
  return guessed;
}
