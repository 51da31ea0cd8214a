import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSnackbar } from '../../hooks/useSnackbar';
import { isOwner } from '../../series/rights';
import { deleteSeries } from '../../store/thunks/series';
import { leaveSeries } from '../../store/thunks/sharing';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatCount } from '../../utils/formatNumber';
import { ConfirmDialog } from '../ConfirmDialog';

interface RemoveDialogProps {
  /** One series of any kind, or several that the user owns. */
  docs: readonly SeriesDoc[];
  onRemoved?: () => void;
}

export const removalVerbOf = (doc: SeriesDoc): string =>
  isOwner(doc) ? 'Delete' : 'Leave';

const lossOf = (docs: readonly SeriesDoc[]): string =>
  [
    `${docs.length === 1 ? 'Its' : 'Their'} values, events and overrides will be deleted`,
    docs.some(doc => doc.link) ? ' on all your devices' : '',
    docs.some(doc => doc.link?.shared)
      ? ', and for everyone you share with'
      : '',
    '.',
  ].join('');

export const RemoveDialog: React.FC<RemoveDialogProps> = ({
  docs,
  onRemoved,
}) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [first] = docs;
  const subject =
    docs.length === 1
      ? `“${first.series.name}”`
      : `${formatCount(docs.length)} series`;

  const remove = async () => {
    if (isOwner(first)) {
      const undo = dispatch(deleteSeries(docs.map(doc => doc.series.id)));
      showSnackbar(`Deleted ${subject}`, () => dispatch(undo));
    } else {
      await dispatch(leaveSeries(first.series.id)).unwrap();
      showSnackbar(`You left ${subject}`);
    }
    onRemoved?.();
  };

  return (
    <ConfirmDialog
      title={`${removalVerbOf(first)} ${subject}?`}
      message={
        isOwner(first)
          ? lossOf(docs)
          : 'Your copy will be removed. The owner keeps the series, and you will need a code to join again.'
      }
      confirmLabel={removalVerbOf(first)}
      onConfirm={remove}
    />
  );
};
