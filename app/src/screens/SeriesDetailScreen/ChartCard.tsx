import type { Month } from '@monthcast/domain';
import { clamp } from 'es-toolkit';
import React, { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card';
import { Chart } from '../../components/Chart';
import { TextTabs } from '../../components/TextTabs';
import { useWhatHappened } from '../../components/WhatHappenedSheet';
import { useRights } from '../../hooks/useRights';
import { valueAt } from '../../records/column';
import type { SeriesProps } from '../../types/navigation';
import { formatMonth } from '../../utils/formatDate';
import { useStyles } from './styles';
import type { ChartSpan } from './useChartSpan';

interface ChartCardProps extends SeriesProps {
  span: ChartSpan;
}

/** The chart takes the rest, so that the actions show without scrolling. */
const AROUND_THE_CHART = 600;

export const ChartCard: React.FC<ChartCardProps> = ({ doc, span }) => {
  const { canEdit } = useRights(doc);
  const ask = useWhatHappened(doc.series.id);
  const [picked, setPicked] = useState<Month>();
  const styles = useStyles();
  const hasChoice = span.options.length > 1;
  const { top, bottom } = useSafeAreaInsets();
  const spare = useWindowDimensions().height - top - bottom - AROUND_THE_CHART;
  const height = clamp(Math.round(spare), 140, 220);
  return (
    <Card style={[styles.chartCard, hasChoice && styles.underTabs]}>
      {hasChoice && (
        <TextTabs
          label="Years shown"
          options={span.options}
          value={span.years}
          onChange={span.setYears}
        />
      )}
      <Chart months={span.months} height={height} onPick={setPicked} />
      {canEdit && picked && valueAt(doc.observations, picked) !== null && (
        <Button
          variant="quiet"
          label={`What happened in ${formatMonth(picked)}?`}
          onPress={() => ask(picked)}
        />
      )}
    </Card>
  );
};
