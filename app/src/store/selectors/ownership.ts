import { createSelector } from '@reduxjs/toolkit';
import { emptyAccountDoc } from '../../records/access';
import { canEdit, isOfOtherAccount } from '../../series/rights';
import type { AccountDoc } from '../../types/accountDoc';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { RootState } from '../types';
import { selectDocs } from './series';

/** Whose rights hold: who is signed in or, after a sign-out, who was. */
export const selectActingId = (state: RootState): string | null =>
  state.sync.saved.lastAccountId;

/**
 * What has no account yet goes to the one that is signed in, unless another has
 * used the device and may have made it. Then its user is asked.
 */
export const selectMustAskToClaim = (state: RootState): boolean => {
  const { account, cloudIds } = state.sync.saved;
  return (
    account !== null && Object.keys(cloudIds).some(id => id !== account.id)
  );
};

export const selectAccountDocOf = (
  state: RootState,
  accountId: string | null,
): AccountDoc | undefined =>
  state.accountDocs.find(doc => doc.accountId === accountId);

const selectDeviceDoc = (state: RootState) => selectAccountDocOf(state, null);

/** The groups and other account records that the user sees. */
export const selectAccountDoc = createSelector(
  [
    selectActingId,
    (state: RootState) => selectAccountDocOf(state, selectActingId(state)),
    selectDeviceDoc,
    selectMustAskToClaim,
  ],
  (accountId, own, device, mustAsk): AccountDoc =>
    own ?? (mustAsk ? undefined : device) ?? emptyAccountDoc(accountId),
);

/** The names of the series and groups that wait for the user to claim them. */
export const selectUnclaimedNames = createSelector(
  [selectMustAskToClaim, selectDocs, selectDeviceDoc],
  (mustAsk, docs, device): string[] =>
    mustAsk
      ? [
          ...docs.filter(doc => !doc.link).map(doc => doc.series),
          ...(device?.groups ?? []).filter(group => !group.deleted),
        ].map(({ name }) => name)
      : [],
);

/** Every series but other accounts'. */
export const selectOwnDocs = createSelector(
  [selectDocs, selectActingId],
  (docs, accountId) => docs.filter(doc => !isOfOtherAccount(doc, accountId)),
);

/** Gives the test of whether a series is the user's to change and to sync. */
export const selectIsEditable = createSelector(
  [selectActingId, selectMustAskToClaim],
  (accountId, mustAsk) =>
    (doc: SeriesDoc): boolean =>
      doc.link ? canEdit(doc, accountId) : !mustAsk,
);

/** The series that a file's figures may be merged into. */
export const selectEditableDocs = createSelector(
  [selectDocs, selectIsEditable],
  (docs, isEditable) => docs.filter(isEditable),
);
