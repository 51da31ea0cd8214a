import React from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRights } from '../../hooks/useRights';
import { selectAccount, selectSubscription } from '../../store/selectors/sync';
import type { RootState } from '../../store/types';
import { queuedCountOf } from '../../sync/gatherPush';
import type { SeriesProps } from '../../types/navigation';
import { countOf } from '../../utils/formatNumber';
import { Notice } from '../Notice';

/** What sync waits for; null if it runs. */
const selectAwaited = (state: RootState): string | null => {
  const { active, unchecked, pending, unconfirmed } = selectSubscription(state);
  if (active) {
    return null;
  }
  if (unchecked || pending || unconfirmed) {
    return 'your subscription is confirmed';
  }
  return selectAccount(state) ? 'you subscribe again' : 'you sign in';
};

/** Warns that a shared series neither sends nor gets changes. */
export const SyncStoppedNotice: React.FC<SeriesProps> = ({ doc }) => {
  const awaited = useAppSelector(selectAwaited);
  const { canEdit } = useRights(doc);
  if (!awaited || !canEdit || !doc.link?.shared) {
    return null;
  }
  const count = queuedCountOf(doc);
  const changes = count > 0 ? countOf(count, 'change') : 'changes';
  return (
    <Notice
      kind="warning"
      message={`This shared series isn’t syncing. Your ${changes} will wait on this device until ${awaited}.`}
    />
  );
};
