import React from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { useStyles } from './styles';

interface StatGridProps {
  stats: readonly { label: string; value: string }[];
}

export const StatGrid: React.FC<StatGridProps> = ({ stats }) => {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="section">{value}</AppText>
        </View>
      ))}
    </View>
  );
};
