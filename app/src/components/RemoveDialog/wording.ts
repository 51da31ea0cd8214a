import { unsentCountOf } from '../../records/marks';
import { isDeletedEverywhere } from '../../series/deletion';
import { isInCloud } from '../../series/link';
import { isOfOtherAccount, isOwner } from '../../series/rights';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatNames } from '../../utils/formatNames';

const MOST_NAMED = 10;

interface Viewer {
  /** Whose rights hold. */
  accountId: string | null;
  signedIn: boolean;
}

export const removalVerbOf = (
  doc: SeriesDoc,
  accountId: string | null,
): string => {
  if (isOwner(doc, accountId)) {
    return 'Delete';
  }
  return isOfOtherAccount(doc, accountId) ? 'Remove' : 'Leave';
};

const unsentWarningOf = (doc: SeriesDoc): string =>
  unsentCountOf(doc) > 0 ? ' Changes that have not synced may be lost.' : '';

/** The cloud may have lost the series since, so nothing is promised. */
const localLossOf = (doc: SeriesDoc): string =>
  isInCloud(doc)
    ? `Only this device’s copy goes. It was in its account’s cloud at the last sync here, and can come back only if it is still there.${unsentWarningOf(doc)}`
    : 'This device knows of no other copy, so its values, events and overrides may be lost for good.';

/** What removing these series is called, and what it loses. */
export const removalOf = (
  docs: readonly SeriesDoc[],
  { accountId, signedIn }: Viewer,
) => {
  const [first] = docs;
  if (isOwner(first, accountId)) {
    const where = docs.some(doc => isDeletedEverywhere(doc, accountId))
      ? ' on all your devices, and for anyone you share with'
      : '';
    const names = formatNames(
      docs.map(doc => doc.series.name),
      MOST_NAMED,
    );
    return {
      verb: 'Delete',
      done: 'Deleted',
      loss:
        docs.length === 1
          ? `Its values, events and overrides will be deleted${where}.`
          : `The values, events and overrides of ${names} will be deleted${where}.`,
    };
  }
  return signedIn && !isOfOtherAccount(first, accountId)
    ? {
        verb: 'Leave',
        done: 'You left',
        loss: `Your copy will be removed. The owner keeps the series, and you will need a code to join again.${unsentWarningOf(first)}`,
      }
    : { verb: 'Remove', done: 'Removed', loss: localLossOf(first) };
};
