import React from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InnerHeader } from '../../components/InnerHeader';
import { Progress } from '../../components/Progress';
import { useImportFile } from '../../components/RestoreSheet';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Preview } from './Preview';
import { useReading } from './useReading';
import { subtitleOf } from './wording';

export const ImportPreviewScreen: React.FC = () => {
  const { source, reading, fraction, change } = useReading();
  const { importFile, busy } = useImportFile();
  const header = (
    <InnerHeader title="Import" subtitle={subtitleOf(source)} accent="violet" />
  );
  const anotherFile = (
    <Button label="Choose another file" busy={busy} onPress={importFile} />
  );

  if (reading?.status === 'read' && source?.status === 'open') {
    return (
      <Preview
        header={header}
        anotherFile={anotherFile}
        reading={reading}
        skipped={source.skipped}
        rereadFraction={fraction}
        onChange={change}
      />
    );
  }
  return (
    <Screen>
      {header}
      <ScrollArea>
        {reading?.status === 'refused' ? (
          <EmptyState
            icon="file-circle-exclamation"
            title="This can’t be imported"
            hint={reading.message}>
            {anotherFile}
          </EmptyState>
        ) : (
          <Progress label="Reading the table…" fraction={fraction ?? 0} />
        )}
      </ScrollArea>
    </Screen>
  );
};
