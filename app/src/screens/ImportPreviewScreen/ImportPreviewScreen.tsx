import React from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InnerHeader } from '../../components/InnerHeader';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { pickTable } from '../../store/thunks/importing';
import { FoundList } from './FoundList';
import { useReading } from './useReading';

export const ImportPreviewScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  const { reading, fraction, splitBy, answer } = useReading();
  const { run, busy } = useTask(useSnackbar());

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
              onPress={() => run(() => dispatch(pickTable()))}
            />
          </EmptyState>
        )}
      </ScrollArea>
    </Screen>
  );
};
