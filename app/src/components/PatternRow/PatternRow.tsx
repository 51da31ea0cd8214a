import React from 'react';
import { useOverlay } from '../../hooks/useOverlay';
import { patternOf } from '../../series/pattern';
import { patternName } from '../../series/patternWording';
import type { SeriesProps } from '../../types/navigation';
import { IconDisc } from '../IconDisc';
import { ListCard } from '../ListCard';
import { PatternSheet } from '../PatternSheet';
import { Row } from '../Row';

/** Names a series' yearly pattern, and opens its sheet. */
export const PatternRow: React.FC<SeriesProps> = ({ doc }) => {
  const open = useOverlay();
  return (
    <ListCard>
      <Row
        leading={<IconDisc icon="calendar-days" accent="violet" />}
        title="Yearly pattern"
        caption={patternName(patternOf(doc))}
        onPress={() => open(<PatternSheet seriesId={doc.series.id} />)}
      />
    </ListCard>
  );
};
