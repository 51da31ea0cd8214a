import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRights } from '../../hooks/useRights';
import { useSnackbar } from '../../hooks/useSnackbar';
import { wordLeaving } from '../../series/group/wording';
import { isOfOtherAccount } from '../../series/rights';
import { selectGroupTree } from '../../store/selectors/groups';
import { selectAccountId } from '../../store/selectors/sync';
import { deleteSeries } from '../../store/thunks/series';
import { leaveSeries } from '../../store/thunks/sharing';
import type { SeriesDoc } from '../../types/seriesDoc';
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
  const ids = docs.map(doc => doc.series.id);
  const subject =
    docs.length === 1
      ? `“${first.series.name}”`
      : `${formatCount(docs.length)} series`;

  const remove = async () => {
    if (isOwner || isOfOtherAccount(first, accountId)) {
      const undo = dispatch(deleteSeries(ids));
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
      message={joinSentences(loss, wordLeaving(tree, ids))}
      confirmLabel={verb}
      onConfirm={remove}
    />
  );
};
