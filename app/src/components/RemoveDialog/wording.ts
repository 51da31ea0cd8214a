import { pendingCountOf } from '../../series/marks';
import { isOwner } from '../../series/rights';
import { isOfOtherAccount } from '../../sync/link';
import type { SeriesDoc } from '../../types/seriesDoc';

export const removalVerbOf = (doc: SeriesDoc): string =>
  isOwner(doc) ? 'Delete' : 'Leave';

const deletionOf = (
  docs: readonly SeriesDoc[],
  accountId: string | null,
): string => {
  const synced = docs.some(
    doc => doc.link && !isOfOtherAccount(doc, accountId),
  );
  const where = synced
    ? ' on all your devices, and for anyone you share with'
    : '';
  return `${docs.length === 1 ? 'Its' : 'Their'} values, events and overrides will be deleted${where}.`;
};

/** What removing these series is called, and what it loses. */
export const removalOf = (
  docs: readonly SeriesDoc[],
  accountId: string | null,
) => {
  const unsent = docs.some(pendingCountOf)
    ? ' Changes that have not synced may be lost.'
    : '';
  const outOfReach = (doc: SeriesDoc) =>
    isOfOtherAccount(doc, accountId) || (!isOwner(doc) && accountId === null);
  if (docs.every(outOfReach)) {
    return {
      verb: 'Remove',
      done: 'Removed',
      loss: `Only this device’s copy goes. It returns when its account signs in here and syncs.${unsent}`,
    };
  }
  return isOwner(docs[0])
    ? { verb: 'Delete', done: 'Deleted', loss: deletionOf(docs, accountId) }
    : {
        verb: 'Leave',
        done: 'You left',
        loss: `Your copy will be removed. The owner keeps the series, and you will need a code to join again.${unsent}`,
      };
};
