import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSnackbar } from '../../hooks/useSnackbar';
import { isOwner } from '../../series/rights';
import { selectAccountId } from '../../store/selectors/sync';
import { deleteSeries } from '../../store/thunks/series';
import { leaveSeries } from '../../store/thunks/sharing';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatCount } from '../../utils/formatNumber';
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
  const { verb, done, loss } = removalOf(docs, useAppSelector(selectAccountId));
  const [first] = docs;
  const subject =
    docs.length === 1
      ? `“${first.series.name}”`
      : `${formatCount(docs.length)} series`;

  const remove = async () => {
    if (isOwner(first)) {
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
      message={loss}
      confirmLabel={verb}
      onConfirm={remove}
    />
  );
};
