import React from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InnerHeader } from '../../components/InnerHeader';
import { Progress } from '../../components/Progress';
import { useImportFile } from '../../components/RestoreSheet';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { FoundList } from './FoundList';
import { useReading } from './useReading';

export const ImportPreviewScreen: React.FC = () => {
  const { reading, fraction, splitBy, answer } = useReading();
  const { importFile, busy } = useImportFile();

  if (reading?.status === 'found') {
    return <FoundList found={reading} splitBy={splitBy} onAnswer={answer} />;
  }
  return (
    <Screen>
      <InnerHeader
        title="Import"
        subtitle="Nothing is stored yet"
        accent="violet"
      />
      <ScrollArea>
        {!reading && (
          <Progress label="Reading the table…" fraction={fraction} />
        )}
        {reading?.status === 'ask' && (
          <EmptyState
            icon="circle-question"
            title="Which is right?"
            hint={reading.question.message}>
            {reading.question.options.map(option => (
              <Button
                key={option.label}
                variant="secondary"
                label={option.label}
                onPress={() => answer(option.answer)}
              />
            ))}
          </EmptyState>
        )}
        {reading?.status === 'refused' && (
          <EmptyState
            icon="file-circle-exclamation"
            title="This can’t be imported"
            hint={reading.message}>
            <Button
              label="Choose another file"
              busy={busy}
              onPress={importFile}
            />
          </EmptyState>
        )}
      </ScrollArea>
    </Screen>
  );
};
