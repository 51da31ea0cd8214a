import React, { useMemo } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { EmptyState } from '../../components/EmptyState';
import { NeedMoreMonths } from '../../components/NeedMoreMonths';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Section } from '../../components/Section';
import { SeriesHeader } from '../../components/SeriesHeader';
import { trackRecordSteps } from '../../forecast';
import { useSteps } from '../../hooks/useSteps';
import { requestOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { Comparison } from './Comparison';
import { SavedRecordCards } from './SavedRecordCards';
import { whyTooFewScored } from './wording';

export const TrackRecordScreen: React.FC<SeriesProps> = ({ doc }) => {
  const record = useSteps(trackRecordSteps, requestOf(doc));
  const members = useMemo(() => [{ doc, factor: 1 }], [doc]);
  return (
    <Screen>
      <SeriesHeader doc={doc} title="Track record" />
      <ScrollArea>
        <Section title="What was forecast">
          <SavedRecordCards members={members} unit={doc.series.unit} />
        </Section>
        <Section title="Replay">
          <AppText tone="muted">
            What each technique would have said, worked out now from your past
            months.
          </AppText>
        </Section>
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
