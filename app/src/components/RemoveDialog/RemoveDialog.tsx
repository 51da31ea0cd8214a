import { compact, uniq } from 'es-toolkit';
import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRights } from '../../hooks/useRights';
import { useSnackbar } from '../../hooks/useSnackbar';
import { isOfOtherAccount } from '../../series/rights';
import { selectGroupTree } from '../../store/selectors/groups';
import { selectAccountId } from '../../store/selectors/sync';
import { deleteSeries } from '../../store/thunks/series';
import { leaveSeries } from '../../store/thunks/sharing';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatNames } from '../../utils/formatNames';
import { formatCount } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';
import { ConfirmDialog } from '../ConfirmDialog';
import { removalOf } from './wording';

interface RemoveDialogProps {
  /** One series of any kind, or several that the user owns. */
  docs: readonly SeriesDoc[];
  onRemoved?: () => void;
}

export const RemoveDialog: React.FC<RemoveDialogProps> = ({
  docs,
  onRemoved,
}) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [first] = docs;
  const { accountId, isOwner } = useRights(first);
  const signedIn = useAppSelector(selectAccountId) !== null;
  const { verb, done, loss } = removalOf(docs, { accountId, signedIn });
  const tree = useAppSelector(selectGroupTree);
  const holderIds = uniq(
    docs.flatMap(doc => [...tree.holdersOf(doc.series.id)]),
  );
  const holders = compact(holderIds.map(id => tree.groups.get(id)?.name));
  const subject =
    docs.length === 1
      ? `“${first.series.name}”`
      : `${formatCount(docs.length)} series`;

  const remove = async () => {
    if (isOwner || isOfOtherAccount(first, accountId)) {
      const undo = dispatch(deleteSeries(docs.map(doc => doc.series.id)));
      showSnackbar(`${done} ${subject}`, () => dispatch(undo));
    } else {
      await dispatch(leaveSeries(first.series.id)).unwrap();
      showSnackbar(`${done} ${subject}`);
    }
    onRemoved?.();
  };

  return (
    <ConfirmDialog
      title={`${verb} ${subject}?`}
      message={joinSentences(
        loss,
        holders.length > 0 &&
          `${docs.length === 1 ? 'It' : 'They'} will no longer count in ${formatNames(holders)}.`,
      )}
      confirmLabel={verb}
      onConfirm={remove}
    />
  );
};
