import React, { useState } from 'react';
import { View } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import { isBorrowed } from '../../series/pattern';
import type { PatternChoice } from '../../series/patternChange';
import { patternName } from '../../series/patternWording';
import { LenderSheet } from '../LenderSheet';
import { Pill } from '../Pill';
import { RadioRow } from '../RadioRow';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface PatternOptionsProps {
  /** Null while nothing is chosen. */
  value: PatternChoice | null;
  borrowerIds: readonly string[];
  onChange: (choice: PatternChoice) => void;
}

export const PatternOptions: React.FC<PatternOptionsProps> = ({
  value,
  borrowerIds,
  onChange,
}) => {
  const styles = useStyles();
  const open = useOverlay();
  const borrowing = value !== null && isBorrowed(value.pattern);
  // Kept while the other options are tried, since its source may be gone.
  const [lastBorrowed, setLastBorrowed] = useState<PatternChoice | null>(null);
  const borrowed = borrowing ? value : lastBorrowed;
  const pickLender = () =>
    open(<LenderSheet borrowerIds={borrowerIds} onPick={onChange} />);

  return (
    <View>
      <View role="radiogroup" aria-label="Yearly pattern">
        {(['none', 'own'] as const).map(pattern => (
          <RadioRow
            key={pattern}
            title={patternName(pattern)}
            ticked={value?.pattern === pattern}
            onPress={() => {
              setLastBorrowed(borrowed);
              onChange({ pattern });
            }}
          />
        ))}
        <RadioRow
          title="Borrow from another series"
          caption={
            borrowed && isBorrowed(borrowed.pattern)
              ? `Copied from “${borrowed.pattern.sourceName}”. It stays as it is if that changes or is deleted.`
              : undefined
          }
          ticked={borrowing}
          onPress={() =>
            borrowed && !borrowing ? onChange(borrowed) : pickLender()
          }
        />
      </View>
      {borrowing && (
        <Wrap style={styles.underOption}>
          <Pill label="Choose another" on="card" onPress={pickLender} />
        </Wrap>
      )}
    </View>
  );
};
