import React from 'react';
import { View } from 'react-native';
import type { Total } from '../../series/year/totals';
import type { Year } from '../../series/year/year';
import { useStyles } from './styles';

interface YearProgressProps {
  year: Year;
  total: Total;
}

/** The year's actuals and what is expected after them, with a mark at its target. */
export const YearProgress: React.FC<YearProgressProps> = ({ year, total }) => {
  const styles = useStyles();
  const comparison = year.target?.comparison;
  const target =
    comparison?.total.figures.length === total.figures.length
      ? comparison.target
      : null;
  const whole = Math.max(total.value, target ?? 0);
  const done = year.toDate?.value ?? 0;
  const shareOf = (value: number) => `${(100 * value) / whole}%` as const;
  // A loss, or a year that gives back what it has made, has no bar to fill.
  const fills =
    whole > 0 && done >= 0 && total.value >= done && (target ?? 0) >= 0;

  return fills ? (
    <View aria-hidden style={styles.progress}>
      <View style={styles.track}>
        <View style={[styles.done, { width: shareOf(done) }]} />
        <View
          style={[styles.expected, { width: shareOf(total.value - done) }]}
        />
      </View>
      {target !== null && (
        <View style={[styles.targetMark, { left: shareOf(target) }]} />
      )}
    </View>
  ) : null;
};
