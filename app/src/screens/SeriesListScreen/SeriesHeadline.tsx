import React, { memo } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForecast } from '../../hooks/useForecast';
import type { SeriesProps } from '../../types/navigation';
import { Headline } from './Headline';

export const SeriesHeadline: React.FC<SeriesProps> = memo(({ doc }) => {
  const navigation = useAppNavigation();
  const { timeline, pending } = useForecast(doc);

  return (
    <Headline
      subject={doc.series}
      timeline={pending ? undefined : timeline}
      pendingLabel="Forecasting"
      onPress={() => navigation.navigate('Year', { seriesId: doc.series.id })}
    />
  );
});
