import React from 'react';
import { View } from 'react-native';
import type { YearChange } from '../../series/lastYear';
import { formatMonthSpan } from '../../utils/formatDate';
import { formatChange } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './styles';

interface ChangeLineProps {
  change: YearChange | null;
}

/** Anything smaller reads as 0%. */
const SMALLEST_PCT = 0.05;

export const ChangeLine: React.FC<ChangeLineProps> = ({ change }) => {
  const styles = useStyles();
  if (!change) {
    return null;
  }
  const { pct, first, last } = change;
  return (
    <View style={styles.line}>
      {Math.abs(pct) >= SMALLEST_PCT && (
        <Icon
          name={pct < 0 ? 'arrow-trend-down' : 'arrow-trend-up'}
          size={13}
        />
      )}
      <AppText variant="emphasis" style={styles.words}>
        {formatChange(pct)} vs {formatMonthSpan(first, last)}
      </AppText>
    </View>
  );
};
