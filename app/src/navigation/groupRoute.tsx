import { useIsFocused, type RouteProp } from '@react-navigation/native';
import React, { useEffect } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useScreenSelector } from '../hooks/useScreenSelector';
import { selectGroup } from '../store/selectors/groups';
import type {
  GroupProps,
  GroupRoute,
  SeriesStackParams,
} from '../types/navigation';

interface RouteProps {
  route: RouteProp<SeriesStackParams, GroupRoute>;
}

/** Hands a screen the group that its route names. If the group goes, so does the screen. */
export const groupRoute = (
  GroupScreen: React.FC<GroupProps>,
): React.FC<RouteProps> => {
  const Route: React.FC<RouteProps> = ({
    route: {
      params: { groupId },
    },
  }) => {
    const navigation = useAppNavigation();
    const group = useScreenSelector(state => selectGroup(state, groupId));
    const leaves = useIsFocused() && !group;

    useEffect(() => {
      if (leaves) {
        navigation.goBack();
      }
    }, [leaves, navigation]);

    return group ? <GroupScreen key={groupId} group={group} /> : null;
  };
  return Route;
};
