import React, { useMemo } from 'react';
import { Image, View } from 'react-native';
import { useTheme, type AccentName } from '../../styles';
import { Icon } from '../Icon';
import { drawSparkline } from './drawSparkline';
import { useStyles } from './styles';

interface SparklineProps {
  values: readonly (number | null)[];
  accent: AccentName;
}

export const Sparkline: React.FC<SparklineProps> = ({ values, accent }) => {
  const styles = useStyles();
  const { tint, text } = useTheme().accents[accent];
  const uri = useMemo(() => drawSparkline(values, text), [values, text]);
  return (
    <View
      aria-hidden
      testID="sparkline"
      style={[styles.tile, { backgroundColor: tint }]}>
      {uri ? (
        <Image source={{ uri }} fadeDuration={0} style={styles.picture} />
      ) : (
        <Icon name="chart-line" tone={accent} />
      )}
    </View>
  );
};
