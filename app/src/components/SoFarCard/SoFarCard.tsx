import React from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalendar } from '../../hooks/useCalendar';
import { useForecast } from '../../hooks/useForecast';
import { headingFor } from '../../series/pace';
import { soFarOf, wordSoFar } from '../../series/soFar';
import type { SeriesProps } from '../../types/navigation';
import { formatMonthName } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import { IconDisc } from '../IconDisc';
import { ListCard } from '../ListCard';
import { Row } from '../Row';

/** This month so far, if the series has such a figure. It leads to Data Entry. */
export const SoFarCard: React.FC<SeriesProps> = ({ doc }) => {
  const { timeline } = useForecast(doc);
  const navigation = useAppNavigation();
  const { thisMonth } = useCalendar();
  const soFar = soFarOf(doc, thisMonth);
  if (!soFar) {
    return null;
  }
  const heading = headingFor(doc, soFar, timeline.figureAt(thisMonth)?.value);
  return (
    <ListCard>
      <Row
        leading={<IconDisc icon="gauge-high" accent="violet" />}
        title={`${formatMonthName(thisMonth)} so far`}
        caption={[
          wordSoFar(soFar),
          ...(heading === null
            ? []
            : [`heading for ${formatRounded(heading)}`]),
        ].join(' · ')}
        onPress={() =>
          navigation.navigate('DataEntry', { seriesId: doc.series.id })
        }
      />
    </ListCard>
  );
};
