import { useIsFocused, type RouteProp } from '@react-navigation/native';
import React, { useEffect } from 'react';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useScreenSelector } from '../hooks/useScreenSelector';
import { selectDoc } from '../store/selectors/series';
import { preferencesChanged } from '../store/slices/preferencesSlice';
import type {
  SeriesProps,
  SeriesRoute,
  SeriesStackParams,
} from '../types/navigation';

interface RouteProps {
  route: RouteProp<SeriesStackParams, SeriesRoute>;
}

/**
 * Hands a screen the series that its route names, and makes that the one to
 * forecast first. If the series goes, by deletion or by sync, so does the screen.
 */
export const seriesRoute = (
  SeriesScreen: React.FC<SeriesProps>,
): React.FC<RouteProps> => {
  const Route: React.FC<RouteProps> = ({
    route: {
      params: { seriesId },
    },
  }) => {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const focused = useIsFocused();
    const doc = useScreenSelector(state => selectDoc(state, seriesId));
    const gone = !doc;

    useEffect(() => {
      if (focused && gone) {
        navigation.popTo('SeriesList');
      } else if (focused) {
        dispatch(preferencesChanged({ lastOpenedId: seriesId }));
      }
    }, [dispatch, focused, gone, navigation, seriesId]);

    return doc ? <SeriesScreen key={seriesId} doc={doc} /> : null;
  };
  return Route;
};
