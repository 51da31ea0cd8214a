import type { Month } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import { formatMonth } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { useStyles } from './styles';

interface ReadoutProps {
  month: Month;
  lines: readonly string[];
  x: number;
  plotWidth: number;
}

/** A month's figures, in the corner away from the finger. */
export const Readout: React.FC<ReadoutProps> = ({
  month,
  lines,
  x,
  plotWidth,
}) => {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.cursor, { left: x }]} />
      <View
        testID="chart-readout"
        style={[
          styles.readout,
          x > plotWidth / 2 ? styles.atLeft : styles.atRight,
        ]}>
        <AppText variant="chip" tone="onPlum">
          {formatMonth(month)}
        </AppText>
        {lines.map(line => (
          <AppText key={line} variant="caption" tone="white">
            {line}
          </AppText>
        ))}
      </View>
    </>
  );
};
