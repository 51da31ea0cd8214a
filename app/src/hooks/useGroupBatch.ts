import type { Group } from '../series/group/tree';
import type { Batch } from '../series/many/batch';
import { selectGroupTree, type GroupFigures } from '../store/selectors/groups';
import { useScreenSelector } from './useScreenSelector';

/** A group's series, for changing them all at once. */
export const useGroupBatch = (
  group: Group,
  figures: GroupFigures | undefined,
): Batch => {
  const leaves = useScreenSelector(state =>
    selectGroupTree(state).leavesOf(group.id),
  );
  return {
    members: leaves.filter(({ factor }) => factor !== 0),
    unit:
      (figures?.timeline.totalRule ?? group.totalRule ?? 'sum') === 'sum'
        ? group.unit
        : null,
  };
};
