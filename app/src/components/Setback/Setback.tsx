import React from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScrollArea } from '../ScrollArea';
import { useStyles } from './styles';

interface SetbackProps {
  title: string;
  hint: string;
  actionLabel: string;
  onAction: () => void;
}

/** Fills the screen when the app cannot go on as it is. */
export const Setback: React.FC<SetbackProps> = ({
  actionLabel,
  onAction,
  ...words
}) => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollArea contentContainerStyle={styles.centred}>
        <EmptyState icon="triangle-exclamation" {...words}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollArea>
    </SafeAreaView>
  );
};
