import React from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../styles';
import { AppText } from '../AppText';
import { useStyles } from './styles';

interface ProgressProps {
  label: string;
  /** From 0 to 1. Without it, a spinner turns. */
  fraction?: number;
}

export const Progress: React.FC<ProgressProps> = ({ label, fraction }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const pct = fraction === undefined ? undefined : Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={pct === undefined ? undefined : `${pct}%`}
      style={styles.progress}>
      {pct === undefined ? (
        <ActivityIndicator aria-hidden color={colors.ink} />
      ) : (
        <View style={styles.track}>
          <View style={[styles.done, { width: `${pct}%` }]} />
        </View>
      )}
      <AppText tone="muted" align="center">
        {label}
      </AppText>
    </View>
  );
};
