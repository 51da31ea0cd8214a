import React, { memo, type ReactNode } from 'react';
import { accentOfSeries } from '../../styles';
import type { SeriesProps } from '../../types/navigation';
import { InnerHeader } from '../InnerHeader';

interface SeriesHeaderProps extends SeriesProps {
  title: string;
  aside?: ReactNode;
}

/** The header of a screen about one series: in its colour, with its name. */
export const SeriesHeader: React.FC<SeriesHeaderProps> = memo(
  ({ doc, ...headerProps }) => (
    <InnerHeader
      subtitle={doc.series.name}
      accent={accentOfSeries(doc.series.id)}
      {...headerProps}
    />
  ),
);
