import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Group } from '../series/group/tree';
import { selectGroup } from '../store/selectors/groups';
import type { SeriesStackParams } from '../types/navigation';
import { useAppSelector } from './useAppSelector';

/** The group that the screen's route limits it to, while there is such a group. */
export const useGroupFilter = (): Group | undefined => {
  const { params } =
    useRoute<
      RouteProp<SeriesStackParams, 'SeriesList' | 'CloseMonth' | 'Review'>
    >();
  return useAppSelector(state => selectGroup(state, params?.groupId));
};
