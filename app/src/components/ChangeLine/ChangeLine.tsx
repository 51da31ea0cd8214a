import type { Month } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import type { YearChange } from '../../series/year/totals';
import { wordChange } from '../../series/year/wording';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './styles';

interface ChangeLineProps {
  change: YearChange | null;
  /** The first month of the year that has changed, if it is a year. */
  year?: Month;
}

/** Anything smaller reads as 0%. */
const SMALLEST_PCT = 0.05;

export const ChangeLine: React.FC<ChangeLineProps> = ({ change, year }) => {
  const styles = useStyles();
  if (!change) {
    return null;
  }
  const { pct } = change;
  return (
    <View style={styles.line}>
      {Math.abs(pct) >= SMALLEST_PCT && (
        <Icon
          name={pct < 0 ? 'arrow-trend-down' : 'arrow-trend-up'}
          size={13}
        />
      )}
      <AppText variant="emphasis" style={styles.words}>
        {wordChange(change, year)}
      </AppText>
    </View>
  );
};
