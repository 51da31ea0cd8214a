import React from 'react';
import { EmptyState } from '../../components/EmptyState';
import { NeedMoreMonths } from '../../components/NeedMoreMonths';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { SeriesHeader } from '../../components/SeriesHeader';
import { trackRecordSteps } from '../../forecast';
import { useSteps } from '../../hooks/useSteps';
import { requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { Comparison } from './Comparison';
import { whyTooFewScored } from './wording';

export const TrackRecordScreen: React.FC<SeriesProps> = ({ doc }) => {
  const record = useSteps(trackRecordSteps, requestOf(doc));
  return (
    <Screen>
      <SeriesHeader doc={doc} title="Track record" />
      <ScrollArea>
        {record === undefined && (
          <Progress label="Forecasting your past months…" />
        )}
        {record?.status === 'tooFewMonths' && (
          <NeedMoreMonths doc={doc} needed={record.needed} />
        )}
        {record?.status === 'tooFewScored' && (
          <EmptyState
            icon="bullseye"
            title="Too few months to score"
            hint={whyTooFewScored(record)}
          />
        )}
        {record?.status === 'ready' && <Comparison doc={doc} record={record} />}
      </ScrollArea>
    </Screen>
  );
};
