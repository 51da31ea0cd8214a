import { canEdit, isOwner } from '../series/rights';
import { selectActingId } from '../store/selectors/ownership';
import type { SeriesDoc } from '../types/seriesDoc';
import { useAppSelector } from './useAppSelector';

/** What the user may do with a series. */
export const useRights = (doc: SeriesDoc) => {
  const accountId = useAppSelector(selectActingId);
  return {
    accountId,
    canEdit: canEdit(doc, accountId),
    isOwner: isOwner(doc, accountId),
  };
};
