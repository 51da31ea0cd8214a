import {
  selectGroupFigures,
  type GroupFigures,
} from '../store/selectors/groups';
import { useCalendar } from './useCalendar';
import { useScreenSelector } from './useScreenSelector';

/** A group's total and timeline. Undefined while they are being worked out. */
export const useGroupFigures = (groupId: string): GroupFigures | undefined => {
  const { thisMonth } = useCalendar();
  return useScreenSelector(state =>
    selectGroupFigures(state, groupId, thisMonth),
  );
};
