import React from 'react';
import { NeedMoreMonths } from '../../components/NeedMoreMonths';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { SeriesHeader } from '../../components/SeriesHeader';
import { MIN_TRACK_RECORD_ACTUALS, trackRecordSteps } from '../../forecast';
import { useSteps } from '../../hooks/useSteps';
import { requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { Comparison } from './Comparison';

export const TrackRecordScreen: React.FC<SeriesProps> = ({ doc }) => {
  const record = useSteps(trackRecordSteps, requestOf(doc));
  return (
    <Screen>
      <SeriesHeader doc={doc} title="Track record" />
      <ScrollArea>
        {record === undefined && (
          <Progress label="Forecasting your past months…" />
        )}
        {record === null && (
          <NeedMoreMonths doc={doc} needed={MIN_TRACK_RECORD_ACTUALS} />
        )}
        {record && <Comparison doc={doc} record={record} />}
      </ScrollArea>
    </Screen>
  );
};
