import React from 'react';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { selectSeriesCount } from '../../store/selectors/series';
import { NoSeries } from './NoSeries';
import { SeriesList } from './SeriesList';

export const SeriesListScreen: React.FC = () => {
  const count = useScreenSelector(selectSeriesCount);
  return count === 0 ? <NoSeries /> : <SeriesList count={count} />;
};
